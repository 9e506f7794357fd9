import { parseIdentity } from '../../src/otoscope/identity';

function buildReply({
  model = 'BK7231U-XRH-FBPRO',
  capabilities = 0x03,
  length = 128,
  isSuccess = true,
} = {}) {
  const payload = Buffer.alloc(128);
  payload.write('YPC\0leftover', 1);
  payload.write(`${model}\0leftover`, 33);
  payload.write('HKV41B', 65);
  payload.write('Soulear-4F21', 81);
  payload.write('0a1b2c3d4e5f01c8', 113, 'hex');
  payload[121] = capabilities;
  return {
    requestId: 0,
    command: 1,
    isSuccess,
    payload: payload.subarray(0, length),
  };
}

it('reads every field and cuts each string at its first NUL', () => {
  expect(parseIdentity(buildReply())).toEqual({
    id: '0a:1b:2c:3d:4e:5f',
    vendor: 'YPC',
    model: 'BK7231U-XRH-FBPRO',
    firmware: 'HKV41B',
    ssid: 'Soulear-4F21',
    batteryPercent: 100,
    hasLight: true,
    hasAccelerometer: true,
    isUprightConfirmed: true,
  });
});

it('reports no battery level for a device without a battery', () => {
  expect(parseIdentity(buildReply({ capabilities: 0x20 }))).toMatchObject({
    batteryPercent: null,
    hasLight: false,
    hasAccelerometer: false,
  });
});

it('confirms the upright angle only for FBPRO models', () => {
  const reply = buildReply({ model: 'BK7231U-XRH-X6-BF2013' });

  expect(parseIdentity(reply).isUprightConfirmed).toBe(false);
});

it('rejects a truncated reply', () => {
  expect(parseIdentity(buildReply({ length: 121 }))).toBeUndefined();
});

it('rejects a reply with an error status', () => {
  expect(parseIdentity(buildReply({ isSuccess: false }))).toBeUndefined();
});
