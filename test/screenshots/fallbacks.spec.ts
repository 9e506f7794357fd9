import { captureState } from '../e2e/support/captureState';
import { pressButton, pressExactButton } from '../e2e/support/controls';
import { test } from '../e2e/support/fixtures';
import { getTiles } from '../e2e/support/recordScreens';
import { openReport } from '../e2e/support/reportScreen';

const PHOTO_STEPS = ['After swimming', /^Photo/];

/** The buttons that lead to each screen that reads the database. */
const STEPS_BY_SCREEN = {
  library: ['Library'],
  check: ['After swimming'],
  viewer: PHOTO_STEPS,
  annotate: [...PHOTO_STEPS, 'Annotate'],
  narrate: [...PHOTO_STEPS, 'Narrate'],
  compare: [/^Compare/],
  report: ['After swimming', 'Report'],
  'recently-deleted': ['Settings', 'Recently deleted'],
};

test.beforeEach(({ app }) => app.open({ data: 'demo' }));

for (const [screenName, steps] of Object.entries(STEPS_BY_SCREEN)) {
  test(`${screenName} while loading, and after a failed read`, async ({
    app,
    page,
  }) => {
    const findButton = (name) => page.getByRole('button', { name }).last();
    for (const name of steps.slice(0, -1)) {
      await findButton(name).click();
    }
    await findButton(steps.at(-1)).waitFor();
    const failReads = await page.evaluateHandle(() => {
      const { promise, reject } = Promise.withResolvers();
      window.preview.services.sqlDatabase.query = () => promise;
      return () => reject(new Error('read failed'));
    });

    await findButton(steps.at(-1)).click();
    await captureState(app, `${screenName}-loading`);
    await failReads.evaluate((rejectReads) => rejectReads());
    await findButton('Try again').waitFor();
    await captureState(app, `${screenName}-load-failed`);
  });
}

test('a delete that takes long', async ({ app, page }) => {
  await pressButton(page, 'Library');
  await pressExactButton(page, 'Select');
  await getTiles(page, 'checkbox').first().click();
  await app.evaluate(({ services }) => {
    services.sqlDatabase.executeBatch = () => new Promise(() => {});
  });
  await pressExactButton(page, 'Delete');
  await page.getByRole('heading', { name: /^Deleting/ }).waitFor();
  await captureState(app, 'library-deleting');
});

test('a report that stays above 5 MB', async ({ app, page }) => {
  await openReport(page, 'After swimming');
  await app.evaluate(({ services: { pdfRenderer, fileStorage } }) => {
    pdfRenderer.renderPdf = ({ outputPath }) =>
      fileStorage.writeFile(outputPath, new Uint8Array(6_200_000));
  });
  await pressButton(page, 'Create and share PDF');
  await page.getByText('This PDF is 6.2 MB').waitFor();
  await captureState(app, 'report-oversized');
});
