import type { Database } from '../../database/Database';
import type { CheckWithMedia } from '../../reports/reportContent';
import type { CheckSummary } from '../../types/summaries';
import type { DateRange } from '../../utils/dateRanges';

/** A date range with more than this is refused before its media is read. */
export const MAX_RANGE_CHECK_COUNT = 200;
export const MAX_RANGE_MEDIA_COUNT = 2000;

/** What a report can be made from. */
export interface ReportSource {
  profileName: string;
  /** Oldest first. Empty when `isTooLarge`. */
  checks: CheckWithMedia[];
  isTooLarge: boolean;
}

async function readMedia(
  database: Database,
  check: CheckSummary,
): Promise<CheckWithMedia> {
  const ids = await database.media.listIds({ checkId: check.id });
  return { check, media: await database.media.getByIds(ids.reverse()) };
}

/**
 * Reads the Check or, with `range`, its profile's Checks in that range.
 * Returns `null` when the Check has been deleted.
 */
export async function readReportSource(
  database: Database,
  checkId: string,
  range: DateRange | null,
): Promise<ReportSource | null> {
  const check = await database.checks.getSummary(checkId);
  const profile = check && (await database.profiles.get(check.profileId));
  if (!check || !profile) {
    return null;
  }
  const profileName = profile.name;
  if (!range) {
    const checks = [await readMedia(database, check)];
    return { profileName, checks, isTooLarge: false };
  }

  const { items, nextCursor } = await database.checks.listSummaries({
    profileId: profile.id,
    checkedFrom: range.from,
    checkedBefore: range.before,
    cursor: null,
    limit: MAX_RANGE_CHECK_COUNT,
  });
  const mediaCount = items.reduce((sum, item) => sum + item.mediaCount, 0);
  if (nextCursor || mediaCount > MAX_RANGE_MEDIA_COUNT) {
    return { profileName, checks: [], isTooLarge: true };
  }
  const checks = await Promise.all(
    items.reverse().map((item) => readMedia(database, item)),
  );
  return { profileName, checks, isTooLarge: false };
}
