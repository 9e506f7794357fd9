import { MoveStore } from '../../../src/stores/records/MoveStore';
import { setUpRecords } from './setUpRecords';

const EARLIEST_TIME = '2026-12-01T08:00:00.000Z';

/** Has a left and a right photo in one Check, and a second profile. */
async function setUpMove() {
  const records = await setUpRecords();
  const { stores, database, addPhoto } = records;
  const ids = [
    (await addPhoto({ side: 'left', capturedAt: '2026-12-02T08:00:00.000Z' }))
      .id,
    (await addPhoto({ side: 'right', capturedAt: EARLIEST_TIME })).id,
  ];
  const readItems = () => database.media.getByIds(ids);
  const store = new MoveStore(stores, await readItems());
  const leo = await database.profiles.create('Leo');
  const listLeoChecks = async () =>
    (
      await database.checks.listSummaries({
        profileId: leo.id,
        cursor: null,
        limit: 9,
      })
    ).items;
  function selectNewCheckOfLeo() {
    store.selectProfile(leo.id);
    store.selectCheck(null);
  }
  return {
    ...records,
    store,
    leo,
    readItems,
    listLeoChecks,
    selectNewCheckOfLeo,
  };
}

it('cannot move until the destination differs', async () => {
  const { store } = await setUpMove();

  expect(store.canMove).toBe(false);
});

it('cannot move to another profile until a Check is chosen', async () => {
  const { store, leo } = await setUpMove();

  store.selectSide('other');
  store.selectProfile(leo.id);

  expect(store.canMove).toBe(false);
});

it('moves all items to one side', async () => {
  const { store, readItems } = await setUpMove();

  store.selectSide('other');
  await store.move();

  expect(await readItems()).toMatchObject([
    { side: 'other' },
    { side: 'other' },
  ]);
});

it('dates a new Check by its earliest item and keeps the sides', async () => {
  const { store, listLeoChecks, selectNewCheckOfLeo } = await setUpMove();

  selectNewCheckOfLeo();
  await store.move();

  expect(await listLeoChecks()).toMatchObject([
    { checkedAt: EARLIEST_TIME, sides: ['left', 'right'] },
  ]);
});

it('returns each item and removes the new Check on Undo', async () => {
  const move = await setUpMove();
  move.selectNewCheckOfLeo();
  move.store.selectSide('other');
  await move.store.move();

  await move.pressUndo();

  expect(await move.readItems()).toMatchObject([
    { checkId: move.check.id, side: 'left' },
    { checkId: move.check.id, side: 'right' },
  ]);
  expect(await move.listLeoChecks()).toEqual([]);
});

it('changes nothing when the move is interrupted', async () => {
  const move = await setUpMove();
  const originalItems = await move.readItems();
  move.selectNewCheckOfLeo();
  // Fails the statement that follows the insertion of the Check.
  await move.stores.sqlDatabase.executeBatch([
    {
      sql: "CREATE TRIGGER interrupt BEFORE UPDATE ON media BEGIN SELECT RAISE(ABORT, 'Terminated'); END",
    },
  ]);

  expect(await move.store.move()).toBe(false);

  expect(await move.readItems()).toEqual(originalItems);
  expect(await move.listLeoChecks()).toEqual([]);
});

it('names the destination in its message', async () => {
  const { store, stores } = await setUpMove();
  store.selectSide('right');

  await store.move();

  expect(stores.snackbarStore.message?.text).toBe('Moved 2 items to Right ear');
});
