import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'src/generated';
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice|ofl)/i;

interface LockedPackage {
  version: string;
  license?: string;
  dev?: boolean;
  optional?: boolean;
  devOptional?: boolean;
  dependencies?: Record<string, string>;
}

function readLicenseText(packageDirectory: string): string {
  return readdirSync(packageDirectory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .map(({ name }) =>
      readFileSync(join(packageDirectory, name), 'utf8').trim(),
    )
    .join('\n\n');
}

const lockedPackages: Record<string, LockedPackage> = JSON.parse(
  readFileSync('package-lock.json', 'utf8'),
).packages;

/** The libraries that the app uses directly are listed first. */
function getSortRank(name: string): number {
  return lockedPackages[''].dependencies?.[name] ? 0 : 1;
}

const licenses = Object.entries(lockedPackages)
  .filter(([directory]) => directory.startsWith('node_modules/'))
  .filter(([, entry]) => !entry.dev && !entry.optional && !entry.devOptional)
  .map(([directory, { version, license = 'See text' }]) => ({
    name: directory.replace(/^.*node_modules\//, ''),
    version,
    license,
    text: readLicenseText(directory),
  }))
  .sort(
    (first, second) =>
      getSortRank(first.name) - getSortRank(second.name) ||
      first.name.localeCompare(second.name),
  );

const licensesByVersion = new Map(
  licenses.map((entry) => [`${entry.name}@${entry.version}`, entry]),
);

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(
  join(OUTPUT_DIRECTORY, 'licenses.json'),
  JSON.stringify([...licensesByVersion.values()]),
);
