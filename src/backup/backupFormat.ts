import { z } from 'zod';
import { getFileName } from '../media/library/libraryPaths';
import {
  backupRecordSchema,
  sha256Schema,
  type BackupFileRecord,
} from '../types/backupRecords';
import { timestampSchema } from '../types/schemas';
import { decodeAscii, encodeAscii } from '../utils/ascii';
import { BackupError } from './BackupError';
import type { FileStorage } from '../services/FileStorage';
import type { MediaType } from '../types/records';

export const FORMAT_VERSION = 1;
export const BACKUP_MIME_TYPE = 'application/zip';

/** The name holds the version, so a newer backup is refused unextracted. */
export const MANIFEST_NAME = `otolog-backup-v${FORMAT_VERSION}.json`;
export const MANIFEST_PATH_PATTERN = /^(.*\/)?otolog-backup-v(\d+)\.json$/;

export const RECORDS_PER_PAGE = 100;
/** A page of Checks whose every character is escaped stays below this. */
const MAX_JSON_BYTES = 8_000_000;

export const manifestSchema = z.object({
  createdAt: timestampSchema,
  appVersion: z.string(),
  /** A record's parent is in an earlier page. */
  pages: z.array(
    z.object({
      fileName: z.string().regex(/^records-\d+\.json$/),
      sha256: sha256Schema,
    }),
  ),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const pageSchema = z.array(backupRecordSchema).max(RECORDS_PER_PAGE);

export function getFileKind(record: BackupFileRecord): MediaType | 'voiceNote' {
  return record.recordType === 'media' ? record.type : 'voiceNote';
}

export function getEntryName(record: BackupFileRecord): string {
  return getFileName(getFileKind(record), record.id);
}

/** Escapes everything outside ASCII, so that reading needs no `TextDecoder`. */
export function encodeJson(value: unknown): Uint8Array {
  return encodeAscii(
    JSON.stringify(value).replace(
      /[\u0080-\uFFFF]/g,
      (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
    ),
  );
}

/** Rejects with a `damaged` error unless the file at `path` fits `schema`. */
export async function readJson<Value>(
  fileStorage: FileStorage,
  path: string,
  schema: z.ZodType<Value>,
): Promise<Value> {
  const fileSize = await fileStorage.getFileSize(path);
  if (fileSize > MAX_JSON_BYTES) {
    throw new BackupError(
      'damaged',
      `${path} must have at most ${MAX_JSON_BYTES} bytes, got ${fileSize}`,
    );
  }
  const text = decodeAscii(await fileStorage.readFile(path));
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    // The cause is omitted, because it can quote the user's text.
    throw new BackupError('damaged', `${path} does not match its schema`);
  }
}
