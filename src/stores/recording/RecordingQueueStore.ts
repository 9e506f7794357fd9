import { makeAutoObservable, when } from 'mobx';
import pLimit from 'p-limit';
import {
  RecordingFiles,
  type RecordingFilesDependencies,
} from '../../media/recording/RecordingFiles';
import { logHandledError } from '../../utils/logging';
import { LiveQuery } from '../queries/LiveQuery';
import type { Services } from '../../services/Services';
import type { PendingRecording } from '../../types/records';
import type { Unsubscribe } from '../../types/tasks';
import type { LiveActivityStore } from '../liveView/LiveActivityStore';
import type { SnackbarStore } from '../SnackbarStore';

export type PendingRecordingState =
  { status: 'recording' | 'failed' } | { status: 'encoding'; fraction: number };

interface Dependencies
  extends RecordingFilesDependencies, Pick<Services, 'systemControls'> {
  liveActivityStore: LiveActivityStore;
  snackbarStore: SnackbarStore;
}

/**
 * Encodes pending recordings one at a time: after a stop, at launch and on
 * foreground. It pauses in the background and while Live View has a picture.
 */
export class RecordingQueueStore {
  readonly files: RecordingFiles;
  private readonly statesByMediaId = new Map<string, PendingRecordingState>();
  private readonly encodingQueue = pLimit(1);
  private isForeground = true;
  private foregroundChangeCount = 0;

  constructor(private readonly dependencies: Dependencies) {
    this.files = new RecordingFiles(dependencies);
    makeAutoObservable<this, 'dependencies' | 'encodingQueue'>(
      this,
      { dependencies: false, files: false, encodingQueue: false },
      { autoBind: true },
    );
  }

  start(): Unsubscribe {
    this.recoverRecordings().catch(logHandledError);
    return this.dependencies.systemControls.addForegroundListener(
      this.handleForegroundChange,
    );
  }

  /** Lists a Check's pending recordings, newest first. */
  createCheckQuery(checkId: string): LiveQuery<PendingRecording[]> {
    const { database } = this.dependencies;
    return new LiveQuery(database, async () =>
      (await database.pendingRecordings.listByCheck(checkId)).reverse(),
    );
  }

  getState(mediaId: string): PendingRecordingState {
    return (
      this.statesByMediaId.get(mediaId) ?? { status: 'encoding', fraction: 0 }
    );
  }

  /** Excludes a growing spool from encoding until `encode` is called for it. */
  markRecording(mediaId: string): void {
    this.setState(mediaId, { status: 'recording' });
  }

  /** Resolves to whether a video was saved. A failure keeps the spool. */
  async encode(mediaId: string): Promise<boolean> {
    this.setState(mediaId, { status: 'encoding', fraction: 0 });
    try {
      const isSaved = await this.encodingQueue(() =>
        this.encodeInForeground(mediaId),
      );
      this.clearState(mediaId);
      return isSaved;
    } catch (error) {
      logHandledError(error);
      this.setState(mediaId, { status: 'failed' });
      this.dependencies.snackbarStore.showError(
        'Couldn’t finish saving a video. The recording is kept in its Check.',
        { label: 'Retry', onPress: () => this.encode(mediaId) },
      );
      return false;
    }
  }

  async discard(mediaId: string): Promise<void> {
    await this.files.discard(mediaId);
    this.clearState(mediaId);
  }

  private get canEncode(): boolean {
    return (
      this.isForeground && !this.dependencies.liveActivityStore.isFeedActive
    );
  }

  /** iOS invalidates an encoder in the background, which is not a failure. */
  private async encodeInForeground(mediaId: string): Promise<boolean> {
    await when(() => this.canEncode);
    const { foregroundChangeCount } = this;
    try {
      return await this.encodeOnce(mediaId);
    } catch (error) {
      if (foregroundChangeCount === this.foregroundChangeCount) {
        throw error;
      }
      return this.encodeInForeground(mediaId);
    }
  }

  private async encodeOnce(mediaId: string): Promise<boolean> {
    const recording =
      await this.dependencies.database.pendingRecordings.get(mediaId);
    return (
      recording !== null &&
      this.files.encode(recording, async (fraction) => {
        this.setProgress(mediaId, fraction);
        await when(() => this.canEncode);
      })
    );
  }

  private async recoverRecordings(): Promise<void> {
    const results = await this.encodeIdleRecordings();
    if (results.includes(true)) {
      this.dependencies.snackbarStore.showMessage(
        'Otolog closed before a video was finished. It is now saved in its Check.',
      );
    }
    await this.files.deleteLeftovers((mediaId) =>
      this.statesByMediaId.has(mediaId),
    );
  }

  private async encodeIdleRecordings(): Promise<boolean[]> {
    const recordings =
      await this.dependencies.database.pendingRecordings.listAll();
    return Promise.all(
      recordings
        .filter(({ mediaId }) => {
          const state = this.statesByMediaId.get(mediaId);
          return !state || state.status === 'failed';
        })
        .map(({ mediaId }) => this.encode(mediaId)),
    );
  }

  private handleForegroundChange(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.foregroundChangeCount += 1;
    if (isForeground) {
      this.encodeIdleRecordings().catch(logHandledError);
    }
  }

  /** Rounds to whole percents, so that a tile renders at most 100 times. */
  private setProgress(mediaId: string, fraction: number): void {
    const state = this.getState(mediaId);
    if (state.status === 'encoding') {
      state.fraction = Math.floor(fraction * 100) / 100;
    }
  }

  private setState(mediaId: string, state: PendingRecordingState): void {
    this.statesByMediaId.set(mediaId, state);
  }

  private clearState(mediaId: string): void {
    this.statesByMediaId.delete(mediaId);
  }
}
