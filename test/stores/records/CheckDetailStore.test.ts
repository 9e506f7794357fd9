import { CheckDetailStore } from '../../../src/stores/records/CheckDetailStore';
import { discardAbandonedCheck } from '../../../src/stores/records/discardAbandonedCheck';
import { advanceTime } from '../../support/advanceTime';
import { observeValues, setUpRecords } from './setUpRecords';

type Records = Awaited<ReturnType<typeof setUpRecords>>;

async function openCheck({ stores, check }: Records, isNew = false) {
  const store = new CheckDetailStore(stores, { checkId: check.id, isNew });
  const stop = store.start();
  await observeValues(() => store.media.items);
  async function closeCheck() {
    stop();
    await advanceTime();
  }
  return { store, closeCheck };
}

it('opens on a side that has media', async () => {
  const records = await setUpRecords();
  const { id } = await records.addPhoto({ side: 'other' });

  const { store } = await openCheck(records);

  expect(store.side).toBe('other');
  expect(store.media.items).toMatchObject([{ id }]);
});

it('leaves an empty side when media arrives on another', async () => {
  const records = await setUpRecords();
  const { store } = await openCheck(records);

  await records.addPhoto({ side: 'right' });
  await advanceTime();

  expect(store.side).toBe('right');
});

it('stays on an empty side that the user chose', async () => {
  const records = await setUpRecords();
  await records.addPhoto({ side: 'right' });
  const { store } = await openCheck(records);

  store.selectSide('left');
  await store.setDate('2026-01-02T03:04:00.000Z');
  await advanceTime();

  expect(store.side).toBe('left');
});

it('discards an untouched new Check without a trace', async () => {
  const records = await setUpRecords();
  const { closeCheck } = await openCheck(records, true);

  await closeCheck();

  expect(await records.database.checks.get(records.check.id)).toBeNull();
  expect(await records.database.deletions.list()).toEqual([]);
});

it.each<[string, (store: CheckDetailStore, records: Records) => unknown]>([
  ['text typed just before', ({ texts }) => texts.setText('notes', 'a')],
  ['over-limit text', ({ texts }) => texts.setText('title', 'a'.repeat(61))],
  ['a changed date', (store) => store.setDate('2026-01-02T03:04:00.000Z')],
  ['a photo', (_store, records) => records.addPhoto()],
])('keeps a new Check that is closed with %s', async (_edit, editCheck) => {
  const records = await setUpRecords();
  const { store, closeCheck } = await openCheck(records, true);

  await editCheck(store, records);
  await closeCheck();

  expect(await records.database.checks.get(records.check.id)).not.toBeNull();
});

it('keeps an empty Check that is not new', async () => {
  const records = await setUpRecords();
  const { closeCheck } = await openCheck(records);

  await closeCheck();

  expect(await records.database.checks.get(records.check.id)).not.toBeNull();
});

it('brings back the last typed text when a delete is undone', async () => {
  const records = await setUpRecords();
  const { store } = await openCheck(records);
  store.texts.setText('notes', 'Typed here');

  await store.deleteCheck();
  await records.pressUndo();

  expect(store.check.value?.notes).toBe('Typed here');
});

it('restores a Check that was deleted during typing, with the text', async () => {
  const records = await setUpRecords();
  await records.addPhoto();
  const { store } = await openCheck(records);
  store.texts.setText('notes', 'Typed here');
  await records.database.deletions.deleteCheck(records.check.id);
  await store.texts.save();

  await store.restoreCheck();
  await advanceTime();

  expect(store.check.value?.notes).toBe('Typed here');
  expect(store.media.items).toHaveLength(1);
});

it('returns a Check to its profile when a move is undone', async () => {
  const records = await setUpRecords();
  const leo = await records.database.profiles.create('Leo');
  const { store } = await openCheck(records);
  await store.moveToProfile(records.check, leo);
  await advanceTime();
  expect(store.check.value?.profileId).toBe(leo.id);

  await records.pressUndo();

  expect(store.check.value?.profileId).toBe(records.check.profileId);
});

describe('a new Check that was open when the app ended', () => {
  it('is discarded at launch when untouched', async () => {
    const records = await setUpRecords();
    await openCheck(records, true);

    await discardAbandonedCheck(records.stores);

    expect(await records.database.checks.get(records.check.id)).toBeNull();
  });

  it.each<[string, (store: CheckDetailStore) => unknown]>([
    ['over-limit text', ({ texts }) => texts.setText('title', 'a'.repeat(61))],
    ['a changed date', (store) => store.setDate('2026-01-02T03:04:00.000Z')],
  ])('is kept with %s', async (_edit, editCheck) => {
    const records = await setUpRecords();
    const { store } = await openCheck(records, true);
    await editCheck(store);
    await store.texts.save();

    await discardAbandonedCheck(records.stores);

    expect(await records.database.checks.get(records.check.id)).not.toBeNull();
  });
});
