import { buildJpeg } from '../../builders/buildJpeg';
import { advanceTime } from '../../support/advanceTime';
import { openTestLiveView } from '../../support/openTestLiveView';
import { getQuadrantColors } from '../../support/pixelColors';
import { readPixels } from '../../support/readPixels';

async function captureColors({ takePhoto, readFile }) {
  return getQuadrantColors(readPixels(await readFile(await takePhoto())));
}

describe('the shutter', () => {
  it('stores the frame byte for byte, with a haptic, thumbnail and count', async () => {
    const { store, stores, jpeg, takePhoto, readFile } =
      await openTestLiveView();

    const photo = await takePhoto();

    expect(await readFile(photo)).toEqual(jpeg);
    expect(stores.systemControls.haptics).toEqual(['capture']);
    expect(store.target.captures).toMatchObject({
      count: 1,
      newest: { thumbPath: photo.thumbPath },
    });
  });

  it('is released by the button on the otoscope', async () => {
    const { stores, listMedia } = await openTestLiveView();

    stores.otoscope.pressButton();
    await advanceTime(500);

    expect(await listMedia()).toHaveLength(1);
  });

  it('is disabled after 500 ms without a frame', async () => {
    const { store, stores, listMedia } = await openTestLiveView();
    stores.otoscope.configure({ isStalled: true });
    await advanceTime(500);

    await store.shutter.capturePhoto();

    expect(await listMedia()).toEqual([]);
  });

  it('captures the frozen frame, even after a disconnect', async () => {
    const { store, stores, jpeg, takePhoto, readFile } =
      await openTestLiveView();
    store.feed.setFrozen(true);
    stores.otoscope.setFrames([buildJpeg()]);
    await advanceTime(500);
    stores.otoscope.configure({ isPoweredOn: false });
    await advanceTime(3000);

    expect(await readFile(await takePhoto())).toEqual(jpeg);
  });

  it.each(['isFailingFileWrites', 'isFailingDatabaseWrites'])(
    'shows an error and stores no row when %s',
    async (setting) => {
      const { store, stores, listMedia } = await openTestLiveView();
      stores.configure({ [setting]: true });

      await store.shutter.capturePhoto();

      expect(stores.snackbarStore.message).toMatchObject({
        isError: true,
        text: expect.stringContaining('Couldn’t save the photo'),
      });
      expect(await listMedia()).toEqual([]);
      expect(store.target.check).toBeNull();
    },
  );
});

describe('the transform', () => {
  it('labels a mirrored photo and keeps its side', async () => {
    const { store, takePhoto } = await openTestLiveView({
      target: { side: 'right' },
    });

    store.view.toggleMirror();

    expect(await takePhoto()).toMatchObject({
      isMirrored: true,
      side: 'right',
    });
  });

  it('rotates a mirrored picture clockwise on screen', async () => {
    const liveView = await openTestLiveView();

    liveView.store.view.toggleMirror();
    liveView.store.view.rotate();

    expect(await captureColors(liveView)).toEqual([
      'yellow',
      'lime',
      'blue',
      'red',
    ]);
  });

  it.each(['rotate', 'toggleMirror'])(
    'keeps the zoomed spot in view after %s',
    async (action) => {
      const liveView = await openTestLiveView();
      liveView.store.view.scaleZoom(8);
      liveView.store.view.panPicture({ x: -2, y: 2 });

      liveView.store.view[action]();

      expect(await captureColors(liveView)).toEqual(Array(4).fill('lime'));
    },
  );

  it('remembers rotation and mirror, and resets the zoom', async () => {
    const { store, stores, closeLiveView } = await openTestLiveView();
    store.view.rotate();
    store.view.toggleMirror();
    store.view.scaleZoom(8);
    closeLiveView();

    const reopened = await openTestLiveView({ stores });

    expect(await captureColors(reopened)).toEqual([
      'red',
      'blue',
      'lime',
      'yellow',
    ]);
    expect(reopened.store.view.zoomText).toBe('1.0×');
  });

  it.each([
    ['HKV41B', ['blue', 'red', 'yellow', 'lime']],
    ['HXV83B', ['red', 'lime', 'blue', 'yellow']],
  ])(
    'follows the Upright default of firmware %s',
    async (firmware, expected) => {
      const liveView = await openTestLiveView({
        simulator: { firmware, uprightDegrees: 90 },
      });

      expect(await captureColors(liveView)).toEqual(expected);
    },
  );

  it('holds the upright angle while frozen', async () => {
    const liveView = await openTestLiveView({
      simulator: { firmware: 'HKV41B' },
    });
    liveView.store.feed.setFrozen(true);

    liveView.stores.otoscope.configure({ uprightDegrees: 90 });
    await advanceTime(3000);

    expect(await captureColors(liveView)).toEqual([
      'red',
      'lime',
      'blue',
      'yellow',
    ]);
  });
});
