import { buildAnnotation } from '../builders/buildRecords';
import { insertMediaRows } from '../builders/insertMediaRows';
import { FakeSyncServer } from '../fakes/FakeSyncServer';
import {
  createSyncedDevice,
  createSyncedPair,
  syncInOrder,
} from './support/createSyncedDevice';
import { advanceClockByDays, installFakeClock } from './support/fakeClock';

beforeEach(installFakeClock);

it('delivers every field of every record type', async () => {
  const { deviceA, deviceB, check, photo } = await createSyncedPair();
  await deviceA.database.checks.update(check.id, {
    notes: '👂 "Zoë"',
    details: 'מיה',
  });
  const video = await deviceA.addVideo({
    checkId: check.id,
    side: 'left',
    isMirrored: true,
  });
  const voiceNote = await deviceA.addVoiceNote({ mediaId: photo.id });
  await deviceA.database.annotations.replaceForMedia(photo.id, [
    buildAnnotation({ text: 'Red' }),
  ]);

  await syncInOrder(deviceA, deviceB);

  const [contentA, contentB] = await Promise.all(
    [deviceA, deviceB].map(({ database }) =>
      Promise.all([
        database.profiles.listLive(),
        database.checks.get(check.id),
        database.media.getByIds([photo.id, video.id]),
        database.annotations.listByMedia(photo.id),
        database.voiceNotes.get(voiceNote.id),
      ]),
    ),
  );
  expect(contentB).toEqual(contentA);
  expect(contentB[2]).toMatchObject([
    { syncState: 'synced' },
    { syncState: 'synced' },
  ]);
});

it('sends no field that stays on the device', async () => {
  const { space } = await createSyncedPair();

  expect(JSON.stringify(space.records)).not.toMatch(
    /filePath|thumbPath|syncState|deletedAt/,
  );
});

it('delivers a Check that was created offline before the receiver last synced', async () => {
  const { deviceA, deviceB, check } = await createSyncedPair();
  const offlineCheck = await deviceA.addCheck();
  advanceClockByDays(1);
  await deviceB.database.checks.update(check.id, { notes: 'Later' });
  await syncInOrder(deviceB, deviceB);
  advanceClockByDays(1);

  await syncInOrder(deviceA, deviceB);

  expect(await deviceB.database.checks.get(offlineCheck.id)).toEqual(
    offlineCheck,
  );
});

it('receives a record that another device committed between its pull and its push', async () => {
  const { server, deviceA, deviceB } = await createSyncedPair();
  await deviceA.addCheck();
  const checkOfB = await deviceB.addCheck();
  server.interceptNext('POST /sync/push', async (respond) => {
    await deviceB.sync();
    return respond();
  });

  await syncInOrder(deviceA, deviceA);

  expect(await deviceA.database.checks.get(checkOfB.id)).toEqual(checkOfB);
});

it('repeats a push whose response was lost, without a second commit', async () => {
  const { server, space, deviceA, check } = await createSyncedPair();
  const photo = await deviceA.addPhoto({ checkId: check.id });
  server.loseNextResponse('POST /sync/push');
  await expect(deviceA.sync()).rejects.toThrow('no response');
  expect(await deviceA.database.media.get(photo.id)).toMatchObject({
    syncState: 'pending',
  });
  const { latestCommit } = space;

  await deviceA.sync();

  expect(space.latestCommit).toBe(latestCommit);
  expect(space.files.has(photo.id)).toBe(true);
});

it('pulls a page again when it could not be stored', async () => {
  const { deviceA, deviceB } = await createSyncedPair();
  const check = await deviceA.addCheck();
  await deviceA.sync();
  deviceB.sqlDatabase.isFailingWrites = true;
  await expect(deviceB.sync()).rejects.toThrow('disk is full');
  deviceB.sqlDatabase.isFailingWrites = false;

  await deviceB.sync();

  expect(await deviceB.database.checks.get(check.id)).toEqual(check);
});

it('hides a child until its parents arrive', async () => {
  const { server, space, check, photo } = await createSyncedPair();
  const [profileRecord, checkRecord] = [check.profileId, check.id].map(
    (id) => space.entries.get(id)!.record,
  );
  space.entries.delete(check.profileId);
  space.entries.delete(check.id);
  const deviceC = await createSyncedDevice(server);
  await deviceC.sync();
  space.push([checkRecord]);
  await deviceC.sync();
  expect(await deviceC.database.media.listIds({})).toEqual([]);
  expect(await deviceC.database.checks.get(check.id)).toBeNull();

  space.push([profileRecord]);
  await deviceC.sync();

  expect(await deviceC.database.media.listIds({})).toEqual([photo.id]);
  expect(await deviceC.database.checks.getSummary(check.id)).toMatchObject({
    mediaCount: 1,
  });
});

it('marks an invalid record as failed and pushes the rest', async () => {
  const { server, space, deviceA } = await createSyncedPair();
  const invalidCheck = await deviceA.addCheck();
  const validCheck = await deviceA.addCheck();
  server.isRecordValid = ({ id }) => id !== invalidCheck.id;

  await deviceA.sync();

  expect(space.entries.has(validCheck.id)).toBe(true);
  expect(await deviceA.database.checks.get(invalidCheck.id)).toEqual(
    invalidCheck,
  );
  expect(await deviceA.database.transfers.listFailedItems()).toMatchObject([
    { id: invalidCheck.id, kind: 'check', errorCode: 'invalidRecord' },
  ]);
});

it('exchanges more records than fit one push or one page', async () => {
  const server = new FakeSyncServer();
  const [deviceA, deviceB] = [
    await createSyncedDevice(server),
    await createSyncedDevice(server),
  ];
  await insertMediaRows(deviceA.database, 1100);

  await syncInOrder(deviceA, deviceB);

  expect(await deviceB.database.media.count({})).toBe(1100);
});
