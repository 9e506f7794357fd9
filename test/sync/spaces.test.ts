import {
  createSyncedDevice,
  createSyncedPair,
  syncInOrder,
} from './support/createSyncedDevice';
import { advanceClockByDays, installFakeClock } from './support/fakeClock';

beforeEach(installFakeClock);

describe('the first profile of a second device', () => {
  it('is replaced by the synced profile of that name, with no tombstone', async () => {
    const { server, space, check } = await createSyncedPair();
    const deviceC = await createSyncedDevice(server);
    const ownProfile = await deviceC.database.profiles.create('mia');

    await deviceC.sync();

    expect(await deviceC.database.profiles.listLive()).toMatchObject([
      { id: check.profileId },
    ]);
    expect(space.entries.has(ownProfile.id)).toBe(false);
  });

  it('stays when it has a Check', async () => {
    const deviceC = await createSyncedDevice((await createSyncedPair()).server);
    await deviceC.addCheck();

    await deviceC.sync();

    expect(await deviceC.database.profiles.listLive()).toHaveLength(2);
  });

  it('stays when it has another name', async () => {
    const deviceC = await createSyncedDevice((await createSyncedPair()).server);
    await deviceC.database.profiles.create('Leo');

    await deviceC.sync();

    expect(await deviceC.database.profiles.listLive()).toHaveLength(2);
  });
});

describe('a server that lost data', () => {
  it('is refilled after a restore from backup', async () => {
    const { space, deviceA, deviceB, check } = await createSyncedPair();
    const restoreBackup = space.createBackup();
    const photo = await deviceA.addPhoto({ checkId: check.id });
    await deviceA.sync();
    restoreBackup();
    advanceClockByDays(1);

    await syncInOrder(deviceA, deviceB);

    expect(await deviceB.readMediaFile(photo.id)).toHaveLength(photo.fileSize);
  });

  it('receives nothing when it is empty', async () => {
    const { server, deviceA, photo } = await createSyncedPair();
    await deviceA.addCheck();
    server.erase();

    await expect(deviceA.sync()).rejects.toMatchObject({
      code: 'spaceChanged',
    });

    expect(server.spaces[0].records).toEqual([]);
    expect(await deviceA.readMediaFile(photo.id)).toHaveLength(photo.fileSize);
  });
});
