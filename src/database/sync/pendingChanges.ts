import {
  buildUpdate,
  matchIds,
  narrowCondition,
  type Columns,
} from '../statements';
import { RECORD_TYPES, TABLE_BY_RECORD_TYPE } from '../tables';
import {
  BLANK_TEXT,
  readExchangedRecord,
  type ExchangedRecord,
} from './exchangedRecords';
import type { DatabaseConnection, Transaction } from '../DatabaseConnection';

export interface PendingChange {
  record: ExchangedRecord;
  /** The row's edit counter when `record` was read. */
  changeCount: number;
}

/**
 * Live records go parents first and tombstones children first, so no prefix
 * of this order shows another device a live child under a deleted parent.
 */
const PUSH_ORDER = [
  ...RECORD_TYPES.map((recordType) => ({ recordType, deleted: 0 })),
  ...RECORD_TYPES.map((recordType) => ({ recordType, deleted: 1 })).reverse(),
];

/** Tombstones omit their text, because no other device would read it. */
export async function readPendingChanges(
  connection: DatabaseConnection,
  limit: number,
): Promise<PendingChange[]> {
  const changes: PendingChange[] = [];
  for (const { recordType, deleted } of PUSH_ORDER) {
    const rows = await connection.query(
      `SELECT * FROM ${TABLE_BY_RECORD_TYPE[recordType]}
      WHERE isPending = 1 AND deleted = ${deleted} AND syncError IS NOT 'invalidRecord'
      LIMIT ${limit - changes.length}`,
    );
    for (const row of rows) {
      const record = readExchangedRecord(recordType, row);
      changes.push({
        record: deleted ? { ...record, ...BLANK_TEXT[recordType] } : record,
        changeCount: Number(row.changeCount),
      });
    }
  }
  return changes;
}

/** Updates the rows of `changes` that were not edited since they were read. */
export function updateUnchangedRows(
  transaction: Transaction,
  changes: PendingChange[],
  columns: Columns,
): void {
  for (const recordType of RECORD_TYPES) {
    const typeChanges = changes.filter(
      ({ record }) => record.recordType === recordType,
    );
    for (const changeCount of new Set(
      typeChanges.map((change) => change.changeCount),
    )) {
      const ids = typeChanges
        .filter((change) => change.changeCount === changeCount)
        .map(({ record }) => record.id);
      for (const where of matchIds(ids)) {
        transaction.add(
          buildUpdate(
            TABLE_BY_RECORD_TYPE[recordType],
            columns,
            narrowCondition(where, `changeCount = ${changeCount}`),
          ),
        );
      }
    }
  }
}
