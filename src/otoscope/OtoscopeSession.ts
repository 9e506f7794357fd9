import { EventEmitter } from 'eventemitter3';
import { Timer } from '../utils/Timer';
import { UprightAngleFilter } from './accelerometer';
import {
  COMMANDS,
  encodeIdentityRequest,
  encodeLightRequest,
  encodeStartRequest,
  parseControlMessage,
  parseLightReply,
} from './controlMessages';
import { FrameAssembler } from './FrameAssembler';
import { parseIdentity } from './identity';
import { RetriedRequest } from './RetriedRequest';
import { parseVideoPacket } from './videoPacket';
import { VideoStarter } from './VideoStarter';
import type { StartForm } from './controlMessages';
import type { Frame } from './FrameSource';
import type { OtoscopeIdentity } from './identity';
import type { StartRequestHistory } from './StartRequestHistory';
import type { VideoPacket } from './videoPacket';
import type {
  Datagram,
  OtoscopeEndpoint,
  UdpSocket,
  WifiNetwork,
} from '../services/WifiNetwork';

const BATTERY_POLL_INTERVAL_MS = 10_000;
const MAX_LIGHT_ATTEMPT_COUNT = 20;

export interface OtoscopeDependencies {
  wifiNetwork: WifiNetwork;
  startHistory: StartRequestHistory;
}

interface SessionEvents {
  identity: (identity: OtoscopeIdentity) => void;
  malformedReply: () => void;
  light: (isOn: boolean) => void;
  frame: (frame: Frame) => void;
}

/** The exchange with one endpoint over one socket: identity, start, video. */
export class OtoscopeSession {
  readonly events = new EventEmitter<SessionEvents>();
  private readonly assembler = new FrameAssembler();
  private readonly angleFilter = new UprightAngleFilter();
  private readonly identityRequest = new RetriedRequest(
    COMMANDS.identity,
    Infinity,
  );
  private readonly lightRequest = new RetriedRequest(
    COMMANDS.light,
    MAX_LIGHT_ATTEMPT_COUNT,
  );
  private readonly batteryTimer = new Timer();
  private readonly videoStarter: VideoStarter;
  private socket?: UdpSocket;
  private nextRequestId = 0;
  private isLightRequested = true;
  private isIdentified = false;
  private isClosed = false;

  constructor(
    private readonly dependencies: OtoscopeDependencies,
    private readonly endpoint: OtoscopeEndpoint,
  ) {
    this.videoStarter = new VideoStarter({
      history: dependencies.startHistory,
      requestIdentity: () => this.requestIdentity(),
      requestStart: (form) => this.requestStart(form),
    });
  }

  get isBindingBlockedByVpn(): boolean {
    return this.socket?.isBindingBlockedByVpn ?? false;
  }

  /** Rejects when the socket cannot be opened. */
  async open(): Promise<void> {
    const socket = await this.dependencies.wifiNetwork.openUdpSocket({
      localPort: 0,
      onDatagrams: (datagrams) => this.handleDatagrams(datagrams),
    });
    if (this.isClosed) {
      socket.close();
      return;
    }
    this.socket = socket;
    this.requestIdentity();
  }

  setLight(isOn: boolean): void {
    this.isLightRequested = isOn;
    if (this.isIdentified && !this.isClosed) {
      this.sendWithRetry(this.lightRequest, (id) =>
        encodeLightRequest(id, isOn),
      );
    }
  }

  close(): void {
    this.isClosed = true;
    this.events.removeAllListeners();
    this.identityRequest.stop();
    this.lightRequest.stop();
    this.videoStarter.stop();
    this.batteryTimer.cancel();
    this.socket?.close();
    this.socket = undefined;
  }

  private allocateRequestId(): number {
    return this.nextRequestId++ & 0xffff;
  }

  private sendWithRetry(
    request: RetriedRequest,
    encodeRequest: (requestId: number) => Uint8Array,
  ): void {
    const { host, controlPort } = this.endpoint;
    const requestId = this.allocateRequestId();
    const bytes = encodeRequest(requestId);
    request.start(requestId, () => this.socket?.send(bytes, host, controlPort));
  }

  private requestIdentity(): void {
    this.sendWithRetry(this.identityRequest, encodeIdentityRequest);
  }

  private requestStart(form: StartForm): void {
    this.socket?.send(
      encodeStartRequest(this.allocateRequestId(), form, this.socket.localPort),
      this.endpoint.host,
      this.endpoint.videoPort,
    );
    // The device may have restarted and lost the light setting.
    this.setLight(this.isLightRequested);
  }

  private handleDatagrams(datagrams: Datagram[]): void {
    const receivedAtMs = Date.now();
    let hasVideo = false;
    // A listener may close the session in the middle of a batch.
    for (const { bytes, sourceAddress } of datagrams) {
      if (this.isClosed || sourceAddress !== this.endpoint.host) {
        continue;
      }
      const packet = parseVideoPacket(bytes);
      if (!packet) {
        this.handleReply(bytes);
      } else if (this.isIdentified) {
        if (!hasVideo) {
          hasVideo = true;
          this.videoStarter.handleVideo();
        }
        this.handleVideoPacket(packet, receivedAtMs);
      }
    }
  }

  private handleVideoPacket(packet: VideoPacket, receivedAtMs: number): void {
    const jpeg = this.assembler.addPacket(packet, receivedAtMs);
    if (jpeg) {
      const uprightDegrees =
        packet.accelerometerValue === undefined
          ? null
          : this.angleFilter.addSample(packet.accelerometerValue, receivedAtMs);
      this.events.emit('frame', { jpeg, receivedAtMs, uprightDegrees });
    }
  }

  private handleReply(bytes: Uint8Array): void {
    const reply = parseControlMessage(bytes);
    if (!reply) {
      this.events.emit('malformedReply');
    } else if (this.identityRequest.isAnsweredBy(reply)) {
      this.handleIdentity(parseIdentity(reply));
    } else if (this.lightRequest.isAnsweredBy(reply)) {
      this.lightRequest.stop();
      const isOn = parseLightReply(reply);
      if (isOn !== undefined) {
        this.events.emit('light', isOn);
      }
    }
  }

  private handleIdentity(identity: OtoscopeIdentity | undefined): void {
    if (!identity) {
      this.events.emit('malformedReply');
      return;
    }
    this.isIdentified = true;
    this.identityRequest.stop();
    this.batteryTimer.start(BATTERY_POLL_INTERVAL_MS, () =>
      this.requestIdentity(),
    );
    this.videoStarter.handleIdentity();
    this.events.emit('identity', identity);
  }
}
