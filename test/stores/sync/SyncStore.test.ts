import {
  CHANGE_DEBOUNCE_MS,
  MAX_RETRY_DELAY_MS,
  POLL_INTERVAL_MS,
} from '../../../src/sync/SyncEngine';
import { FakeSyncServer } from '../../fakes/FakeSyncServer';
import { advanceTime } from '../../support/advanceTime';
import { silenceWarnings } from '../../support/silenceWarnings';
import { installFakeClock } from '../../sync/support/fakeClock';
import { createSyncStores, returnToForeground } from './createSyncStores';

const HOUR_MS = 60 * 60 * 1000;
let syncServer: FakeSyncServer;

beforeEach(() => {
  installFakeClock();
  syncServer = new FakeSyncServer();
});

afterEach(() => jest.restoreAllMocks());

it('syncs a burst of edits once', async () => {
  const { database, profile } = await createSyncStores({ syncServer });
  syncServer.calls.length = 0;

  for (const name of ['M', 'Ma', 'Max']) {
    await database.profiles.rename(profile.id, name);
    await advanceTime(CHANGE_DEBOUNCE_MS - 1);
  }
  await advanceTime(1);

  expect(syncServer.calls).toEqual(['POST /sync/pull', 'POST /sync/push']);
});

it('shows the changes of another device while the app stays open', async () => {
  const { profileStore } = await createSyncStores({ syncServer });
  const other = await createSyncStores({ syncServer });
  await other.profileStore.createProfile('Leo');

  await advanceTime(POLL_INTERVAL_MS);

  expect(profileStore.profiles.map(({ name }) => name)).toEqual(['Mia', 'Leo']);
});

it('resumes on foreground once the user has signed in', async () => {
  const stores = await createSyncStores({
    syncServer,
    settings: { cloudAccount: 'signedOut' },
  });
  stores.configure({ cloudAccount: 'first' });

  await returnToForeground(stores);

  expect(stores.syncStore.status.kind).toBe('upToDate');
});

it('reports offline when the server takes 15 s', async () => {
  syncServer.delayMs = 20_000;
  const { syncStore } = await createSyncStores({ syncServer });
  await advanceTime(14_999);
  expect(syncStore.status.kind).toBe('syncing');

  await advanceTime(1);

  expect(syncStore.status.kind).toBe('offline');
});

it('retries with doubling, jittered delays up to a limit', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const callTimesMs: number[] = [];
  jest.spyOn(syncServer, 'fetch').mockImplementation(async () => {
    callTimesMs.push(Date.now());
    throw new TypeError('Network request failed');
  });
  await createSyncStores({ syncServer });

  await advanceTime(HOUR_MS);

  const delaysMs = callTimesMs
    .slice(1)
    .map((timeMs, index) => timeMs - callTimesMs[index]);
  expect(delaysMs.slice(0, 4)).toEqual([3000, 6000, 12_000, 24_000]);
  expect(delaysMs.at(-1)).toBe(MAX_RETRY_DELAY_MS * 0.75);
});

it('recovers by itself when the server is available again', async () => {
  syncServer.failure = 503;
  const { syncStore } = await createSyncStores({ syncServer });
  expect(syncStore.status.kind).toBe('serverUnavailable');
  syncServer.failure = null;

  await advanceTime(POLL_INTERVAL_MS);

  expect(syncStore.status.kind).toBe('upToDate');
});

it('counts a failed item until Retry succeeds', async () => {
  syncServer.isRecordValid = () => false;
  const { syncStore } = await createSyncStores({ syncServer });
  expect(syncStore.summary.value?.failedItems).toHaveLength(1);
  syncServer.isRecordValid = () => true;

  await syncStore.retry();
  await advanceTime();

  expect(syncStore.summary.value?.failedItems).toEqual([]);
  expect(syncServer.spaces[0].records).toHaveLength(1);
});

it('reports a failed database write, and recovers by itself', async () => {
  silenceWarnings();
  const stores = await createSyncStores({ syncServer });
  stores.configure({ isFailingDatabaseWrites: true });
  await returnToForeground(stores);
  expect(stores.syncStore.status.kind).toBe('localFailure');
  stores.configure({ isFailingDatabaseWrites: false });

  await advanceTime(POLL_INTERVAL_MS);

  expect(stores.syncStore.status.kind).toBe('upToDate');
});

it('shows a record that an incomplete pull hid, once sync is turned off', async () => {
  const { syncStore, database, profile } = await createSyncStores({
    syncServer,
  });
  const other = await createSyncStores({ syncServer });
  await other.database.deletions.deleteProfile(profile.id);
  await advanceTime(CHANGE_DEBOUNCE_MS);
  await other.database.profiles.create('Leo');
  await advanceTime(CHANGE_DEBOUNCE_MS);
  syncServer.pageSize = 1;
  syncServer.interceptNext('POST /sync/pull', (respond) => respond());
  syncServer.loseNextResponse('POST /sync/pull');
  const check = await database.checks.create({ profileId: profile.id });
  await advanceTime(CHANGE_DEBOUNCE_MS);
  expect(await database.checks.get(check.id)).toBeNull();

  await syncStore.disable();
  await advanceTime();

  expect(await database.checks.get(check.id)).toEqual(check);
});
