import { EDGE_CASE_TEXTS } from '../builders/buildReport';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getTiles } from './support/recordScreens';
import {
  changeRecords,
  selectLastThreeMonths,
  selectPaper,
  openReport,
  parsePdf,
  shareReport,
} from './support/reportScreen';
import type { Page } from '@playwright/test';

const DISCLAIMER =
  'This report is not a diagnosis. Otolog is not a medical device';

/** Lists the lines that the browser's fonts make wider than their box. */
async function findOverflowingLines(page: Page, html: string) {
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  return printPage
    .locator('p')
    .evaluateAll((lines) =>
      lines
        .filter((line) => line.scrollWidth > line.clientWidth + 1)
        .map((line) => line.textContent),
    );
}

test('acceptance 9: a Check with 3 photos gives a PDF with 3 images, the notes and the disclaimer', async ({
  app,
  page,
}) => {
  await app.open({ data: 'demo' });
  await openReport(page, 'After swimming');

  const file = await shareReport(app);

  expect(file.name).toMatch(/^Mia_report_[\d_-]+\.pdf$/);
  expect(file.mimeType).toBe('application/pdf');
  const { images, pageTexts } = await parsePdf(file.bytes);
  expect(images).toHaveLength(3);
  expect(pageTexts).toHaveLength(1);
  expect(pageTexts[0]).toContain(
    'Dried both ears with a towel. No complaints at bedtime.',
  );
  expect(pageTexts[0]).toContain(DISCLAIMER);
  expect(pageTexts[0]).toMatch(
    /Mia.*Image 3 · Right ear \d+ \w+ \d{4}, \d+:\d\d/,
  );
});

test('leaves out what the user turns off, and remembers the paper', async ({
  app,
  page,
}) => {
  await app.open({ data: 'demo' });
  await openReport(page, 'After swimming');
  await selectPaper(page, 'Letter');
  await app.restart();
  await openReport(page, 'After swimming');

  await getTiles(page, 'checkbox').first().click();
  await page.getByRole('switch', { name: 'Notes' }).click();
  const pdf = await parsePdf((await shareReport(app)).bytes);

  expect(pdf.pageSize).toEqual({ width: 612, height: 792 });
  expect(pdf.images).toHaveLength(2);
  expect(pdf.pageTexts[0]).toContain('An hour in the pool');
  expect(pdf.pageTexts[0]).not.toContain('Dried both ears');
});

test('reports on a date range of one profile, oldest first', async ({
  app,
  page,
}) => {
  await app.open({ data: 'demo' });
  await openReport(page, 'Evening check');

  await selectLastThreeMonths(page);
  await expect(
    page.getByText('Mia · 5 Checks · 16 of 16 chosen'),
  ).toBeVisible();
  const { images, pageTexts } = await parsePdf((await shareReport(app)).bytes);

  expect(images).toHaveLength(16);
  expect(pageTexts.join(' ')).toMatch(
    /Trying the otoscope.*First look.*Tugging.*After swimming.*Evening check.*Still from a video/,
  );
  expect(pageTexts.join(' ')).not.toContain('Before the flight');
});

test('recovers from a failed renderer', async ({ app, page }) => {
  await app.open({ data: 'demo', settings: { isFailingPdfRenderer: true } });
  await openReport(page, 'After swimming');
  await pressButton(page, 'Create and share PDF');
  await expect(page.getByText('Couldn’t create the PDF')).toBeVisible();

  await app.configure({ isFailingPdfRenderer: false });
  await pressButton(page, 'Try again');

  expect(await app.acceptShareSheet()).toHaveLength(1);
});

for (const paper of ['A4', 'Letter'] as const) {
  test(`prints edge-case texts whole on ${paper}, on the pages of the preview`, async ({
    app,
    page,
  }) => {
    const name = '<script>李小龙 مريم</script>';
    const texts = Object.values(EDGE_CASE_TEXTS);
    await app.open({ data: 'demo' });
    const checks = await app.query(
      `SELECT check_record.id FROM check_record
      JOIN profile ON profile.id = profileId WHERE name = 'Mia'`,
    );
    await changeRecords(app, [
      {
        sql: "UPDATE profile SET name = ? WHERE name = 'Mia'",
        parameters: [name],
      },
      ...checks.map(({ id }, index) => ({
        sql: 'UPDATE check_record SET notes = ?, details = ? WHERE id = ?',
        parameters: [texts[2 * index], texts[2 * index + 1], String(id)],
      })),
    ]);
    await openReport(page, 'Evening check');
    await selectPaper(page, paper);
    await selectLastThreeMonths(page);
    await pressButton(page, 'Preview');
    const pagerText = await page.getByText(/^1 of \d+$/).innerText();

    const [request, file] = await Promise.all([
      page.waitForRequest('**/pdf'),
      shareReport(app),
    ]);

    const { pageTexts } = await parsePdf(file.bytes);
    expect(`1 of ${pageTexts.length}`).toBe(pagerText);
    pageTexts.forEach((text, index) => {
      expect(text).toContain(`Page ${index + 1} of ${pageTexts.length}`);
      expect(text).toContain(DISCLAIMER);
      expect(text).toContain('<script>李');
    });
    const fullText = pageTexts.join(' ');
    expect(fullText).toContain('<script>alert("x")</script> &amp; </p>');
    expect(fullText.match(/W{4,}/g)?.join('')).toBe(
      EDGE_CASE_TEXTS['one word'],
    );
    const { html } = request.postDataJSON();
    expect(await findOverflowingLines(page, html)).toEqual([]);
  });
}
