import { MAX_SHARED_FILE_COUNT } from '../../../src/stores/records/ExportStore';
import { MediaActionStore } from '../../../src/stores/records/MediaActionStore';
import { setUpRecords } from './setUpRecords';

const CAPTURED_AT = new Date(2027, 0, 10, 19, 20).toISOString();

/** Has two photos that were captured in the same minute. */
async function setUpActions() {
  const records = await setUpRecords();
  const { stores, database, addPhoto } = records;
  stores.wifiNetwork.configure({ network: 'home' });
  const ids = [
    (await addPhoto({ capturedAt: CAPTURED_AT })).id,
    (await addPhoto({ capturedAt: CAPTURED_AT })).id,
  ];
  const onComplete = jest.fn();
  const actions = new MediaActionStore(stores, onComplete);
  const items = await database.media.getByIds(ids);
  return { ...records, ids, items, actions, onComplete };
}

it('shares copies under descriptive, unique names', async () => {
  const { stores, database, ids, items, actions } = await setUpActions();
  await database.profiles.rename(stores.profile.id, 'Zoë/نور "👂"');

  await actions.open('share', ids);

  const bytes = await stores.fileStorage.readFile(
    stores.mediaFiles.getPath(items[0].filePath!),
  );
  expect(stores.shareSheet.receivedFiles).toEqual([
    { name: 'Zoë-نور-👂_right-ear_2027-01-10_1920.jpg', bytes },
    { name: 'Zoë-نور-👂_right-ear_2027-01-10_1920_2.jpg', bytes },
  ]);
});

it('opens a sheet before sharing on the otoscope network', async () => {
  const { stores, ids, actions } = await setUpActions();
  stores.wifiNetwork.configure({ network: 'otoscope' });

  await actions.open('share', ids);

  expect(actions.request?.action).toBe('share');
  expect(stores.shareSheet.shareFiles).not.toHaveBeenCalled();
});

it('refuses to share more files than the limit', async () => {
  const { stores, items, actions } = await setUpActions();

  await actions.send('share', Array(MAX_SHARED_FILE_COUNT + 1).fill(items[0]));

  expect(stores.snackbarStore.message?.text).toMatch('up to 100 items');
  expect(stores.fileStorage.listFilePaths('/cache')).toEqual([]);
});

it('refuses to export an item whose file has not arrived', async () => {
  const { stores, ids, actions } = await setUpActions();
  await stores.sqlDatabase.executeBatch([
    {
      sql: 'UPDATE media SET filePath = NULL WHERE id = ?',
      parameters: [ids[0]],
    },
  ]);

  await actions.open('export', ids);

  expect(actions.request).toBeNull();
  expect(stores.snackbarStore.message?.text).toMatch(
    'Still downloading 1 item',
  );
});

it('exports to Photos and deletes its copies', async () => {
  const { stores, items, actions } = await setUpActions();

  await actions.send('saveToPhotos', items);

  expect(stores.photoLibrary.receivedFiles).toHaveLength(2);
  expect(stores.fileStorage.listFilePaths('/cache')).toEqual([]);
});

it.each(['denyOnRequest', 'blocked'] as const)(
  'exports to Files when access to Photos is %s',
  async (photoLibraryAdd) => {
    const { stores, items, actions } = await setUpActions();
    stores.configure({ photoLibraryAdd });

    await actions.send('saveToPhotos', items);

    expect(stores.photoLibrary.receivedFiles).toEqual([]);
    expect(stores.documentPicker.receivedFiles).toHaveLength(2);
  },
);

it('shows no outcome when Files is cancelled', async () => {
  const { stores, items, actions, onComplete } = await setUpActions();
  stores.documentPicker.saveDocuments.mockResolvedValueOnce('cancelled');

  await actions.send('saveToFiles', items);

  expect(stores.snackbarStore.message).toBeNull();
  expect(onComplete).not.toHaveBeenCalled();
});

it('reports a failed copy and leaves no partial set', async () => {
  const { stores, items, actions } = await setUpActions();
  stores.fileStorage.faults.add({ operation: 'copyFile', callNumber: 2 });

  await actions.send('share', items);

  expect(stores.snackbarStore.message?.isError).toBe(true);
  expect(stores.fileStorage.listFilePaths('/cache')).toEqual([]);
});

it('deletes items and restores them on Undo', async () => {
  const { database, ids, actions, pressUndo } = await setUpActions();
  await actions.deleteMedia(ids);
  expect(await database.media.count({})).toBe(0);

  await pressUndo();

  expect(await database.media.count({})).toBe(2);
});

it('reports a failed delete and keeps every item', async () => {
  const { stores, database, ids, actions } = await setUpActions();
  stores.configure({ isFailingDatabaseWrites: true });

  await actions.deleteMedia(ids);

  expect(stores.snackbarStore.message?.isError).toBe(true);
  expect(await database.media.count({})).toBe(2);
});
