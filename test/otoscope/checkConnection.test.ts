import { STANDARD_PORTS } from '../../dev/simulator/loopback';
import { checkConnection } from '../../src/otoscope/checkConnection';
import { StartRequestHistory } from '../../src/otoscope/StartRequestHistory';
import { CancelledError } from '../../src/utils/cancellation';
import { createFakeOtoscope } from '../fakes/createFakeOtoscope';

const POWERED_OFF = { isPoweredOn: false };

function startCheck({ wifiNetwork }, options?) {
  return checkConnection(
    { wifiNetwork, startHistory: new StartRequestHistory() },
    options,
  );
}

/** Returns the result, or `undefined` when it takes longer than `limitMs`. */
async function runCheck(fake, limitMs = 4000, options?) {
  let result;
  void startCheck(fake, options).then((value) => (result = value));
  await jest.advanceTimersByTimeAsync(limitMs);
  return result;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports its steps and the identity of a compatible otoscope', async () => {
  const steps = [];

  const result = await runCheck(createFakeOtoscope(), 100, {
    onStep: (step) => steps.push(step),
  });

  expect(steps).toEqual(['reach', 'identity', 'frame']);
  expect(result).toMatchObject({
    kind: 'compatible',
    identity: { model: 'BK7231U-XRH-FBPRO', firmware: 'HKV41B' },
  });
});

it('trusts an identity reply over the network name', async () => {
  const fake = createFakeOtoscope({ switches: { otoscopeSsid: 'Renamed' } });

  expect((await runCheck(fake)).kind).toBe('compatible');
});

it('accepts an identity reply that arrives during the family probes', async () => {
  const fake = createFakeOtoscope({ settings: POWERED_OFF });
  setTimeout(() => fake.otoscope.configure({ isPoweredOn: true }), 2500);

  expect((await runCheck(fake)).kind).toBe('compatible');
});

it.each([
  [4999, undefined],
  [5010, 'noFrame'],
])('without a picture, the result after %i ms is %s', async (limitMs, kind) => {
  const fake = createFakeOtoscope({ settings: { hasPicture: false } });

  expect((await runCheck(fake, limitMs))?.kind).toBe(kind);
});

it.each([
  [
    'no Wi-Fi',
    { switches: { network: 'none' } },
    { kind: 'wrongNetwork', isWifiConnected: false, ssid: null },
  ],
  [
    'internet access',
    { switches: { network: 'home', isSsidKnown: false } },
    { kind: 'wrongNetwork', isWifiConnected: true, ssid: null },
  ],
  [
    'a home network name',
    { switches: { network: 'home', isInternetStatusKnown: false } },
    { kind: 'wrongNetwork', isWifiConnected: true, ssid: 'Home Wi-Fi' },
  ],
  [
    'an unknown name and internet status',
    {
      switches: {
        network: 'home',
        isSsidKnown: false,
        isInternetStatusKnown: false,
      },
    },
    { kind: 'noResponse' },
  ],
  [
    'a silent otoscope network',
    { settings: POWERED_OFF },
    { kind: 'noResponse' },
  ],
  [
    'a malformed identity',
    { settings: { isIdentityMalformed: true } },
    { kind: 'unsupportedProtocol', familyName: null },
  ],
  [
    "another family's network name",
    { settings: POWERED_OFF, switches: { otoscopeSsid: 'bebird-T15' } },
    { kind: 'unsupportedProtocol', familyName: 'Bebird' },
  ],
  [
    'a refused permission',
    { switches: { localNetworkAccess: 'denied' } },
    { kind: 'permissionDenied' },
  ],
  [
    'a blocking VPN',
    { switches: { isVpnBlocking: true } },
    { kind: 'vpnBlocked' },
  ],
])(
  'classifies %s within 4 s and releases its sockets',
  async (_name, options, expected) => {
    const fake = createFakeOtoscope(options);

    expect(await runCheck(fake)).toEqual(expected);
    expect(fake.wifiNetwork.openSocketCount).toBe(0);
  },
);

it('sends no family probe on a network with internet access', async () => {
  const fake = createFakeOtoscope({ settings: { family: 'bebird' } });
  const status = await fake.wifiNetwork.getStatus();
  jest
    .spyOn(fake.wifiNetwork, 'getStatus')
    .mockResolvedValue({ ...status, hasInternet: true });
  const probeTcp = jest.spyOn(fake.wifiNetwork, 'probeTcp');

  await runCheck(fake);

  expect(new Set(fake.sentDatagrams.map(({ port }) => port))).toEqual(
    new Set([STANDARD_PORTS.controlPort]),
  );
  expect(probeTcp).not.toHaveBeenCalled();
});

it('does not count time in the permission prompt', async () => {
  const fake = createFakeOtoscope();
  jest
    .spyOn(fake.wifiNetwork, 'requestLocalNetworkAccess')
    .mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 30_000, 'granted')),
    );

  expect((await runCheck(fake, 30_100)).kind).toBe('compatible');
});

it.each([
  ['the identity request', POWERED_OFF, 500],
  ['the family probes', POWERED_OFF, 2300],
  ['the wait for a frame', { hasPicture: false }, 500],
])('can be aborted during %s', async (_name, settings, delayMs) => {
  const fake = createFakeOtoscope({ settings });
  const controller = new AbortController();
  const outcome = startCheck(fake, { signal: controller.signal }).catch(
    (error) => error,
  );
  await jest.advanceTimersByTimeAsync(delayMs);

  controller.abort();
  await jest.advanceTimersByTimeAsync(1);

  expect(await outcome).toBeInstanceOf(CancelledError);
  expect(fake.wifiNetwork.openSocketCount).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});
