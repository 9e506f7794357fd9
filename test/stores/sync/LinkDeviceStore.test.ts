import {
  CODE_LIFETIME_MS,
  LINK_POLL_INTERVAL_MS,
  LinkDeviceStore,
} from '../../../src/stores/sync/LinkDeviceStore';
import { POLL_INTERVAL_MS } from '../../../src/sync/SyncEngine';
import { FakeSyncServer } from '../../fakes/FakeSyncServer';
import { advanceTime } from '../../support/advanceTime';
import { installFakeClock } from '../../sync/support/fakeClock';
import { createSyncStores } from './createSyncStores';

beforeEach(installFakeClock);

/** Two devices on different cloud accounts; the first shows a code. */
async function createDevices() {
  const syncServer = new FakeSyncServer();
  const first = await createSyncStores({ syncServer });
  const second = await createSyncStores({
    syncServer,
    settings: { cloudAccount: 'second', deviceLabel: 'Pixel 8' },
  });
  const [showingStore, enteringStore] = [
    new LinkDeviceStore(first),
    new LinkDeviceStore(second),
  ];
  showingStore.start();
  await showingStore.createCode();
  enteringStore.setEnteredCode(showingStore.shownCode!.code);
  return { syncServer, first, second, showingStore, enteringStore };
}

it('combines both libraries without a second empty Mia', async () => {
  const { first, second, enteringStore } = await createDevices();
  await second.profileStore.createProfile('Leo');

  await enteringStore.redeemEnteredCode();
  await advanceTime(POLL_INTERVAL_MS);

  for (const { profileStore } of [first, second]) {
    expect(profileStore.profiles.map(({ name }) => name).sort()).toEqual([
      'Leo',
      'Mia',
    ]);
  }
});

it('accepts a code in lower case with spaces and a dash', async () => {
  const { syncServer, enteringStore } = await createDevices();
  const code = enteringStore.enteredCode.toLowerCase();
  enteringStore.setEnteredCode(` ${code.slice(0, 4)} – ${code.slice(4)} `);

  await enteringStore.redeemEnteredCode();

  expect(syncServer.spaces).toHaveLength(1);
});

it('refuses a code of the wrong length', async () => {
  const { enteringStore } = await createDevices();
  enteringStore.setEnteredCode('ABC');

  expect(enteringStore.validateEnteredCode()).toBe(false);
  expect(enteringStore.joinRequest.errorMessage).toMatch(
    '8 letters and numbers',
  );
});

it('explains an unknown code and keeps the typed text', async () => {
  const { enteringStore } = await createDevices();
  enteringStore.setEnteredCode('ZZZZ-ZZZZ');

  await enteringStore.redeemEnteredCode();

  expect(enteringStore.joinRequest.errorMessage).toMatch(
    'wrong, used or expired',
  );
  expect(enteringStore.enteredCode).toBe('ZZZZ-ZZZZ');
});

it('hides a code once it is used, and names the new device', async () => {
  const { first, showingStore, enteringStore } = await createDevices();

  await enteringStore.redeemEnteredCode();
  await advanceTime(LINK_POLL_INTERVAL_MS);

  expect(showingStore.shownCode).toBeNull();
  expect(first.snackbarStore.message?.text).toBe('Pixel 8 is linked.');
});

it('hides a code after 10 minutes', async () => {
  const { showingStore } = await createDevices();

  await advanceTime(CODE_LIFETIME_MS);

  expect(showingStore).toMatchObject({ shownCode: null, hasCodeExpired: true });
});

it('pauses a device that was unlinked', async () => {
  const { second, showingStore, enteringStore } = await createDevices();
  await enteringStore.redeemEnteredCode();
  await advanceTime(LINK_POLL_INTERVAL_MS);

  await showingStore.unlink(showingStore.tokens![1].id);
  await advanceTime(POLL_INTERVAL_MS);

  expect(showingStore.tokens).toMatchObject([{ isCurrent: true }]);
  expect(second.syncStore.status.kind).toBe('spaceChanged');
});

it('makes no call for a code after a lapse', async () => {
  const { syncServer, first, showingStore } = await createDevices();
  first.configure({ subscription: 'expired' });
  await first.subscriptionStore.refresh();
  syncServer.calls.length = 0;

  await advanceTime(LINK_POLL_INTERVAL_MS);
  await showingStore.createCode();

  expect(syncServer.calls).toEqual([]);
  expect(showingStore.codeRequest.errorMessage).toMatch('Plus has ended');
});
