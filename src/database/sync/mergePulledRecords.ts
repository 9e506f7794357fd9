import {
  buildInserts,
  buildUpdate,
  matchId,
  type Columns,
} from '../statements';
import {
  hasFile,
  RECORD_TYPES,
  TABLE_BY_RECORD_TYPE,
  type RecordType,
} from '../tables';
import {
  BLANK_TEXT,
  getRecordColumns,
  type ExchangedRecord,
} from './exchangedRecords';
import type { SqlRow } from '../../services/SqlDatabase';
import type { DatabaseConnection, Transaction } from '../DatabaseConnection';

/** True when `(updatedAt, updatedBy)` of `record` is greater than the row's. */
function isNewer(record: ExchangedRecord, row: SqlRow): boolean {
  const differenceMs = Date.parse(record.updatedAt) - Number(row.updatedAtMs);
  return (
    differenceMs > 0 ||
    (differenceMs === 0 && record.updatedBy > String(row.updatedBy))
  );
}

/**
 * True when the row is an unedited, unpushed copy from a backup that predates
 * `record`. The row's stamp is then the time of the restore, not of its content.
 */
function isEditedSinceBackup(record: ExchangedRecord, row: SqlRow): boolean {
  return (
    row.backupCreatedAtMs !== null &&
    !record.deleted &&
    Date.parse(record.updatedAt) > Number(row.backupCreatedAtMs)
  );
}

/** A tombstone of a record that this device never had is not restorable. */
function getInsertedColumns(record: ExchangedRecord): Columns {
  return {
    ...getRecordColumns(record),
    ...(record.deleted && BLANK_TEXT[record.recordType]),
    isPurged: record.deleted,
    isOnServer: true,
  };
}

function getUpdatedColumns(record: ExchangedRecord, row: SqlRow): Columns {
  const columns: Columns = {
    ...getRecordColumns(record),
    id: undefined,
    isOnServer: true,
    syncError: null,
    backupCreatedAtMs: null,
  };
  if (record.deleted) {
    // The tombstone's text may be purged; the local text stays restorable.
    Object.keys(BLANK_TEXT[record.recordType]).forEach(
      (name) => delete columns[name],
    );
    return {
      ...columns,
      isPending: false,
      deletedAt: row.deletedAt ?? new Date().toISOString(),
    };
  }
  // Pushing the version back reveals whether the server lacks this device's file.
  return {
    ...columns,
    isPending: Boolean(row.filePath),
    deletedAt: null,
    isPurged: false,
  };
}

async function readLocalVersions(
  connection: DatabaseConnection,
  recordType: RecordType,
  ids: string[],
): Promise<Map<string, SqlRow>> {
  const table = TABLE_BY_RECORD_TYPE[recordType];
  const fileColumn = hasFile(table) ? ', filePath' : '';
  const rows = await connection.queryByIds(
    `SELECT id, updatedAtMs, updatedBy, deletedAt, isOnServer, backupCreatedAtMs${fileColumn}
    FROM ${table}`,
    ids,
  );
  return new Map(rows.map((row) => [String(row.id), row]));
}

/** Adds the writes that keep the greater version of each record. */
export async function mergePulledRecords(
  connection: DatabaseConnection,
  transaction: Transaction,
  pulledRecords: ExchangedRecord[],
): Promise<void> {
  for (const recordType of RECORD_TYPES) {
    const table = TABLE_BY_RECORD_TYPE[recordType];
    const records = pulledRecords.filter(
      (record) => record.recordType === recordType,
    );
    const rowsById = await readLocalVersions(
      connection,
      recordType,
      records.map(({ id }) => id),
    );
    const insertedRows: Columns[] = [];
    for (const record of records) {
      const row = rowsById.get(record.id);
      if (!row) {
        insertedRows.push(getInsertedColumns(record));
      } else if (isNewer(record, row) || isEditedSinceBackup(record, row)) {
        transaction.add(
          buildUpdate(
            table,
            getUpdatedColumns(record, row),
            matchId(record.id),
          ),
        );
      } else if (!row.isOnServer) {
        transaction.add(
          buildUpdate(table, { isOnServer: true }, matchId(record.id)),
        );
      }
    }
    transaction.add(...buildInserts(table, insertedRows));
  }
}
