import { v4 as createUuid } from 'uuid';
import { PARENT_REFERENCES, restoreRecords } from './ancestors';
import { narrowCondition, type Columns, type Condition } from './statements';
import { SYNCED_TABLES, type SyncedTable } from './tables';
import type { Transaction } from './DatabaseConnection';
import type { Timestamp } from '../types/records';

export const IS_RESTORABLE = 'deleted = 1 AND isPurged = 0';

export function createTombstone(): {
  deleted: true;
  deletionId: string;
  deletedAt: Timestamp;
} {
  return {
    deleted: true,
    deletionId: createUuid(),
    deletedAt: new Date().toISOString(),
  };
}

/** Writes `tombstone` to the matching live records and their descendants. */
export function deleteRecords(
  transaction: Transaction,
  table: SyncedTable,
  where: Condition,
  tombstone: Columns,
): void {
  const live = narrowCondition(where, 'deleted = 0');
  for (const childTable of SYNCED_TABLES) {
    for (const [parentTable, column] of PARENT_REFERENCES[childTable]) {
      if (parentTable === table) {
        const sql = `${column} IN (SELECT id FROM ${table} WHERE ${live.sql})`;
        deleteRecords(transaction, childTable, { ...live, sql }, tombstone);
      }
    }
  }
  transaction.updateRecords(table, tombstone, live);
}

/** Restores what one action deleted, and any deleted ancestor of it. */
export function restoreDeletion(
  transaction: Transaction,
  deletionId: string,
): void {
  const where = {
    sql: `deletionId = ? AND ${IS_RESTORABLE}`,
    parameters: [deletionId],
  };
  // Purged media has no file to restore, so its voice notes move to its Check.
  const purgedMedia = 'FROM media WHERE media.id = mediaId AND media.isPurged';
  transaction.add({
    sql: `UPDATE voice_note SET checkId = (SELECT media.checkId ${purgedMedia}), mediaId = NULL
      WHERE ${where.sql} AND EXISTS (SELECT 1 ${purgedMedia})`,
    parameters: where.parameters,
  });
  SYNCED_TABLES.forEach((table) => restoreRecords(transaction, table, where));
}
