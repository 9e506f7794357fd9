import {
  buildInserts,
  buildUpdate,
  matchId,
  matchIds,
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
  const rowsById = new Map<string, SqlRow>();
  for (const where of matchIds(ids)) {
    const rows = await connection.query(
      `SELECT id, updatedAtMs, updatedBy, deletedAt, isOnServer${fileColumn}
      FROM ${table} WHERE ${where.sql}`,
      where.parameters,
    );
    rows.forEach((row) => rowsById.set(String(row.id), row));
  }
  return rowsById;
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
      } else if (isNewer(record, row)) {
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
