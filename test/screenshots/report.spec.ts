import { writeFile } from 'node:fs/promises';
import { EDGE_CASE_TEXTS } from '../builders/buildReport';
import { captureState } from '../e2e/support/captureState';
import { getButton, pressButton } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import { getTiles } from '../e2e/support/recordScreens';
import {
  changeRecords,
  selectPaper,
  openReport,
  shareReport,
} from '../e2e/support/reportScreen';
import type { PreviewApp } from '../e2e/support/PreviewApp';

async function savePdfs(app: PreviewApp, name: string) {
  for (const paper of ['A4', 'Letter'] as const) {
    await selectPaper(app.page, paper);
    const { bytes } = await shareReport(app);
    await writeFile(`screenshots/report-${name}-${paper}.pdf`, bytes);
  }
}

test('builder and preview', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await openReport(page, 'Evening check');
  await getTiles(page, 'checkbox').first().click();
  await captureState(app, 'report', { hasLayoutVariants: true });

  await pressButton(page, 'Preview');
  await expect(getButton(page, 'Next page')).toBeVisible();
  await captureState(app, 'report-preview', { hasLayoutVariants: true });
  await pressButton(page, 'Close preview');

  await pressButton(page, 'Paper');
  await captureState(app, 'report-paper');
  await page.getByRole('radio', { name: 'A4' }).click();

  await page.getByRole('tab', { name: 'Date range' }).click();
  await expect(page.getByText(/\d Checks/)).toBeVisible();
  await captureState(app, 'report-range', { hasLayoutVariants: true });
});

test('progress, failure and lapse', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await openReport(page, 'After swimming');
  // The request stays open, so that the dialog does too.
  await page.route('**/pdf', () => {});
  await pressButton(page, 'Create and share PDF');
  await expect(page.getByText('Creating the PDF')).toBeVisible();
  await captureState(app, 'report-progress');
  await pressButton(page, 'Cancel');

  await app.configure({ isFailingPdfRenderer: true });
  await pressButton(page, 'Create and share PDF');
  await expect(page.getByText('Couldn’t create the PDF')).toBeVisible();
  await captureState(app, 'report-failed');
  await pressButton(page, 'Cancel');

  await app.configure({ subscription: 'expired', isForeground: false });
  await app.configure({ isForeground: true });
  await expect(getButton(page, /Create and share PDF.+/)).toBeVisible();
  await captureState(app, 'report-locked');
});

test('missing files and an empty range', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await changeRecords(app, [
    {
      sql: "UPDATE media SET filePath = NULL, thumbPath = NULL WHERE side = 'left'",
    },
    { sql: "UPDATE media SET filePath = 'missing.mp4' WHERE type = 'video'" },
    { sql: "UPDATE check_record SET checkedAt = '2020-01-10T19:20:00.000Z'" },
  ]);
  await openReport(page, 'Evening check');
  await captureState(app, 'report-not-downloaded');

  await pressButton(page, 'Create and share PDF');
  await expect(getButton(page, 'Leave it out')).toBeVisible();
  await captureState(app, 'report-unreadable');
  await pressButton(page, 'Cancel');

  await page.getByRole('tab', { name: 'Date range' }).click();
  await expect(page.getByText('No Checks in these dates')).toBeVisible();
  await captureState(app, 'report-empty-range');
});

test('more than 100 images', async ({ app, page }) => {
  await app.open({ tier: 'paid', mediaCount: 150 });
  await openReport(page, 'Check 1,');
  await page.getByRole('tab', { name: 'Date range' }).click();
  await expect(page.getByText('100 of 150 chosen')).toBeVisible();
  await captureState(app, 'report-limit');
});

test('a range that is too large', async ({ app, page }) => {
  await app.open({ tier: 'paid', mediaCount: 2010 });
  await changeRecords(app, [
    {
      sql: "UPDATE check_record SET checkedAt = ?, title = 'Daily check'",
      parameters: [new Date().toISOString()],
    },
  ]);
  await getButton(page, 'Daily check').first().click();
  await pressButton(page, 'Report');
  await page.getByRole('tab', { name: 'Date range' }).click();
  await expect(page.getByText('Too much for one report')).toBeVisible();
  await captureState(app, 'report-too-large');
});

test('PDFs of 1 and 3 photos', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await openReport(page, 'After swimming');
  await savePdfs(app, '3-photos');

  await changeRecords(app, [
    { sql: "UPDATE profile SET name = '李小龙 Ζωή' WHERE name = 'Mia'" },
    { sql: 'UPDATE media SET isMirrored = 1' },
    {
      sql: 'UPDATE check_record SET notes = ?, details = ?',
      parameters: [EDGE_CASE_TEXTS.prose, EDGE_CASE_TEXTS.Arabic],
    },
  ]);
  await openReport(page, 'Trying the otoscope');
  await savePdfs(app, '1-photo');
});

test('PDFs of 30 photos', async ({ app, page }) => {
  await app.open({ tier: 'paid', mediaCount: 30 });
  await openReport(page, 'Check 1,');
  await page.getByRole('tab', { name: 'Date range' }).click();
  await savePdfs(app, '30-photos');
});
