import { BackupError } from './BackupError';
import type { FileStorage } from '../services/FileStorage';
import type { BackupFileRecord } from '../types/backupRecords';

/** Covers what a size estimate omits, such as the database's growth. */
const FREE_SPACE_MARGIN_BYTES = 50_000_000;

export async function assertFreeSpace(
  fileStorage: FileStorage,
  byteCount: number,
): Promise<void> {
  const freeBytes = (await fileStorage.getFreeBytes()) ?? Infinity;
  const requiredBytes = byteCount + FREE_SPACE_MARGIN_BYTES;
  if (freeBytes < requiredBytes) {
    throw new BackupError(
      'insufficientSpace',
      `freeBytes must be at least ${requiredBytes}, got ${freeBytes}`,
      requiredBytes - freeBytes,
    );
  }
}

export async function hasIntactFile(
  fileStorage: FileStorage,
  path: string,
  { fileSize, fileSha256 }: BackupFileRecord,
): Promise<boolean> {
  return (
    (await fileStorage.hasFile(path)) &&
    (await fileStorage.getFileSize(path)) === fileSize &&
    (await fileStorage.computeSha256(path)) === fileSha256
  );
}
