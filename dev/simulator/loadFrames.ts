import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Relative to the project root, where npm scripts and test runners start. */
export const DEFAULT_FRAMES_DIRECTORY = 'dev/frames/stream';

/** Returns the JPEG files in `directory`, ordered by name. */
export function loadFrames(directory = DEFAULT_FRAMES_DIRECTORY): Uint8Array[] {
  const fileNames = readdirSync(directory)
    .filter((fileName) => /^[^.].*\.jpe?g$/i.test(fileName))
    .sort(new Intl.Collator('en', { numeric: true }).compare);
  if (fileNames.length === 0) {
    throw new Error(`No .jpg file in frames directory ${directory}`);
  }
  return fileNames.map(
    (fileName) => new Uint8Array(readFileSync(path.join(directory, fileName))),
  );
}
