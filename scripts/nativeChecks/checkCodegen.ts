import { rmSync } from 'node:fs';
import path from 'node:path';
import { listFiles, OUTPUT_DIRECTORY, runCommand } from './projectFiles';

/** Runs React Native's codegen on the specs of every linked library. */
export function checkCodegen(): string[] {
  return ['ios', 'android'].flatMap((platform) => {
    const directory = path.resolve(OUTPUT_DIRECTORY, 'codegen', platform);
    rmSync(directory, { recursive: true, force: true });
    runCommand('react-native', [
      'codegen',
      `--platform=${platform}`,
      `--outputPath=${directory}`,
    ]);
    return listFiles(directory, '.h').length > 0
      ? []
      : [`Codegen wrote no header for ${platform}`];
  });
}
