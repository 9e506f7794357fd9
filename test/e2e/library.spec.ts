import { expect, test } from './support/fixtures';
import {
  selectFilter,
  selectMenuItem,
  getButton,
  getTiles,
} from './support/recordScreens';

test.beforeEach(async ({ app, page }) => {
  await app.open({ data: 'demo', wifi: { network: 'home' } });
  await getButton(page, 'Library').click();
  await selectFilter(page, 'Profile', 'Leo');
  await selectFilter(page, 'Side', 'Left ear');
  await expect(getTiles(page)).toHaveCount(3);
});

test('the viewer keeps the filters and opens the Check', async ({ page }) => {
  await getTiles(page).last().click();
  await expect(page.getByText('3 of 3')).toBeVisible();

  await selectMenuItem(page, 'Open its Check');

  await expect(page.getByLabel('Title')).toHaveValue('Runny nose');
});

test('filters that match nothing can be cleared', async ({ page }) => {
  await selectFilter(page, 'Type', 'Videos');

  await getButton(page, 'Clear filters').click();

  await expect(getButton(page, /^Video, /)).toBeVisible();
});

test('a day of the calendar filters by date', async ({ page }) => {
  await getButton(page, 'Date:').click();
  const today = await page.evaluate(() => String(new Date().getDate()));
  await page.getByRole('button', { name: today, exact: true }).click();

  await getButton(page, 'Use Today').click();

  await expect(page.getByText('Nothing matches')).toBeVisible();
});

test('a long press starts a selection to share', async ({ app, page }) => {
  await getTiles(page).first().hover();
  await page.mouse.down();
  await expect(page.getByText('1 selected')).toBeVisible();
  await page.mouse.up();
  await getTiles(page, 'checkbox').last().click();

  await getButton(page, 'Share').click();

  expect(await app.acceptShareSheet()).toHaveLength(2);
  await expect(getButton(page, 'Select')).toBeVisible();
});

test.describe('with all items selected', () => {
  test.beforeEach(async ({ page }) => {
    await getButton(page, 'Select').click();
    await getButton(page, /^All$/).click();
    await expect(page.getByText('3 selected')).toBeVisible();
  });

  test('Export saves each under its own name', async ({ app, page }) => {
    await getButton(page, 'Export').click();
    await getButton(page, 'Save to Photos').click();

    const files = await app.readSavedFiles(3);
    expect(new Set(files.map(({ name }) => name)).size).toBe(3);
  });

  test('Delete can be undone', async ({ page }) => {
    await getButton(page, 'Delete').click();
    await expect(page.getByText('Nothing matches')).toBeVisible();

    await getButton(page, 'Undo').click();

    await expect(getTiles(page)).toHaveCount(3);
  });

  test('Move makes a new Check in another profile', async ({ page }) => {
    await getButton(page, 'Move').click();
    await page.getByRole('radio', { name: 'Mia' }).click();
    await page.getByRole('radio', { name: 'New Check' }).click();
    await getButton(page, 'Move here').click();
    await expect(page.getByText('Nothing matches')).toBeVisible();

    await getButton(page, /^Back$/).click();

    await expect(getButton(page, /3 items, Left ear$/)).toBeVisible();
  });
});
