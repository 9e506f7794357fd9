import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { validateEncoderOptions } from '../../dev/standIns/validateEncoderOptions';
import type { StandInSettings } from '../../dev/standIns/standInSettings';
import type { FileStorage } from '../../src/services/FileStorage';
import type {
  ExtractFrameOptions,
  RemuxOptions,
  VideoCodec,
  VideoEncoder,
  VideoEncoderOptions,
  VideoMetadata,
} from '../../src/services/VideoCodec';

export interface RecordedEncoding extends VideoEncoderOptions {
  frames: { rgba: Uint8Array; timestampMs: number }[];
  status: 'open' | 'finished' | 'cancelled';
  durationMs?: number;
}

/** Returns the content of a file that `FakeVideoCodec` reads as a video. */
export function createFakeVideo(metadata: Partial<VideoMetadata> = {}) {
  const defaults: VideoMetadata = {
    width: 480,
    height: 480,
    durationMs: 1000,
    frameRate: 30,
    createdAt: null,
  };
  return new TextEncoder().encode(JSON.stringify({ ...defaults, ...metadata }));
}

/** Records its calls. Its video files hold only their metadata, as JSON. */
export class FakeVideoCodec implements VideoCodec {
  readonly encodings: RecordedEncoding[] = [];
  readonly remuxCalls: RemuxOptions[] = [];
  readonly extractFrameCalls: ExtractFrameOptions[] = [];

  constructor(
    private readonly fileStorage: FileStorage,
    private readonly settings: StandInSettings,
  ) {}

  async createEncoder(options: VideoEncoderOptions): Promise<VideoEncoder> {
    validateEncoderOptions(options, this.settings);
    const { width, height, outputPath } = options;
    const encoding: RecordedEncoding = {
      ...options,
      frames: [],
      status: 'open',
    };
    const { frames } = encoding;
    this.encodings.push(encoding);
    return {
      addFrame: async (rgba, timestampMs) => {
        if (rgba.length !== width * height * 4) {
          throw new RangeError(`rgba has ${rgba.length} bytes`);
        }
        if (timestampMs <= (frames.at(-1)?.timestampMs ?? -1)) {
          throw new RangeError(`timestampMs ${timestampMs} does not increase`);
        }
        frames.push({ rgba: rgba.slice(), timestampMs });
      },
      finish: async (durationMs) => {
        const frameRate = (frames.length * 1000) / durationMs;
        await this.fileStorage.writeFile(
          outputPath,
          createFakeVideo({ width, height, durationMs, frameRate }),
        );
        Object.assign(encoding, { status: 'finished', durationMs });
      },
      cancel: async () => {
        encoding.status = 'cancelled';
        await this.fileStorage.deletePath(outputPath);
      },
    };
  }

  async remux(options: RemuxOptions) {
    this.remuxCalls.push(options);
    await this.readMetadata(options.videoPath);
    await this.fileStorage.copyFile(options.videoPath, options.outputPath);
  }

  async extractFrame(options: ExtractFrameOptions) {
    this.extractFrameCalls.push(options);
    const { width, height } = await this.readMetadata(options.videoPath);
    const surface = Skia.Surface.Make(width, height)!;
    surface.getCanvas().clear(Skia.Color('gray'));
    const jpeg = surface.makeImageSnapshot().encodeToBytes(ImageFormat.JPEG);
    surface.dispose();
    return jpeg;
  }

  async readMetadata(videoPath: string): Promise<VideoMetadata> {
    const bytes = await this.fileStorage.readFile(videoPath);
    return JSON.parse(new TextDecoder().decode(bytes));
  }
}
