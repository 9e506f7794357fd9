import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, page }) => {
  await app.open();
  await pressButton(page, 'Settings');
});

test('the chosen appearance survives a restart', async ({ app, page }) => {
  await pressButton(page, 'Appearance, System');
  await page.getByRole('radio', { name: 'Dark' }).click();

  await app.restart();
  await pressButton(page, 'Settings');

  await expect(getButton(page, 'Appearance, Dark')).toBeVisible();
});

test('the safety notice can be read again', async ({ page }) => {
  await pressButton(page, 'Safety notice');

  await expect(page.getByText('Not a medical device')).toBeVisible();
});

test('the connection check opens Connect', async ({ page }) => {
  await pressButton(page, 'Connection check');

  await expect(
    page.getByRole('heading', { name: /^Connect/ }).first(),
  ).toBeVisible();
});

test('a dependency shows its license', async ({ page }) => {
  await pressButton(page, 'Open-source licenses');
  await getButton(page, /^@react-native-camera-roll/)
    .first()
    .click();

  await expect(page.getByText('Permission is hereby granted')).toBeVisible();
});
