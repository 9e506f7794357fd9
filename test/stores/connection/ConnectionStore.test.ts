import { ConnectionStore } from '../../../src/stores/connection/ConnectionStore';
import { advanceTime } from '../../support/advanceTime';
import { createTestStores } from '../../support/createTestStores';
import { silenceWarnings } from '../../support/silenceWarnings';

let stores;
let store;

async function runCheck(connectionStore = store) {
  void connectionStore.runCheck();
  await advanceTime(7000);
}

async function relaunchStore() {
  const relaunched = new ConnectionStore(stores);
  await relaunched.load();
  return relaunched;
}

beforeEach(async () => {
  stores = await createTestStores();
  store = stores.connectionStore;
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('the connection check', () => {
  it('is needed until an otoscope passes, and not after a relaunch', async () => {
    expect(store.needsConnectionCheck).toBe(true);

    await runCheck();

    expect(store.needsConnectionCheck).toBe(false);
    expect((await relaunchStore()).needsConnectionCheck).toBe(false);
  });

  it('stores the Device record', async () => {
    await runCheck();

    expect(await stores.database.devices.getLastCompatible()).toEqual({
      id: 'c8:47:8c:10:4f:21',
      model: 'BK7231U-XRH-FBPRO',
      firmware: 'HKV41B',
      ssid: 'Soulear-4F21',
      lastSeen: expect.stringMatching(/^\d{4}-.*Z$/),
      compatible: true,
    });
  });

  it('is needed again after a failure', async () => {
    await runCheck();
    stores.wifiNetwork.configure({ network: 'home' });

    await runCheck();

    expect(store.needsConnectionCheck).toBe(true);
  });

  it('does not pass an otoscope that sends no picture', async () => {
    stores.otoscope.configure({ hasPicture: false });

    await runCheck();

    expect(store.result.kind).toBe('noFrame');
    expect((await relaunchStore()).needsConnectionCheck).toBe(true);
  });

  it('passes although the Device record cannot be written', async () => {
    jest
      .spyOn(stores.database.devices, 'save')
      .mockRejectedValue(new Error('disk full'));
    silenceWarnings();

    await runCheck();

    expect(store.needsConnectionCheck).toBe(false);
  });

  it('remembers the working start form across launches', async () => {
    stores.otoscope.configure({ firmware: 'HKV48B' });
    await runCheck();
    const relaunched = await relaunchStore();

    void relaunched.runCheck();
    await advanceTime(200);

    expect(relaunched.result?.kind).toBe('compatible');
  });

  it('runs again on return from Settings', async () => {
    stores.wifiNetwork.configure({ localNetworkAccess: 'denied' });
    store.startChecking();
    await advanceTime(200);
    expect(store.result.kind).toBe('permissionDenied');

    stores.configure({ isForeground: false });
    stores.wifiNetwork.configure({ localNetworkAccess: 'granted' });
    stores.configure({ isForeground: true });
    await advanceTime(200);

    expect(store.result.kind).toBe('compatible');
  });

  it('discards the check that a network change replaces', async () => {
    stores.wifiNetwork.configure({ network: 'home' });
    store.startChecking();
    await advanceTime(1000);

    stores.wifiNetwork.configure({ network: 'otoscope' });
    await advanceTime(5000);

    expect(store.result.kind).toBe('compatible');
  });

  it('closes its socket when checking stops', async () => {
    stores.otoscope.configure({ isPoweredOn: false });
    const stopChecking = store.startChecking();
    await advanceTime(500);

    stopChecking();
    await advanceTime(1);

    expect(stores.wifiNetwork.openSocketCount).toBe(0);
    expect(store.result).toBeNull();
  });
});

describe('the otoscope network', () => {
  it.each([
    [{ network: 'otoscope' }, true],
    [{ network: 'home' }, false],
    [{ network: 'none' }, false],
    [{ network: 'otoscope', isSsidKnown: false }, false],
  ])(
    'with switches %j, isOnOtoscopeNetwork is %s',
    async (switches, expected) => {
      stores.wifiNetwork.configure(switches);

      await store.refreshWifiStatus();

      expect(store.isOnOtoscopeNetwork).toBe(expected);
    },
  );

  it('is recognized without a name once an otoscope streams on it', async () => {
    stores.wifiNetwork.configure({ isSsidKnown: false });
    const source = store.openFrameSource();
    await advanceTime(200);
    source.close();

    await store.refreshWifiStatus();

    expect(store.isOnOtoscopeNetwork).toBe(true);
  });

  it('is left without opening Wi-Fi settings', async () => {
    await store.leaveOtoscopeNetwork();

    expect(store.isOnOtoscopeNetwork).toBe(false);
    expect(stores.wifiNetwork.wifiSettingsOpenCount).toBe(0);
  });

  it('opens Wi-Fi settings when the app cannot leave it', async () => {
    jest.spyOn(stores.wifiNetwork, 'leaveNetwork').mockResolvedValue(undefined);

    void store.leaveOtoscopeNetwork();
    await advanceTime(2000);

    expect(stores.wifiNetwork.wifiSettingsOpenCount).toBe(1);
  });
});
