import { makeAutoObservable, observableRef } from 'mobx';
import { Timer } from '../../utils/Timer';
import type { FeedStore } from './FeedStore';
import type { RecorderStore } from './RecorderStore';
import type { ShutterStore } from './ShutterStore';
import type { Services } from '../../services/Services';
import type { MediaType } from '../../types/records';

export const COUNTDOWN_SECONDS = 3;
export const TIMER_PHOTO_COUNT = 5;
export const TIMER_PHOTO_INTERVAL_MS = 2000;
export const TIMER_VIDEO_DURATION_MS = 15_000;

const PICTURE_POLL_INTERVAL_MS = 200;

export type TimerPhase =
  | { kind: 'countdown'; remainingSeconds: number }
  | { kind: 'photo'; photoNumber: number }
  | { kind: 'video' };

interface Dependencies extends Pick<Services, 'systemControls'> {
  feed: FeedStore;
  shutter: ShutterStore;
  recorder: RecorderStore;
}

/** Hands-free capture: a countdown, then a series of photos or one video. */
export class CaptureTimerStore {
  /** `null` while the timer is off. */
  phase: TimerPhase | null = null;
  private readonly timer = new Timer();

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies' | 'timer'>(
      this,
      { dependencies: false, timer: false, phase: observableRef },
      { autoBind: true },
    );
  }

  start(mediaType: MediaType): void {
    this.dependencies.feed.setFrozen(false);
    this.countDown(mediaType, COUNTDOWN_SECONDS);
  }

  /** Also ends the timer's video, which is kept. */
  stop(): void {
    if (this.phase?.kind === 'video') {
      void this.dependencies.recorder.stop('stop');
    }
    this.timer.cancel();
    this.phase = null;
  }

  private countDown(mediaType: MediaType, remainingSeconds: number): void {
    this.phase = { kind: 'countdown', remainingSeconds };
    this.dependencies.systemControls.triggerHaptic('selection');
    if (remainingSeconds > 1) {
      this.timer.start(1000, () =>
        this.countDown(mediaType, remainingSeconds - 1),
      );
    } else {
      this.scheduleCapture(1000, () =>
        mediaType === 'photo' ? this.capturePhoto(1) : this.recordVideo(),
      );
    }
  }

  /** A capture that falls into a pause waits for the picture to return. */
  private scheduleCapture(delayMs: number, capture: () => void): void {
    this.timer.start(delayMs, () =>
      this.dependencies.feed.isStreaming
        ? capture()
        : this.scheduleCapture(PICTURE_POLL_INTERVAL_MS, capture),
    );
  }

  private capturePhoto(photoNumber: number): void {
    void this.dependencies.shutter.capturePhoto();
    this.phase = { kind: 'photo', photoNumber };
    if (photoNumber < TIMER_PHOTO_COUNT) {
      this.scheduleCapture(TIMER_PHOTO_INTERVAL_MS, () =>
        this.capturePhoto(photoNumber + 1),
      );
    } else {
      this.stop();
    }
  }

  private recordVideo(): void {
    this.phase = { kind: 'video' };
    this.dependencies.recorder.start();
    this.timer.start(TIMER_VIDEO_DURATION_MS, this.stop);
  }
}
