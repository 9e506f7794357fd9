import { splitIntoChunks } from '../database/statements';
import { isFileRecord, type BackupRecord } from '../types/backupRecords';
import { CancelledError, throwIfCancelled } from '../utils/cancellation';
import { logHandledError } from '../utils/logging';
import {
  getEntryName,
  getFileKind,
  pageSchema,
  readJson,
} from './backupFormat';
import { extractBackup, type ExtractedBackup } from './extractBackup';
import {
  countRecord,
  createRecordCounts,
  type RecordCounts,
} from './recordCounts';
import { scaleProgress } from './scaleProgress';
import type { BackupDependencies } from './BackupDependencies';
import type { TaskOptions } from '../types/tasks';

/** Small, because rebuilding thumbnails is slow and Cancel waits for a batch. */
const RECORDS_PER_BATCH = 20;

export interface RestoreSummary {
  restoredCounts: RecordCounts;
  /** Records that were live in the library and stayed as they were. */
  keptCount: number;
  /** After `cancelled` or `failed`, the restored records stay in the library. */
  outcome: 'complete' | 'cancelled' | 'failed';
}

/** Stores the files before their rows, and returns the records that changed. */
async function mergeBatch(
  { database, mediaFiles }: BackupDependencies,
  { directory, manifest }: ExtractedBackup,
  batch: BackupRecord[],
): Promise<BackupRecord[]> {
  const states = await database.backups.listLocalStates(batch);
  const records = batch.filter((_, index) => states[index] !== 'live');
  const files = records.filter(isFileRecord).map((record) => ({
    kind: getFileKind(record),
    id: record.id,
    path: `${directory}${getEntryName(record)}`,
  }));
  await mediaFiles.restoreFiles(files, (storedFilesById) =>
    database.backups.mergeRecords(records, storedFilesById, manifest.createdAt),
  );
  return records;
}

/** Rejects only while nothing has changed; later it resolves as incomplete. */
async function mergeBackup(
  dependencies: BackupDependencies,
  backup: ExtractedBackup,
  { signal, onProgress }: TaskOptions,
): Promise<RestoreSummary> {
  const { fileStorage } = dependencies;
  const { pages } = backup.manifest;
  const restoredCounts = createRecordCounts();
  let keptCount = 0;
  try {
    for (const [pageIndex, { fileName }] of pages.entries()) {
      const path = `${backup.directory}${fileName}`;
      const page = await readJson(fileStorage, path, pageSchema);
      const batches = splitIntoChunks(page, RECORDS_PER_BATCH);
      for (const [batchIndex, batch] of batches.entries()) {
        throwIfCancelled(signal);
        const restored = await mergeBatch(dependencies, backup, batch);
        restored.forEach((record) => countRecord(restoredCounts, record));
        keptCount += batch.length - restored.length;
        const pageFraction = (batchIndex + 1) / batches.length;
        onProgress?.((pageIndex + pageFraction) / pages.length);
      }
    }
  } catch (error) {
    if (Object.values(restoredCounts).every((count) => count === 0)) {
      throw error;
    }
    if (error instanceof CancelledError) {
      return { restoredCounts, keptCount, outcome: 'cancelled' };
    }
    logHandledError(error);
    return { restoredCounts, keptCount, outcome: 'failed' };
  }
  return { restoredCounts, keptCount, outcome: 'complete' };
}

/**
 * Validates the whole archive, then merges it in batches. A rejection means
 * that no record changed. Repeating an incomplete restore finishes it.
 */
export async function restoreBackup(
  dependencies: BackupDependencies,
  archivePath: string,
  options: TaskOptions = {},
): Promise<RestoreSummary> {
  const outputDirectory =
    dependencies.mediaFiles.createTemporaryPath('restore');
  try {
    const backup = await extractBackup(
      dependencies,
      archivePath,
      outputDirectory,
      scaleProgress(options, 0, 0.5),
    );
    return await mergeBackup(
      dependencies,
      backup,
      scaleProgress(options, 0.5, 1),
    );
  } finally {
    await dependencies.fileStorage
      .deletePath(outputDirectory)
      .catch(logHandledError);
  }
}
