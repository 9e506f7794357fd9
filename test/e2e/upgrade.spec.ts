import { expect, test } from './support/fixtures';
import { openSettingsRow } from './support/settingsSteps';

test('acceptance 6: Add profile on the free tier opens Upgrade', async ({
  app,
  page,
}) => {
  await app.open({ tier: 'free' });

  await page.getByRole('button', { name: 'Add profile' }).click();

  await expect(page.getByText('Keep everyone’s Checks apart.')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Subscribe for £19.99 a year' }),
  ).toBeVisible();
  await expect(page.getByRole('textbox')).toBeHidden();
});

test('buying the monthly plan unlocks Add profile', async ({ app, page }) => {
  await app.open();
  await page.getByRole('button', { name: 'Add profile' }).click();

  await page.getByRole('radio', { name: 'Monthly, £2.99 per month' }).click();
  await page
    .getByRole('button', { name: 'Subscribe for £2.99 a month' })
    .click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toBeVisible();
});

test('a failed purchase succeeds on Retry', async ({ app, page }) => {
  await app.open({ settings: { purchaseOutcome: 'fail' } });
  await openSettingsRow(page, 'Otolog Plus');
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await expect(page.getByText('The store couldn’t finish')).toBeVisible();

  await app.configure({ purchaseOutcome: 'succeed' });
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('You have Otolog Plus')).toBeVisible();
});

test('prices load after leaving the otoscope’s Wi-Fi', async ({
  app,
  page,
}) => {
  await app.open({ settings: { storeStatus: 'offline' } });
  await openSettingsRow(page, 'Otolog Plus');
  await expect(page.getByText('Can’t reach the store')).toBeVisible();

  await page.getByRole('button', { name: 'Leave otoscope Wi-Fi' }).click();
  await app.configure({ storeStatus: 'online' });
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('radio', { name: 'Yearly' })).toBeChecked();
});

test('a pending purchase unlocks once it is approved', async ({
  app,
  page,
}) => {
  await app.open({ settings: { purchaseOutcome: 'pending' } });
  await page.getByRole('button', { name: 'Add profile' }).click();
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await expect(page.getByText('Waiting for approval')).toBeVisible();

  await app.configure({ subscription: 'active' });

  await expect(page.getByText('You have Otolog Plus')).toBeVisible();
});

test('Settings restores a purchase and opens its management', async ({
  app,
  page,
}) => {
  await app.open({ settings: { subscription: 'restorable' } });

  await openSettingsRow(page, 'Restore purchases');
  await expect(page.getByText('Otolog Plus is active.')).toBeVisible();
  await page.getByRole('button', { name: 'Manage subscription' }).click();

  expect(
    await app.evaluate(({ services }) => services.billing.managementOpenCount),
  ).toBe(1);
});

test('Terms and Privacy open from Upgrade', async ({ app, page }) => {
  await app.open();
  await page.getByRole('button', { name: 'Add profile' }).click();

  await page.getByRole('button', { name: 'Terms' }).click();
  await expect(
    page.getByRole('heading', { name: 'What is free' }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Privacy' }).click();
  await expect(
    page.getByRole('heading', { name: 'On your phone' }),
  ).toBeVisible();
});
