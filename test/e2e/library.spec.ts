import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  getTiles,
  selectFilter,
  selectMenuItem,
} from './support/recordScreens';

test.beforeEach(async ({ app, page }) => {
  await app.open({ data: 'demo', wifi: { network: 'home' } });
  await pressButton(page, 'Library');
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

  await pressButton(page, 'Clear filters');

  await expect(getButton(page, /^Video, /)).toBeVisible();
});

test('a day of the calendar filters by date', async ({ page }) => {
  await pressButton(page, 'Date:');
  const today = await page.evaluate(() => String(new Date().getDate()));
  await page.getByRole('button', { name: today, exact: true }).click();

  await pressButton(page, 'Use Today');

  await expect(page.getByText('Nothing matches')).toBeVisible();
});

test('a long press starts a selection to share', async ({ app, page }) => {
  await getTiles(page).first().hover();
  await page.mouse.down();
  await expect(page.getByText('1 selected')).toBeVisible();
  await page.mouse.up();
  await getTiles(page, 'checkbox').last().click();

  await pressButton(page, 'Share');

  expect(await app.acceptShareSheet()).toHaveLength(2);
  await expect(getButton(page, 'Select')).toBeVisible();
});

test.describe('with all items selected', () => {
  test.beforeEach(async ({ page }) => {
    await pressButton(page, 'Select');
    await pressButton(page, /^All$/);
    await expect(page.getByText('3 selected')).toBeVisible();
  });

  test('Export saves each under its own name', async ({ app, page }) => {
    await pressButton(page, 'Export');
    await pressButton(page, 'Save to Photos');

    const files = await app.readSavedFiles(3);
    expect(new Set(files.map(({ name }) => name)).size).toBe(3);
  });

  test('Delete can be undone', async ({ page }) => {
    await pressButton(page, 'Delete');
    await expect(page.getByText('Nothing matches')).toBeVisible();

    await pressButton(page, 'Undo');

    await expect(getTiles(page)).toHaveCount(3);
  });

  test('Move makes a new Check in another profile', async ({ page }) => {
    await pressButton(page, 'Move');
    await page.getByRole('radio', { name: 'Mia' }).click();
    await page.getByRole('radio', { name: 'New Check' }).click();
    await pressButton(page, 'Move here');
    await expect(page.getByText('Nothing matches')).toBeVisible();

    await pressButton(page, /^Back$/);

    await expect(getButton(page, /3 items, Left ear$/)).toBeVisible();
  });
});
