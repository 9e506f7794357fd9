import { autorun, when } from 'mobx';
import { PagedQuery } from '../../../src/stores/queries/PagedQuery';
import { createTestStores } from '../../support/createTestStores';

const PAGE_SIZE = 2;
let stopObserving = () => {};

afterEach(() => stopObserving());

/** Returns a query that shows the first two of three pages of five Checks. */
async function createScrolledQuery() {
  const { database, profile } = await createTestStores();
  for (const day of [1, 2, 3, 4, 5]) {
    await database.checks.create({
      profileId: profile.id,
      title: `Day ${day}`,
      checkedAt: `2027-01-0${day}T10:00:00.000Z`,
    });
  }
  const readPage = jest.fn((request) =>
    database.checks.listSummaries({ profileId: profile.id, ...request }),
  );
  const query = new PagedQuery(database, readPage, PAGE_SIZE);
  stopObserving = autorun(() => query.items);
  await when(() => query.items?.length === 2);
  query.loadNextPage();
  await when(() => query.items?.length === 4);
  return { database, query, readPage };
}

it('reads only the next page when the user scrolls', async () => {
  const { readPage } = await createScrolledQuery();

  expect(readPage.mock.calls.map(([{ limit }]) => limit)).toEqual([2, 2]);
});

it('has no more items after the last page', async () => {
  const { query } = await createScrolledQuery();

  query.loadNextPage();
  await when(() => query.items?.length === 5);

  expect(query.hasMore).toBe(false);
});

it('keeps its length when a write changes a shown item', async () => {
  const { database, query } = await createScrolledQuery();

  await database.checks.update(query.items[3].id, { title: 'Edited' });
  await when(() => query.items[3].title === 'Edited');

  expect(query.items).toHaveLength(4);
});
