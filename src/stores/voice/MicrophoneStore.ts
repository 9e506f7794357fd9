import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import { MAX_VOICE_NOTE_DURATION_MS } from '../../types/limits';
import { logHandledError } from '../../utils/logging';
import type { AudioRecordingProgress } from '../../services/AudioRecorder';
import type { Unsubscribe } from '../../types/tasks';
import type { AppStores } from '../createAppStores';

export const LEVEL_HISTORY_LENGTH = 48;

export type AudioEndReason = 'stopped' | 'limit' | 'interrupted' | 'background';

export interface AudioRecording {
  /** A finished M4A at a temporary path, which the caller now owns. */
  path: string;
  durationMs: number;
  endReason: AudioEndReason;
}

type Dependencies = Pick<
  AppStores,
  | 'audioRecorder'
  | 'mediaFiles'
  | 'permissions'
  | 'systemControls'
  | 'voicePlayerStore'
>;

/** The microphone's permission and its one recording at a time. */
export class MicrophoneStore {
  status: 'idle' | 'starting' | 'recording' | 'stopping' = 'idle';
  isRefused = false;
  durationMs = 0;
  /** The latest input levels from 0 to 1, oldest first. */
  levels: number[] = [];
  private resolveEnd: ((reason: AudioEndReason) => void) | null = null;

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies' | 'resolveEnd'>(
      this,
      { dependencies: false, resolveEnd: false, levels: observableRef },
      { autoBind: true },
    );
  }

  /** Ends a recording in the background, and rereads the permission on return. */
  start(): Unsubscribe {
    void this.refreshPermission();
    return this.dependencies.systemControls.addForegroundListener(
      (isForeground) =>
        isForeground
          ? this.refreshPermission()
          : this.endRecording('background'),
    );
  }

  /**
   * Records until `stop`, the duration limit or an interruption. Resolves to
   * `null` when the microphone is busy or refused, or `stop` precedes the start.
   */
  async record(onStarted?: () => void): Promise<AudioRecording | null> {
    if (this.status !== 'idle') {
      return null;
    }
    this.status = 'starting';
    this.durationMs = 0;
    this.levels = [];
    const ending = new Promise<AudioEndReason>((resolve) => {
      this.resolveEnd = resolve;
    });
    try {
      const canStart = (await this.requestPermission()) && this.resolveEnd;
      return canStart ? await this.recordUntil(ending, onStarted) : null;
    } finally {
      this.resolveEnd = null;
      this.setStatus('idle');
    }
  }

  stop(): void {
    this.endRecording('stopped');
  }

  openSettings(): void {
    this.dependencies.permissions.openSettings().catch(logHandledError);
  }

  private async recordUntil(
    ending: Promise<AudioEndReason>,
    onStarted?: () => void,
  ): Promise<AudioRecording> {
    const { audioRecorder, mediaFiles, systemControls, voicePlayerStore } =
      this.dependencies;
    const path = mediaFiles.createTemporaryPath('m4a');
    await voicePlayerStore.stop();
    await audioRecorder.start({
      outputPath: path,
      onProgress: this.handleProgress,
      onInterrupted: () => this.endRecording('interrupted'),
    });
    this.setStatus('recording');
    systemControls.setKeepAwake(true);
    onStarted?.();

    const endReason = await ending;
    this.setStatus('stopping');
    systemControls.setKeepAwake(false);
    const { durationMs } = await audioRecorder.stop();
    return { path, durationMs, endReason };
  }

  private handleProgress({ durationMs, level }: AudioRecordingProgress): void {
    this.durationMs = durationMs;
    this.levels = [...this.levels, level].slice(-LEVEL_HISTORY_LENGTH);
    if (durationMs >= MAX_VOICE_NOTE_DURATION_MS) {
      this.endRecording('limit');
    }
  }

  private endRecording(reason: AudioEndReason): void {
    this.resolveEnd?.(reason);
    this.resolveEnd = null;
  }

  private setStatus(status: MicrophoneStore['status']): void {
    this.status = status;
  }

  private async requestPermission(): Promise<boolean> {
    const status = await this.dependencies.permissions.request('microphone');
    runInAction(() => {
      this.isRefused = status !== 'granted';
    });
    return status === 'granted';
  }

  private async refreshPermission(): Promise<void> {
    const status = await this.dependencies.permissions
      .getStatus('microphone')
      .catch(logHandledError);
    runInAction(() => {
      this.isRefused = status === 'blocked';
    });
  }
}
