import { buildJpeg } from '../../builders/buildJpeg';
import { advanceTime } from '../../support/advanceTime';
import { openTestLiveView } from '../../support/openTestLiveView';
import { getQuadrantColors } from '../../support/pixelColors';

const SAVED_TEXT = 'Your 0:02 video was saved to Evening check.';

async function recordTwoSeconds() {
  const liveView = await openTestLiveView();
  liveView.store.recorder.toggle();
  await advanceTime(2100);
  return liveView;
}

describe.each([
  {
    cause: 'Stop',
    end: ({ store }) => store.recorder.toggle(),
    expectedText: SAVED_TEXT,
  },
  {
    cause: 'leaving the screen',
    end: ({ closeLiveView }) => closeLiveView(),
    expectedText: `Recording stopped when you left Live View. ${SAVED_TEXT}`,
  },
  {
    cause: 'backgrounding',
    end: async ({ stores }) => {
      stores.configure({ isForeground: false });
      await advanceTime(60_000);
      stores.configure({ isForeground: true });
    },
    expectedText: `Recording stopped when you left Otolog. ${SAVED_TEXT}`,
  },
  {
    cause: 'a disconnect',
    end: async ({ store, stores }) => {
      stores.otoscope.configure({ isPoweredOn: false });
      await advanceTime(10_000);
      stores.otoscope.configure({ isPoweredOn: true });
      store.feed.retry();
      await advanceTime(1000);
    },
    expectedText: `Recording stopped when the otoscope disconnected. ${SAVED_TEXT}`,
  },
  {
    cause: 'storage below 200 MB',
    end: async ({ stores }) => {
      stores.configure({ freeBytes: 199_000_000 });
      await advanceTime(1000);
    },
    expectedText: expect.stringMatching(/less than 200 MB free.* was saved/),
  },
  {
    cause: 'a failed write',
    end: async ({ stores }) => {
      stores.fileStorage.faults.add({ operation: 'appendFile' });
      await advanceTime(100);
    },
    expectedText: `Your phone couldn’t store more, so recording stopped. ${SAVED_TEXT}`,
  },
])('after $cause', ({ end, expectedText }) => {
  it('says why the video ended', async () => {
    const liveView = await recordTwoSeconds();

    await end(liveView);
    await advanceTime();

    expect(liveView.store.recorder.isRecording).toBe(false);
    expect(liveView.stores.snackbarStore.message?.text).toEqual(expectedText);
  });

  it('keeps the video', async () => {
    const liveView = await recordTwoSeconds();

    await end(liveView);
    liveView.closeLiveView();

    const [video, ...others] = await liveView.listMedia();
    expect(others).toEqual([]);
    expect(video.durationMs).toBeGreaterThanOrEqual(2000);
    expect(video.durationMs).toBeLessThan(3200);
  });
});

it('creates nothing when storage is already low', async () => {
  const { store, stores } = await openTestLiveView();
  stores.configure({ freeBytes: 1000 });

  store.recorder.toggle();
  await advanceTime();

  expect(stores.snackbarStore.message?.text).toMatch(
    /200 MB.*No video was saved/,
  );
  expect(store.recorder.isRecording).toBe(false);
  expect(store.target.check).toBeNull();
});

it('counts the elapsed seconds', async () => {
  const { store } = await recordTwoSeconds();

  expect(store.recorder.elapsedMs).toBe(2000);
});

it('ends the video and starts another when the target changes', async () => {
  const { store, closeLiveView, listMedia } = await recordTwoSeconds();

  store.target.selectSide('right');
  await advanceTime(1000);
  closeLiveView();

  expect(await listMedia()).toMatchObject([
    { side: 'left', durationMs: expect.closeTo(2100, -2.5) },
    { side: 'right', durationMs: expect.closeTo(1000, -2.5) },
  ]);
});

it('takes a photo without ending the video', async () => {
  const { store, takePhoto } = await recordTwoSeconds();

  expect((await takePhoto()).type).toBe('photo');
  expect(store.recorder.isRecording).toBe(true);
});

it('records the live picture while the screen is frozen', async () => {
  const { store, stores, closeLiveView } = await recordTwoSeconds();

  store.feed.setFrozen(true);
  stores.otoscope.setFrames([buildJpeg({ color: 'cyan' })]);
  await advanceTime(500);
  closeLiveView();
  await advanceTime();

  const [encoding] = stores.videoCodec.encodings;
  expect(
    getQuadrantColors({ ...encoding, ...encoding.frames.at(-1)! }),
  ).toEqual(Array(4).fill('cyan'));
});

it('keeps the output size of the start when the zoom changes', async () => {
  const { store, closeLiveView, listMedia } = await recordTwoSeconds();

  store.view.scaleZoom(4);
  await advanceTime(500);
  closeLiveView();

  expect(await listMedia()).toMatchObject([{ width: 64, height: 64 }]);
});
