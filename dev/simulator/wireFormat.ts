/**
 * The device's side of the protocol. It shares no code with src/otoscope, so
 * that an encoding error on either side fails the tests.
 */
import { FIRMWARES, SIMULATED_SSID } from './firmwares';
import type { Firmware } from './firmwares';
import type { SimulatorSettings } from './simulatorSettings';

const MAC_ADDRESS = Buffer.from('c8478c104f21', 'hex');
const MAGIC = 0xffeeffee;
const MAX_PACKET_COUNT = 255;
const GRAVITY = 128;

export const COMMANDS = {
  identity: 0x01,
  startVideo: 0x04,
  status: 0x09,
  light: 0x0a,
  startVideoAlternative: 0x16,
} as const;

export interface Request {
  id: number;
  command: number;
  declaredLength: number;
  payload: Buffer;
}

export function decodeRequest(bytes: Uint8Array): Request | undefined {
  const buffer = Buffer.from(bytes);
  if (buffer.length < 12 || buffer.readUInt32LE(0) !== MAGIC) {
    return undefined;
  }
  return {
    id: buffer.readUInt16LE(4),
    command: buffer.readUInt16LE(6),
    declaredLength: buffer.readUInt16LE(10),
    payload: buffer.subarray(12),
  };
}

export function detectStartForm({
  command,
  declaredLength,
  payload,
}: Request): Firmware['startForm'] | undefined {
  if (
    command === COMMANDS.startVideo &&
    declaredLength === 2 &&
    payload.length === 4
  ) {
    return 'A';
  }
  if (declaredLength !== 0 || payload.length !== 2) {
    return undefined;
  }
  return (
    {
      [COMMANDS.startVideo]: 'B',
      [COMMANDS.startVideoAlternative]: 'C',
    } as const
  )[command];
}

export function encodeReply(
  request: Pick<Request, 'id' | 'command'>,
  payload: Uint8Array = Buffer.alloc(0),
  status = 0,
): Buffer {
  const header = Buffer.alloc(12);
  header.writeUInt32LE(MAGIC, 0);
  header.writeUInt16LE(request.id, 4);
  header.writeUInt16LE(request.command, 6);
  header.writeUInt8(1, 8);
  header.writeUInt8(status, 9);
  header.writeUInt16LE(payload.length, 10);
  return Buffer.concat([header, payload]);
}

export function encodeIdentity(settings: SimulatorSettings): Buffer {
  const payload = Buffer.alloc(128);
  // Real devices leave stale text after the NUL.
  payload.write('YPC\0stale', 1, 32);
  payload.write(`${FIRMWARES[settings.firmware].model}\0stale`, 33, 32);
  payload.write(`${settings.firmware}\0stale`, 65, 16);
  payload.write(SIMULATED_SSID, 81, 32);
  payload.set(MAC_ADDRESS, 113);
  payload.writeUInt16LE(settings.batteryPercent * 512 + 1, 119);
  payload.writeUInt8(0x03, 121);
  return settings.isIdentityMalformed ? payload.subarray(0, 20) : payload;
}

export function encodeStatusMessage(pressCount: number): Buffer {
  const payload = Buffer.alloc(17);
  payload.writeUInt8(pressCount % 16, 5);
  const message = encodeReply({ id: 0, command: COMMANDS.status }, payload);
  message.writeUInt8(0, 8);
  return message;
}

export function encodeAccelerometer(settings: SimulatorSettings): number {
  const radians = ((settings.uprightDegrees - 180) * Math.PI) / 180;
  const planar = settings.isProbeVertical ? 4 : GRAVITY;
  const axes = [
    planar * Math.cos(radians),
    planar * Math.sin(radians),
    settings.isProbeVertical ? GRAVITY : 0,
  ].map(Math.round);
  return axes.reduce(
    (value, axis, index) =>
      value + (Math.abs(axis) + (axis < 0 ? 512 : 0)) * 1024 ** index,
    0,
  );
}

export interface FrameHeader {
  frameId: number;
  firstSequence: number;
  accelerometerValue: number;
}

export function encodeVideoPackets(
  jpeg: Uint8Array,
  firmware: Firmware,
  { frameId, firstSequence, accelerometerValue }: FrameHeader,
): Buffer[] {
  const { payloadLength, paddingLength, countField } = firmware;
  const padded = Buffer.concat([jpeg, Buffer.alloc(paddingLength)]);
  const count = Math.ceil(padded.length / payloadLength);
  return Array.from({ length: count }, (_, index) => {
    const isLast = index === count - 1;
    const earlyCount = { count, zero: 0, index: index + 1 }[countField];
    const header = Buffer.alloc(16);
    header.writeUInt8(1, 0);
    header.writeUInt8((firstSequence + index) % 256, 1);
    header.writeUInt8(frameId % 256, 2);
    header.writeUInt8(isLast ? 1 : 0, 3);
    header.writeUInt8(isLast ? count : earlyCount, 4);
    header.writeUInt8(1, 5);
    header.writeUInt32LE(accelerometerValue, 6);
    header.set(MAC_ADDRESS.subarray(4), 10);
    // Real devices report 640×480 whatever the JPEG's size.
    header.writeUInt16LE(640, 12);
    header.writeUInt16LE(480, 14);
    const offset = index * payloadLength;
    return Buffer.concat([
      header,
      padded.subarray(offset, offset + payloadLength),
    ]);
  });
}

/** The largest JPEG that every firmware can send in one frame. */
export const MAX_JPEG_LENGTH = Math.min(
  ...Object.values(FIRMWARES).map(
    (firmware) =>
      firmware.payloadLength * MAX_PACKET_COUNT - firmware.paddingLength,
  ),
);
