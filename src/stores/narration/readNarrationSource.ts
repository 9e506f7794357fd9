import type { Database } from '../../database/Database';
import type { MediaSummary } from '../../types/summaries';

export type DownloadedMedia = MediaSummary & { filePath: string };

export interface NarrationSource {
  /** The item from which the user opened the narration. */
  media: DownloadedMedia;
  /** For a photo, the downloaded photos of its Check, oldest first. */
  photos: DownloadedMedia[];
}

function isDownloaded(media: MediaSummary): media is DownloadedMedia {
  return media.filePath !== null;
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
