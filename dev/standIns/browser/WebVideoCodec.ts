import {
  CanvasSink,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  EncodedVideoPacketSource,
} from 'mediabunny';
import { validateEncoderOptions } from '../validateEncoderOptions';
import { createWebVideoEncoder } from './createWebVideoEncoder';
import { createMp4Output, finalizeMp4, openMediaInput } from './mp4Files';
import type { FileStorage } from '../../../src/services/FileStorage';
import type {
  ExtractFrameOptions,
  RemuxOptions,
  VideoCodec,
  VideoEncoder,
  VideoEncoderOptions,
  VideoMetadata,
} from '../../../src/services/VideoCodec';
import type { StandInSettings } from '../standInSettings';
import type { EncodedPacket, InputTrack, InputVideoTrack } from 'mediabunny';

function requireValue<T>(value: T | null, name: string): T {
  if (value === null) {
    throw new Error(`the media file has no readable ${name}`);
  }
  return value;
}

async function copyPackets(
  track: InputTrack,
  endSeconds: number,
  addPacket: (packet: EncodedPacket) => Promise<void>,
): Promise<void> {
  for await (const packet of new EncodedPacketSink(track).packets()) {
    // Audio priming packets have negative timestamps, which a muxer refuses.
    if (packet.timestamp >= 0 && packet.timestamp < endSeconds) {
      const duration = Math.min(packet.duration, endSeconds - packet.timestamp);
      await addPacket(packet.clone({ duration }));
    }
  }
}

export class WebVideoCodec implements VideoCodec {
  constructor(
    private readonly fileStorage: FileStorage,
    private readonly settings: StandInSettings,
  ) {}

  async createEncoder(options: VideoEncoderOptions): Promise<VideoEncoder> {
    validateEncoderOptions(options, this.settings);
    return createWebVideoEncoder(this.fileStorage, options);
  }

  async remux(options: RemuxOptions): Promise<void> {
    const { videoPath, audioPath = videoPath, outputPath } = options;
    const output = createMp4Output();
    const video = await this.openVideoTrack(videoPath);
    const videoSource = new EncodedVideoPacketSource(
      requireValue(await video.getCodec(), 'video codec'),
    );
    output.addVideoTrack(videoSource, { rotation: await video.getRotation() });
    const audioInput = await openMediaInput(this.fileStorage, audioPath);
    const audio = await audioInput.getPrimaryAudioTrack();
    const audioCodec = await audio?.getCodec();
    const audioSource = audioCodec && new EncodedAudioPacketSource(audioCodec);
    if (audioSource) {
      output.addAudioTrack(audioSource);
    }
    await output.start();

    const endSeconds = Math.min(
      await video.computeDuration(),
      options.audioPath ? await audioInput.computeDuration() : Infinity,
    );
    const videoConfig = (await video.getDecoderConfig()) ?? undefined;
    await copyPackets(video, endSeconds, (packet) =>
      videoSource.add(packet, { decoderConfig: videoConfig }),
    );
    if (audio && audioSource) {
      const audioConfig = (await audio.getDecoderConfig()) ?? undefined;
      await copyPackets(audio, endSeconds, (packet) =>
        audioSource.add(packet, { decoderConfig: audioConfig }),
      );
    }
    await this.fileStorage.writeFile(outputPath, await finalizeMp4(output));
  }

  async extractFrame(options: ExtractFrameOptions): Promise<Uint8Array> {
    const track = await this.openVideoTrack(options.videoPath);
    const firstTimestamp = await track.getFirstTimestamp();
    const frame = await new CanvasSink(track).getCanvas(
      Math.max(options.timeMs / 1000, firstTimestamp),
    );
    const { canvas } = requireValue(frame, 'frame');
    const jpegCanvas = new OffscreenCanvas(canvas.width, canvas.height);
    jpegCanvas.getContext('2d')?.drawImage(canvas, 0, 0);
    const jpeg = await jpegCanvas.convertToBlob({ type: 'image/jpeg' });
    return new Uint8Array(await jpeg.arrayBuffer());
  }

  async readMetadata(videoPath: string): Promise<VideoMetadata> {
    const track = await this.openVideoTrack(videoPath);
    const { date } = await track.input.getMetadataTags();
    return {
      width: await track.getDisplayWidth(),
      height: await track.getDisplayHeight(),
      durationMs: Math.round((await track.computeDuration()) * 1000),
      frameRate: (await track.computePacketStats()).averagePacketRate,
      createdAt: date?.toISOString() ?? null,
    };
  }

  private async openVideoTrack(path: string): Promise<InputVideoTrack> {
    const input = await openMediaInput(this.fileStorage, path);
    return requireValue(await input.getPrimaryVideoTrack(), 'video track');
  }
}
