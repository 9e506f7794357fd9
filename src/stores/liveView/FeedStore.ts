import { EventEmitter } from 'eventemitter3';
import { makeAutoObservable, observableRef, observableStruct } from 'mobx';
import { readJpegSize } from '../../media/images/jpegHeader';
import type { LiveActivityStore } from './LiveActivityStore';
import type {
  Frame,
  FrameSource,
  FrameSourceState,
  StreamStatus,
} from '../../otoscope/FrameSource';
import type { OtoscopeIdentity } from '../../otoscope/identity';
import type { Size } from '../../types/geometry';

const LOW_BATTERY_PERCENT = 20;

export interface SizedFrame extends Frame {
  size: Size;
}

interface FeedEvents {
  /** Every frame, also while the picture is frozen. */
  frame: (frame: SizedFrame) => void;
  /** `displayedFrame` has changed. */
  display: (frame: SizedFrame) => void;
  buttonPress: () => void;
}

interface Dependencies {
  connectionStore: { openFrameSource: () => FrameSource };
  liveActivityStore: LiveActivityStore;
}

/** The otoscope's picture and status. Frames are events, never observables. */
export class FeedStore {
  readonly events = new EventEmitter<FeedEvents>();
  status: StreamStatus = 'connecting';
  identity: OtoscopeIdentity | null = null;
  isLightOn = true;
  isFrozen = false;
  hasPicture = false;
  latestFrame: SizedFrame | null = null;
  /** Equals `latestFrame` unless the picture is frozen. */
  displayedFrame: SizedFrame | null = null;
  private source: FrameSource | null = null;

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies' | 'source'>(
      this,
      {
        dependencies: false,
        events: false,
        latestFrame: false,
        displayedFrame: false,
        source: observableRef,
        identity: observableStruct,
      },
      { autoBind: true },
    );
  }

  get isOpen(): boolean {
    return this.source !== null;
  }

  get isStreaming(): boolean {
    return this.status === 'streaming' && this.hasPicture;
  }

  /** False while the picture is outdated without the user having frozen it. */
  get canCapturePhoto(): boolean {
    return this.isStreaming || this.isFrozen;
  }

  get batteryPercent(): number | null {
    return this.identity?.batteryPercent ?? null;
  }

  get isBatteryLow(): boolean {
    return (
      this.batteryPercent !== null && this.batteryPercent <= LOW_BATTERY_PERCENT
    );
  }

  open(): void {
    if (this.source) {
      return;
    }
    this.source = this.dependencies.connectionStore.openFrameSource();
    this.source.events
      .on('frame', this.handleFrame)
      .on('state', this.handleState)
      .on('buttonPress', () => this.events.emit('buttonPress'));
    this.source.setLight(this.isLightOn);
    this.dependencies.liveActivityStore.setFeedActive(true);
  }

  close(): void {
    if (this.source) {
      this.source.close();
      this.source = null;
      this.status = 'connecting';
      this.dependencies.liveActivityStore.setFeedActive(false);
    }
  }

  retry(): void {
    this.source?.retry();
  }

  toggleLight(): void {
    this.source?.setLight(!this.isLightOn);
  }

  setFrozen(isFrozen: boolean): void {
    this.isFrozen = isFrozen && this.hasPicture;
    this.updateDisplayedFrame();
  }

  private handleState({ status, identity, isLightOn }: FrameSourceState): void {
    this.status = status;
    this.identity = identity ?? this.identity;
    this.isLightOn = isLightOn;
    this.dependencies.liveActivityStore.setFeedActive(
      status !== 'disconnected',
    );
  }

  private handleFrame(frame: Frame): void {
    const size = readJpegSize(frame.jpeg);
    if (size) {
      this.latestFrame = { ...frame, size };
      this.hasPicture = true;
      this.updateDisplayedFrame();
      this.events.emit('frame', this.latestFrame);
    }
  }

  private updateDisplayedFrame(): void {
    if (!this.isFrozen && this.latestFrame) {
      this.displayedFrame = this.latestFrame;
      this.events.emit('display', this.displayedFrame);
    }
  }
}
