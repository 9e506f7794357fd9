import {
  encodeIdentityRequest,
  encodeLightRequest,
  encodeStartRequest,
  parseButtonCounter,
  parseControlMessage,
} from '../../src/otoscope/controlMessages';
import { encodeHex } from './packetBuilders';

const decodeHex = (text) => Buffer.from(text.replaceAll(' ', ''), 'hex');

it.each([
  ['identity', encodeIdentityRequest(0), 'eeffeeff 0000 0100 01 00 0000'],
  [
    'start form A',
    encodeStartRequest(0x0102, 'A', 0xc350),
    'eeffeeff 0201 0400 01 00 0200 50c3 0000',
  ],
  [
    'start form B',
    encodeStartRequest(1, 'B', 0xc350),
    'eeffeeff 0100 0400 01 00 0000 50c3',
  ],
  [
    'start form C',
    encodeStartRequest(1, 'C', 0xc350),
    'eeffeeff 0100 1600 01 00 0000 50c3',
  ],
  [
    'light on',
    encodeLightRequest(2, true),
    'eeffeeff 0200 0a00 01 00 0300 110164',
  ],
  [
    'light off',
    encodeLightRequest(2, false),
    'eeffeeff 0200 0a00 01 00 0300 110000',
  ],
])('encodes the %s request', (_name, bytes, expected) => {
  expect(encodeHex(bytes)).toBe(expected.replaceAll(' ', ''));
});

it('parses a reply that is a view into a larger buffer', () => {
  const batch = decodeHex('aaaa eeffeeff 0700 0a00 01 02 0100 11');

  expect(parseControlMessage(batch.subarray(2))).toEqual({
    requestId: 7,
    command: 0x0a,
    isSuccess: false,
    payload: decodeHex('11'),
  });
});

it.each([
  ['a truncated header', 'eeffeeff 0000 0100 01 00 00'],
  ['another magic', 'ffeeffee 0000 0100 01 00 0000'],
])('rejects %s', (_name, hex) => {
  expect(parseControlMessage(decodeHex(hex))).toBeUndefined();
});

it('reads the button counter modulo 16', () => {
  const status = decodeHex('eeffeeff 0000 0900 00 00 1100 0000000000 13');

  expect(parseButtonCounter(status)).toBe(3);
});
