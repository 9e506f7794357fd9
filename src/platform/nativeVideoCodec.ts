import { NitroModules } from 'react-native-nitro-modules';
import { convertToArrayBuffer } from './conversions';
import type { MovieCodec } from '../../modules/otolog-native/src/MovieCodec.nitro';
import type { VideoCodec } from '../services/VideoCodec';

export function createNativeVideoCodec(): VideoCodec {
  const codec = NitroModules.createHybridObject<MovieCodec>('MovieCodec');
  return {
    async createEncoder({ outputPath, width, height, bitsPerSecond }) {
      const encoder = await codec.createEncoder(
        outputPath,
        width,
        height,
        bitsPerSecond,
      );
      return {
        addFrame: (rgba, timestampMs) =>
          encoder.addFrame(convertToArrayBuffer(rgba), timestampMs),
        finish: (durationMs) => encoder.finish(durationMs),
        cancel: () => encoder.cancel(),
      };
    },

    remux: ({ videoPath, outputPath, audioPath }) =>
      codec.remux(videoPath, outputPath, audioPath),

    extractFrame: async ({ videoPath, timeMs }) =>
      new Uint8Array(await codec.extractFrame(videoPath, timeMs)),

    async readMetadata(videoPath) {
      const { createdAtMs = 0, ...metadata } =
        await codec.readMetadata(videoPath);
      return {
        ...metadata,
        createdAt: createdAtMs > 0 ? new Date(createdAtMs).toISOString() : null,
      };
    },
  };
}
