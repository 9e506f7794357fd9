import { isFileRecord, type BackupRecord } from '../../types/backupRecords';
import {
  readAnnotation,
  readCheck,
  readMedia,
  readProfile,
  readVoiceNote,
} from '../rows';
import { buildDelete, buildUpdate, matchId, matchIds } from '../statements';
import {
  TABLE_BY_RECORD_TYPE,
  type FileTable,
  type RecordType,
} from '../tables';
import type { StoredFile } from './FileRepository';
import type { SqlRow } from '../../services/SqlDatabase';
import type { SyncedRecord } from '../../types/records';
import type { DatabaseConnection } from '../DatabaseConnection';

const ROW_READERS: Record<RecordType, (row: SqlRow) => SyncedRecord> = {
  profile: readProfile,
  check: readCheck,
  media: readMedia,
  annotation: readAnnotation,
  voiceNote: readVoiceNote,
};

const LIVE_COLUMNS = {
  deleted: false,
  deletionId: null,
  deletedAt: null,
  isPurged: false,
};

/** `needsFile` is a live record whose file sync has not downloaded yet. */
export type LocalState = 'missing' | 'deleted' | 'needsFile' | 'live';

function getLocalState(record: BackupRecord, row?: SqlRow): LocalState {
  if (!row) {
    return 'missing';
  }
  if (row.deleted) {
    return 'deleted';
  }
  const needsFile =
    isFileRecord(record) &&
    row.filePath === null &&
    row.fileSha256 === record.fileSha256;
  return needsFile ? 'needsFile' : 'live';
}

/** Reads the library for a backup, and merges a backup's records into it. */
export class BackupRepository {
  constructor(private readonly connection: DatabaseConnection) {}

  /** Returns records that are not deleted, in id order after `afterId`. */
  async listPage(
    recordType: RecordType,
    afterId: string,
    limit: number,
  ): Promise<SyncedRecord[]> {
    const rows = await this.connection.query(
      `SELECT * FROM ${TABLE_BY_RECORD_TYPE[recordType]}
      WHERE id > ? AND deleted = 0 ORDER BY id LIMIT ${limit}`,
      [afterId],
    );
    return rows.map(ROW_READERS[recordType]);
  }

  /** Returns the state of each of `records` in the library, in their order. */
  async listLocalStates(records: BackupRecord[]): Promise<LocalState[]> {
    const rowsByKey = new Map<string, SqlRow>();
    for (const type of new Set(records.map(({ recordType }) => recordType))) {
      for (const where of matchIds(records.map(({ id }) => id))) {
        const rows = await this.connection.query(
          `SELECT * FROM ${TABLE_BY_RECORD_TYPE[type]} WHERE ${where.sql}`,
          where.parameters,
        );
        rows.forEach((row) => rowsByKey.set(`${type}:${row.id}`, row));
      }
    }
    return records.map((record) =>
      getLocalState(record, rowsByKey.get(`${record.recordType}:${record.id}`)),
    );
  }

  /**
   * Marks the paths that a record is about to use as obsolete, unless it uses
   * them already, so that files without a row are deleted at the next launch.
   */
  async reservePaths(
    reservations: { table: FileTable; id: string; path: string }[],
  ): Promise<void> {
    const statements = reservations.map(({ table, id, path }) => ({
      sql: `INSERT OR IGNORE INTO obsolete_file (path) SELECT ? WHERE NOT EXISTS (
        SELECT 1 FROM ${table} WHERE id = ? AND filePath IS NOT NULL)`,
      parameters: [path, id],
    }));
    await this.connection.write(
      (transaction) => transaction.add(...statements),
      'internal',
    );
  }

  /**
   * In one transaction, inserts the missing records and overwrites the deleted
   * ones, both restamped and pending. A live record only gains its file.
   */
  mergeRecords(
    records: BackupRecord[],
    storedFilesById: Map<string, StoredFile>,
  ): Promise<void> {
    return this.connection.write(async (transaction) => {
      const states = await this.listLocalStates(records);
      records.forEach((record, index) => {
        const { recordType, id, ...fields } = record;
        const table = TABLE_BY_RECORD_TYPE[recordType];
        const stored = isFileRecord(record) && storedFilesById.get(id);
        if (states[index] === 'missing') {
          transaction.insertRecord(table, { id, ...fields, ...stored });
        } else if (states[index] === 'deleted') {
          const columns = { ...fields, ...stored, ...LIVE_COLUMNS };
          transaction.updateRecords(table, columns, matchId(id));
        } else if (stored) {
          transaction.add(buildUpdate(table, { ...stored }, matchId(id)));
        }
      });
      const paths = [...storedFilesById.values()].flatMap((stored) => [
        stored.filePath,
        stored.thumbPath ?? '',
      ]);
      transaction.add(
        ...matchIds(paths, 'path').map((where) =>
          buildDelete('obsolete_file', where),
        ),
      );
    });
  }
}
