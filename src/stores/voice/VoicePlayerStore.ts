import { makeAutoObservable } from 'mobx';
import pLimit from 'p-limit';
import type { VoiceNote } from '../../types/records';
import type { Unsubscribe } from '../../types/tasks';
import type { AppStores } from '../createAppStores';

type Dependencies = Pick<
  AppStores,
  'audioPlayer' | 'mediaFiles' | 'snackbarStore' | 'systemControls'
>;

/** Plays one voice note at a time, in every tier. */
export class VoicePlayerStore {
  private noteId: string | null = null;
  private isPlaying = false;
  private positionMs = 0;
  /** Whether the player holds the file of `noteId`. */
  private isLoaded = false;
  private readonly commandQueue = pLimit(1);

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies' | 'commandQueue'>(
      this,
      { dependencies: false, commandQueue: false },
      { autoBind: true },
    );
  }

  start(): Unsubscribe {
    return this.dependencies.systemControls.addForegroundListener(
      (isForeground) => !isForeground && this.pause(),
    );
  }

  isCurrent(noteId: string): boolean {
    return this.noteId === noteId;
  }

  isNotePlaying(note: VoiceNote): boolean {
    return this.isCurrent(note.id) && this.isPlaying;
  }

  getPositionMs(note: VoiceNote): number {
    return this.isCurrent(note.id)
      ? Math.min(this.positionMs, note.durationMs)
      : 0;
  }

  async play(note: VoiceNote): Promise<void> {
    const { audioPlayer, mediaFiles } = this.dependencies;
    if (note.filePath === null) {
      return;
    }
    const path = mediaFiles.getPath(note.filePath);
    this.selectNote(note);
    const { isLoaded, positionMs } = this;
    this.isPlaying = true;
    this.isLoaded = true;
    await this.runCommand(async () => {
      if (isLoaded) {
        await audioPlayer.resume();
        return;
      }
      await audioPlayer.play({
        path,
        onProgress: (progressMs) => this.handleProgress(note, progressMs),
        onEnd: () => this.isCurrent(note.id) && this.stop(),
      });
      if (positionMs > 0) {
        await audioPlayer.seek(positionMs);
      }
    });
  }

  async pause(): Promise<void> {
    if (this.isPlaying) {
      this.isPlaying = false;
      await this.runCommand(() => this.dependencies.audioPlayer.pause());
    }
  }

  /** A note that is not loaded yet starts at `positionMs` when it is played. */
  async seek(note: VoiceNote, positionMs: number): Promise<void> {
    this.selectNote(note);
    this.positionMs = positionMs;
    if (this.isLoaded) {
      await this.runCommand(() =>
        this.dependencies.audioPlayer.seek(positionMs),
      );
    }
  }

  async stop(): Promise<void> {
    const { isLoaded } = this;
    this.reset();
    if (isLoaded) {
      await this.runCommand(() => this.dependencies.audioPlayer.stop());
    }
  }

  private selectNote(note: VoiceNote): void {
    if (!this.isCurrent(note.id)) {
      void this.stop();
      this.noteId = note.id;
    }
  }

  private handleProgress(note: VoiceNote, positionMs: number): void {
    if (this.isNotePlaying(note)) {
      this.positionMs = positionMs;
    }
  }

  private reset(): void {
    this.noteId = null;
    this.isPlaying = false;
    this.isLoaded = false;
    this.positionMs = 0;
  }

  private async runCommand(command: () => Promise<void>): Promise<void> {
    const hasSucceeded = await this.dependencies.snackbarStore.runOrReport(
      'Couldn’t play the voice note. End any call and try again.',
      () => this.commandQueue(command),
    );
    if (!hasSucceeded) {
      this.reset();
    }
  }
}
