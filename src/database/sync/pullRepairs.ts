import { PARENT_REFERENCES, restoreAncestors } from '../ancestors';
import { buildDelete, matchId, matchIds } from '../statements';
import { SYNCED_TABLES, type SyncedTable } from '../tables';
import type { SqlRow } from '../../services/SqlDatabase';
import type { DatabaseConnection, Transaction } from '../DatabaseConnection';

function buildHasDeletedAncestor(table: SyncedTable): string {
  const alternatives = PARENT_REFERENCES[table].map(
    ([parentTable, column]) =>
      `${column} IN (SELECT id FROM ${parentTable} WHERE deleted = 1 OR ${buildHasDeletedAncestor(parentTable)})`,
  );
  return `(${alternatives.join(' OR ') || '0'})`;
}

/** Restores the deleted ancestors of live records last written here. */
export async function restoreAncestorsOfOwnRecords(
  connection: DatabaseConnection,
  transaction: Transaction,
): Promise<void> {
  for (const table of SYNCED_TABLES) {
    const rows = await connection.query(
      `SELECT id FROM ${table}
          WHERE ${buildHasDeletedAncestor(table)} AND deleted = 0 AND updatedBy = ?`,
      [connection.installationId],
    );
    matchIds(rows.map((row) => String(row.id))).forEach((where) =>
      restoreAncestors(transaction, table, where),
    );
  }
}

function getNameKey(profile: SqlRow): string {
  return String(profile.name).normalize().toLowerCase();
}

/** Drops each empty, never pushed profile that has a synced profile's name. */
export async function removeDuplicateProfiles(
  connection: DatabaseConnection,
  transaction: Transaction,
): Promise<void> {
  const rows = await connection.query(
    `SELECT id, name, isOnServer,
          EXISTS (SELECT 1 FROM check_record WHERE profileId = profile.id)
            OR EXISTS (SELECT 1 FROM incoming_file WHERE instr(entry, profile.id)) AS isUsed
        FROM profile WHERE deleted = 0`,
  );
  const syncedNames = rows
    .filter((row) => row.isOnServer)
    .map((row) => getNameKey(row));
  for (const row of rows) {
    if (
      !row.isOnServer &&
      !row.isUsed &&
      syncedNames.includes(getNameKey(row))
    ) {
      transaction.add(buildDelete('profile', matchId(String(row.id))));
    }
  }
}
