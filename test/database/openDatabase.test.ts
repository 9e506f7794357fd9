import { openDatabase } from '../../src/database/Database';
import {
  DatabaseTooNewError,
  SCHEMA_VERSION,
} from '../../src/database/migrations/migrateDatabase';
import { createTestSqlDatabase } from '../fakes/createTestSqlDatabase';

it('keeps the installation id and the records when opened again', async () => {
  const sqlDatabase = await createTestSqlDatabase();
  const first = await openDatabase(sqlDatabase);
  const profile = await first.profiles.create('Mia');

  const second = await openDatabase(sqlDatabase);

  expect(second.installationId).toBe(first.installationId);
  expect(await second.profiles.listLive()).toEqual([profile]);
});

it('refuses a database from a newer release and leaves it intact', async () => {
  const sqlDatabase = await createTestSqlDatabase();
  await (await openDatabase(sqlDatabase)).profiles.create('Mia');
  await sqlDatabase.executeBatch([
    { sql: `PRAGMA user_version = ${SCHEMA_VERSION + 1}` },
  ]);

  await expect(openDatabase(sqlDatabase)).rejects.toThrow(DatabaseTooNewError);

  expect(await sqlDatabase.query({ sql: 'SELECT name FROM profile' })).toEqual([
    { name: 'Mia' },
  ]);
});

it('notifies a listener of committed writes only, until it unsubscribes', async () => {
  const sqlDatabase = await createTestSqlDatabase();
  const database = await openDatabase(sqlDatabase);
  const listener = jest.fn();
  const unsubscribe = database.addChangeListener(listener);

  await database.profiles.create('Mia');
  sqlDatabase.isFailingWrites = true;
  await expect(database.profiles.create('Leo')).rejects.toThrow('disk is full');
  sqlDatabase.isFailingWrites = false;
  unsubscribe();
  await database.profiles.create('Ava');

  expect(listener).toHaveBeenCalledTimes(1);
});

it('returns the compatible device that was seen last', async () => {
  const { devices } = await openDatabase(await createTestSqlDatabase());
  const device = {
    id: 'a',
    model: 'M9',
    firmware: '1.0',
    ssid: 'ear',
    lastSeen: '2027-01-01T00:00:00.000Z',
    compatible: true,
  };
  const updatedDevice = { ...device, firmware: '1.1' };

  await devices.save(device);
  await devices.save(updatedDevice);
  await devices.save({
    ...device,
    id: 'b',
    lastSeen: '2027-02-01T00:00:00.000Z',
    compatible: false,
  });

  expect(await devices.getLastCompatible()).toEqual(updatedDevice);
});

it('caches only the latest entitlement', async () => {
  const { entitlements } = await openDatabase(await createTestSqlDatabase());
  const entitlement = {
    productId: 'monthly',
    active: true,
    expiresAt: null,
    lastVerified: '2027-01-01T00:00:00.000Z',
  };

  await entitlements.save(entitlement);
  await entitlements.save({ ...entitlement, active: false });

  expect(await entitlements.get()).toEqual({ ...entitlement, active: false });
});
