import { advanceTime } from '../../support/advanceTime';
import { openTestLiveView } from '../../support/openTestLiveView';

it('takes five photos 2 s apart after a 3 s countdown', async () => {
  const { store, listMedia } = await openTestLiveView();
  const startedAtMs = Date.now();

  store.captureTimer.start('photo');
  await advanceTime(15_000);

  const offsets = (await listMedia()).map(
    ({ capturedAt }) => Date.parse(capturedAt) - startedAtMs,
  );
  expect(offsets).toEqual([3000, 5000, 7000, 9000, 11_000]);
  expect(store.captureTimer.phase).toBeNull();
});

it('records 15 s after the countdown', async () => {
  const { store, closeLiveView, listMedia } = await openTestLiveView();

  store.captureTimer.start('video');
  await advanceTime(20_000);
  closeLiveView();

  expect(await listMedia()).toMatchObject([
    { type: 'video', durationMs: expect.closeTo(15_000, -2.5) },
  ]);
});

it('says that the timer video is 15 s long', async () => {
  const { store, stores } = await openTestLiveView({
    simulator: { framesPerSecond: 17 },
  });

  store.captureTimer.start('video');
  await advanceTime(18_100);

  expect(stores.snackbarStore.message?.text).toContain('0:15');
});

it('captures nothing when stopped during the countdown', async () => {
  const { store, listMedia } = await openTestLiveView();
  store.captureTimer.start('photo');
  await advanceTime(2000);

  store.captureTimer.stop();
  await advanceTime(5000);

  expect(await listMedia()).toEqual([]);
});

it('waits through a pause instead of losing a photo', async () => {
  const { store, stores, listMedia } = await openTestLiveView();
  store.captureTimer.start('photo');
  await advanceTime(2000);

  stores.otoscope.configure({ isStalled: true });
  await advanceTime(1500);
  stores.otoscope.configure({ isStalled: false });
  await advanceTime(12_000);

  expect(await listMedia()).toHaveLength(5);
});

it('ends at a disconnect', async () => {
  const { store, stores } = await openTestLiveView();
  store.captureTimer.start('photo');

  stores.otoscope.configure({ isPoweredOn: false });
  await advanceTime(3000);

  expect(store.captureTimer.phase).toBeNull();
});

it('does not end a video that the user starts after stopping its own', async () => {
  const { store } = await openTestLiveView();
  store.captureTimer.start('video');
  await advanceTime(4000);

  store.recorder.toggle();
  store.recorder.toggle();
  await advanceTime(16_000);

  expect(store.recorder.isRecording).toBe(true);
});
