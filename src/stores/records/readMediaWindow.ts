import type { Database } from '../../database/Database';
import type { MediaFilter, MediaSummary } from '../../types/summaries';

/** More items than a user can swipe through during one reload. */
const NEIGHBOR_COUNT = 12;

export type MediaAnchor = Pick<MediaSummary, 'id' | 'capturedAt'>;

/** A few consecutive items of a filtered list. */
export interface MediaWindow {
  items: MediaSummary[];
  /** The index of `items[0]` in the whole list. */
  startIndex: number;
  totalCount: number;
}

/** Reads the items around `anchor`, which need not be in the list any more. */
export async function readMediaWindow(
  { media }: Database,
  filter: MediaFilter,
  { id, capturedAt }: MediaAnchor,
): Promise<MediaWindow> {
  const [totalCount, recentIds, olderPage] = await Promise.all([
    media.count(filter),
    media.listIds({ ...filter, capturedFrom: capturedAt }),
    media.listPage({
      ...filter,
      cursor: { timestamp: capturedAt, id },
      limit: NEIGHBOR_COUNT,
    }),
  ]);
  // Older items that share the anchor's time are in both results.
  const overlapIndex = recentIds.indexOf(olderPage.items[0]?.id);
  const endIndex = overlapIndex < 0 ? recentIds.length : overlapIndex;
  const startIndex = Math.max(0, endIndex - NEIGHBOR_COUNT - 1);
  const newerItems = await media.getByIds(
    recentIds.slice(startIndex, endIndex),
  );
  return { items: [...newerItems, ...olderPage.items], startIndex, totalCount };
}
