import { PARENT_REFERENCES, restoreAncestors } from '../ancestors';
import { readOptionalText } from '../rows';
import {
  buildDelete,
  buildInserts,
  buildUpdate,
  matchId,
  matchIds,
  narrowCondition,
  type Condition,
} from '../statements';
import {
  hasFile,
  RECORD_TYPES,
  SYNCED_TABLES,
  TABLE_BY_RECORD_TYPE,
  type SyncedTable,
} from '../tables';
import { readExchangedRecord, type ExchangedRecord } from './exchangedRecords';
import { mergePulledRecords } from './mergePulledRecords';
import type { Timestamp } from '../../types/records';
import type { DatabaseConnection, Transaction } from '../DatabaseConnection';
import type { Columns } from '../statements';

export interface SyncCursor {
  spaceId: string | null;
  /** The server's stamp of the last commit that was pulled. */
  since: Timestamp | null;
  /** The greatest server stamp seen in a pull or a push. */
  checkpoint: Timestamp | null;
  /** This device's time of the last complete exchange of records. */
  lastSyncedAt: Timestamp | null;
}

export interface PendingChange {
  record: ExchangedRecord;
  /** The row's edit counter when `record` was read. */
  changeCount: number;
}

const ALL_ROWS: Condition = { sql: '1', parameters: [] };

/**
 * Live records go parents first and tombstones children first, so no prefix
 * of this order shows another device a live child under a deleted parent.
 */
const PUSH_ORDER = [
  ...RECORD_TYPES.map((recordType) => ({ recordType, deleted: 0 })),
  ...RECORD_TYPES.map((recordType) => ({ recordType, deleted: 1 })).reverse(),
];

function buildHasDeletedAncestor(table: SyncedTable): string {
  const alternatives = PARENT_REFERENCES[table].map(
    ([parentTable, column]) =>
      `${column} IN (SELECT id FROM ${parentTable} WHERE deleted = 1 OR ${buildHasDeletedAncestor(parentTable)})`,
  );
  return `(${alternatives.join(' OR ') || '0'})`;
}

/** Updates the rows of `changes` that were not edited since they were read. */
function updateUnchangedRows(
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

/** The local side of pulling and pushing records. */
export class SyncRepository {
  constructor(private readonly connection: DatabaseConnection) {}

  async getCursor(): Promise<SyncCursor> {
    const [row] = await this.connection.query('SELECT * FROM sync_cursor');
    return {
      spaceId: readOptionalText(row?.spaceId ?? null),
      since: readOptionalText(row?.since ?? null),
      checkpoint: readOptionalText(row?.checkpoint ?? null),
      lastSyncedAt: readOptionalText(row?.lastSyncedAt ?? null),
    };
  }

  /** Merges the cursor's fields with `changes`. `checkpoint` only grows. */
  saveCursor(changes: Partial<SyncCursor>): Promise<void> {
    return this.connection.write(
      (transaction) => this.writeCursor(transaction, changes),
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
        await this.writeCursor(transaction, {
          spaceId,
          since: nextSince,
          checkpoint: nextSince,
        });
      },
      records.length > 0 ? 'sync' : 'internal',
    );
  }

  /** Restores the deleted ancestors of live records last written here. */
  restoreAncestorsOfOwnRecords(): Promise<void> {
    return this.connection.write(async (transaction) => {
      for (const table of SYNCED_TABLES) {
        const rows = await this.connection.query(
          `SELECT id FROM ${table}
          WHERE ${buildHasDeletedAncestor(table)} AND deleted = 0 AND updatedBy = ?`,
          [this.connection.installationId],
        );
        matchIds(rows.map((row) => String(row.id))).forEach((where) =>
          restoreAncestors(transaction, table, where),
        );
      }
    }, 'sync');
  }

  /** Drops each empty, never pushed profile that has a synced profile's name. */
  removeDuplicateProfiles(): Promise<void> {
    return this.connection.write(async (transaction) => {
      const rows = await this.connection.query(
        `SELECT id, name, isOnServer,
          EXISTS (SELECT 1 FROM check_record WHERE profileId = profile.id)
            OR EXISTS (SELECT 1 FROM incoming_file WHERE instr(entry, profile.id)) AS isUsed
        FROM profile WHERE deleted = 0`,
      );
      const getName = (name: unknown): string =>
        String(name).normalize().toLowerCase();
      const syncedNames = rows
        .filter((row) => row.isOnServer)
        .map((row) => getName(row.name));
      for (const row of rows) {
        if (
          !row.isOnServer &&
          !row.isUsed &&
          syncedNames.includes(getName(row.name))
        ) {
          transaction.add(buildDelete('profile', matchId(String(row.id))));
        }
      }
    }, 'sync');
  }

  /** Reads in the write queue, so that an action is seen whole or not at all. */
  listPendingChanges(limit: number): Promise<PendingChange[]> {
    return this.connection.write(async () => {
      const changes: PendingChange[] = [];
      for (const { recordType, deleted } of PUSH_ORDER) {
        const rows = await this.connection.query(
          `SELECT * FROM ${TABLE_BY_RECORD_TYPE[recordType]}
          WHERE isPending = 1 AND deleted = ${deleted} AND syncError IS NULL
          LIMIT ${limit - changes.length}`,
        );
        changes.push(
          ...rows.map((row) => ({
            record: readExchangedRecord(recordType, row),
            changeCount: Number(row.changeCount),
          })),
        );
      }
      return changes;
    });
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
      await this.writeCursor(transaction, { checkpoint: result.committedAt });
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
   * Forgets all progress and marks every record pending, without a new stamp.
   * With a `null` `spaceId`, the next sync adopts the token's space.
   */
  reset(spaceId: string | null): Promise<void> {
    return this.connection.write((transaction) => {
      transaction.add(
        buildDelete('sync_cursor', ALL_ROWS),
        ...buildInserts(
          'sync_cursor',
          spaceId === null ? [] : [{ id: 1, spaceId }],
        ),
      );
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

  private async writeCursor(
    transaction: Transaction,
    changes: Partial<SyncCursor>,
  ): Promise<void> {
    const stored = await this.getCursor();
    const checkpoint =
      (changes.checkpoint ?? '') > (stored.checkpoint ?? '')
        ? changes.checkpoint
        : stored.checkpoint;
    transaction.add(
      ...buildInserts(
        'sync_cursor',
        [{ id: 1, ...stored, ...changes, checkpoint }],
        'INSERT OR REPLACE',
      ),
    );
  }
}
