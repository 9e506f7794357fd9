import type { SqlStatement, SqlValue } from '../services/SqlDatabase';

const MAX_PARAMETER_COUNT = 999;

/** Reserves 99 for a statement's other parameters. */
const MAX_IDS_PER_STATEMENT = 900;

/** Values by column name. `undefined` entries are omitted. */
export type Columns = Record<string, SqlValue | boolean | number[] | undefined>;

type InsertVerb = 'INSERT' | 'INSERT OR REPLACE' | 'INSERT OR IGNORE';

export interface Condition {
  sql: string;
  parameters: string[];
}

export function splitIntoChunks<Item>(items: Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

function buildPlaceholders(count: number): string {
  return Array(count).fill('?').join(', ');
}

export function matchId(id: string, column = 'id'): Condition {
  return { sql: `${column} = ?`, parameters: [id] };
}

/** Returns one `column IN (...)` condition per chunk of `ids`. */
export function matchIds(ids: string[], column = 'id'): Condition[] {
  return splitIntoChunks(ids, MAX_IDS_PER_STATEMENT).map((chunk) => ({
    sql: `${column} IN (${buildPlaceholders(chunk.length)})`,
    parameters: chunk,
  }));
}

/** Narrows `condition` by `sql`, which has no parameters. */
export function narrowCondition(condition: Condition, sql: string): Condition {
  return { ...condition, sql: `(${condition.sql}) AND ${sql}` };
}

function getColumnNames(columns: Columns): string[] {
  return Object.keys(columns).filter((name) => columns[name] !== undefined);
}

function toSqlValue(value: Columns[string]): SqlValue {
  if (Array.isArray(value)) {
    return JSON.stringify(value);
  }
  return typeof value === 'boolean' ? Number(value) : (value ?? null);
}

/** Builds multi-row inserts. Every row has the columns of the first. */
export function buildInserts(
  table: string,
  rows: Columns[],
  verb: InsertVerb = 'INSERT',
): SqlStatement[] {
  if (rows.length === 0) {
    return [];
  }
  const names = getColumnNames(rows[0]);
  const columnList = names.map((name) => `"${name}"`).join(', ');
  const tuple = `(${buildPlaceholders(names.length)})`;
  const rowsPerStatement = Math.floor(MAX_PARAMETER_COUNT / names.length);
  return splitIntoChunks(rows, rowsPerStatement).map((chunk) => ({
    sql: `${verb} INTO ${table} (${columnList}) VALUES ${chunk.map(() => tuple).join(', ')}`,
    parameters: chunk.flatMap((row) =>
      names.map((name) => toSqlValue(row[name])),
    ),
  }));
}

export function buildInsert(
  table: string,
  columns: Columns,
  verb?: InsertVerb,
): SqlStatement {
  return buildInserts(table, [columns], verb)[0];
}

/** `computedAssignments` are SQL assignments without parameters. */
export function buildUpdate(
  table: string,
  columns: Columns,
  where: Condition,
  computedAssignments: string[] = [],
): SqlStatement {
  const names = getColumnNames(columns);
  const assignments = [
    ...names.map((name) => `"${name}" = ?`),
    ...computedAssignments,
  ];
  return {
    sql: `UPDATE ${table} SET ${assignments.join(', ')} WHERE ${where.sql}`,
    parameters: [
      ...names.map((name) => toSqlValue(columns[name])),
      ...where.parameters,
    ],
  };
}

export function buildDelete(table: string, where: Condition): SqlStatement {
  return {
    sql: `DELETE FROM ${table} WHERE ${where.sql}`,
    parameters: where.parameters,
  };
}

/** Joins the conditions that are not `undefined` with AND. */
export function joinConditions(
  conditions: (Condition | undefined)[],
): Condition {
  const present = conditions.filter((condition) => condition !== undefined);
  return {
    sql: present.map((condition) => condition.sql).join(' AND '),
    parameters: present.flatMap((condition) => condition.parameters),
  };
}

/** Returns a one-parameter condition, or `undefined` without a `value`. */
export function matchOptional(
  sql: string,
  value: string | undefined,
): Condition | undefined {
  return value === undefined ? undefined : { sql, parameters: [value] };
}
