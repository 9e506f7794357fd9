import { throwIfCancelled } from '../utils/cancellation';
import { compressImage } from './compressImage';
import type { ReportImage } from './reportContent';
import type { MediaFiles } from '../media/library/MediaFiles';
import type { Services } from '../services/Services';
import type { Media } from '../types/records';
import type { Downloaded } from '../types/summaries';
import type { TaskOptions } from '../types/tasks';

export type ImageDependencies = Pick<
  Services,
  'fileStorage' | 'systemFonts' | 'videoCodec'
> & { mediaFiles: MediaFiles };

/** The file of a chosen photo or video is missing or damaged. */
export class UnreadableMediaError extends Error {
  constructor(
    readonly media: Downloaded<Media>,
    cause: unknown,
  ) {
    super(`Cannot read an image from ${media.filePath}: ${String(cause)}`);
    this.name = 'UnreadableMediaError';
  }
}

/** A video gives the frame that its thumbnail shows. */
function readSourceJpeg(
  { fileStorage, mediaFiles, videoCodec }: ImageDependencies,
  media: Downloaded<Media>,
): Promise<Uint8Array> {
  const path = mediaFiles.getPath(media.filePath);
  return media.type === 'video'
    ? videoCodec.extractFrame({ videoPath: path, timeMs: 0 })
    : fileStorage.readFile(path);
}

/** Returns JPEGs by media id that share `totalByteCount` among them. */
export async function encodeImages(
  dependencies: ImageDependencies,
  images: ReportImage[],
  totalByteCount: number,
  { signal, onProgress }: TaskOptions = {},
): Promise<Map<string, Uint8Array>> {
  // Small files go first, so that the large ones get the bytes left over.
  const queue = [...images].sort((a, b) => a.media.fileSize - b.media.fileSize);
  const jpegsByMediaId = new Map<string, Uint8Array>();
  let remainingByteCount = totalByteCount;
  for (const [index, { media, annotations }] of queue.entries()) {
    // Encoding blocks the thread; this lets progress and Cancel through.
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    throwIfCancelled(signal);
    try {
      const jpeg = compressImage(
        { bytes: await readSourceJpeg(dependencies, media), annotations },
        remainingByteCount / (queue.length - index),
        dependencies.systemFonts,
      );
      jpegsByMediaId.set(media.id, jpeg);
      remainingByteCount -= jpeg.byteLength;
    } catch (error) {
      throw new UnreadableMediaError(media, error);
    }
    onProgress?.((index + 1) / queue.length);
  }
  return jpegsByMediaId;
}
