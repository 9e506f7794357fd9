import {
  encodeRecords,
  getDurationMs,
  SPOOL_HEADER,
  type SpoolFrame,
} from './spoolFormat';
import type { FileStorage } from '../../services/FileStorage';
import type { ViewTransform } from '../transform/viewTransform';

/** Ten seconds at 30 fps. Storage that is further behind skips frames. */
const MAX_QUEUED_FRAME_COUNT = 300;

interface SpoolWriterOptions {
  fileStorage: FileStorage;
  path: string;
  /** Frames are queued, and the file is not created, until this resolves. */
  ready: Promise<unknown>;
  /** Called at most once; nothing is written afterwards. */
  onError: (error: unknown) => void;
}

/** Appends frames in order, batching those that arrive during a write. */
export class SpoolWriter {
  /** `null` until a frame is stored. */
  storedDurationMs: number | null = null;
  private storedFrameCount = 0;
  private queuedFrames: SpoolFrame[] = [];
  private lastWrite: Promise<void> = Promise.resolve();
  private hasFailed = false;
  private previous?: { receivedAtMs: number; timestampMs: number };
  private startedAtMs = 0;

  constructor(private readonly options: SpoolWriterOptions) {
    this.enqueueWrite(async () => {
      await options.ready;
      await options.fileStorage.appendFile(options.path, SPOOL_HEADER);
    });
  }

  addFrame(
    { jpeg, receivedAtMs }: { jpeg: Uint8Array; receivedAtMs: number },
    transform: ViewTransform,
  ): void {
    if (this.queuedFrames.length >= MAX_QUEUED_FRAME_COUNT) {
      return;
    }
    const timestampMs = this.assignTimestamp(receivedAtMs);
    this.queuedFrames.push({ jpeg, timestampMs, transform });
    if (this.queuedFrames.length === 1) {
      this.enqueueWrite(() => this.writeQueuedFrames());
    }
  }

  /** Resolves once every added frame is stored or a write has failed. */
  flush(): Promise<void> {
    return this.lastWrite;
  }

  /** Timestamps increase within one batch and after the clock is set back. */
  private assignTimestamp(receivedAtMs: number): number {
    const { previous } = this;
    if (!previous || receivedAtMs < previous.receivedAtMs) {
      this.startedAtMs = receivedAtMs - (previous?.timestampMs ?? 0);
    }
    const timestampMs = Math.max(
      Math.round(receivedAtMs - this.startedAtMs),
      previous ? previous.timestampMs + 1 : 0,
    );
    this.previous = { receivedAtMs, timestampMs };
    return timestampMs;
  }

  private enqueueWrite(write: () => Promise<void>): void {
    this.lastWrite = this.lastWrite
      .then(() => (this.hasFailed ? undefined : write()))
      .catch((error: unknown) => {
        this.hasFailed = true;
        this.options.onError(error);
      });
  }

  private async writeQueuedFrames(): Promise<void> {
    const { fileStorage, path } = this.options;
    const frames = this.queuedFrames;
    this.queuedFrames = [];
    await fileStorage.appendFile(path, encodeRecords(frames));
    this.storedFrameCount += frames.length;
    this.storedDurationMs = getDurationMs(
      frames[frames.length - 1].timestampMs,
      this.storedFrameCount,
    );
  }
}
