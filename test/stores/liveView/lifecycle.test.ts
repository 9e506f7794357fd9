import { advanceTime } from '../../support/advanceTime';
import { createTestStores } from '../../support/createTestStores';
import { openTestLiveView } from '../../support/openTestLiveView';

it('opens on the picture with hidden controls', async () => {
  const { store } = await openTestLiveView();

  expect(store.feed.status).toBe('streaming');
  expect(store.areControlsVisible).toBe(false);
});

it('keeps the screen awake', async () => {
  const { stores } = await openTestLiveView();

  expect(stores.systemControls.isKeepAwakeEnabled).toBe(true);
});

it('releases sockets, timers and the screen on leaving', async () => {
  const stores = await createTestStores();
  await advanceTime();
  const idleTimerCount = jest.getTimerCount();
  const { store, closeLiveView } = await openTestLiveView({ stores });
  store.recorder.toggle();
  store.captureTimer.start('photo');

  closeLiveView();
  await advanceTime();
  stores.snackbarStore.dismiss();

  expect(stores.wifiNetwork.openSocketCount).toBe(0);
  expect(jest.getTimerCount()).toBe(idleTimerCount);
  expect(stores.systemControls.isKeepAwakeEnabled).toBe(false);
});

it('closes its sockets in the background and reconnects on return', async () => {
  const { store, stores } = await openTestLiveView();

  stores.configure({ isForeground: false });
  await advanceTime();
  expect(stores.wifiNetwork.openSocketCount).toBe(0);

  stores.configure({ isForeground: true });
  await advanceTime(1000);
  expect(store.feed.status).toBe('streaming');
});

it('keeps the target and the zoom through a reconnection', async () => {
  const { store, stores, takePhoto } = await openTestLiveView();
  store.target.selectSide('other');
  store.view.scaleZoom(4);
  const before = await takePhoto();
  stores.otoscope.configure({ isPoweredOn: false });
  await advanceTime(3000);

  stores.otoscope.configure({ isPoweredOn: true });
  await advanceTime(6000);

  const after = await takePhoto();
  expect(after.id).not.toBe(before.id);
  expect(after).toMatchObject({
    checkId: before.checkId,
    side: 'other',
    fileSha256: before.fileSha256,
  });
});

it('reports a disconnect within 3 s and shows the controls', async () => {
  const { store, stores } = await openTestLiveView();

  stores.otoscope.configure({ isPoweredOn: false });
  await advanceTime(3000);

  expect(store.feed.status).toBe('disconnected');
  expect(store.areControlsVisible).toBe(true);
});

it.each([
  [21, false],
  [20, true],
])('at %d%% battery, warns: %s', async (batteryPercent, isWarned) => {
  const { store, stores } = await openTestLiveView({
    simulator: { batteryPercent },
  });

  expect(store.feed.isBatteryLow).toBe(isWarned);
  expect(stores.systemControls.haptics.includes('warning')).toBe(isWarned);
});

it('keeps the light off after a return from the background', async () => {
  const { store, stores } = await openTestLiveView();
  store.feed.toggleLight();
  await advanceTime(100);

  stores.configure({ isForeground: false });
  stores.configure({ isForeground: true });
  await advanceTime(1000);

  expect(store.feed.isLightOn).toBe(false);
});
