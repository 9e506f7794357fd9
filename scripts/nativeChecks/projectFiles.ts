import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'plist';
import type { PlistObject } from 'plist';

// Paths are relative to the project root, where npm runs its scripts.
export const MODULE_DIRECTORY = 'modules/otolog-native';
export const OUTPUT_DIRECTORY = '.cache/native';

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

export function readPlist(filePath: string): PlistObject {
  return parse(readText(filePath)) as PlistObject;
}

export function listFiles(directory: string, extension: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith(extension))
    .map((name) => path.join(directory, name));
}

/** Returns the first group of each match of the global `pattern`. */
export function findMatches(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), (match) => match[1]);
}

/** Returns the standard output. A failure throws, with the standard error. */
export function runCommand(
  command: string,
  commandArguments: string[],
): string {
  return execFileSync(command, commandArguments, {
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
    stdio: 'pipe',
  });
}
