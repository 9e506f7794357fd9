import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { OUTPUT_DIRECTORY, readText, runCommand } from './projectFiles';

const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;
const DEVELOPMENT_PATH_PATTERN =
  /^(benchmarks|dev|scripts|test|node_modules\/react-(dom|native-web))\//;

/** Bundles the app, compiles it to Hermes bytecode and inspects its sources. */
export function checkReleaseBundle(platform: 'ios' | 'android'): string[] {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in the phone builds, which leave minification to Hermes.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);

  const sourceMap: { sources: string[] } = JSON.parse(
    readText(`${bundlePath}.map`),
  );
  const sourcePaths = sourceMap.sources.map((source) =>
    path.relative('.', source),
  );
  if (!sourcePaths.includes('index.js')) {
    return ['The source map does not name index.js'];
  }
  return sourcePaths
    .filter((sourcePath) => DEVELOPMENT_PATH_PATTERN.test(sourcePath))
    .map((sourcePath) => `The bundle contains ${sourcePath}`);
}
