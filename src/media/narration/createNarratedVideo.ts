import { throwIfCancelled } from '../../utils/cancellation';
import { logHandledError } from '../../utils/logging';
import {
  encodeSlideshow,
  type Slideshow,
  type SlideshowServices,
} from './encodeSlideshow';
import type { TaskOptions } from '../../types/tasks';

export interface NarratedVideoOptions extends TaskOptions {
  picture: { videoPath: string } | Slideshow;
  narration: { path: string; durationMs: number };
  outputPath: string;
}

/**
 * Writes an MP4 whose only sound is `narration`, and returns its duration in
 * milliseconds. Both tracks always end together:
 *
 * - A slideshow is encoded to the length of the narration.
 * - A video is copied, not re-encoded, and the output ends with the shorter
 *   track: a longer narration is cut at the end of the video, and a shorter one
 *   cuts the video where the narration stops.
 *
 * A failure or a cancellation leaves no output, and keeps the inputs.
 */
export async function createNarratedVideo(
  services: SlideshowServices,
  { picture, narration, outputPath, ...taskOptions }: NarratedVideoOptions,
): Promise<number> {
  const { fileStorage, videoCodec } = services;
  const slideshowPath = `${outputPath}.slideshow.mp4`;
  try {
    if ('slides' in picture) {
      await encodeSlideshow(
        services,
        picture,
        { durationMs: narration.durationMs, outputPath: slideshowPath },
        taskOptions,
      );
    }
    await videoCodec.remux({
      videoPath: 'slides' in picture ? slideshowPath : picture.videoPath,
      audioPath: narration.path,
      outputPath,
    });
    const { durationMs } = await videoCodec.readMetadata(outputPath);
    throwIfCancelled(taskOptions.signal);
    taskOptions.onProgress?.(1);
    return durationMs;
  } catch (error) {
    await fileStorage.deletePath(outputPath).catch(logHandledError);
    throw error;
  } finally {
    await fileStorage.deletePath(slideshowPath).catch(logHandledError);
  }
}
