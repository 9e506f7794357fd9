import { AudioBufferSource, QUALITY_LOW } from 'mediabunny';
import { fetchBytes } from '../app/fetchBytes';
import { createMp4Output, finalizeMp4 } from '../standIns/browser/mp4Files';
import type { VideoCodec } from '../../src/services/VideoCodec';

const STILL_URLS = Object.values(
  import.meta.glob<string>('../frames/stills/*.jpg', {
    eager: true,
    import: 'default',
  }),
);

const VIDEO_EDGE = 480;
const VIDEO_FRAME_COUNT = 30;
const VIDEO_FRAME_INTERVAL_MS = 100;
const SAMPLE_RATE = 48_000;

export function loadStills(): Promise<Uint8Array<ArrayBuffer>[]> {
  return Promise.all(STILL_URLS.map(fetchBytes));
}

/** Writes a slow zoom into `jpeg` to `outputPath`. */
export async function writeDemoVideo(
  videoCodec: VideoCodec,
  jpeg: Uint8Array<ArrayBuffer>,
  outputPath: string,
): Promise<void> {
  const bitmap = await createImageBitmap(new Blob([jpeg]));
  const context = new OffscreenCanvas(VIDEO_EDGE, VIDEO_EDGE).getContext('2d', {
    willReadFrequently: true,
  });
  if (!context) {
    throw new Error('the canvas has no 2d context');
  }
  const encoder = await videoCodec.createEncoder({
    width: VIDEO_EDGE,
    height: VIDEO_EDGE,
    bitsPerSecond: 1_000_000,
    outputPath,
  });
  for (let index = 0; index < VIDEO_FRAME_COUNT; index += 1) {
    const edge = VIDEO_EDGE + 2 * index;
    context.drawImage(bitmap, -index, -index, edge, edge);
    const { data } = context.getImageData(0, 0, VIDEO_EDGE, VIDEO_EDGE);
    const timestampMs = index * VIDEO_FRAME_INTERVAL_MS;
    await encoder.addFrame(new Uint8Array(data.buffer), timestampMs);
  }
  await encoder.finish(VIDEO_FRAME_COUNT * VIDEO_FRAME_INTERVAL_MS);
}

/** Returns an M4A file that holds a quiet tone. */
export async function createDemoAudio(durationMs: number): Promise<Uint8Array> {
  const length = (durationMs * SAMPLE_RATE) / 1000;
  const buffer = new AudioBuffer({ length, sampleRate: SAMPLE_RATE });
  buffer.copyToChannel(
    new Float32Array(length).map((_, index) => Math.sin(index / 24) / 20),
    0,
  );
  const output = createMp4Output();
  const source = new AudioBufferSource({ codec: 'opus', quality: QUALITY_LOW });
  output.addAudioTrack(source);
  await output.start();
  await source.add(buffer);
  return finalizeMp4(output);
}
