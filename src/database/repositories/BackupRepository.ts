import { isFileRecord, type BackupRecord } from '../../types/backupRecords';
import { LIVE_COLUMNS } from '../ancestors';
import { buildUpdate, matchId } from '../statements';
import { readExchangedRecord } from '../sync/exchangedRecords';
import { TABLE_BY_RECORD_TYPE, type RecordType } from '../tables';
import {
  buildObsoletePathDeletes,
  listStoredPaths,
  type StoredFile,
} from './FileRepository';
import type { SqlRow } from '../../services/SqlDatabase';
import type { Timestamp } from '../../types/records';
import type { DatabaseConnection } from '../DatabaseConnection';
import type { ExchangedRecord } from '../sync/exchangedRecords';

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
  ): Promise<ExchangedRecord[]> {
    const rows = await this.connection.query(
      `SELECT * FROM ${TABLE_BY_RECORD_TYPE[recordType]}
      WHERE id > ? AND deleted = 0 ORDER BY id LIMIT ${limit}`,
      [afterId],
    );
    return rows.map((row) => readExchangedRecord(recordType, row));
  }

  /** Returns the state of each of `records` in the library, in their order. */
  async listLocalStates(records: BackupRecord[]): Promise<LocalState[]> {
    const rowsByKey = new Map<string, SqlRow>();
    for (const type of new Set(records.map(({ recordType }) => recordType))) {
      const rows = await this.connection.queryByIds(
        `SELECT * FROM ${TABLE_BY_RECORD_TYPE[type]}`,
        records.map(({ id }) => id),
      );
      rows.forEach((row) => rowsByKey.set(`${type}:${row.id}`, row));
    }
    return records.map((record) =>
      getLocalState(record, rowsByKey.get(`${record.recordType}:${record.id}`)),
    );
  }

  /**
   * In one transaction, inserts the missing records and overwrites the deleted
   * ones, both restamped and pending. A live record only gains its file, and
   * is pending so that its push reveals whether the server lacks that file.
   */
  mergeRecords(
    records: BackupRecord[],
    storedFilesById: Map<string, StoredFile>,
    backupCreatedAt: Timestamp,
  ): Promise<void> {
    const backupCreatedAtMs = Date.parse(backupCreatedAt);
    return this.connection.write(async (transaction) => {
      const states = await this.listLocalStates(records);
      records.forEach((record, index) => {
        const { recordType, id, ...fields } = record;
        const table = TABLE_BY_RECORD_TYPE[recordType];
        const stored = isFileRecord(record) && storedFilesById.get(id);
        if (states[index] === 'missing') {
          transaction.insertRecord(table, {
            id,
            ...fields,
            ...stored,
            backupCreatedAtMs,
          });
        } else if (states[index] === 'deleted') {
          const columns = { ...fields, ...stored, ...LIVE_COLUMNS };
          transaction.updateRecords(table, columns, matchId(id));
        } else if (stored) {
          const columns = { ...stored, isPending: true };
          transaction.add(
            buildUpdate(table, columns, matchId(id), [
              'changeCount = changeCount + 1',
            ]),
          );
        }
      });
      const paths = [...storedFilesById.values()].flatMap(listStoredPaths);
      transaction.add(...buildObsoletePathDeletes(paths));
    });
  }
}
