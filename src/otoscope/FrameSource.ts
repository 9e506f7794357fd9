import type { OtoscopeIdentity } from './identity';
import type { EventEmitter } from 'eventemitter3';

export interface Frame {
  /** A complete JPEG that alone occupies its buffer. */
  jpeg: Uint8Array<ArrayBuffer>;
  receivedAtMs: number;
  /** Smoothed clockwise rotation; `null` without an accelerometer reading. */
  uprightDegrees: number | null;
}

/**
 * `connecting` precedes the first frame. `paused` follows 500 ms without a
 * frame and `disconnected` 3 s; the next frame restores `streaming`.
 */
export type StreamStatus =
  'connecting' | 'streaming' | 'paused' | 'disconnected';

export interface FrameSourceState {
  status: StreamStatus;
  /** The latest identity reply, which carries the battery level. */
  identity: OtoscopeIdentity | null;
  isLightOn: boolean;
}

export interface FrameSourceEvents {
  frame: (frame: Frame) => void;
  /** Emitted on a status change or a control reply, never per frame. */
  state: (state: FrameSourceState) => void;
  buttonPress: () => void;
}

/** An otoscope's live picture. It reconnects by itself until it is closed. */
export interface FrameSource {
  readonly events: EventEmitter<FrameSourceEvents>;
  readonly state: FrameSourceState;
  /** Reconnects now instead of at the next automatic attempt. */
  retry(): void;
  /** `state.isLightOn` follows once the device confirms the change. */
  setLight(isOn: boolean): void;
  /** Releases every socket, timer and listener. */
  close(): void;
}
