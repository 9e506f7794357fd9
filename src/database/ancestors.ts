import { matchId, narrowCondition, type Condition } from './statements';
import { RecordNotFoundError, type SyncedTable } from './tables';
import type { DatabaseConnection, Transaction } from './DatabaseConnection';

/** Names a profile that is restored after its name was purged. */
const RESTORED_PROFILE_NAME = 'Restored profile';

/** Clears a tombstone. */
export const LIVE_COLUMNS = {
  deleted: false,
  deletionId: null,
  deletedAt: null,
  isPurged: false,
};

/** The parent tables of each table, with the column that refers to each. */
export const PARENT_REFERENCES: Record<SyncedTable, [SyncedTable, string][]> = {
  profile: [],
  check_record: [['profile', 'profileId']],
  media: [['check_record', 'checkId']],
  annotation: [['media', 'mediaId']],
  voice_note: [
    ['media', 'mediaId'],
    ['check_record', 'checkId'],
  ],
};

/** Restores the deleted ancestors of the matching records, root first. */
export function restoreAncestors(
  transaction: Transaction,
  table: SyncedTable,
  where: Condition,
): void {
  for (const [parentTable, column] of PARENT_REFERENCES[table]) {
    restoreRecords(transaction, parentTable, {
      sql: `id IN (SELECT ${column} FROM ${table} WHERE ${where.sql})`,
      parameters: where.parameters,
    });
  }
}

/** Restores the matching records and their ancestors, but no sibling. */
export function restoreRecords(
  transaction: Transaction,
  table: SyncedTable,
  where: Condition,
): void {
  restoreAncestors(transaction, table, where);
  if (table === 'profile') {
    transaction.updateRecords(
      table,
      { name: RESTORED_PROFILE_NAME },
      narrowCondition(where, "name = ''"),
    );
  }
  transaction.updateRecords(
    table,
    LIVE_COLUMNS,
    narrowCondition(where, 'deleted = 1'),
  );
}

/**
 * Makes the record live, with its ancestors, before a child is written to it:
 * another device may have deleted it while this one was capturing or editing.
 */
export async function ensureLiveParent(
  connection: DatabaseConnection,
  transaction: Transaction,
  table: SyncedTable,
  id: string,
): Promise<void> {
  const rows = await connection.query(`SELECT id FROM ${table} WHERE id = ?`, [
    id,
  ]);
  if (rows.length === 0) {
    throw new RecordNotFoundError(table, id);
  }
  restoreRecords(transaction, table, matchId(id));
}
