import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  getTiles,
  openCheck,
  selectFilter,
  selectMenuItem,
} from './support/recordScreens';
import type { Page } from '@playwright/test';

async function readStorageKilobytes(page: Page) {
  await pressButton(page, 'Settings');
  const meter = page.getByLabel(/^Storage used, /);
  const [, amount, unit] = /([\d.]+) (KB|MB)/.exec(
    (await meter.getAttribute('aria-label'))!,
  )!;
  await pressButton(page, /^Back$/);
  return Number(amount) * (unit === 'MB' ? 1000 : 1);
}

test('acceptance 10: a deleted Check leaves Home, Library and storage used', async ({
  app,
  page,
}) => {
  await app.open();
  await pressButton(page, 'New Check');
  await page.getByLabel('Title').fill('Five photos');
  await app.pickFiles(
    () => pressButton(page, 'Import'),
    [1, 2, 3, 4, 5].map((number) => `dev/frames/stills/ear-${number}.jpg`),
  );
  await expect(getTiles(page)).toHaveCount(5);
  await pressButton(page, /^Back$/);
  expect(await readStorageKilobytes(page)).toBeGreaterThan(0);

  await openCheck(page, 'Five photos');
  await selectMenuItem(page, 'Delete Check');
  await expect(page.getByText('Its 5 items')).toBeVisible();
  await pressButton(page, 'Delete Check');

  await expect(page.getByText('No checks yet')).toBeVisible();
  expect(await readStorageKilobytes(page)).toBe(0);
  await pressButton(page, 'Library');
  await expect(page.getByText('No photos or videos yet')).toBeVisible();
});

test('typed text and a changed date survive leaving and a restart', async ({
  app,
  page,
}) => {
  const title = 'Zoë’s "ear" 👂 a/b';
  const notes = 'أذن يمنى\n<b>Second line</b>';
  await app.open();
  await pressButton(page, 'New Check');
  await pressButton(page, 'Change date');
  await page.getByLabel('Hour').fill('0');
  await page.getByLabel('Minute').fill('7');
  await pressButton(page, 'Done');
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Notes').fill(notes);
  await pressButton(page, /^Back$/);
  await expect(getButton(page, title)).toBeVisible();

  await app.restart();
  await openCheck(page, title);

  await expect(page.getByLabel('Notes')).toHaveValue(notes);
  await expect(getButton(page, 'Change date')).toContainText('0:07');
});

test('an untouched new Check does not stay on Home', async ({ app, page }) => {
  await app.open();
  await pressButton(page, 'New Check');
  await expect(getButton(page, 'Import')).toBeVisible();

  await pressButton(page, /^Back$/);

  await expect(page.getByText('No checks yet')).toBeVisible();
});

test('leaving with over-limit text asks first', async ({ app, page }) => {
  const longText = 'a'.repeat(2001);
  await app.open({ data: 'demo' });
  await openCheck(page, 'Evening check');
  await page.getByLabel('Notes').fill(longText);

  await pressButton(page, /^Back$/);
  await pressButton(page, 'Keep editing');
  await expect(page.getByLabel('Notes')).toHaveValue(longText);
  await expect(page.getByText('Use 2,000 characters or fewer.')).toBeVisible();

  await pressButton(page, /^Back$/);
  await pressButton(page, 'Discard changes');
  await expect(getButton(page, 'New Check')).toBeVisible();
});

test('swapping sides can be undone', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await openCheck(page, 'Evening check');

  await selectMenuItem(page, 'Swap left and right');
  await expect(page.getByRole('tab', { name: 'Left, 4' })).toBeVisible();
  await pressButton(page, 'Undo');

  await expect(page.getByRole('tab', { name: 'Left, 2' })).toBeVisible();
});

test('a Check moves to another profile with its media', async ({
  app,
  page,
}) => {
  await app.open({ data: 'demo' });
  await openCheck(page, 'Evening check');

  await selectMenuItem(page, 'Move to another profile');
  await pressButton(page, 'Leo');

  await expect(getButton(page, 'Change date')).toContainText('Leo');
  await pressButton(page, /^Back$/);
  await pressButton(page, 'Library');
  await selectFilter(page, 'Profile', 'Leo');
  await expect(getButton(page, /^Video, /)).toBeVisible();
});
