import { isFileRecord } from '../types/backupRecords';
import { decodeAscii } from '../utils/ascii';
import { throwIfCancelled } from '../utils/cancellation';
import { BackupError } from './BackupError';
import {
  FORMAT_VERSION,
  getEntryName,
  MANIFEST_NAME,
  MANIFEST_PATH_PATTERN,
  manifestSchema,
  pageSchema,
  readJson,
  type Manifest,
} from './backupFormat';
import { RecordIndex } from './RecordIndex';
import { scaleProgress } from './scaleProgress';
import { assertFreeSpace, hasIntactFile } from './storageChecks';
import type { BackupDependencies } from './BackupDependencies';
import type { ArchiveEntry } from '../services/Archive';
import type { FileStorage } from '../services/FileStorage';
import type { TaskOptions } from '../types/tasks';

const ZIP_SIGNATURE = 'PK\x03\x04';
/** An absolute path, a drive letter, a `..` component or a NUL. */
const UNSAFE_PATH_PATTERN = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)|\0/i;
const THUMBNAIL_BYTES_ESTIMATE = 30_000;

export interface ExtractedBackup {
  /** Holds the manifest, the pages and the files. */
  directory: string;
  manifest: Manifest;
}

async function listEntries(
  { archive, fileStorage }: BackupDependencies,
  archivePath: string,
): Promise<ArchiveEntry[]> {
  try {
    return await archive.listEntries(archivePath);
  } catch (error) {
    const signature = await fileStorage.readRange(archivePath, 0, 4);
    throw new BackupError(
      decodeAscii(signature) === ZIP_SIGNATURE ? 'damaged' : 'foreign',
      `cannot list the archive: ${error}`,
    );
  }
}

/**
 * Returns the manifest's directory inside the archive, with a final `/`. It is
 * `''` unless a computer has unzipped the backup and zipped it again.
 */
function findManifestPrefix(entries: ArchiveEntry[]): string {
  const match = entries
    .map(({ path }) => MANIFEST_PATH_PATTERN.exec(path))
    .find((result) => result !== null);
  const version = Number(match?.[2]);
  if (version > FORMAT_VERSION) {
    throw new BackupError(
      'newer',
      `version must be at most ${FORMAT_VERSION}, got ${version}`,
    );
  }
  if (!match?.[0].endsWith(MANIFEST_NAME)) {
    throw new BackupError('foreign', `the archive has no ${MANIFEST_NAME}`);
  }
  return match[1] ?? '';
}

async function validateContents(
  fileStorage: FileStorage,
  { directory, manifest: { pages } }: ExtractedBackup,
  { signal, onProgress }: TaskOptions,
): Promise<void> {
  const index = new RecordIndex();
  for (const [pageIndex, { fileName, sha256 }] of pages.entries()) {
    const pagePath = `${directory}${fileName}`;
    if (
      !(await fileStorage.hasFile(pagePath)) ||
      (await fileStorage.computeSha256(pagePath)) !== sha256
    ) {
      throw new BackupError('damaged', `${fileName} is missing or altered`);
    }
    for (const record of await readJson(fileStorage, pagePath, pageSchema)) {
      throwIfCancelled(signal);
      if (!index.canAdd(record)) {
        throw new BackupError(
          'damaged',
          `${record.recordType} ${record.id} is repeated or has no parent`,
        );
      }
      index.add(record);
      if (isFileRecord(record)) {
        const path = `${directory}${getEntryName(record)}`;
        if (!(await hasIntactFile(fileStorage, path, record))) {
          throw new BackupError('damaged', `${path} is missing or altered`);
        }
      }
    }
    onProgress?.((pageIndex + 1) / pages.length);
  }
}

/** Extracts and validates a whole backup. Rejects with `BackupError`. */
export async function extractBackup(
  dependencies: BackupDependencies,
  archivePath: string,
  outputDirectory: string,
  options: TaskOptions,
): Promise<ExtractedBackup> {
  const { archive, fileStorage } = dependencies;
  const entries = await listEntries(dependencies, archivePath);
  if (entries.some(({ path }) => UNSAFE_PATH_PATTERN.test(path))) {
    throw new BackupError('unsafePath', 'an entry path leaves the archive');
  }
  const directory = `${outputDirectory}/${findManifestPrefix(entries)}`;
  await assertFreeSpace(
    fileStorage,
    entries.reduce((sum, { size }) => sum + size + THUMBNAIL_BYTES_ESTIMATE, 0),
  );

  await fileStorage.createDirectory(outputDirectory);
  try {
    await archive.extractArchive({
      archivePath,
      outputDirectory,
      ...scaleProgress(options, 0, 0.6),
    });
  } catch (error) {
    throwIfCancelled(options.signal);
    throw new BackupError('damaged', `cannot extract the archive: ${error}`);
  }

  const manifestPath = `${directory}${MANIFEST_NAME}`;
  const manifest = await readJson(fileStorage, manifestPath, manifestSchema);
  const backup = { directory, manifest };
  await validateContents(fileStorage, backup, scaleProgress(options, 0.6, 1));
  return backup;
}
