export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

/**
 * SQLite 3.22 or newer, with at most 999 parameters per statement. Android
 * binds parameters as text, and `null` as `''`, unless the statement starts
 * with `INSERT`, `UPDATE` or `DELETE`.
 */
export interface SqlDatabase {
  query(statement: SqlStatement): Promise<SqlRow[]>;
  /** Runs `statements` in one transaction; any failure rolls all back. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}
