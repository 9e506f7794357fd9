import type { MediaType } from '../types/records';

/** The table of each synced record type, parents first. */
export const TABLE_BY_RECORD_TYPE = {
  profile: 'profile',
  check: 'check_record',
  media: 'media',
  annotation: 'annotation',
  voiceNote: 'voice_note',
} as const;

export type RecordType = keyof typeof TABLE_BY_RECORD_TYPE;
export type SyncedTable = (typeof TABLE_BY_RECORD_TYPE)[RecordType];
export type StoredFileKind = MediaType | 'voiceNote';
export type FileTable = 'media' | 'voice_note';

export const RECORD_TYPES = Object.keys(TABLE_BY_RECORD_TYPE) as RecordType[];
export const SYNCED_TABLES = Object.values(TABLE_BY_RECORD_TYPE);

export function hasFile(table: SyncedTable): table is FileTable {
  return table === 'media' || table === 'voice_note';
}

export function getFileTable(kind: StoredFileKind): FileTable {
  return kind === 'voiceNote' ? 'voice_note' : 'media';
}

/** A write named a record that is missing or deleted. */
export class RecordNotFoundError extends Error {
  constructor(table: SyncedTable, id: string) {
    super(`Table ${table} has no live record with id ${id}`);
    this.name = 'RecordNotFoundError';
  }
}
