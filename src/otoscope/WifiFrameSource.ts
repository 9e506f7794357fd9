import { EventEmitter } from 'eventemitter3';
import { Timer } from '../utils/Timer';
import { listenForButtonPresses } from './listenForButtonPresses';
import { OtoscopeSession } from './OtoscopeSession';
import type {
  Frame,
  FrameSource,
  FrameSourceEvents,
  FrameSourceState,
} from './FrameSource';
import type { OtoscopeDependencies } from './OtoscopeSession';
import type { OtoscopeEndpoint } from '../services/WifiNetwork';
import type { Unsubscribe } from '../types/tasks';

const PAUSE_TIMEOUT_MS = 500;
/** Leaves the screen 50 ms to show the banner within 3 s of the last frame. */
export const DISCONNECT_TIMEOUT_MS = 2950;
/** Long enough for one session to try every start form. */
const RECONNECT_INTERVAL_MS = 5000;
const SOCKET_RETRY_INTERVAL_MS = 1000;

/** The `FrameSource` of the otoscope on the phone's Wi-Fi network. */
export class WifiFrameSource implements FrameSource {
  readonly events = new EventEmitter<FrameSourceEvents>();
  state: FrameSourceState = {
    status: 'connecting',
    identity: null,
    isLightOn: true,
  };
  private readonly statusTimer = new Timer();
  private readonly reconnectTimer = new Timer();
  private readonly removeNetworkListener: Unsubscribe;
  private session?: OtoscopeSession;
  private removeButtonListener?: Unsubscribe;
  /** Identifies the current connection attempt across `await`s. */
  private attemptId = 0;
  private isLightRequested = true;
  private isClosed = false;

  constructor(private readonly dependencies: OtoscopeDependencies) {
    this.removeNetworkListener = dependencies.wifiNetwork.addStatusListener(
      () => this.retry(),
    );
    this.statusTimer.start(DISCONNECT_TIMEOUT_MS, () =>
      this.updateState({ status: 'disconnected' }),
    );
    void this.connect();
  }

  retry(): void {
    if (!this.isClosed && this.state.status !== 'streaming') {
      void this.connect();
    }
  }

  setLight(isOn: boolean): void {
    this.isLightRequested = isOn;
    this.session?.setLight(isOn);
  }

  close(): void {
    this.isClosed = true;
    this.events.removeAllListeners();
    this.removeNetworkListener();
    this.statusTimer.cancel();
    this.closeSession();
  }

  /** Replaces the sockets, which a network change or suspension invalidates. */
  private async connect(): Promise<void> {
    this.closeSession();
    const { attemptId } = this;
    this.scheduleReconnect(RECONNECT_INTERVAL_MS);
    try {
      const status = await this.dependencies.wifiNetwork.getStatus();
      if (status.otoscopeEndpoint && attemptId === this.attemptId) {
        await this.openSession(status.otoscopeEndpoint);
      }
    } catch {
      // The network was lost while the socket was opening.
      if (attemptId === this.attemptId) {
        this.scheduleReconnect(SOCKET_RETRY_INTERVAL_MS);
      }
    }
  }

  private scheduleReconnect(delayMs: number): void {
    this.reconnectTimer.start(delayMs, () => this.retry());
  }

  private openSession(endpoint: OtoscopeEndpoint): Promise<void> {
    const session = new OtoscopeSession(this.dependencies, endpoint);
    this.session = session;
    session.setLight(this.isLightRequested);
    session.events
      .on('frame', (frame) => this.handleFrame(frame))
      .on('light', (isLightOn) => this.updateState({ isLightOn }))
      .on('identity', (identity) => this.updateState({ identity }));
    this.removeButtonListener = listenForButtonPresses(
      this.dependencies.wifiNetwork,
      endpoint,
      () => this.handleButtonPress(),
    );
    return session.open();
  }

  private closeSession(): void {
    this.attemptId++;
    this.reconnectTimer.cancel();
    this.session?.close();
    this.session = undefined;
    this.removeButtonListener?.();
    this.removeButtonListener = undefined;
  }

  private handleFrame(frame: Frame): void {
    this.reconnectTimer.cancel();
    this.statusTimer.start(PAUSE_TIMEOUT_MS, () => this.handlePause());
    if (this.state.status !== 'streaming') {
      this.updateState({ status: 'streaming' });
    }
    this.events.emit('frame', frame);
  }

  /** Without a picture, a changed counter may only mean a device restart. */
  private handleButtonPress(): void {
    if (this.state.status === 'streaming') {
      this.events.emit('buttonPress');
    }
  }

  private handlePause(): void {
    this.statusTimer.start(DISCONNECT_TIMEOUT_MS - PAUSE_TIMEOUT_MS, () => {
      this.updateState({ status: 'disconnected' });
      this.retry();
    });
    this.updateState({ status: 'paused' });
  }

  private updateState(changes: Partial<FrameSourceState>): void {
    this.state = { ...this.state, ...changes };
    this.events.emit('state', this.state);
  }
}
