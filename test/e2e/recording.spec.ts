import { getQuadrantColors } from '../support/pixelColors';
import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  createQuadrantFrame,
  openLiveView,
  openVideo,
  showControls,
  waitForMedia,
} from './support/liveViewScreen';

function waitForRecordingTime(page, minSeconds) {
  const name = new RegExp(`^Recording, 0:(0[${minSeconds}-9]|[1-5])`);
  return page.getByRole('status', { name }).waitFor();
}

test.beforeEach(async ({ app, page, simulator }) => {
  simulator.otoscope.configure({ firmware: 'HXV83B' });
  simulator.otoscope.setFrames([
    await createQuadrantFrame(page, { width: 640, height: 480 }),
  ]);
  await openLiveView(app);
  await showControls(page);
});

test('acceptance 5: switching the otoscope off shows the banner and saves the video', async ({
  app,
  page,
  simulator,
}) => {
  await pressButton(page, 'Rotate');
  await pressButton(page, 'Record video');
  await waitForRecordingTime(page, 3);

  simulator.otoscope.configure({ isPoweredOn: false });
  const switchedOffAtMs = Date.now();

  await expect(page.getByRole('alert')).toContainText(
    /Otoscope disconnected.*Your 0:\d\d video was saved/,
  );
  const { bytes, capturedAt } = await waitForMedia(app);
  const video = await openVideo(page, bytes);
  const expectedDurationMs = switchedOffAtMs - Date.parse(String(capturedAt));
  expect(Math.abs(video.durationMs - expectedDurationMs)).toBeLessThan(750);
  expect([video.width, video.height]).toEqual([480, 640]);
  expect(getQuadrantColors(video)).toEqual(['blue', 'red', 'yellow', 'lime']);
  await pressButton(page, /1 capture$/);
  await expect(getButton(page, /^Video, 0:/)).toBeVisible();
});

test('a double tap on Record keeps recording', async ({ page }) => {
  await page.getByRole('button', { name: 'Record video' }).dblclick();

  await expect(
    page.getByRole('status', { name: /^Recording, 0:0[1-9]/ }),
  ).toBeVisible();
});

test('a crash while recording keeps the video', async ({ app, page }) => {
  await pressButton(page, 'Record video');
  await waitForRecordingTime(page, 2);

  await app.restart();

  const { bytes } = await waitForMedia(app);
  expect((await openVideo(page, bytes)).durationMs).toBeGreaterThan(1000);
});

test('the tile of a failed encoding offers Retry', async ({ app, page }) => {
  await app.configure({ isFailingVideoEncoder: true });
  await pressButton(page, 'Record video');
  await waitForRecordingTime(page, 1);
  await pressButton(page, 'Stop recording');
  await pressButton(page, /1 capture$/);
  const retryTile = getButton(page, /^Video not saved yet/);
  await retryTile.waitFor();
  await app.configure({ isFailingVideoEncoder: false });

  await retryTile.click();

  await expect(getButton(page, /^Video, 0:/)).toBeVisible();
});
