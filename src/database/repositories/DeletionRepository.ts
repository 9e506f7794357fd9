import { DELETED_RETENTION_DAYS } from '../../types/limits';
import { purgeRecords } from '../purgeRecords';
import { matchIds, narrowCondition, type Condition } from '../statements';
import { SYNCED_TABLES, type SyncedTable } from '../tables';
import {
  createTombstone,
  deleteRecords,
  IS_RESTORABLE,
  restoreDeletion,
} from '../tombstones';
import { listDeletionSummaries } from './listDeletionSummaries';
import type { DeletionSummary } from '../../types/summaries';
import type { DatabaseConnection } from '../DatabaseConnection';

const RETENTION_MS = DELETED_RETENTION_DAYS * 24 * 60 * 60 * 1000;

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
  restore(deletionId: string): Promise<void> {
    return this.connection.write((transaction) =>
      restoreDeletion(transaction, deletionId),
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
    const tombstone = createTombstone();
    await this.connection.write((transaction) =>
      matchIds(ids).forEach((where) =>
        deleteRecords(transaction, table, where, tombstone),
      ),
    );
    return tombstone.deletionId;
  }
}
