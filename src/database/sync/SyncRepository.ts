import {
  buildDelete,
  buildInsert,
  buildUpdate,
  matchIds,
  narrowCondition,
  type Condition,
} from '../statements';
import { hasFile, SYNCED_TABLES } from '../tables';
import { mergePulledRecords } from './mergePulledRecords';
import {
  readPendingChanges,
  updateUnchangedRows,
  type PendingChange,
} from './pendingChanges';
import {
  removeDuplicateProfiles,
  restoreAncestorsOfOwnRecords,
} from './pullRepairs';
import { readCursor, writeCursor, type SyncCursor } from './syncCursor';
import type { ExchangedRecord } from './exchangedRecords';
import type { Timestamp } from '../../types/records';
import type { DatabaseConnection } from '../DatabaseConnection';

const ALL_ROWS: Condition = { sql: '1', parameters: [] };

/** The local side of pulling and pushing records. */
export class SyncRepository {
  constructor(private readonly connection: DatabaseConnection) {}

  getCursor(): Promise<SyncCursor> {
    return readCursor(this.connection);
  }

  saveCursor(changes: Partial<SyncCursor>): Promise<void> {
    return this.connection.write(
      (transaction) => writeCursor(this.connection, transaction, changes),
      'internal',
    );
  }

  /** Stores a page and its cursor in one transaction. */
  applyPulledPage(page: {
    spaceId: string;
    records: ExchangedRecord[];
    nextSince: Timestamp;
  }): Promise<void> {
    const { spaceId, records, nextSince } = page;
    return this.connection.write(
      async (transaction) => {
        await mergePulledRecords(this.connection, transaction, records);
        await writeCursor(this.connection, transaction, {
          spaceId,
          since: nextSince,
          checkpoint: nextSince,
        });
      },
      records.length > 0 ? 'sync' : 'internal',
    );
  }

  restoreAncestorsOfOwnRecords(): Promise<void> {
    return this.connection.write(
      (transaction) =>
        restoreAncestorsOfOwnRecords(this.connection, transaction),
      'sync',
    );
  }

  removeDuplicateProfiles(): Promise<void> {
    return this.connection.write(
      (transaction) => removeDuplicateProfiles(this.connection, transaction),
      'sync',
    );
  }

  /** Reads in the write queue, so that no transaction commits between the queries. */
  listPendingChanges(limit: number): Promise<PendingChange[]> {
    return this.connection.write(() =>
      readPendingChanges(this.connection, limit),
    );
  }

  /** A record that was edited during the push stays pending. */
  confirmPush(
    changes: PendingChange[],
    result: { committedAt: Timestamp; missingFileIds: string[] },
  ): Promise<void> {
    return this.connection.write(async (transaction) => {
      updateUnchangedRows(transaction, changes, {
        isPending: false,
        isOnServer: true,
        backupCreatedAtMs: null,
      });
      for (const table of SYNCED_TABLES.filter(hasFile)) {
        for (const where of matchIds(result.missingFileIds)) {
          transaction.add(
            buildUpdate(
              table,
              { needsUpload: true },
              narrowCondition(where, 'filePath IS NOT NULL'),
            ),
          );
        }
      }
      await writeCursor(this.connection, transaction, {
        checkpoint: result.committedAt,
      });
    }, 'internal');
  }

  /** Excludes the records from pushes until they are edited or retried. */
  markInvalid(changes: PendingChange[]): Promise<void> {
    return this.connection.write(
      (transaction) =>
        updateUnchangedRows(transaction, changes, {
          syncError: 'invalidRecord',
        }),
      'sync',
    );
  }

  /**
   * Clears the cursor and marks every record pending, without a new stamp.
   * With a `null` `spaceId`, the next sync adopts the token's space.
   */
  reset(spaceId: string | null): Promise<void> {
    return this.connection.write((transaction) => {
      transaction.add(buildDelete('sync_cursor', ALL_ROWS));
      if (spaceId !== null) {
        transaction.add(buildInsert('sync_cursor', { id: 1, spaceId }));
      }
      for (const table of SYNCED_TABLES) {
        const needsUpload = hasFile(table) ? false : undefined;
        transaction.add(
          buildUpdate(
            table,
            {
              isPending: true,
              isOnServer: false,
              syncError: null,
              needsUpload,
            },
            ALL_ROWS,
          ),
        );
      }
    }, 'sync');
  }
}
