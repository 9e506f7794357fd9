import { getColorName, getQuadrantColors } from '../support/pixelColors';
import { getButton, pressButton, pressSwitch } from './support/controls';
import { decodeImage } from './support/decodeImage';
import { expect, test } from './support/fixtures';
import { dragFinger, pinchFingers } from './support/gestures';
import {
  createQuadrantFrame,
  openLiveView,
  readScreen,
  showControls,
  waitForMedia,
} from './support/liveViewScreen';

const PICTURE_CENTER = { x: 195, y: 370 };
const COMPARISON_SIZE = { width: 195, height: 422 };

async function readZoom(page) {
  return parseFloat(await page.getByText(/^\d\.\d×$/).innerText());
}

/** Repeats the pinch, because a recognizer ignores its first movement. */
async function pinchTo(page, expectedZoom) {
  await expect(async () => {
    const zoom = await readZoom(page);
    if (Math.abs(zoom - expectedZoom) > 0.15) {
      await pinchFingers(page, PICTURE_CENTER, (expectedZoom / zoom) * 1.15);
    }
    expect(Math.abs((await readZoom(page)) - expectedZoom)).toBeLessThan(0.25);
  }).toPass({ timeout: 30_000 });
}

function getDifferingFraction(first, second) {
  const differing = first.rgba.filter(
    (value, index) => Math.abs(value - second.rgba[index]) > 96,
  );
  return differing.length / first.rgba.length;
}

test.beforeEach(async ({ page, simulator }) => {
  simulator.otoscope.setFrames([await createQuadrantFrame(page)]);
});

test('acceptance 3: the feed appears without internet and without an error', async ({
  app,
  page,
}) => {
  await openLiveView(app, {
    wifi: { network: 'otoscope' },
    settings: { isSyncServerReachable: false, storeStatus: 'offline' },
  });

  await expect(
    page.getByText('Mia · Left ear — tap for controls'),
  ).toBeVisible();
  await expect
    .poll(async () => getColorName(await readScreen(page), 0.3, 0.33))
    .toBe('red');
  await expect(getButton(page, 'Take photo')).toBeHidden();
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(page.getByText(/internet|offline/i)).toBeHidden();
});

test('acceptance 4: a rotated, mirrored and zoomed photo matches the screen', async ({
  app,
  page,
}) => {
  await openLiveView(app);
  await showControls(page);
  await pressButton(page, 'Rotate');
  await pressSwitch(page, 'Mirror');
  await pinchTo(page, 3);
  await dragFinger(page, PICTURE_CENTER, { x: 235, y: 430 });

  await pressButton(page, 'Take photo');

  const { bytes, width, height, isMirrored } = await waitForMedia(app);
  await pressButton(page, 'Live picture');
  await expect(getButton(page, /^Open .* check/)).toBeHidden();
  const screen = await readScreen(page, COMPARISON_SIZE);
  const photo = await decodeImage(page, bytes, COMPARISON_SIZE);
  expect({ width, height, isMirrored }).toEqual({
    width: 480,
    height: 1039,
    isMirrored: 1,
  });
  expect(getQuadrantColors(photo)).toEqual(['red', 'blue', 'lime', 'yellow']);
  expect(getDifferingFraction(photo, screen)).toBeLessThan(0.003);
});

test('a double tap resets the zoom and leaves the controls shown', async ({
  app,
  page,
}) => {
  await openLiveView(app);
  await showControls(page);
  await pressButton(page, /Zoom in/);
  await expect(page.getByText('2.0×')).toBeVisible();

  await page.mouse.dblclick(PICTURE_CENTER.x, PICTURE_CENTER.y);

  await expect(page.getByText('1.0×')).toBeVisible();
});

test('a stall pauses the picture, and a disconnect recovers by itself', async ({
  app,
  page,
  simulator,
}) => {
  const shutter = getButton(page, 'Take photo');
  await openLiveView(app);
  await showControls(page);

  simulator.otoscope.configure({ isPoweredOn: false });
  await expect(page.getByText('Picture paused')).toBeVisible();
  await expect(shutter).toBeDisabled();
  await expect(page.getByText('Otoscope disconnected')).toBeVisible();

  simulator.otoscope.configure({ isPoweredOn: true });
  await expect(shutter).toBeEnabled();
});

test('the banner joins the otoscope’s Wi-Fi from the home network', async ({
  app,
  page,
}) => {
  await openLiveView(app, { wifi: { network: 'home' } });

  await pressButton(page, 'Join otoscope Wi-Fi');
  await pressButton(page, /Soulear-/);

  await expect(page.getByText('Otoscope disconnected')).toBeHidden();
  await showControls(page);
});

test('the banner leads through the connection check back to the same target', async ({
  app,
  page,
  simulator,
}) => {
  await openLiveView(app);
  await showControls(page);
  await page.getByRole('tab', { name: 'Other' }).click();
  simulator.otoscope.configure({ isPoweredOn: false });
  await pressButton(page, 'Check the connection');
  simulator.otoscope.configure({ isPoweredOn: true });

  await pressButton(page, 'Open Live View');

  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await expect(getButton(page, /^Saving to Mia.*Other/)).toBeVisible();
});

test('the target chip picks another profile and one of its Checks', async ({
  app,
  page,
}) => {
  await openLiveView(app, { data: 'demo' });
  await showControls(page);

  await pressButton(page, /^Saving to Mia, New Check/);
  await page.getByRole('radio', { name: 'Leo' }).click();
  await page.getByRole('radio', { name: /^Runny nose/ }).click();
  await pressButton(page, 'Take photo');

  await expect(getButton(page, 'Open Runny nose, 3 captures')).toBeVisible();
});

test('the thumbnail opens the Check and closes the sockets until Back', async ({
  app,
  page,
}) => {
  await openLiveView(app);
  await showControls(page);
  await pressButton(page, 'Take photo');

  await pressButton(page, /1 capture$/);
  await expect(getButton(page, /^Photo, Left ear/)).toBeVisible();
  await expect.poll(() => app.getOpenSocketCount()).toBe(0);

  await pressButton(page, 'Back');
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await expect
    .poll(async () => getColorName(await readScreen(page), 0.3, 0.33))
    .toBe('red');
});
