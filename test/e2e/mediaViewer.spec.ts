import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { pinchFingers } from './support/gestures';
import {
  getTiles,
  openCheck,
  selectMenuItem,
  swipeViewer,
} from './support/recordScreens';
import type { Page } from '@playwright/test';

const PICTURE_CENTER = { x: 195, y: 380 };

async function readPictureBox(page: Page) {
  const picture = page.getByRole('img', { name: /^Photo, / });
  return (await picture.locator('img').boundingBox())!;
}

function readVideoSeconds(page: Page) {
  return page
    .locator('video')
    .evaluate((video: HTMLVideoElement) => video.currentTime);
}

test.describe('with photos', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open({ data: 'demo', wifi: { network: 'home' } });
    await openCheck(page, 'After swimming');
    await getTiles(page).nth(1).click();
    await expect(page.getByText('2 of 3')).toBeVisible();
  });

  test('swipes move through the list', async ({ page }) => {
    await swipeViewer(page, 'next');
    await expect(page.getByText('3 of 3')).toBeVisible();
    await expect.poll(async () => (await readPictureBox(page)).x).toBe(0);

    await swipeViewer(page, 'previous');
    await expect(page.getByText('2 of 3')).toBeVisible();
  });

  test('a drag pans a zoomed photo instead of swiping', async ({ page }) => {
    const { width } = await readPictureBox(page);
    await pinchFingers(page, PICTURE_CENTER, 4);
    await expect
      .poll(async () => (await readPictureBox(page)).width)
      .toBeGreaterThan(width * 2);
    const { x } = await readPictureBox(page);

    await swipeViewer(page, 'next');

    await expect
      .poll(async () => (await readPictureBox(page)).x)
      .toBeLessThan(x - 100);
    await expect(page.getByText('2 of 3')).toBeVisible();
  });

  test('a double tap zooms in and out', async ({ page }) => {
    const { width } = await readPictureBox(page);

    for (const scale of [3, 1]) {
      await page.mouse.dblclick(PICTURE_CENTER.x, PICTURE_CENTER.y);
      await expect
        .poll(async () => (await readPictureBox(page)).width)
        .toBeCloseTo(width * scale);
    }
  });

  test('a delete can be undone', async ({ page }) => {
    await pressButton(page, 'Delete');
    await expect(page.getByText('2 of 2')).toBeVisible();

    await pressButton(page, 'Undo');

    await expect(page.getByText('2 of 3')).toBeVisible();
  });

  test('a double tap on Delete deletes one item', async ({ page }) => {
    await getButton(page, 'Delete').dblclick();

    await expect(getButton(page, 'Delete')).toBeEnabled();
    await expect(page.getByText('2 of 2')).toBeVisible();
  });

  test('deleting the last item returns to the Check', async ({ page }) => {
    for (const position of ['2 of 3', '2 of 2', '1 of 1']) {
      await expect(page.getByText(position)).toBeVisible();
      await pressButton(page, 'Delete');
    }

    await expect(page.getByRole('tab', { name: 'Right, 0' })).toBeVisible();
  });

  test('Share offers the file by a descriptive name', async ({ app, page }) => {
    await pressButton(page, 'Share');

    const [file] = await app.acceptShareSheet();
    expect(file.name).toMatch(/^Mia_right-ear_\d{4}-\d\d-\d\d_\d{4}\.jpg$/);
  });

  test('Export uses Files when Photos is refused', async ({ app, page }) => {
    await app.configure({ photoLibraryAdd: 'denyOnRequest' });

    await selectMenuItem(page, 'Export');
    await pressButton(page, 'Save to Photos');

    expect(await app.answerFilesApp('Save')).toHaveLength(1);
    await expect(page.getByText('Saved 1 item to Files')).toBeVisible();
  });

  test('Move files the photo under another side', async ({ page }) => {
    await selectMenuItem(page, 'Move');
    await page.getByRole('tab', { name: 'Left' }).click();
    await pressButton(page, 'Move here');
    await expect(page.getByText('2 of 2')).toBeVisible();

    await selectMenuItem(page, 'Open its Check');

    await expect(page.getByRole('tab', { name: 'Left, 1' })).toBeVisible();
  });
});

test.describe('with a video', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open({ data: 'demo', tier: 'lapsed' });
    await openCheck(page, 'Evening check', 'Right');
    await pressButton(page, /^Video, /);
  });

  test('it plays to its end', async ({ page }) => {
    await pressButton(page, 'Play');
    await expect(getButton(page, 'Pause')).toBeVisible();

    await expect(getButton(page, 'Play')).toBeVisible({ timeout: 15_000 });
    expect(await readVideoSeconds(page)).toBeCloseTo(3, 0);
  });

  test('a scrubbed and stepped frame is saved as a photo', async ({ page }) => {
    await page.getByRole('slider', { name: 'Video position' }).click();
    await expect.poll(() => readVideoSeconds(page)).toBeCloseTo(1.5, 0);
    const scrubbedSeconds = await readVideoSeconds(page);
    await pressButton(page, 'Next frame');
    await expect
      .poll(() => readVideoSeconds(page))
      .toBeGreaterThan(scrubbedSeconds);

    await pressButton(page, 'Save frame');

    await expect(page.getByText('3 of 5')).toBeVisible();
  });
});
