import {
  buildDelete,
  buildUpdate,
  type Columns,
  type Condition,
} from './statements';
import { BLANK_TEXT } from './sync/exchangedRecords';
import type { Transaction } from './DatabaseConnection';
import type { SyncedTable } from './tables';

/** Holds `<checkId>.txt` for each Check that has unsaved text. */
export const DRAFT_DIRECTORY = 'drafts';

/** What a purge clears in each table. The tombstone itself stays. */
const PURGED_COLUMNS: Record<SyncedTable, Columns> = {
  profile: BLANK_TEXT.profile,
  check_record: BLANK_TEXT.check,
  media: { filePath: null, thumbPath: null, needsUpload: false },
  annotation: BLANK_TEXT.annotation,
  voice_note: { filePath: null, needsUpload: false },
};

/** SQL expressions for the paths of a record's files. */
const PATH_EXPRESSIONS: Record<SyncedTable, string[]> = {
  profile: [],
  check_record: [`'${DRAFT_DIRECTORY}/' || id || '.txt'`],
  media: ['filePath', 'thumbPath'],
  annotation: [],
  voice_note: ['filePath'],
};

/** Clears text and queues files in `obsolete_file` for `MediaFiles`. */
export function purgeRecords(
  transaction: Transaction,
  table: SyncedTable,
  where: Condition,
): void {
  for (const path of PATH_EXPRESSIONS[table]) {
    transaction.add({
      sql: `INSERT OR IGNORE INTO obsolete_file (path)
        SELECT ${path} FROM ${table} WHERE ${where.sql} AND ${path} IS NOT NULL`,
      parameters: where.parameters,
    });
  }
  if (table === 'check_record') {
    // A recording that the deleting device never saw restores its Check instead.
    transaction.add(
      buildDelete('pending_recording', {
        sql: `checkId IN (SELECT id FROM check_record WHERE ${where.sql} AND updatedBy = ?)`,
        parameters: [...where.parameters, transaction.installationId],
      }),
    );
  }
  const columns = { ...PURGED_COLUMNS[table], isPurged: true, syncError: null };
  transaction.add(buildUpdate(table, columns, where));
}
