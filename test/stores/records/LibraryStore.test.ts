import { LibraryStore } from '../../../src/stores/records/LibraryStore';
import { createDateRange } from '../../../src/utils/dateRanges';
import { insertMediaRows } from '../../builders/insertMediaRows';
import { advanceTime } from '../../support/advanceTime';
import { observeValues, setUpRecords } from './setUpRecords';

async function setUpLibrary() {
  const records = await setUpRecords();
  const store = new LibraryStore(records.stores);
  await observeValues(() => [store.media.items, store.selection.selectedIds]);
  return { ...records, store, selection: store.selection };
}

it('combines filters', async () => {
  const { store, addPhoto, addVideo } = await setUpLibrary();
  await addPhoto({ side: 'left' });
  await addVideo({ side: 'right' });
  const { id } = await addVideo({ side: 'left' });

  store.updateFilter({ side: 'left' });
  store.updateFilter({ type: 'video' });
  await advanceTime();

  expect(store.media.items).toMatchObject([{ id }]);
});

it('includes the whole last day of a date range', async () => {
  const { store, addPhoto } = await setUpLibrary();
  const lastMinute = new Date(2026, 11, 2, 23, 59);
  const { id } = await addPhoto({ capturedAt: lastMinute.toISOString() });
  await addPhoto({ capturedAt: new Date(2026, 11, 3).toISOString() });
  const range = createDateRange(new Date(2026, 11, 1), new Date(2026, 11, 2));

  store.updateFilter({
    capturedFrom: range.from,
    capturedBefore: range.before,
  });
  await advanceTime();

  expect(store.media.items).toMatchObject([{ id }]);
});

it('selects all items although only one page is loaded', async () => {
  const { database, store, selection } = await setUpLibrary();
  await insertMediaRows(database, 200);
  selection.start();
  await advanceTime();

  selection.selectAll();

  expect(store.media.items).toHaveLength(60);
  expect(selection.selectedIds).toHaveLength(200);
});

it('excludes a selected item that a filter hides', async () => {
  const { store, selection, addPhoto } = await setUpLibrary();
  const leftPhoto = await addPhoto({ side: 'left' });
  selection.start(leftPhoto.id);
  selection.toggle((await addPhoto({ side: 'right' })).id);

  store.updateFilter({ side: 'left' });
  await advanceTime();

  expect(selection.selectedIds).toEqual([leftPhoto.id]);
});

it('excludes a selected item that was deleted', async () => {
  const { database, selection, addPhoto } = await setUpLibrary();
  const { id } = await addPhoto();
  selection.start(id);

  await database.deletions.deleteMedia([id]);
  await advanceTime();

  expect(selection.selectedIds).toEqual([]);
});
