import { ImportError } from './ImportError';
import { parseCaptureTime } from './readPhotoMetadata';
import type { VideoCodec } from '../../services/VideoCodec';
import type { Timestamp } from '../../types/records';

const DURATION_TOLERANCE_MS = 500;

/** Writes an MP4 without location to `outputPath` and returns its own time. */
export async function convertVideo(
  videoCodec: VideoCodec,
  videoPath: string,
  outputPath: string,
): Promise<{ capturedAt: Timestamp | null }> {
  const source = await videoCodec.readMetadata(videoPath);
  await videoCodec.remux({ videoPath, outputPath });
  // The header of a truncated file still states its full duration.
  const { durationMs } = await videoCodec.readMetadata(outputPath);
  if (durationMs < source.durationMs - DURATION_TOLERANCE_MS) {
    throw new ImportError(
      'incomplete',
      `durationMs is ${durationMs} after remuxing, expected ${source.durationMs}`,
    );
  }
  // Rejects a codec that this phone can copy but cannot play.
  await videoCodec.extractFrame({ videoPath: outputPath, timeMs: 0 });
  return { capturedAt: parseCaptureTime(source.createdAt) };
}
