import { pressButton } from './support/controls';
import { crashHome } from './support/crashHome';
import { expect, test } from './support/fixtures';

test('switching the profile shows only that person’s Checks', async ({
  app,
  page,
}) => {
  await app.open({ data: 'demo' });

  await page.getByRole('radio', { name: 'Leo' }).click();

  await expect(page.getByText('Runny nose')).toBeVisible();
  await expect(page.getByText('After swimming')).toBeHidden();
});

test('an added profile is selected', async ({ app, page }) => {
  await app.open({ tier: 'paid' });

  await pressButton(page, 'Add profile');
  await page.getByRole('textbox', { name: 'Name' }).fill('Zoë 🦄');
  await pressButton(page, 'Save');

  await expect(page.getByRole('radio', { name: 'Zoë 🦄' })).toBeChecked();
});

test('Restart leaves the crash screen with the records intact', async ({
  app,
  page,
}) => {
  await app.open({ data: 'demo' });
  await crashHome(app);

  await pressButton(page, 'Restart');

  await expect(page.getByText('Runny nose')).toBeVisible();
});
