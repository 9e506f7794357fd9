import { decodeAscii } from '../utils/ascii';
import type { ControlMessage } from './controlMessages';

export interface OtoscopeIdentity {
  /** The MAC address, as `aa:bb:cc:dd:ee:ff`. */
  id: string;
  vendor: string;
  model: string;
  firmware: string;
  ssid: string;
  /** `null` for a device without a battery. */
  batteryPercent: number | null;
  hasLight: boolean;
  hasAccelerometer: boolean;
  /** Whether the upright angle's offset is confirmed for this model. */
  isUprightConfirmed: boolean;
}

const MIN_PAYLOAD_LENGTH = 122;
const CAPABILITIES = { light: 0x01, accelerometer: 0x02, noBattery: 0x20 };

/** Devices leave stale text after the terminating NUL. */
function readString(payload: Uint8Array, offset: number, size: number): string {
  const [text] = decodeAscii(payload.subarray(offset, offset + size)).split(
    '\0',
  );
  return text.replace(/[^ -~]/g, '').trim();
}

function formatMacAddress(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join(
    ':',
  );
}

/** Returns `undefined` when `reply` reports an error or is truncated. */
export function parseIdentity(
  reply: ControlMessage,
): OtoscopeIdentity | undefined {
  const { isSuccess, payload } = reply;
  if (!isSuccess || payload.length < MIN_PAYLOAD_LENGTH) {
    return undefined;
  }
  const model = readString(payload, 33, 32);
  const batteryValue = payload[119] | (payload[120] << 8);
  const capabilities = payload[121];
  const hasBattery = (capabilities & CAPABILITIES.noBattery) === 0;
  const hasAccelerometer = (capabilities & CAPABILITIES.accelerometer) !== 0;
  return {
    id: formatMacAddress(payload.subarray(113, 119)),
    vendor: readString(payload, 1, 32),
    model,
    firmware: readString(payload, 65, 16),
    ssid: readString(payload, 81, 32),
    batteryPercent: hasBattery ? Math.min(batteryValue >> 9, 100) : null,
    hasLight: (capabilities & CAPABILITIES.light) !== 0,
    hasAccelerometer,
    isUprightConfirmed: hasAccelerometer && model.includes('FBPRO'),
  };
}
