import { v4 as createUuid } from 'uuid';
import { DELETED_RETENTION_DAYS } from '../../types/limits';
import { PARENT_REFERENCES, restoreRecords } from '../ancestors';
import {
  buildUpdate,
  matchIds,
  narrowCondition,
  type Columns,
  type Condition,
} from '../statements';
import { BLANK_TEXT } from '../sync/exchangedRecords';
import { SYNCED_TABLES, type SyncedTable } from '../tables';
import { IS_RESTORABLE, listDeletionSummaries } from './listDeletionSummaries';
import type { DeletionSummary } from '../../types/summaries';
import type { DatabaseConnection, Transaction } from '../DatabaseConnection';

const RETENTION_MS = DELETED_RETENTION_DAYS * 24 * 60 * 60 * 1000;

/** What a purge clears in each table. The tombstone itself stays. */
const PURGED_COLUMNS: Record<SyncedTable, Columns> = {
  profile: BLANK_TEXT.profile,
  check_record: BLANK_TEXT.check,
  media: { filePath: null, thumbPath: null, needsUpload: false },
  annotation: BLANK_TEXT.annotation,
  voice_note: { filePath: null, needsUpload: false },
};

/** Writes `tombstone` to the matching live records and their descendants. */
function deleteRecords(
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

/** Clears text and queues files in `obsolete_file` for `MediaFiles`. */
function purgeRecords(
  transaction: Transaction,
  table: SyncedTable,
  where: Condition,
): void {
  const columns = PURGED_COLUMNS[table];
  for (const column of ['filePath', 'thumbPath'].filter(
    (name) => name in columns,
  )) {
    transaction.add({
      sql: `INSERT OR IGNORE INTO obsolete_file (path)
        SELECT ${column} FROM ${table} WHERE ${where.sql} AND ${column} IS NOT NULL`,
      parameters: where.parameters,
    });
  }
  transaction.add(
    buildUpdate(table, { ...columns, isPurged: true, syncError: null }, where),
  );
}

/** Each delete method cascades in one transaction and returns a deletion id. */
export class DeletionRepository {
  constructor(private readonly connection: DatabaseConnection) {}

  deleteProfile(id: string): Promise<string> {
    return this.deleteByIds('profile', [id]);
  }

  deleteCheck(id: string): Promise<string> {
    return this.deleteByIds('check_record', [id]);
  }

  deleteMedia(ids: string[]): Promise<string> {
    return this.deleteByIds('media', ids);
  }

  deleteVoiceNote(id: string): Promise<string> {
    return this.deleteByIds('voice_note', [id]);
  }

  /** Newest first. */
  list(): Promise<DeletionSummary[]> {
    return listDeletionSummaries(this.connection);
  }

  /** Restores what one action deleted, and any deleted ancestor of it. */
  async restore(deletionId: string): Promise<void> {
    const where = {
      sql: `deletionId = ? AND ${IS_RESTORABLE}`,
      parameters: [deletionId],
    };
    await this.connection.write((transaction) =>
      SYNCED_TABLES.forEach((table) =>
        restoreRecords(transaction, table, where),
      ),
    );
  }

  /** Use `MediaFiles.deleteNow`, which also deletes the files. */
  async purge(deletionIds: string[]): Promise<void> {
    await this.purgeMatching(matchIds(deletionIds, 'deletionId'));
  }

  /** Use `MediaFiles.purgeExpired`, which also deletes the files. */
  async purgeExpired(): Promise<void> {
    const cutoff = new Date(Date.now() - RETENTION_MS).toISOString();
    await this.purgeMatching([{ sql: 'deletedAt <= ?', parameters: [cutoff] }]);
  }

  private purgeMatching(conditions: Condition[]): Promise<void> {
    return this.connection.write(async (transaction) => {
      for (const table of SYNCED_TABLES) {
        for (const condition of conditions) {
          const where = narrowCondition(condition, IS_RESTORABLE);
          const rows = await this.connection.query(
            `SELECT id FROM ${table} WHERE ${where.sql} LIMIT 1`,
            where.parameters,
          );
          if (rows.length > 0) {
            purgeRecords(transaction, table, where);
          }
        }
      }
    });
  }

  private async deleteByIds(
    table: SyncedTable,
    ids: string[],
  ): Promise<string> {
    const deletionId = createUuid();
    const tombstone = {
      deleted: true,
      deletionId,
      deletedAt: new Date().toISOString(),
    };
    await this.connection.write((transaction) =>
      matchIds(ids).forEach((where) =>
        deleteRecords(transaction, table, where, tombstone),
      ),
    );
    return deletionId;
  }
}
