import type { Size } from '../types/geometry';
import type { Timestamp } from '../types/records';

export interface VideoEncoderOptions extends Size {
  outputPath: string;
  bitsPerSecond: number;
}

/** Writes one H.264 MP4 without audio. Await each call before the next. */
export interface VideoEncoder {
  /** `rgba` has `width * height * 4` bytes; `timestampMs` strictly increases. */
  addFrame(rgba: Uint8Array, timestampMs: number): Promise<void>;
  /** Completes the file; the last frame lasts until `durationMs`. */
  finish(durationMs: number): Promise<void>;
  /** Releases the encoder and deletes the partial file. */
  cancel(): Promise<void>;
}

/** `width` and `height` are the displayed size, after rotation. */
export interface VideoMetadata extends Size {
  durationMs: number;
  frameRate: number;
  createdAt: Timestamp | null;
}

export interface RemuxOptions {
  videoPath: string;
  /** Replaces the source's audio. Both tracks then end with the shorter one. */
  audioPath?: string;
  outputPath: string;
}

export interface ExtractFrameOptions {
  videoPath: string;
  timeMs: number;
}

export interface VideoCodec {
  /** `width` and `height` must be multiples of 16. */
  createEncoder(options: VideoEncoderOptions): Promise<VideoEncoder>;
  /** Copies the tracks and rotation into an MP4 without location metadata. */
  remux(options: RemuxOptions): Promise<void>;
  /** Returns the frame displayed at `timeMs` as an upright JPEG. */
  extractFrame(options: ExtractFrameOptions): Promise<Uint8Array>;
  /** Rejects when the file has no readable video track. */
  readMetadata(videoPath: string): Promise<VideoMetadata>;
}
