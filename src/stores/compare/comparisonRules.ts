import dayjs from 'dayjs';
import type { Check, Side } from '../../types/records';
import type { CheckSummary } from '../../types/summaries';

/** The earlier Check, then the later one. */
export type CheckPair = readonly [CheckSummary, CheckSummary];

export interface ComparisonScope {
  profileId: string;
  side: Side;
}

export type IneligibilityReason = 'otherProfile' | 'missingSide' | 'sameCheck';

/** Returns why `check` cannot be shown opposite `otherCheckId`, if it cannot. */
export function findIneligibilityReason(
  check: CheckSummary,
  { profileId, side }: ComparisonScope,
  otherCheckId?: string,
): IneligibilityReason | undefined {
  if (check.profileId !== profileId) {
    return 'otherProfile';
  }
  if (!check.sides.includes(side)) {
    return 'missingSide';
  }
  return check.id === otherCheckId ? 'sameCheck' : undefined;
}

export function sortPair(first: CheckSummary, second: CheckSummary): CheckPair {
  const isInOrder = first.checkedAt + first.id < second.checkedAt + second.id;
  return isInOrder ? [first, second] : [second, first];
}

/** Counts calendar days in the phone's time zone. */
export function countDaysBetween(
  earlier: Pick<Check, 'checkedAt'>,
  later: Pick<Check, 'checkedAt'>,
): number {
  return dayjs(later.checkedAt)
    .startOf('day')
    .diff(dayjs(earlier.checkedAt).startOf('day'), 'day');
}
