import {
  createSyncedDevice,
  createSyncedPair,
  syncInOrder,
} from '../sync/support/createSyncedDevice';
import {
  advanceClockByDays,
  installFakeClock,
} from '../sync/support/fakeClock';
import { exportLibrary, restoreArchive } from './backupHelpers';
import type { SyncedDevice } from '../sync/support/createSyncedDevice';

beforeEach(installFakeClock);

async function setNotes({ database }: SyncedDevice, id: string, notes: string) {
  advanceClockByDays(1);
  await database.checks.update(id, { notes });
  advanceClockByDays(1);
}

async function getNotes({ database }: SyncedDevice, id: string) {
  return (await database.checks.get(id))?.notes;
}

describe('a new phone that restores a backup before its first sync', () => {
  async function createDevices() {
    const pair = await createSyncedPair();
    return { ...pair, newDevice: await createSyncedDevice(pair.server) };
  }

  it('keeps the edits that were synced after the backup', async () => {
    const { deviceA, newDevice, check } = await createDevices();
    const { bytes } = await exportLibrary(deviceA);
    await setNotes(deviceA, check.id, 'After the backup');
    await deviceA.sync();
    await restoreArchive(newDevice, bytes);

    await syncInOrder(newDevice, deviceA);

    expect(await getNotes(newDevice, check.id)).toBe('After the backup');
    expect(await getNotes(deviceA, check.id)).toBe('After the backup');
  });

  it('keeps the edits that only the backup has', async () => {
    const { deviceA, deviceB, newDevice, check } = await createDevices();
    await setNotes(deviceA, check.id, 'Never synced');
    await restoreArchive(newDevice, (await exportLibrary(deviceA)).bytes);

    await syncInOrder(newDevice, deviceB);

    expect(await getNotes(deviceB, check.id)).toBe('Never synced');
  });

  it('keeps the edits that it made after the restore', async () => {
    const { deviceA, newDevice, check } = await createDevices();
    const { bytes } = await exportLibrary(deviceA);
    await setNotes(deviceA, check.id, 'After the backup');
    await deviceA.sync();
    await restoreArchive(newDevice, bytes);
    await setNotes(newDevice, check.id, 'After the restore');

    await syncInOrder(newDevice, deviceA);

    expect(await getNotes(deviceA, check.id)).toBe('After the restore');
  });

  it('restores a Check that was deleted after the backup', async () => {
    const { deviceA, newDevice, check, photo } = await createDevices();
    const { bytes } = await exportLibrary(deviceA);
    advanceClockByDays(1);
    await deviceA.database.deletions.deleteCheck(check.id);
    await deviceA.sync();
    advanceClockByDays(1);
    await restoreArchive(newDevice, bytes);

    await syncInOrder(newDevice, deviceA);

    expect(await deviceA.readMediaFile(photo.id)).toHaveLength(photo.fileSize);
  });
});

it('uploads a file from a backup that the server never received', async () => {
  const { space, deviceA, deviceB, check } = await createSyncedPair();
  const photo = await deviceA.addPhoto({ checkId: check.id });
  await deviceA.sync();
  space.files.delete(photo.id);
  await deviceB.sync();
  await restoreArchive(deviceB, (await exportLibrary(deviceA)).bytes);

  await deviceB.sync();

  expect(space.files.has(photo.id)).toBe(true);
});
