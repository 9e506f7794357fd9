import type { Condition } from './statements';
import type { Timestamp } from '../types/records';

/** The sort key of the last item of the previous page. */
export interface Cursor {
  timestamp: Timestamp;
  id: string;
}

export interface Page<Item> {
  items: Item[];
  /** `null` on the last page. */
  nextCursor: Cursor | null;
}

export interface PageRequest {
  /** `null` for the first page. */
  cursor: Cursor | null;
  limit: number;
}

/** Matches the rows after `cursor` when sorted by `column, id` descending. */
export function matchAfterCursor(column: string, cursor: Cursor): Condition {
  return {
    sql: `${column} <= ? AND (${column} < ? OR id < ?)`,
    parameters: [cursor.timestamp, cursor.timestamp, cursor.id],
  };
}

/** Selects one extra row, which tells `buildPage` that more follow. */
export function buildLimitClause(limit: number): string {
  if (!Number.isInteger(limit) || limit < 1) {
    throw new RangeError(`limit must be a positive integer, got ${limit}`);
  }
  return `LIMIT ${limit + 1}`;
}

export function buildPage<Item extends { id: string }>(
  candidates: Item[],
  limit: number,
  getTimestamp: (item: Item) => Timestamp,
): Page<Item> {
  const items = candidates.slice(0, limit);
  const last = items[limit - 1];
  return {
    items,
    nextCursor:
      candidates.length > limit
        ? { timestamp: getTimestamp(last), id: last.id }
        : null,
  };
}
