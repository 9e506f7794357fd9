import { FakeSyncServer } from '../../fakes/FakeSyncServer';
import { advanceTime } from '../../support/advanceTime';
import { installFakeClock } from '../../sync/support/fakeClock';
import { createSyncStores } from './createSyncStores';

const HOUR_MS = 60 * 60 * 1000;
let syncServer: FakeSyncServer;

beforeEach(() => {
  installFakeClock();
  syncServer = new FakeSyncServer();
});

it('empties the server, turns sync off and keeps the library', async () => {
  const { syncStore, database, profile } = await createSyncStores({
    syncServer,
  });

  await syncStore.deleteSyncedData();
  await advanceTime(HOUR_MS);

  expect(syncServer.spaces).toEqual([]);
  expect(syncStore.status.kind).toBe('off');
  expect(await database.profiles.listLive()).toEqual([profile]);
});

it('leaves sync on when the server is unreachable', async () => {
  const { syncStore } = await createSyncStores({ syncServer });
  syncServer.failure = 'unreachable';

  await expect(syncStore.deleteSyncedData()).rejects.toThrow('no response');

  expect(syncStore.isEnabled).toBe(true);
});

it('is followed by a full upload when sync is turned on again', async () => {
  const { syncStore, profile } = await createSyncStores({ syncServer });
  await syncStore.deleteSyncedData();

  await syncStore.enable();
  await advanceTime();

  expect(syncServer.spaces[0].records).toMatchObject([{ id: profile.id }]);
});

it('leaves the data of another cloud account alone', async () => {
  await createSyncStores({ syncServer, settings: { cloudAccount: 'second' } });
  const { syncStore, configure } = await createSyncStores({ syncServer });
  configure({ cloudAccount: 'second' });

  await expect(syncStore.deleteSyncedData()).rejects.toMatchObject({
    code: 'spaceChanged',
  });

  expect(syncServer.spaces).toHaveLength(2);
});

it('does not wait for a queued sync to upload more', async () => {
  const { syncStore, database, profile } = await createSyncStores({
    syncServer,
  });
  await database.checks.create({ profileId: profile.id });
  syncServer.interceptNext('POST /sync/pull', () => new Promise(() => {}));
  await syncStore.retry();
  await advanceTime();
  await syncStore.retry();
  const [space] = syncServer.spaces;

  await syncStore.deleteSyncedData();

  expect(space.records).toMatchObject([{ id: profile.id }]);
});
