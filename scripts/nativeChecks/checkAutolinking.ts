import { readdirSync } from 'node:fs';
import { readText, runCommand } from './projectFiles';

interface ReactNativeConfig {
  dependencies: Partial<
    Record<string, { platforms: Record<string, object | null> }>
  >;
}

function hasPodspec(packageName: string): boolean {
  return readdirSync(`node_modules/${packageName}`).some((name) =>
    name.endsWith('.podspec'),
  );
}

export function checkAutolinking(): string[] {
  const config: ReactNativeConfig = JSON.parse(
    runCommand('react-native', ['config']),
  );
  const { dependencies } = JSON.parse(readText('package.json'));
  const libraries = Object.keys(dependencies).filter(
    (name) => name !== 'react-native' && hasPodspec(name),
  );
  return [...libraries, 'otolog-native'].flatMap((name) =>
    ['ios', 'android']
      .filter((platform) => !config.dependencies[name]?.platforms[platform])
      .map((platform) => `${name} is not linked on ${platform}`),
  );
}
