import {
  AlphaType,
  ColorType,
  Skia,
  type SkCanvas,
} from '@shopify/react-native-skia';
import type { VideoCodec } from '../../services/VideoCodec';
import type { Size } from '../../types/geometry';

const MACROBLOCK_SIZE = 16;
/** 2.1 Mbit/s at 480×480 and 8.3 Mbit/s at 1280×720. */
const BITS_PER_SECOND_PER_PIXEL = 9;

/** Draws one frame on a black canvas. `timestampMs` must strictly increase. */
export type AddFrame = (
  timestampMs: number,
  draw: (canvas: SkCanvas) => void,
) => Promise<void>;

/** Rounds both edges to the multiple of 16 that the encoders require. */
export function getEncodableSize({ width, height }: Size): Size {
  const roundEdge = (edge: number): number =>
    Math.max(1, Math.round(edge / MACROBLOCK_SIZE)) * MACROBLOCK_SIZE;
  return { width: roundEdge(width), height: roundEdge(height) };
}

function readRgba(canvas: SkCanvas, size: Size): Uint8Array {
  const pixels = canvas.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    // Frames are drawn on black, so no alpha conversion is needed.
    alphaType: AlphaType.Opaque,
  });
  if (!pixels) {
    throw new Error(`Cannot read a ${size.width}x${size.height} surface`);
  }
  return new Uint8Array(pixels.buffer, pixels.byteOffset, pixels.byteLength);
}

/**
 * Writes the frames that `addFrames` draws to an MP4, one at a time.
 * `addFrames` returns the duration in milliseconds. A failure leaves no file.
 */
export async function encodeVideo(
  videoCodec: Pick<VideoCodec, 'createEncoder'>,
  { width, height, outputPath }: Size & { outputPath: string },
  addFrames: (addFrame: AddFrame) => Promise<number>,
): Promise<void> {
  const encoder = await videoCodec.createEncoder({
    width,
    height,
    outputPath,
    bitsPerSecond: width * height * BITS_PER_SECOND_PER_PIXEL,
  });
  const surface = Skia.Surface.Make(width, height);
  try {
    if (!surface) {
      throw new Error(`Cannot allocate a ${width}x${height} surface`);
    }
    const canvas = surface.getCanvas();
    const durationMs = await addFrames(async (timestampMs, draw) => {
      canvas.clear(Skia.Color('black'));
      draw(canvas);
      await encoder.addFrame(readRgba(canvas, { width, height }), timestampMs);
    });
    await encoder.finish(durationMs);
  } catch (error) {
    await encoder.cancel();
    throw error;
  } finally {
    surface?.dispose();
  }
}
