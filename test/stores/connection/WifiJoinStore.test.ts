import { WifiJoinStore } from '../../../src/stores/connection/WifiJoinStore';
import { createFakeOtoscope } from '../../fakes/createFakeOtoscope';
import { FakeKeyValueStorage } from '../../fakes/FakeKeyValueStorage';

function createStore(switches = {}) {
  const { wifiNetwork } = createFakeOtoscope({
    switches: { network: 'home', ...switches },
  });
  const dependencies = {
    wifiNetwork,
    keyValueStorage: new FakeKeyValueStorage(),
  };
  return { store: new WifiJoinStore(dependencies), dependencies, wifiNetwork };
}

it('lists each scanned otoscope network once, supported ones first', async () => {
  const { store, wifiNetwork } = createStore();
  const ssids = ['Home', 'bebird-1', 'suear-2', 'suear-2'];
  jest
    .spyOn(wifiNetwork, 'scanNetworks')
    .mockResolvedValue({ outcome: 'scanned', ssids });

  await store.findNetworks();

  expect(store.networkNames).toEqual(['suear-2', 'bebird-1']);
});

it.each(['permissionDenied', 'locationOff', 'wifiOff'])(
  'reports the scan outcome %s',
  async (scanOutcome) => {
    const { store } = createStore({ scanOutcome });

    await store.findNetworks();

    expect(store.failureReason).toBe(scanOutcome);
  },
);

it('offers a name joined on iOS first after a relaunch', async () => {
  const { store, dependencies } = createStore({
    platform: 'ios',
    otoscopeSsid: 'EarCam-77',
  });
  await store.joinNetwork('EarCam');
  const relaunched = new WifiJoinStore(dependencies);

  await relaunched.load();

  expect(relaunched.networkNames.slice(0, 2)).toEqual(['EarCam', 'Soulear-']);
});

it.each([
  'cancelled',
  'notFound',
  'permissionDenied',
  'locationOff',
  'wifiOff',
])(
  'reports the join outcome %s and does not remember the name',
  async (joinOutcome) => {
    const { store } = createStore({ joinOutcome });

    expect(await store.joinNetwork('Soulear-4F21')).toBe(false);
    expect(store).toMatchObject({
      failureReason: joinOutcome,
      lastJoinedName: null,
      pendingName: null,
    });
  },
);

it('reports a rejected join request', async () => {
  const { store, wifiNetwork } = createStore();
  jest
    .spyOn(wifiNetwork, 'joinNetwork')
    .mockRejectedValue(new Error('internal'));

  await store.joinNetwork('Soulear-4F21');

  expect(store.failureReason).toBe('failed');
});
