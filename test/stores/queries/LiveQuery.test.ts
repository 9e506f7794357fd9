import { autorun, when } from 'mobx';
import { LiveQuery } from '../../../src/stores/queries/LiveQuery';
import { createTestStores } from '../../support/createTestStores';

async function createProfileQuery() {
  const { database } = await createTestStores();
  const read = jest.fn(() => database.profiles.listLive());
  return { database, read, query: new LiveQuery(database, read) };
}

it('reloads after a write while it is observed', async () => {
  const { database, query } = await createProfileQuery();
  const stopObserving = autorun(() => query.value);

  await database.profiles.create('Leo');
  await when(() => query.value?.length === 2);

  expect(query.value?.map(({ name }) => name)).toContain('Leo');
  stopObserving();
});

it('does not notify observers of an equal result', async () => {
  const { database, read, query } = await createProfileQuery();
  const observedCounts: (number | undefined)[] = [];
  const stopObserving = autorun(() => observedCounts.push(query.value?.length));
  await when(() => query.value !== undefined);

  query.reload();
  await read.mock.results[1].value;
  await database.profiles.create('Leo');
  await when(() => query.value?.length === 2);

  expect(observedCounts).toEqual([undefined, 1, 2]);
  stopObserving();
});

it('stops reading once nothing observes it', async () => {
  const { database, read, query } = await createProfileQuery();
  await when(() => query.value !== undefined);

  await database.profiles.create('Leo');

  expect(read).toHaveBeenCalledTimes(1);
});

it('recovers from a failed read on reload', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { read, query } = await createProfileQuery();
  read.mockRejectedValueOnce(new Error('read failed'));
  const stopObserving = autorun(() => query.value);
  await when(() => query.hasFailed);

  query.reload();
  await when(() => !query.hasFailed);

  expect(query.value).toHaveLength(1);
  stopObserving();
});
