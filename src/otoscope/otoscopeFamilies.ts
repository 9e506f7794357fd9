import { decodeAscii, encodeAscii } from '../utils/ascii';

/** Network name prefixes of the supported family, most common first. */
export const SUPPORTED_SSID_PREFIXES = [
  'Soulear-',
  'SUEAR',
  'AiSee-',
  'LMECHN-',
  'inskam',
  'i4season',
  'Yanxuan',
  'SUNUO',
] as const;

/** A read-only request. Its reply may hold credentials: never log it. */
export interface FamilyProbe {
  transport: 'udp' | 'tcp';
  port: number;
  request: Uint8Array;
  isExpectedReply: (reply: Uint8Array) => boolean;
}

export interface UnsupportedFamily {
  name: string;
  ssidPrefixes: string[];
  probe: FamilyProbe;
}

function containsJsonObject(reply: Uint8Array): boolean {
  return /\{\s*"/.test(decodeAscii(reply));
}

export const UNSUPPORTED_FAMILIES: UnsupportedFamily[] = [
  {
    name: 'Bebird',
    ssidPrefixes: ['bebird-'],
    probe: {
      transport: 'udp',
      port: 58090,
      request: Uint8Array.of(0x66, 0x3a),
      isExpectedReply: (reply) => reply.length === 4,
    },
  },
  {
    name: 'HND',
    ssidPrefixes: ['HNDEC'],
    probe: {
      transport: 'udp',
      port: 46526,
      request: Uint8Array.of(0x66, 0x30, 0x01, 0x01),
      isExpectedReply: containsJsonObject,
    },
  },
  {
    name: 'Molink',
    ssidPrefixes: ['iTiMO-', 'jetion_', 'Enjoy-', 'JesHome-', 'AIR-ES-'],
    probe: {
      transport: 'udp',
      port: 50000,
      // The zeros are a 4-byte counter and 16 bytes of padding.
      request: Uint8Array.of(0x99, 0x99, 0x02, 0x10, ...new Uint8Array(20)),
      isExpectedReply: (reply) => reply[0] === 0x99 && reply[1] === 0x99,
    },
  },
  {
    name: 'JEGOAT',
    ssidPrefixes: ['softish-'],
    probe: {
      transport: 'udp',
      port: 61500,
      request: Uint8Array.of(0x10, 0x01),
      isExpectedReply: containsJsonObject,
    },
  },
  {
    name: 'EarFairy',
    ssidPrefixes: ['Cooleer_'],
    probe: {
      transport: 'tcp',
      port: 7070,
      request: encodeAscii('OPTIONS * RTSP/1.0\r\nCSeq: 1\r\n\r\n'),
      isExpectedReply: (reply) =>
        /^RTSP\/\d\.\d \d{3}/.test(decodeAscii(reply)),
    },
  },
  {
    name: 'TCP borescope',
    ssidPrefixes: [],
    probe: {
      transport: 'tcp',
      port: 7060,
      request: new Uint8Array(),
      isExpectedReply: (reply) => decodeAscii(reply).includes('BoundaryS'),
    },
  },
];

function hasAnyPrefix(ssid: string, prefixes: readonly string[]): boolean {
  const name = ssid.toLowerCase();
  return prefixes.some((prefix) => name.startsWith(prefix.toLowerCase()));
}

export function isSupportedSsid(ssid: string): boolean {
  return hasAnyPrefix(ssid, SUPPORTED_SSID_PREFIXES);
}

export function findUnsupportedFamily(
  ssid: string,
): UnsupportedFamily | undefined {
  return UNSUPPORTED_FAMILIES.find(({ ssidPrefixes }) =>
    hasAnyPrefix(ssid, ssidPrefixes),
  );
}

/** Whether any known family, supported or not, uses the name `ssid`. */
export function isOtoscopeSsid(ssid: string): boolean {
  return isSupportedSsid(ssid) || findUnsupportedFamily(ssid) !== undefined;
}
