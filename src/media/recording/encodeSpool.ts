import { drawFrame } from '../capture/drawFrame';
import {
  getImageSize,
  ImageDecodeError,
  withDecodedImage,
} from '../images/skiaImages';
import { fitRectangle } from '../transform/pictureLayout';
import { getCropSize } from '../transform/viewTransform';
import { encodeVideo } from './encodeVideo';
import { getDurationMs, type SpoolFrame } from './spoolFormat';
import { SpoolReader, type SpoolStorage } from './SpoolReader';
import type { VideoCodec } from '../../services/VideoCodec';
import type { Size } from '../../types/geometry';
import type { SkCanvas } from '@shopify/react-native-skia';

interface Dependencies {
  fileStorage: SpoolStorage;
  videoCodec: Pick<VideoCodec, 'createEncoder'>;
}

export interface EncodeSpoolOptions extends Size {
  spoolPath: string;
  outputPath: string;
  /** Awaited before each frame, which lets the caller pause the encoding. */
  onProgress: (fraction: number) => Promise<void>;
}

/** Letterboxes a frame whose shape changed after the output size was fixed. */
function drawSpoolFrame(
  canvas: SkCanvas,
  { jpeg, transform }: SpoolFrame,
  size: Size,
): void {
  withDecodedImage(jpeg, (image) => {
    const destination = fitRectangle(
      getCropSize(transform, getImageSize(image)),
      { ...size, centerY: size.height / 2 },
    );
    drawFrame(canvas, image, transform, destination);
  });
}

function skipDecodeError(error: unknown): void {
  if (!(error instanceof ImageDecodeError)) {
    throw error;
  }
}

/**
 * Encodes a spool's whole frames and reports whether any is mirrored. Returns
 * `null`, and writes nothing, when the spool has no whole frame.
 */
export async function encodeSpool(
  { fileStorage, videoCodec }: Dependencies,
  { spoolPath, outputPath, width, height, onProgress }: EncodeSpoolOptions,
): Promise<{ isMirrored: boolean } | null> {
  const reader = await SpoolReader.open(fileStorage, spoolPath);
  const firstFrame = await reader.readFrame();
  if (!firstFrame) {
    return null;
  }
  const size = { width, height };
  let isMirrored = false;
  await encodeVideo(videoCodec, { ...size, outputPath }, async (addFrame) => {
    let frameCount = 0;
    let lastTimestampMs = 0;
    let nextFrame: SpoolFrame | null = firstFrame;
    while (nextFrame) {
      const frame = nextFrame;
      await onProgress(reader.fractionRead);
      await addFrame(frame.timestampMs, (canvas) =>
        drawSpoolFrame(canvas, frame, size),
      ).catch(skipDecodeError);
      frameCount += 1;
      lastTimestampMs = frame.timestampMs;
      isMirrored ||= frame.transform.isMirrored;
      nextFrame = await reader.readFrame();
    }
    return getDurationMs(lastTimestampMs, frameCount);
  });
  return { isMirrored };
}
