import { createSyncedPair, syncInOrder } from './support/createSyncedDevice';
import { advanceClockByDays, installFakeClock } from './support/fakeClock';

beforeEach(installFakeClock);

it('pushes an edit that was made during a push', async () => {
  const { server, deviceA, deviceB, check } = await createSyncedPair();
  await deviceA.database.checks.update(check.id, { notes: 'First' });
  server.interceptNext('POST /sync/push', async (respond) => {
    await deviceA.database.checks.update(check.id, { notes: 'Second' });
    return respond();
  });

  await syncInOrder(deviceA, deviceB);

  expect(await deviceB.database.checks.get(check.id)).toMatchObject({
    notes: 'Second',
  });
});

it('keeps a fresh edit when a pulled page holds an older version', async () => {
  const { server, deviceA, deviceB, check } = await createSyncedPair();
  advanceClockByDays(1);
  await deviceB.database.checks.update(check.id, { notes: 'Older' });
  await deviceB.sync();
  server.interceptNext('POST /sync/pull', async (respond) => {
    advanceClockByDays(1);
    await deviceA.database.checks.update(check.id, { notes: 'Fresh' });
    return respond();
  });

  await syncInOrder(deviceA, deviceB);

  expect(await deviceB.database.checks.get(check.id)).toMatchObject({
    notes: 'Fresh',
  });
});

it('lets a later edit win over one from a clock that is a year ahead', async () => {
  const { deviceA, deviceB, check } = await createSyncedPair();
  advanceClockByDays(365);
  await deviceA.database.checks.update(check.id, { notes: 'From the future' });
  advanceClockByDays(-365);
  await syncInOrder(deviceA, deviceB);

  await deviceB.database.checks.update(check.id, { notes: 'Corrected' });
  await syncInOrder(deviceB, deviceA);

  expect(await deviceA.database.checks.get(check.id)).toMatchObject({
    notes: 'Corrected',
  });
});

it('breaks a tie of updatedAt by the greater installation id', async () => {
  const { deviceA, deviceB, check } = await createSyncedPair();
  const devices = [deviceA, deviceB];
  for (const { database } of devices) {
    await database.checks.update(check.id, { notes: database.installationId });
  }

  await syncInOrder(deviceA, deviceB, deviceA);

  const [, notes] = devices
    .map(({ database }) => database.installationId)
    .sort();
  for (const { database } of devices) {
    expect(await database.checks.get(check.id)).toMatchObject({ notes });
  }
});
