import type { StandInSettings } from './standInSettings';
import type { VideoEncoderOptions } from '../../src/services/VideoCodec';

/** Throws where a phone's encoder would refuse to start. */
export function validateEncoderOptions(
  { width, height }: VideoEncoderOptions,
  settings: StandInSettings,
): void {
  if (width % 16 !== 0 || height % 16 !== 0) {
    throw new RangeError(
      `width and height must be multiples of 16, got ${width}×${height}`,
    );
  }
  if (settings.isFailingVideoEncoder) {
    throw new Error('isFailingVideoEncoder is set');
  }
}
