import { makeAutoObservable, observableRef } from 'mobx';
import { v4 as createUuid } from 'uuid';
import { getCaptureSize, renderPhoto } from '../../media/capture/renderPhoto';
import { getEncodableSize } from '../../media/recording/encodeVideo';
import { SpoolWriter } from '../../media/recording/SpoolWriter';
import { getCheckTitle } from '../../utils/labels';
import { logHandledError } from '../../utils/logging';
import type { FeedStore, SizedFrame } from './FeedStore';
import type { EndReason, RecordingEnding } from './recordingEndings';
import type { TargetStore } from './TargetStore';
import type { ViewTransformStore } from './ViewTransformStore';
import type { Database } from '../../database/Database';
import type { Services } from '../../services/Services';
import type { RecordingQueueStore } from '../recording/RecordingQueueStore';

const MIN_FREE_BYTES = 200_000_000;
const TICK_INTERVAL_MS = 1000;

class LowStorageError extends Error {
  constructor(freeBytes: number) {
    super(`freeBytes must be at least ${MIN_FREE_BYTES}, got ${freeBytes}`);
  }
}

interface ActiveRecording {
  mediaId: string;
  startedAtMs: number;
  /** Resolves once the pending row exists. */
  checkId: Promise<string>;
  writer: SpoolWriter;
  tickInterval: ReturnType<typeof setInterval>;
}

interface Dependencies extends Pick<
  Services,
  'fileStorage' | 'systemControls'
> {
  database: Database;
  recordingQueueStore: RecordingQueueStore;
  feed: FeedStore;
  view: ViewTransformStore;
  target: TargetStore;
  onEnd: (ending: RecordingEnding) => void;
}

/** Spools the live frames, and hands each finished spool to the encoder. */
export class RecorderStore {
  /** Changes once a second. */
  elapsedMs = 0;
  private recording: ActiveRecording | null = null;

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies' | 'recording'>(
      this,
      { dependencies: false, recording: observableRef },
      { autoBind: true },
    );
    dependencies.feed.events.on('frame', this.addFrame);
    dependencies.target.events.on('change', this.restartRecording);
  }

  get isRecording(): boolean {
    return this.recording !== null;
  }

  toggle(): void {
    if (this.recording) {
      void this.stop('stop');
    } else if (this.dependencies.feed.isStreaming) {
      this.start();
    }
  }

  start(): void {
    const { feed, fileStorage, recordingQueueStore, systemControls } =
      this.dependencies;
    if (this.recording || !feed.latestFrame) {
      return;
    }
    const mediaId = createUuid();
    const startedAtMs = Date.now();
    const handleError = (error: unknown): void =>
      this.handleFailure(mediaId, error);
    recordingQueueStore.markRecording(mediaId);
    const checkId = this.createPendingRecording(mediaId, feed.latestFrame);
    this.elapsedMs = 0;
    this.recording = {
      mediaId,
      startedAtMs,
      checkId,
      writer: new SpoolWriter({
        fileStorage,
        path: recordingQueueStore.files.getSpoolPath(mediaId),
        ready: checkId,
        onError: handleError,
      }),
      tickInterval: setInterval(() => {
        this.setElapsedMs(Date.now() - startedAtMs);
        this.assertFreeStorage().catch(handleError);
      }, TICK_INTERVAL_MS),
    };
    this.addFrame({ ...feed.latestFrame, receivedAtMs: startedAtMs });
    systemControls.triggerHaptic('capture');
  }

  /** Resolves once the spool is complete and queued for encoding. */
  async stop(reason: EndReason): Promise<void> {
    const { recording } = this;
    if (!recording) {
      return;
    }
    const { recordingQueueStore, systemControls, onEnd } = this.dependencies;
    this.recording = null;
    clearInterval(recording.tickInterval);
    if (reason === 'stop') {
      systemControls.triggerHaptic('capture');
    }
    await recording.writer.flush();
    void recordingQueueStore.encode(recording.mediaId);
    onEnd({ reason, video: await this.finishCapture(recording) });
  }

  private restartRecording(): void {
    if (this.recording) {
      void this.stop('targetChange');
      this.start();
    }
  }

  private addFrame(frame: SizedFrame): void {
    this.recording?.writer.addFrame(
      frame,
      this.dependencies.view.getTransform(frame),
    );
  }

  private setElapsedMs(elapsedMs: number): void {
    this.elapsedMs = Math.round(elapsedMs / 1000) * 1000;
  }

  private handleFailure(mediaId: string, error: unknown): void {
    logHandledError(error);
    if (this.recording?.mediaId === mediaId) {
      const isLowStorage = error instanceof LowStorageError;
      void this.stop(isLowStorage ? 'lowStorage' : 'writeFailure');
    }
  }

  private async assertFreeStorage(): Promise<void> {
    const freeBytes = await this.dependencies.fileStorage.getFreeBytes();
    if (freeBytes !== null && freeBytes < MIN_FREE_BYTES) {
      throw new LowStorageError(freeBytes);
    }
  }

  private createPendingRecording(
    mediaId: string,
    frame: SizedFrame,
  ): Promise<string> {
    const { view, target, recordingQueueStore } = this.dependencies;
    const transform = view.getTransform(frame);
    const size = getEncodableSize(getCaptureSize(transform, frame.size));
    const capturedAt = new Date().toISOString();
    return target.saveCapture(async ({ checkId, side, newCheck }) => {
      await this.assertFreeStorage();
      await recordingQueueStore.files.create(
        { mediaId, checkId, side, capturedAt, ...size },
        renderPhoto(frame.jpeg, transform),
        newCheck,
      );
    });
  }

  /** Counts the end as the Check's last capture, and describes the video. */
  private async finishCapture(
    recording: ActiveRecording,
  ): Promise<RecordingEnding['video']> {
    const { database, target } = this.dependencies;
    const durationMs = recording.writer.storedDurationMs;
    if (durationMs === null) {
      return null;
    }
    const checkId = await recording.checkId;
    target.automaticChecks.recordCapture(checkId);
    const check = await database.checks.get(checkId).catch(logHandledError);
    return {
      durationMs,
      checkTitle: check ? getCheckTitle(check) : 'its Check',
    };
  }
}
