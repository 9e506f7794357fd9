import type {
  SqlDatabase,
  SqlRow,
  SqlStatement,
  SqlValue,
} from '../../src/services/SqlDatabase';
import type { Database } from 'sql.js';

const MAX_PARAMETER_COUNT = 999;

/** Applies the parameter limit and the Android binding of `SqlDatabase`. */
function getBoundValues({ sql, parameters = [] }: SqlStatement): SqlValue[] {
  if (parameters.length > MAX_PARAMETER_COUNT) {
    throw new RangeError(
      `parameters must have at most ${MAX_PARAMETER_COUNT} values, got ${parameters.length}`,
    );
  }
  return /^\s*(INSERT|UPDATE|DELETE)/i.test(sql)
    ? parameters
    : parameters.map((value) => String(value ?? ''));
}

export class SqlJsDatabase implements SqlDatabase {
  /** While true, `executeBatch` rejects and changes nothing. */
  isFailingWrites = false;
  /** While false, a commit does not call `persist`. */
  isPersisting = true;

  /** `persist` receives the database file after each committed batch. */
  constructor(
    private readonly database: Database,
    private readonly persist?: (bytes: Uint8Array) => Promise<void>,
  ) {}

  async query(statement: SqlStatement): Promise<SqlRow[]> {
    return this.runStatement(statement);
  }

  async executeBatch(statements: SqlStatement[]): Promise<void> {
    if (this.isFailingWrites) {
      throw new Error('database or disk is full');
    }
    this.database.run('BEGIN');
    try {
      statements.forEach((statement) => this.runStatement(statement));
      this.database.run('COMMIT');
    } catch (error) {
      this.database.run('ROLLBACK');
      throw error;
    }
    if (this.isPersisting) {
      await this.persist?.(this.database.export());
    }
  }

  private runStatement(statement: SqlStatement): SqlRow[] {
    const values = getBoundValues(statement);
    const prepared = this.database.prepare(statement.sql, values);
    try {
      const rows: SqlRow[] = [];
      while (prepared.step()) {
        rows.push(prepared.getAsObject() as SqlRow);
      }
      return rows;
    } finally {
      prepared.free();
    }
  }
}
