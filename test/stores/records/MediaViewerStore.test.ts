import { MediaViewerStore } from '../../../src/stores/records/MediaViewerStore';
import { insertMediaRows } from '../../builders/insertMediaRows';
import { advanceTime } from '../../support/advanceTime';
import { observeValues, setUpRecords } from './setUpRecords';
import type { TestStores } from '../../support/createTestStores';

const CAPTURED_AT = '2026-12-01T08:00:00.000Z';

async function openViewer(stores: TestStores, mediaId: string) {
  const store = new MediaViewerStore(stores, mediaId, {});
  await observeValues(() => [store.current, store.playback]);
  return store;
}

/** All photos have the same time, so that only their ids order them. */
async function setUpPhotos(photoCount: number) {
  const records = await setUpRecords();
  for (let index = 0; index < photoCount; index += 1) {
    await records.addPhoto({ capturedAt: CAPTURED_AT });
  }
  return { ...records, ids: await records.database.media.listIds({}) };
}

it('holds only the neighbors of an item deep in the list', async () => {
  const { stores, database } = await setUpRecords();
  await insertMediaRows(database, 500);
  const ids = await database.media.listIds({});

  const store = await openViewer(stores, ids[300]);

  expect(store.position).toBe(301);
  expect(store.window.value?.items.map(({ id }) => id)).toEqual(
    ids.slice(288, 313),
  );
});

it('steps through the whole list in order and stops at its end', async () => {
  const { stores, ids } = await setUpPhotos(9);
  const store = await openViewer(stores, ids[0]);
  const shownIds = [];

  for (let index = 0; index <= ids.length; index += 1) {
    shownIds.push(store.current?.id);
    store.step(1);
    await advanceTime();
  }

  expect(shownIds).toEqual([...ids, ids[8]]);
});

it.each([
  ['the next item', 1, 2],
  ['the previous item at the end', 2, 1],
])('shows %s after a delete', async (_item, deletedIndex, expectedIndex) => {
  const { stores, database, ids } = await setUpPhotos(3);
  const store = await openViewer(stores, ids[deletedIndex]);

  await database.deletions.deleteMedia([ids[deletedIndex]]);
  await advanceTime();

  expect(store.current?.id).toBe(ids[expectedIndex]);
});

it('returns to a deleted item when it is restored', async () => {
  const { stores, database, ids } = await setUpPhotos(3);
  const store = await openViewer(stores, ids[1]);

  await database.deletions.restore(
    await database.deletions.deleteMedia([ids[1]]),
  );
  await advanceTime();

  expect(store.current?.id).toBe(ids[1]);
});

it('saves the displayed frame beside its video and stays on it', async () => {
  const { stores, database, addVideo } = await setUpRecords();
  const video = await addVideo({ capturedAt: CAPTURED_AT, isMirrored: true });
  const store = await openViewer(stores, video.id);
  store.playback?.seek(420);

  await store.saveFrame();
  await advanceTime();

  const [photoId] = await database.media.listIds({ type: 'photo' });
  expect(await database.media.get(photoId)).toMatchObject({
    checkId: video.checkId,
    side: video.side,
    isMirrored: true,
    capturedAt: '2026-12-01T08:00:00.420Z',
  });
  expect(stores.videoCodec.extractFrameCalls.at(-1)?.timeMs).toBe(420);
  expect(store.playback?.positionMs).toBe(420);
});
