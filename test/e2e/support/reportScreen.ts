import { expect } from '@playwright/test';
import { extractImages, extractText, getDocumentProxy } from 'unpdf';
import { getButton, pressButton } from './controls';
import { openCheck } from './recordScreens';
import type { PreviewApp } from './PreviewApp';
import type { Page } from '@playwright/test';

export async function openReport(page: Page, checkTitle: string) {
  await openCheck(page, checkTitle);
  await pressButton(page, 'Report');
  await expect(getButton(page, 'Create and share PDF')).toBeEnabled();
}

export async function selectPaper(page: Page, paper: 'A4' | 'Letter') {
  await pressButton(page, 'Paper');
  await page.getByRole('radio', { name: paper }).click();
}

export async function selectLastThreeMonths(page: Page) {
  await page.getByRole('tab', { name: 'Date range' }).click();
  await page.getByRole('radio', { name: 'Last 3 months' }).click();
}

export async function shareReport(app: PreviewApp) {
  await pressButton(app.page, 'Create and share PDF');
  const [file] = await app.acceptShareSheet();
  return file;
}

/** Changes stored records behind the app, then starts it again. */
export async function changeRecords(
  app: PreviewApp,
  statements: { sql: string; parameters?: string[] }[],
) {
  await app.evaluate(
    ({ services }, batch) => services.sqlDatabase.executeBatch(batch),
    statements,
  );
  await app.restart();
}

export async function parsePdf(bytes: Buffer) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { text } = await extractText(pdf);
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  const images = await Promise.all(
    text.map((_text, index) => extractImages(pdf, index + 1)),
  );
  return {
    pageSize: { width, height },
    pageTexts: text.map((pageText) => pageText.replace(/\s+/g, ' ')),
    images: images.flat(),
  };
}
