import {
  findIneligibilityReason,
  sortPair,
  type CheckPair,
  type ComparisonScope,
} from './comparisonRules';
import type { Database } from '../../database/Database';
import type { Cursor } from '../../database/paging';
import type { CheckPageRequest } from '../../database/repositories/CheckRepository';
import type { Side } from '../../types/records';
import type { CheckSummary } from '../../types/summaries';

export interface Comparison {
  side: Side;
  pair: CheckPair;
}

/** Visits Checks newest first, a page at a time, until `visit` returns true. */
async function visitChecks(
  database: Database,
  request: Omit<CheckPageRequest, 'cursor'>,
  visit: (check: CheckSummary) => boolean,
): Promise<void> {
  let cursor: Cursor | null = null;
  do {
    const page = await database.checks.listSummaries({ ...request, cursor });
    cursor = page.items.some(visit) ? null : page.nextCursor;
  } while (cursor);
}

/**
 * Returns the most recent two Checks that share a side, and `preferredSide`
 * when they share several. With three sides, it stops by the fourth Check that
 * has media, however large the library is.
 */
export async function findLatestComparison(
  database: Database,
  profileId: string,
  preferredSide?: Side,
): Promise<Comparison | null> {
  const latestBySide = new Map<Side, CheckSummary>();
  let comparison: Comparison | null = null;
  await visitChecks(database, { profileId, limit: 8 }, (check) => {
    const preferredSides = check.sides.filter((side) => side === preferredSide);
    for (const side of new Set([...preferredSides, ...check.sides])) {
      const later = latestBySide.get(side);
      if (later) {
        comparison = { side, pair: [check, later] };
        return true;
      }
      latestBySide.set(side, check);
    }
    return false;
  });
  return comparison;
}

/** Returns the Check before `check`, or for the oldest one the Check after it. */
async function findNeighbor(
  database: Database,
  scope: ComparisonScope,
  check: CheckSummary,
): Promise<CheckSummary | undefined> {
  const cursor = { timestamp: check.checkedAt, id: check.id };
  const earlier = await database.checks.listSummaries({
    ...scope,
    cursor,
    limit: 1,
  });
  let neighbor: CheckSummary | undefined = earlier.items[0];
  if (!neighbor) {
    await visitChecks(database, { ...scope, limit: 200 }, (later) => {
      neighbor = later.id === check.id ? neighbor : later;
      return false;
    });
  }
  return neighbor;
}

/**
 * Returns the Checks of `preferredIds` that are in `scope`, completed with a
 * neighbor or with the latest Checks. Returns `null` if there are not two.
 */
export async function findPair(
  database: Database,
  scope: ComparisonScope,
  preferredIds: string[],
): Promise<CheckPair | null> {
  const preferred = await Promise.all(
    [...new Set(preferredIds)].map((id) => database.checks.getSummary(id)),
  );
  const eligible = preferred.flatMap((check) =>
    check && !findIneligibilityReason(check, scope) ? [check] : [],
  );
  const [first, second] =
    eligible.length > 0
      ? eligible
      : (
          await database.checks.listSummaries({
            ...scope,
            cursor: null,
            limit: 1,
          })
        ).items;
  const other =
    first && (second ?? (await findNeighbor(database, scope, first)));
  return other ? sortPair(first, other) : null;
}
