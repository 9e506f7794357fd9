import { autorun } from 'mobx';
import { createAppStores } from '../../../src/stores/createAppStores';
import { advanceTime } from '../../support/advanceTime';
import { openTestLiveView } from '../../support/openTestLiveView';

/** Leaves a stopped one-second recording pending behind the live picture. */
async function recordVideo() {
  const liveView = await openTestLiveView();
  liveView.store.recorder.toggle();
  await advanceTime(1000);
  await liveView.store.recorder.stop('stop');
  const { database, recordingQueueStore: queue } = liveView.stores;
  const [{ mediaId, checkId }] = await database.pendingRecordings.listAll();
  const spoolPath = queue.files.getSpoolPath(mediaId);
  return { ...liveView, queue, mediaId, checkId, spoolPath };
}

async function recordFailingVideo() {
  const recorded = await recordVideo();
  recorded.stores.configure({ isFailingVideoEncoder: true });
  recorded.closeLiveView();
  await advanceTime();
  recorded.stores.configure({ isFailingVideoEncoder: false });
  return recorded;
}

/** Launches a second app on the same storage, as after a crash. */
async function relaunchApp(stores) {
  const relaunched = await createAppStores(stores);
  const stop = relaunched.recordingQueueStore.start();
  await advanceTime();
  stop();
  return relaunched;
}

function listRecordingFiles({ fileStorage }) {
  return fileStorage.listFilePaths('/media/recordings');
}

it('lists the recording at once, and encodes nothing behind a live picture', async () => {
  const { stores, queue, mediaId, checkId } = await recordVideo();
  const query = queue.createCheckQuery(checkId);
  const stopObserving = autorun(() => query.value);

  await advanceTime(5000);

  expect(query.value).toMatchObject([{ mediaId }]);
  expect(stores.videoCodec.encodings).toEqual([]);
  stopObserving();
});

it('replaces the row and the spool with the video, reporting progress', async () => {
  const { stores, queue, mediaId, closeLiveView, listMedia } =
    await recordVideo();
  const fractions = [];
  const stopObserving = autorun(() =>
    fractions.push(queue.getState(mediaId).fraction),
  );

  closeLiveView();

  expect(await listMedia()).toMatchObject([{ id: mediaId, source: 'live' }]);
  expect(await stores.database.pendingRecordings.listAll()).toEqual([]);
  expect(listRecordingFiles(stores)).toEqual([]);
  expect(fractions).toEqual(
    expect.arrayContaining([expect.closeTo(0.5, 1), 1]),
  );
  stopObserving();
});

it('pauses an encoding in progress when Live View opens', async () => {
  const { stores, queue, mediaId, closeLiveView, listMedia } =
    await recordVideo();
  autorun((run) => {
    if (queue.getState(mediaId).fraction > 0.5) {
      run.dispose();
      stores.liveActivityStore.setFeedActive(true);
    }
  });

  closeLiveView();
  expect(await listMedia()).toEqual([]);

  stores.liveActivityStore.setFeedActive(false);
  expect(await listMedia()).toHaveLength(1);
});

it('restarts silently when the background invalidated the encoder', async () => {
  const { stores, closeLiveView, listMedia } = await recordVideo();
  jest
    .spyOn(stores.videoCodec, 'createEncoder')
    .mockImplementationOnce(async () => {
      stores.configure({ isForeground: false });
      stores.configure({ isForeground: true });
      throw new Error('The encoder was invalidated');
    });

  closeLiveView();

  expect(await listMedia()).toHaveLength(1);
  expect(stores.snackbarStore.message?.isError).toBe(false);
});

it('keeps the spool after a failure, and saves it on Retry', async () => {
  const { stores, queue, mediaId, listMedia } = await recordFailingVideo();
  expect(queue.getState(mediaId).status).toBe('failed');

  stores.snackbarStore.runAction();

  expect(await listMedia()).toMatchObject([{ id: mediaId }]);
});

it('retries a failed recording on foreground', async () => {
  const { stores, listMedia } = await recordFailingVideo();

  stores.configure({ isForeground: false });
  stores.configure({ isForeground: true });

  expect(await listMedia()).toHaveLength(1);
});

it('discards a failed recording on request', async () => {
  const { stores, queue, mediaId } = await recordFailingVideo();

  await queue.discard(mediaId);

  expect(await stores.database.pendingRecordings.listAll()).toEqual([]);
  expect(listRecordingFiles(stores)).toEqual([]);
});

it('recovers a spool that a crash cut mid-frame, and says so', async () => {
  const { stores, spoolPath, listMedia } = await recordVideo();
  const bytes = await stores.fileStorage.readFile(spoolPath);
  await stores.fileStorage.writeFile(
    spoolPath,
    bytes.slice(0, bytes.length / 2),
  );

  const { snackbarStore } = await relaunchApp(stores);

  expect(await listMedia()).toMatchObject([
    { durationMs: expect.closeTo(500, -2.3) },
  ]);
  expect(snackbarStore.message?.text).toContain(
    'Otolog closed before a video was finished',
  );
});

it('removes a recording that a crash left without a frame', async () => {
  const { stores, spoolPath, listMedia } = await recordVideo();
  await stores.fileStorage.deletePath(spoolPath);

  await relaunchApp(stores);

  expect(await stores.database.pendingRecordings.listAll()).toEqual([]);
  expect(await listMedia()).toEqual([]);
});

it.each(['readRange', 'writeFile', 'moveFile', 'computeSha256', 'deletePath'])(
  'has exactly one video at the launch after %s failed during encoding',
  async (operation) => {
    const { stores, mediaId, closeLiveView, listMedia, readFile } =
      await recordVideo();
    stores.fileStorage.faults.add({ operation });
    closeLiveView();
    await advanceTime();
    stores.fileStorage.faults.clear();

    await relaunchApp(stores);

    const media = await listMedia();
    expect(media).toMatchObject([{ id: mediaId }]);
    expect(await readFile(media[0])).toHaveLength(media[0].fileSize);
    expect(listRecordingFiles(stores)).toEqual([]);
  },
);

it('does not bring back a Check that was deleted before encoding', async () => {
  const { stores, checkId, closeLiveView, listMedia } = await recordVideo();
  await stores.database.deletions.deleteCheck(checkId);

  closeLiveView();

  expect(await listMedia()).toEqual([]);
  expect(await stores.database.checks.get(checkId)).toBeNull();
});

it('restores that video with its Check', async () => {
  const { stores, checkId, closeLiveView, listMedia } = await recordVideo();
  const deletionId = await stores.database.deletions.deleteCheck(checkId);
  closeLiveView();
  await advanceTime();

  await stores.database.deletions.restore(deletionId);

  expect(await listMedia()).toHaveLength(1);
});
