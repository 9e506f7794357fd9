import { createHash } from 'node:crypto';
import {
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js';
import { v4 as createUuid } from 'uuid';
import { ZipArchive } from '../../dev/standIns/ZipArchive';
import { encodeJson, MANIFEST_NAME } from '../../src/backup/backupFormat';
import { createBackup } from '../../src/backup/createBackup';
import { restoreBackup } from '../../src/backup/restoreBackup';
import { SYNCED_TABLES } from '../../src/database/tables';
import { createTestLibrary } from '../builders/createTestLibrary';
import type { TaskOptions } from '../../src/types/tasks';
import type { TestLibrary } from '../builders/createTestLibrary';

const ZIP_OPTIONS = { useWebWorkers: false };
const PICKED_PATH = '/cache/picked.zip';
const SYNC_COLUMNS = [
  'updatedAtMs',
  'updatedBy',
  'changeCount',
  'backupCreatedAtMs',
];

export type ArchiveFiles = Record<string, Uint8Array>;

function createDependencies(library: TestLibrary) {
  return {
    ...library,
    archive: new ZipArchive(library.fileStorage),
    appInfo: {
      version: '1.0.0',
      deviceLabel: '',
      locale: 'en-GB',
      uses24HourClock: true,
    },
  };
}

export async function exportLibrary(
  library: TestLibrary,
  options?: TaskOptions,
) {
  const backup = await createBackup(createDependencies(library), options);
  const bytes = await library.fileStorage.readFile(backup.archivePath);
  await library.fileStorage.deletePath(backup.directory);
  return { ...backup, bytes };
}

export async function restoreArchive(
  library: TestLibrary,
  bytes: Uint8Array,
  options?: TaskOptions,
) {
  await library.fileStorage.writeFile(PICKED_PATH, bytes);
  try {
    return await restoreBackup(
      createDependencies(library),
      PICKED_PATH,
      options,
    );
  } finally {
    await library.fileStorage.deletePath(PICKED_PATH);
  }
}

/** Returns a library with one record of each kind, and its backup. */
export async function createBackedUpLibrary() {
  const library = await createTestLibrary();
  const profile = await library.database.profiles.create('Zoë 👂 ميا');
  const check = await library.addCheck({ title: 'After "swimming" 1/2' });
  await library.database.checks.update(check.id, {
    notes: 'Line one\nשורה <b>two</b> \\',
    details: 'Tugging',
  });
  const photo = await library.addPhoto({ checkId: check.id, isMirrored: true });
  const video = await library.addVideo({ checkId: check.id, side: 'left' });
  await library.database.annotations.replaceForMedia(photo.id, [
    {
      id: createUuid(),
      kind: 'note',
      points: [0.25, 0.5],
      color: '#FFD84D',
      text: 'Here ✓',
    },
  ]);
  await library.addVoiceNote({ checkId: check.id });
  await library.addVoiceNote({ mediaId: photo.id });
  const { bytes } = await exportLibrary(library);
  return { library, profile, check, photo, video, bytes };
}

export function computeSha256(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Returns every row without its sync stamp, and the hash of every file. */
export async function snapshotLibrary({ database, fileStorage }: TestLibrary) {
  const rows = [];
  for (const table of SYNCED_TABLES) {
    for (const row of await database.connection.query(
      `SELECT * FROM ${table} ORDER BY id`,
    )) {
      SYNC_COLUMNS.forEach((column) => delete row[column]);
      rows.push(row);
    }
  }
  const files: Record<string, string> = {};
  for (const path of fileStorage.listFilePaths()) {
    files[path] = await fileStorage.computeSha256(path);
  }
  return { rows, files };
}

export async function unzipFiles(bytes: Uint8Array) {
  const files: ArchiveFiles = {};
  const reader = new ZipReader(new Uint8ArrayReader(bytes), ZIP_OPTIONS);
  for (const entry of await reader.getEntries()) {
    if (!entry.directory) {
      files[entry.filename] = await entry.getData(new Uint8ArrayWriter());
    }
  }
  return files;
}

export async function zipFiles(files: ArchiveFiles) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), ZIP_OPTIONS);
  for (const [path, bytes] of Object.entries(files)) {
    await writer.add(path, new Uint8ArrayReader(bytes));
  }
  return writer.close();
}

export function parseJson(bytes: Uint8Array) {
  return JSON.parse(Buffer.from(bytes).toString());
}

/** Changes the first record of a page and updates the manifest's hash of it. */
export function editFirstRecord(
  files: ArchiveFiles,
  pageIndex: number,
  changes: object,
) {
  const manifest = parseJson(files[MANIFEST_NAME]);
  const page = manifest.pages[pageIndex];
  const records = parseJson(files[page.fileName]);
  Object.assign(records[0], changes);
  files[page.fileName] = encodeJson(records);
  page.sha256 = computeSha256(files[page.fileName]);
  files[MANIFEST_NAME] = encodeJson(manifest);
}
