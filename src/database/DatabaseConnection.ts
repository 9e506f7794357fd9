import EventEmitter from 'eventemitter3';
import pLimit from 'p-limit';
import {
  buildInsert,
  buildUpdate,
  matchIds,
  type Columns,
  type Condition,
} from './statements';
import type { SyncedTable } from './tables';
import type {
  SqlDatabase,
  SqlRow,
  SqlStatement,
} from '../services/SqlDatabase';
import type { Unsubscribe } from '../types/tasks';

/**
 * `user`: an edit on this device, which sync must push. `sync`: records or
 * files that arrived. `internal`: state that no screen shows.
 */
export type ChangeOrigin = 'user' | 'sync' | 'internal';

/** Collects the statements of one write. Queries do not see them yet. */
export class Transaction {
  readonly statements: SqlStatement[] = [];

  constructor(readonly installationId: string) {}

  add(...statements: SqlStatement[]): void {
    this.statements.push(...statements);
  }

  /** Inserts a record that is stamped with the current time and pending. */
  insertRecord(table: SyncedTable, columns: Columns): void {
    this.add(
      buildInsert(table, {
        ...columns,
        updatedAtMs: Date.now(),
        updatedBy: this.installationId,
        changeCount: 1,
        isPending: true,
      }),
    );
  }

  /**
   * Edits the matching records and marks them pending. The stamp is computed
   * in SQL as the later of now and the previous stamp plus 1 ms.
   */
  updateRecords(table: SyncedTable, columns: Columns, where: Condition): void {
    this.add(
      buildUpdate(
        table,
        {
          ...columns,
          updatedBy: this.installationId,
          isPending: true,
          syncError: null,
          backupCreatedAtMs: null,
        },
        where,
        [
          `updatedAtMs = max(${Date.now()}, updatedAtMs + 1)`,
          'changeCount = changeCount + 1',
        ],
      ),
    );
  }
}

/** Serializes writes and reports each commit. */
export class DatabaseConnection {
  private readonly writeQueue = pLimit(1);
  private readonly events = new EventEmitter<{ change: [ChangeOrigin] }>();

  constructor(
    private readonly sqlDatabase: SqlDatabase,
    readonly installationId: string,
  ) {}

  /** `parameters` are strings, because Android binds a SELECT's as text. */
  query(sql: string, parameters: string[] = []): Promise<SqlRow[]> {
    return this.sqlDatabase.query({ sql, parameters });
  }

  async queryNumber(sql: string, parameters?: string[]): Promise<number> {
    const [row] = await this.query(sql, parameters);
    return Number(Object.values(row)[0]);
  }

  /** Runs `select`, which has no WHERE clause, for each chunk of `ids`. */
  async queryByIds(
    select: string,
    ids: string[],
    column = 'id',
  ): Promise<SqlRow[]> {
    const rows: SqlRow[] = [];
    for (const { sql, parameters } of matchIds(ids, column)) {
      rows.push(...(await this.query(`${select} WHERE ${sql}`, parameters)));
    }
    return rows;
  }

  /**
   * Commits the statements that `prepare` adds, atomically. No other write
   * runs in between, so what `prepare` reads stays valid. `prepare` must not
   * call `write`, which would deadlock.
   */
  write<Result>(
    prepare: (transaction: Transaction) => Result | Promise<Result>,
    origin: ChangeOrigin = 'user',
  ): Promise<Result> {
    return this.writeQueue(async () => {
      const transaction = new Transaction(this.installationId);
      const result = await prepare(transaction);
      if (transaction.statements.length > 0) {
        await this.sqlDatabase.executeBatch(transaction.statements);
        if (origin !== 'internal') {
          this.events.emit('change', origin);
        }
      }
      return result;
    });
  }

  addChangeListener(listener: (origin: ChangeOrigin) => void): Unsubscribe {
    this.events.on('change', listener);
    return () => this.events.off('change', listener);
  }
}
