import { readFileSync } from 'node:fs';
import { captureState } from '../e2e/support/captureState';
import { getButton, pressButton } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import {
  getTiles,
  openCheck,
  selectFilter,
  selectMenuItem,
} from '../e2e/support/recordScreens';
import type { PreviewApp } from '../e2e/support/PreviewApp';

async function updateAllMedia(app: PreviewApp, assignments: string) {
  await app.evaluate(
    ({ services }, sql) => services.sqlDatabase.executeBatch([{ sql }]),
    `UPDATE media SET ${assignments}`,
  );
}

test('Check detail', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await openCheck(page, 'Evening check', 'Right');
  await captureState(app, 'check', { hasLayoutVariants: true });

  await pressButton(page, 'More actions');
  await captureState(app, 'check-menu');
  await pressButton(page, 'Delete Check');
  await captureState(app, 'check-delete');
  await pressButton(page, 'Cancel');
  await selectMenuItem(page, 'Select items');
  await getTiles(page, 'checkbox').first().click();
  await captureState(app, 'check-selecting');
});

test('Check date', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await openCheck(page, 'Evening check');
  await pressButton(page, 'Change date');
  await captureState(app, 'check-date', { hasLayoutVariants: true });
});

test('a new Check and its errors', async ({ app, page }) => {
  await app.open();
  await pressButton(page, 'New Check');
  await expect(getButton(page, 'Import')).toBeVisible();
  await captureState(app, 'check-new', { hasLayoutVariants: true });

  await app.pickFiles(
    () => pressButton(page, 'Import'),
    [
      { name: 'IMG_1.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('x') },
      { name: 'IMG_2.mp4', mimeType: 'video/mp4', buffer: Buffer.alloc(0) },
    ],
  );
  await expect(page.getByText('IMG_2.mp4')).toBeVisible();
  await captureState(app, 'check-import-failed');
  await pressButton(page, 'OK');

  await app.configure({ isFailingDatabaseWrites: true });
  await page
    .getByLabel('Title')
    .fill('The evening after the swimming lesson when she said that it hurt');
  await page.getByLabel('Notes').fill('Still tugging at it.');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState(app, 'check-unsaved');
  await pressButton(page, /^Back$/);
  await captureState(app, 'check-leave-unsaved');
});

test('an import in progress', async ({ app, page }) => {
  await app.open();
  await pressButton(page, 'New Check');
  await app.evaluate(({ services }) => {
    services.videoCodec.readMetadata = () => new Promise(() => {});
  });
  const buffer = readFileSync('dev/frames/stills/ear-1.jpg');
  await app.pickFiles(
    () => pressButton(page, 'Import'),
    [
      { name: 'IMG_1.jpg', mimeType: 'image/jpeg', buffer },
      { name: 'IMG_2.mp4', mimeType: 'video/mp4', buffer },
    ],
  );
  await expect(page.getByText('Importing 2 items')).toBeVisible();
  await captureState(app, 'check-importing');
});

test('a Check deleted while open', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await openCheck(page, 'Evening check');
  await app.evaluate(({ services }) =>
    services.sqlDatabase.executeBatch([
      {
        sql: "UPDATE check_record SET deleted = 1 WHERE title != 'First look'",
      },
    ]),
  );
  await selectMenuItem(page, 'Swap left and right');
  await expect(getButton(page, 'Restore Check')).toBeVisible();
  await captureState(app, 'check-deleted');
});

test('the viewer with a video', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await openCheck(page, 'Evening check', 'Right');
  await pressButton(page, /^Video, /);
  await captureState(app, 'viewer-video', { hasLayoutVariants: true });

  await pressButton(page, 'More actions');
  await captureState(app, 'viewer-menu');
  await pressButton(page, 'Move');
  await captureState(app, 'viewer-move', { hasLayoutVariants: true });
});

test('the viewer with a mirrored photo', async ({ app, page }) => {
  await app.open({ data: 'demo', tier: 'lapsed' });
  await updateAllMedia(app, 'isMirrored = 1');
  await openCheck(page, 'After swimming');
  await getTiles(page).first().click();
  await expect(page.getByText('Mirrored').first()).toBeVisible();
  await captureState(app, 'viewer-photo');

  await pressButton(page, 'Share');
  await expect(getButton(page, 'Leave otoscope Wi-Fi')).toBeVisible();
  await captureState(app, 'viewer-share');
});

test('the viewer before the file has arrived', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await updateAllMedia(app, 'filePath = NULL, thumbPath = NULL');
  await openCheck(page, 'After swimming');
  await getTiles(page).first().click();
  await captureState(app, 'viewer-downloading', { hasLayoutVariants: true });
});

test('the viewer with an unreadable file', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await app.evaluate(({ services: { fileStorage } }) =>
    fileStorage.writeFile(
      `${fileStorage.mediaDirectory}/damaged.jpg`,
      new Uint8Array(8),
    ),
  );
  await updateAllMedia(app, "filePath = 'damaged.jpg'");
  await openCheck(page, 'After swimming');
  await getTiles(page).first().click();
  await expect(page.getByText('Can’t open this photo').first()).toBeVisible();
  await captureState(app, 'viewer-unreadable');
});

test('Library', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await pressButton(page, 'Library');
  await expect(getTiles(page).first()).toBeVisible();
  await captureState(app, 'library', { hasLayoutVariants: true });

  await selectFilter(page, 'Profile', 'Mia');
  await pressButton(page, 'Select');
  for (const index of [0, 1, 3]) {
    await getTiles(page, 'checkbox').nth(index).click();
  }
  await captureState(app, 'library-selecting');
  await pressButton(page, 'Export');
  await captureState(app, 'library-export');
});

test('Library filters', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await pressButton(page, 'Library');
  await pressButton(page, 'Date:');
  await pressButton(page, 'Last 7 days');
  await pressButton(page, 'Date:');
  await captureState(app, 'library-dates');
  await pressButton(page, 'Close');

  await selectFilter(page, 'Side', 'Other');
  await selectFilter(page, 'Type', 'Videos');
  await captureState(app, 'library-no-match');
});

test('an empty Library', async ({ app, page }) => {
  await app.open();
  await pressButton(page, 'Library');
  await captureState(app, 'library-empty');
});
