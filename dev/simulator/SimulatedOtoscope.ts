import { applyPacketFaults, createSeededRandom } from './applyPacketFaults';
import { FIRMWARES } from './firmwares';
import { OTHER_FAMILIES } from './otherFamilies';
import {
  DEFAULT_SIMULATOR_SETTINGS,
  simulatorSettingsSchema,
} from './simulatorSettings';
import {
  COMMANDS,
  decodeRequest,
  detectStartForm,
  encodeAccelerometer,
  encodeIdentity,
  encodeReply,
  encodeStatusMessage,
  encodeVideoPackets,
  MAX_JPEG_LENGTH,
} from './wireFormat';
import type { SimulatorSettings } from './simulatorSettings';

const STATUS_INTERVAL_MS = 1000;
const STATUS_INVALID_COMMAND = 2;

export interface SimulatedOtoscopeOptions {
  frames: Uint8Array[];
  settings?: Partial<SimulatorSettings>;
  /** Sends unsolicited datagrams to a port of the client. */
  sendDatagrams: (datagrams: Uint8Array[], clientPort: number) => void;
}

/** A device's behavior without sockets. Each handler returns its reply, if any. */
export class SimulatedOtoscope {
  settings = DEFAULT_SIMULATOR_SETTINGS;
  isLightOn = false;
  /** The client port for status messages; `undefined` sends none. */
  statusPort?: number;
  private readonly getRandom = createSeededRandom();
  private frames: Uint8Array[] = [];
  private frameCount = 0;
  private packetCount = 0;
  private pressCount = 0;
  private frameTimer?: ReturnType<typeof setTimeout>;
  private statusTimer?: ReturnType<typeof setInterval>;

  constructor(private readonly options: SimulatedOtoscopeOptions) {
    this.setFrames(options.frames);
    this.configure(options.settings ?? {});
  }

  private get isAnswering(): boolean {
    return this.settings.isPoweredOn && this.settings.family === 'i4season';
  }

  /** Applies `changes` and returns all settings. */
  configure(changes: Partial<SimulatorSettings>): SimulatorSettings {
    const { firmware } = this.settings;
    this.settings = simulatorSettingsSchema.parse({
      ...this.settings,
      ...changes,
    });
    const isFirmwareChanged = this.settings.firmware !== firmware;
    if (!this.isAnswering || !this.settings.hasPicture || isFirmwareChanged) {
      this.reset();
    }
    return this.settings;
  }

  setFrames(frames: Uint8Array[]): void {
    const oversized = frames.find((jpeg) => jpeg.length > MAX_JPEG_LENGTH);
    if (oversized) {
      throw new RangeError(
        `A frame must be at most ${MAX_JPEG_LENGTH} bytes, got ${oversized.length}`,
      );
    }
    this.frames = frames;
  }

  pressButton(): void {
    this.pressCount++;
    this.sendStatus();
  }

  /** Stops every timer and resets the counters, like a power cycle. */
  reset(): void {
    clearTimeout(this.frameTimer);
    clearInterval(this.statusTimer);
    this.frameCount = 0;
    this.packetCount = 0;
    this.pressCount = 0;
    this.isLightOn = false;
  }

  handleControlRequest(bytes: Uint8Array): Uint8Array | undefined {
    const request = decodeRequest(bytes);
    if (!request || !this.isAnswering) {
      return undefined;
    }
    if (request.command === COMMANDS.identity) {
      return encodeReply(request, encodeIdentity(this.settings));
    }
    if (request.command === COMMANDS.light && request.payload[0] === 0x11) {
      this.isLightOn = request.payload[1] === 1;
      return encodeReply(request, request.payload);
    }
    return encodeReply(request, undefined, STATUS_INVALID_COMMAND);
  }

  handleVideoRequest(bytes: Uint8Array): Uint8Array | undefined {
    const request = decodeRequest(bytes);
    if (!request || !this.isAnswering) {
      return undefined;
    }
    const form = detectStartForm(request);
    const clientPort = form ? request.payload.readUInt16LE(0) : 0;
    if (clientPort === 0) {
      return encodeReply(request, undefined, STATUS_INVALID_COMMAND);
    }
    const { firmware, hasPicture } = this.settings;
    if (hasPicture && form === FIRMWARES[firmware].startForm) {
      this.startStreaming(clientPort);
    }
    // A wrong form is acknowledged too, and form C never is.
    return form === 'C' ? undefined : encodeReply(request);
  }

  /** The well-known port on which the simulated other family answers. */
  getProbePort(transport: 'udp' | 'tcp'): number | undefined {
    const { family, isPoweredOn } = this.settings;
    return isPoweredOn &&
      family !== 'i4season' &&
      OTHER_FAMILIES[family].transport === transport
      ? OTHER_FAMILIES[family].port
      : undefined;
  }

  handleProbe(bytes: Uint8Array): Uint8Array | undefined {
    const { family, isPoweredOn } = this.settings;
    if (!isPoweredOn || family === 'i4season') {
      return undefined;
    }
    const { requestPrefix, reply } = OTHER_FAMILIES[family];
    return Buffer.from(bytes).toString('latin1').startsWith(requestPrefix)
      ? Buffer.from(reply, 'latin1')
      : undefined;
  }

  private startStreaming(clientPort: number): void {
    clearTimeout(this.frameTimer);
    clearInterval(this.statusTimer);
    this.statusTimer = setInterval(() => this.sendStatus(), STATUS_INTERVAL_MS);
    this.sendStatus();
    this.scheduleFrame(clientPort, Date.now());
  }

  /** Schedules from the previous due time, so that timer latency does not add up. */
  private scheduleFrame(clientPort: number, previousDueAtMs: number): void {
    const intervalMs = 1000 / this.settings.framesPerSecond;
    const dueAtMs = Math.max(previousDueAtMs + intervalMs, Date.now());
    this.frameTimer = setTimeout(
      () => {
        this.scheduleFrame(clientPort, dueAtMs);
        if (!this.settings.isStalled) {
          this.sendFrame(clientPort);
        }
      },
      Math.min(dueAtMs - Date.now(), intervalMs),
    );
  }

  private sendFrame(clientPort: number): void {
    const packets = encodeVideoPackets(
      this.frames[this.frameCount % this.frames.length],
      FIRMWARES[this.settings.firmware],
      {
        frameId: this.frameCount,
        firstSequence: this.packetCount,
        accelerometerValue: encodeAccelerometer(this.settings),
      },
    );
    this.frameCount++;
    this.packetCount += packets.length;
    this.options.sendDatagrams(
      applyPacketFaults(packets, this.settings, this.getRandom),
      clientPort,
    );
  }

  private sendStatus(): void {
    if (this.isAnswering && this.statusPort !== undefined) {
      this.options.sendDatagrams(
        [encodeStatusMessage(this.pressCount)],
        this.statusPort,
      );
    }
  }
}
