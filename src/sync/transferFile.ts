import { hasErrorCode, ServerError, UnreachableError } from './syncErrors';
import type { SyncApi } from './SyncApi';
import type { Database } from '../database/Database';
import type { Transfer } from '../database/sync/TransferRepository';
import type { MediaFiles } from '../media/library/MediaFiles';
import type { FileStorage } from '../services/FileStorage';

/** Downloads leave this much, so that they never stop a recording. */
const RESERVED_FREE_BYTES = 500_000_000;

/** Statuses that concern one file; any other failure ends the sync. */
const FILE_FAILURE_STATUSES = [404, 408, 422, 500];

export interface LibraryDependencies {
  database: Database;
  fileStorage: FileStorage;
  mediaFiles: MediaFiles;
}

/** `settled`: transferred, or marked as failed. `deferred`: retried later. */
export type TransferOutcome =
  'settled' | 'deferred' | 'serverFull' | 'deviceFull';

function isFileFailure(error: unknown): error is ServerError {
  return (
    error instanceof ServerError && FILE_FAILURE_STATUSES.includes(error.status)
  );
}

function isIntact(
  fileStorage: FileStorage,
  path: string,
  transfer: Transfer,
): Promise<boolean> {
  return fileStorage.computeSha256(path).then(
    (sha256) => sha256 === transfer.fileSha256,
    () => false,
  );
}

async function uploadFile(
  api: SyncApi,
  { database: { transfers }, fileStorage }: LibraryDependencies,
  transfer: Transfer,
  path: string,
): Promise<TransferOutcome> {
  try {
    await api.uploadFile(transfer.id, path);
  } catch (error) {
    if (hasErrorCode(error, 'storageFull')) {
      return 'serverFull';
    }
    if (error instanceof ServerError && error.status === 413) {
      await transfers.markFailed(transfer, 'fileTooLarge');
      return 'settled';
    }
    // An unreadable local file fails in the same way as the network does.
    const mayBeLocal =
      error instanceof UnreachableError || hasErrorCode(error, 'fileMismatch');
    if (mayBeLocal && !(await isIntact(fileStorage, path, transfer))) {
      await transfers.markFailed(transfer, 'unreadableFile');
      return 'settled';
    }
    if (!isFileFailure(error)) {
      throw error;
    }
    if (error.status === 404) {
      await transfers.markRecordPending(transfer);
    }
    return 'deferred';
  }
  await transfers.confirmUpload(transfer);
  return 'settled';
}

async function downloadFile(
  api: SyncApi,
  { fileStorage, mediaFiles }: LibraryDependencies,
  transfer: Transfer,
): Promise<TransferOutcome> {
  const freeBytes = (await fileStorage.getFreeBytes()) ?? Infinity;
  if (freeBytes < transfer.fileSize + RESERVED_FREE_BYTES) {
    return 'deviceFull';
  }
  const path = mediaFiles.createTemporaryPath('download');
  try {
    await api.downloadFile(transfer.id, path);
    if (!(await isIntact(fileStorage, path, transfer))) {
      return 'deferred';
    }
    await mediaFiles.attachFile(transfer.kind, transfer.id, path);
    return 'settled';
  } catch (error) {
    if (!isFileFailure(error)) {
      throw error;
    }
    return 'deferred';
  } finally {
    await fileStorage.deletePath(path);
  }
}

export function transferFile(
  api: SyncApi,
  dependencies: LibraryDependencies,
  transfer: Transfer,
): Promise<TransferOutcome> {
  return transfer.filePath === null
    ? downloadFile(api, dependencies, transfer)
    : uploadFile(
        api,
        dependencies,
        transfer,
        dependencies.mediaFiles.getPath(transfer.filePath),
      );
}
