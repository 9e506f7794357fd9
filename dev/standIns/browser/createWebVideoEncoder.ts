import { Quality, VideoSample, VideoSampleSource } from 'mediabunny';
import { createMp4Output, finalizeMp4 } from './mp4Files';
import type { FileStorage } from '../../../src/services/FileStorage';
import type {
  VideoEncoder,
  VideoEncoderOptions,
} from '../../../src/services/VideoCodec';

export async function createWebVideoEncoder(
  fileStorage: FileStorage,
  { width, height, bitsPerSecond, outputPath }: VideoEncoderOptions,
): Promise<VideoEncoder> {
  const output = createMp4Output();
  const source = new VideoSampleSource({
    codec: 'avc',
    quality: new Quality({ bitrate: bitsPerSecond }),
  });
  output.addVideoTrack(source);
  await output.start();
  // A frame waits here until the next timestamp determines its duration.
  let pendingSample: VideoSample | undefined;

  async function encodePendingSample(endMs: number): Promise<void> {
    if (pendingSample) {
      pendingSample.setDuration(endMs / 1000 - pendingSample.timestamp);
      await source.add(pendingSample);
      pendingSample.close();
    }
  }

  return {
    async addFrame(rgba, timestampMs) {
      const sample = new VideoSample(rgba, {
        format: 'RGBX',
        codedWidth: width,
        codedHeight: height,
        timestamp: timestampMs / 1000,
      });
      await encodePendingSample(timestampMs);
      pendingSample = sample;
    },
    async finish(durationMs) {
      await encodePendingSample(durationMs);
      await fileStorage.writeFile(outputPath, await finalizeMp4(output));
    },
    async cancel() {
      pendingSample?.close();
      if (output.state === 'started') {
        await output.cancel();
      }
    },
  };
}
