import { FeatureLockedError } from '../../../src/stores/subscription/tiers';
import { FakeSyncServer } from '../../fakes/FakeSyncServer';
import { advanceTime } from '../../support/advanceTime';
import { createTestStores } from '../../support/createTestStores';
import { installFakeClock } from '../../sync/support/fakeClock';
import { createSyncStores, returnToForeground } from './createSyncStores';
import type { TestStores } from '../../support/createTestStores';

const HOUR_MS = 60 * 60 * 1000;
let syncServer: FakeSyncServer;

beforeEach(() => {
  installFakeClock();
  syncServer = new FakeSyncServer();
});

/** Returns the calls that follow an edit, a foreground and an hour. */
async function listLaterCalls(stores: TestStores) {
  syncServer.calls.length = 0;
  await stores.database.checks.create({ profileId: stores.profile.id });
  await returnToForeground(stores);
  await advanceTime(HOUR_MS);
  return syncServer.calls;
}

describe('makes no call', () => {
  it('before sync is on', async () => {
    const stores = await createTestStores({ tier: 'paid', syncServer });

    expect(syncServer.calls).toEqual([]);
    expect(await listLaterCalls(stores)).toEqual([]);
  });

  it('for a free user, who cannot turn it on', async () => {
    const stores = await createTestStores({ syncServer });

    await expect(stores.syncStore.enable()).rejects.toThrow(FeatureLockedError);

    expect(await listLaterCalls(stores)).toEqual([]);
  });

  it('after sync is turned off', async () => {
    const stores = await createSyncStores({ syncServer });

    await stores.syncStore.disable();

    expect(await listLaterCalls(stores)).toEqual([]);
  });

  it('after a lapse', async () => {
    const stores = await createSyncStores({ syncServer });

    stores.configure({ subscription: 'expired' });
    await stores.subscriptionStore.refresh();

    expect(stores.syncStore.status.kind).toBe('lapsed');
    expect(await listLaterCalls(stores)).toEqual([]);
  });

  it('without a cloud account', async () => {
    const stores = await createSyncStores({
      syncServer,
      settings: { cloudAccount: 'signedOut' },
    });

    expect(stores.syncStore.status.kind).toBe('signedOut');
    expect(await listLaterCalls(stores)).toEqual([]);
  });

  it('after a 401, until Retry', async () => {
    syncServer.failure = 401;
    const stores = await createSyncStores({ syncServer });
    expect(await listLaterCalls(stores)).toEqual([]);
    expect(stores.syncStore.status.kind).toBe('signedOut');
    syncServer.failure = null;

    await stores.syncStore.retry();
    await advanceTime();

    expect(stores.syncStore.status.kind).toBe('upToDate');
  });

  it('during Live View, and catches up afterwards', async () => {
    const stores = await createSyncStores({ syncServer });
    stores.liveActivityStore.setFeedActive(true);
    expect(await listLaterCalls(stores)).toEqual([]);

    stores.liveActivityStore.setFeedActive(false);
    await advanceTime();

    expect(syncServer.calls).toEqual(['POST /sync/pull', 'POST /sync/push']);
  });
});

it('uploads nothing to another account until the user agrees', async () => {
  const stores = await createSyncStores({ syncServer });
  stores.configure({ cloudAccount: 'second' });
  expect(await listLaterCalls(stores)).toEqual(['POST /sync/pull']);
  expect(stores.syncStore.status.kind).toBe('spaceChanged');

  await stores.syncStore.adoptCurrentSpace();
  await advanceTime();

  expect(syncServer.spaces[1].records).toHaveLength(2);
});
