import { buildAnnotation } from '../builders/buildRecords';
import {
  createSyncedDevice,
  createSyncedPair,
  syncInOrder,
} from './support/createSyncedDevice';
import { advanceClockByDays, installFakeClock } from './support/fakeClock';

beforeEach(installFakeClock);

it('keeps a record deleted when a device returns with an older edit', async () => {
  const { deviceA, deviceB, check } = await createSyncedPair();
  await deviceB.database.checks.update(check.id, { notes: 'Offline edit' });
  advanceClockByDays(1);
  await deviceA.database.deletions.deleteCheck(check.id);
  await deviceA.sync();
  advanceClockByDays(90);

  await syncInOrder(deviceB, deviceA);

  expect(await deviceA.database.checks.get(check.id)).toBeNull();
  expect(await deviceB.database.checks.get(check.id)).toBeNull();
});

it('counts the 30 days from the arrival of a tombstone', async () => {
  const { deviceA, deviceB, check } = await createSyncedPair();
  await deviceA.database.deletions.deleteCheck(check.id);
  await deviceA.sync();
  advanceClockByDays(90);

  await deviceB.sync();
  await deviceB.mediaFiles.purgeExpired();

  expect(await deviceB.database.deletions.list()).toHaveLength(1);
});

it('restores text and file on all devices after the server and the deleter purged them', async () => {
  const { space, deviceA, deviceB, check, photo } = await createSyncedPair();
  const deletionId = await deviceA.database.deletions.deleteCheck(check.id);
  await deviceA.mediaFiles.deleteNow([deletionId]);
  await deviceA.sync();
  space.purgeDeleted();
  await deviceB.sync();

  await deviceB.database.deletions.restore(deletionId);
  await syncInOrder(deviceB, deviceA);

  expect(await deviceA.database.checks.get(check.id)).toMatchObject({
    title: 'Evening',
  });
  expect(await deviceA.readMediaFile(photo.id)).toHaveLength(photo.fileSize);
});

it('uploads a purged file for a device that restored its record without it', async () => {
  const { space, deviceA, deviceB, check } = await createSyncedPair();
  const photo = await deviceA.addPhoto({ checkId: check.id });
  await deviceA.sync();
  space.files.delete(photo.id);
  await deviceB.sync();
  await deviceB.database.deletions.restore(
    await deviceB.database.deletions.deleteMedia([photo.id]),
  );

  await syncInOrder(deviceB, deviceA, deviceB);

  expect(await deviceB.readMediaFile(photo.id)).toHaveLength(photo.fileSize);
});

it('restores a deleted Check for a new photo, and keeps the other deletions', async () => {
  const { deviceA, deviceB, check } = await createSyncedPair();
  await deviceA.database.deletions.deleteCheck(check.id);
  const newPhoto = await deviceB.addPhoto({ checkId: check.id });

  await syncInOrder(deviceA, deviceB, deviceA);

  for (const { database } of [deviceA, deviceB]) {
    expect(await database.media.listIds({ checkId: check.id })).toEqual([
      newPhoto.id,
    ]);
  }
});

it('restores the photo, Check and profile of a new annotation', async () => {
  const { deviceA, deviceB, check, photo } = await createSyncedPair();
  await deviceA.database.deletions.deleteProfile(check.profileId);
  await deviceB.database.annotations.replaceForMedia(photo.id, [
    buildAnnotation(),
  ]);

  await syncInOrder(deviceB, deviceA, deviceB, deviceA);

  expect(await deviceA.database.media.get(photo.id)).toMatchObject({
    profileName: 'Mia',
    hasAnnotations: true,
  });
});

it('pushes live records first, then tombstones with children before parents', async () => {
  const { space, deviceA, check, photo } = await createSyncedPair();
  await deviceA.addVoiceNote({ mediaId: photo.id });
  await deviceA.database.deletions.deleteProfile(check.profileId);
  await deviceA.addCheck();

  await deviceA.sync();

  expect(
    space.records.map(({ recordType, deleted }) => `${recordType} ${deleted}`),
  ).toEqual([
    'profile false',
    'check false',
    'voiceNote true',
    'media true',
    'check true',
    'profile true',
  ]);
});

it('lists nothing as recently deleted on a device that never had it', async () => {
  const { server, deviceA, check } = await createSyncedPair();
  await deviceA.database.deletions.deleteCheck(check.id);
  const deviceC = await createSyncedDevice(server);

  await syncInOrder(deviceA, deviceC);

  expect(await deviceC.database.deletions.list()).toEqual([]);
  expect(deviceC.fileStorage.listFilePaths()).toEqual([]);
});

it('uploads no text of a record that was deleted before it was synced', async () => {
  const { space, deviceA } = await createSyncedPair();
  const { id } = await deviceA.addCheck({ title: 'Private' });
  await deviceA.database.deletions.deleteCheck(id);

  await deviceA.sync();

  expect(space.entries.get(id)?.record).toMatchObject({ title: '' });
});
