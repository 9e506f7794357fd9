/**
 * The only commands that Otolog sends. Other command numbers write the
 * device's license storage or firmware, so no exported function accepts one.
 */
export const COMMANDS = {
  identity: 0x01,
  startVideo: 0x04,
  light: 0x0a,
  startVideoAlternate: 0x16,
} as const;

type Command = (typeof COMMANDS)[keyof typeof COMMANDS];

export const START_FORMS = ['A', 'B', 'C'] as const;

/** Which start request a device accepts depends on its firmware. */
export type StartForm = (typeof START_FORMS)[number];

export interface ControlMessage {
  requestId: number;
  command: number;
  isSuccess: boolean;
  payload: Uint8Array;
}

const MAGIC = [0xee, 0xff, 0xee, 0xff];
const HEADER_LENGTH = 12;
const STATUS_MESSAGE_COMMAND = 0x09;
const BUTTON_COUNTER_OFFSET = 5;

function encodeUint16(value: number): number[] {
  return [value & 0xff, (value >> 8) & 0xff];
}

function encodeRequest(
  requestId: number,
  command: Command,
  declaredLength: number,
  payload: number[],
): Uint8Array {
  return Uint8Array.of(
    ...MAGIC,
    ...encodeUint16(requestId),
    ...encodeUint16(command),
    1,
    0,
    ...encodeUint16(declaredLength),
    ...payload,
  );
}

export function encodeIdentityRequest(requestId: number): Uint8Array {
  return encodeRequest(requestId, COMMANDS.identity, 0, []);
}

export function encodeLightRequest(
  requestId: number,
  isOn: boolean,
): Uint8Array {
  const payload = isOn ? [0x11, 0x01, 0x64] : [0x11, 0x00, 0x00];
  return encodeRequest(requestId, COMMANDS.light, payload.length, payload);
}

/** The declared lengths differ from the payload lengths, as devices expect. */
export function encodeStartRequest(
  requestId: number,
  form: StartForm,
  localPort: number,
): Uint8Array {
  const port = encodeUint16(localPort);
  switch (form) {
    case 'A':
      return encodeRequest(requestId, COMMANDS.startVideo, 2, [...port, 0, 0]);
    case 'B':
      return encodeRequest(requestId, COMMANDS.startVideo, 0, port);
    case 'C':
      return encodeRequest(requestId, COMMANDS.startVideoAlternate, 0, port);
  }
}

/** Returns `undefined` when `bytes` lacks the magic or a complete header. */
export function parseControlMessage(
  bytes: Uint8Array,
): ControlMessage | undefined {
  if (
    bytes.length < HEADER_LENGTH ||
    MAGIC.some((byte, index) => bytes[index] !== byte)
  ) {
    return undefined;
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, HEADER_LENGTH);
  return {
    requestId: view.getUint16(4, true),
    command: view.getUint16(6, true),
    isSuccess: view.getUint8(9) === 0,
    payload: bytes.subarray(HEADER_LENGTH),
  };
}

/** Returns whether the light is on, or `undefined` for a failed request. */
export function parseLightReply(reply: ControlMessage): boolean | undefined {
  return reply.isSuccess && reply.payload.length >= 2
    ? reply.payload[1] !== 0
    : undefined;
}

/** Returns a status message's button counter, which wraps at 16. */
export function parseButtonCounter(bytes: Uint8Array): number | undefined {
  const message = parseControlMessage(bytes);
  return message?.command === STATUS_MESSAGE_COMMAND &&
    message.payload.length > BUTTON_COUNTER_OFFSET
    ? message.payload[BUTTON_COUNTER_OFFSET] % 16
    : undefined;
}
