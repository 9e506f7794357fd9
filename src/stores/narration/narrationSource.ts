import {
  isDownloaded,
  type Downloaded,
  type MediaSummary,
} from '../../types/summaries';
import { LiveQuery } from '../queries/LiveQuery';
import type { Database } from '../../database/Database';

export interface NarrationSource {
  /** The item from which the user opened the narration. */
  media: Downloaded<MediaSummary>;
  /** For a photo, the downloaded photos of its Check, oldest first. */
  photos: Downloaded<MediaSummary>[];
}

/** Returns `null` when `mediaId` is deleted or its file has not arrived. */
export async function readNarrationSource(
  database: Database,
  mediaId: string,
): Promise<NarrationSource | null> {
  const media = await database.media.get(mediaId);
  if (!media || !isDownloaded(media)) {
    return null;
  }
  const photoIds =
    media.type === 'photo'
      ? await database.media.listIds({ checkId: media.checkId, type: 'photo' })
      : [];
  const photos = await database.media.getByIds(photoIds);
  return { media, photos: photos.filter(isDownloaded).reverse() };
}

/** Reads once, so that a sync cannot replace the source mid-narration. */
export function createNarrationSourceQuery(
  { database }: { database: Database },
  mediaId: string,
): LiveQuery<NarrationSource | null> {
  const noChanges = { addChangeListener: () => () => {} };
  return new LiveQuery(noChanges, () => readNarrationSource(database, mediaId));
}
