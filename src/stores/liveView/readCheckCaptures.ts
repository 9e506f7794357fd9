import { getPosterPath } from '../../media/recording/RecordingFiles';
import type { Database } from '../../database/Database';
import type { Side } from '../../types/records';

export interface CheckCaptures {
  count: number;
  newest?: { thumbPath: string | null; side: Side };
}

/** Counts a Check's media together with its pending recordings. */
export async function readCheckCaptures(
  database: Database,
  checkId: string,
): Promise<CheckCaptures> {
  const [mediaCount, mediaPage, recordings] = await Promise.all([
    database.media.count({ checkId }),
    database.media.listPage({ checkId, cursor: null, limit: 1 }),
    database.pendingRecordings.listByCheck(checkId),
  ]);
  const posters = recordings.map((recording) => ({
    ...recording,
    thumbPath: getPosterPath(recording.mediaId),
  }));
  const [newest] = [...mediaPage.items, ...posters].sort(
    (first, second) =>
      Date.parse(second.capturedAt) - Date.parse(first.capturedAt),
  );
  return { count: mediaCount + recordings.length, newest };
}
