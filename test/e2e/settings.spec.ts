import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, page }) => {
  await app.open();
  await page.getByRole('button', { name: 'Settings' }).click();
});

test('the chosen appearance survives a restart', async ({ app, page }) => {
  await page.getByRole('button', { name: 'Appearance, System' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();

  await app.restart();
  await page.getByRole('button', { name: 'Settings' }).click();

  await expect(
    page.getByRole('button', { name: 'Appearance, Dark' }),
  ).toBeVisible();
});

test('the safety notice can be read again', async ({ page }) => {
  await page.getByRole('button', { name: 'Safety notice' }).click();

  await expect(page.getByText('Not a medical device')).toBeVisible();
});

test('the connection check opens Connect', async ({ page }) => {
  await page.getByRole('button', { name: 'Connection check' }).click();

  await expect(
    page.getByRole('heading', { name: /^Connect/ }).first(),
  ).toBeVisible();
});

test('a dependency shows its license', async ({ page }) => {
  await page.getByRole('button', { name: 'Open-source licenses' }).click();
  await page
    .getByRole('button', { name: /^@react-native-async-storage/ })
    .first()
    .click();

  await expect(page.getByText('Permission is hereby granted')).toBeVisible();
});
