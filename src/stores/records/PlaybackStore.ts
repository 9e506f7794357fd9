import { makeAutoObservable, runInAction } from 'mobx';
import { clamp } from '../../utils/clamp';
import { logHandledError } from '../../utils/logging';
import type { Services } from '../../services/Services';

const DEFAULT_FRAME_RATE = 30;

/** The part of react-native-video's ref that playback uses. */
export interface Player {
  seek(timeSeconds: number, toleranceMs?: number): void;
  getCurrentPosition(): Promise<number>;
}

type Dependencies = Pick<Services, 'fileStorage' | 'videoCodec'>;

/** The playback state of one video, shared by its picture and its controls. */
export class PlaybackStore {
  isPlaying = false;
  positionMs = 0;
  hasFailed = false;
  private frameDurationMs = 1000 / DEFAULT_FRAME_RATE;
  private player: Player | null = null;

  constructor(
    private readonly dependencies: Dependencies,
    /** An absolute path. */
    readonly videoPath: string,
    readonly durationMs: number,
  ) {
    makeAutoObservable<this, 'dependencies' | 'player'>(
      this,
      { dependencies: false, player: false },
      { autoBind: true },
    );
  }

  get uri(): string {
    return this.dependencies.fileStorage.getFileUri(this.videoPath);
  }

  /** `positionMs`, limited to the time at which the last frame is displayed. */
  get frameTimeMs(): number {
    return Math.round(Math.min(this.positionMs, this.lastFrameTimeMs));
  }

  attachPlayer(player: Player | null): void {
    this.player = player;
  }

  play(): void {
    if (this.positionMs >= this.lastFrameTimeMs) {
      this.seek(0);
    }
    this.isPlaying = true;
  }

  /** Resolves once `positionMs` is the time of the displayed frame. */
  async pause(): Promise<void> {
    if (!this.isPlaying) {
      return;
    }
    this.isPlaying = false;
    const seconds = await this.player
      ?.getCurrentPosition()
      .catch(logHandledError);
    this.seek(seconds === undefined ? this.positionMs : seconds * 1000);
  }

  seek(positionMs: number): void {
    this.positionMs = clamp(positionMs, 0, this.durationMs);
    this.player?.seek(this.frameTimeMs / 1000, 0);
  }

  scrub(positionMs: number): void {
    this.isPlaying = false;
    this.seek(positionMs);
  }

  /** Seeks to the middle of a frame, which rounding cannot miss. */
  async stepFrames(frameCount: number): Promise<void> {
    await this.pause();
    const frameIndex = Math.floor(this.frameTimeMs / this.frameDurationMs);
    this.seek((frameIndex + frameCount + 0.5) * this.frameDurationMs);
  }

  async loadFrameRate(): Promise<void> {
    const { videoCodec } = this.dependencies;
    const { frameRate } = await videoCodec.readMetadata(this.videoPath);
    runInAction(() => {
      this.frameDurationMs = 1000 / (frameRate || DEFAULT_FRAME_RATE);
    });
  }

  handleProgress({ currentTime }: { currentTime: number }): void {
    if (this.isPlaying) {
      this.positionMs = Math.min(currentTime * 1000, this.durationMs);
    }
  }

  handleEnd(): void {
    this.isPlaying = false;
    this.positionMs = this.durationMs;
  }

  handleError(): void {
    this.isPlaying = false;
    this.hasFailed = true;
  }

  private get lastFrameTimeMs(): number {
    return Math.max(0, this.durationMs - this.frameDurationMs / 2);
  }
}
