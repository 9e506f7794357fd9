import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { openSettingsRow } from './support/settingsScreens';

test('acceptance 6: Add profile on the free tier opens Upgrade', async ({
  app,
  page,
}) => {
  await app.open({ tier: 'free' });

  await pressButton(page, 'Add profile');

  await expect(page.getByText('Keep everyone’s Checks apart.')).toBeVisible();
  await expect(getButton(page, 'Subscribe for £19.99 a year')).toBeVisible();
  await expect(page.getByRole('textbox')).toBeHidden();
});

test('buying the monthly plan unlocks Add profile', async ({ app, page }) => {
  await app.open();
  await pressButton(page, 'Add profile');

  await page.getByRole('radio', { name: 'Monthly, £2.99 per month' }).click();
  await pressButton(page, 'Subscribe for £2.99 a month');
  await pressButton(page, 'Continue');

  await expect(page.getByRole('textbox', { name: 'Name' })).toBeVisible();
});

test('a failed purchase succeeds on Retry', async ({ app, page }) => {
  await app.open({ settings: { purchaseOutcome: 'fail' } });
  await openSettingsRow(page, 'Otolog Plus');
  await pressButton(page, 'Subscribe');
  await expect(page.getByText('The store couldn’t finish')).toBeVisible();

  await app.configure({ purchaseOutcome: 'succeed' });
  await pressButton(page, 'Retry');

  await expect(page.getByText('You have Otolog Plus')).toBeVisible();
});

test('prices load after leaving the otoscope’s Wi-Fi', async ({
  app,
  page,
}) => {
  await app.open({ settings: { storeStatus: 'offline' } });
  await openSettingsRow(page, 'Otolog Plus');
  await expect(page.getByText('Can’t reach the store')).toBeVisible();

  await pressButton(page, 'Leave otoscope Wi-Fi');
  await app.configure({ storeStatus: 'online' });
  await pressButton(page, 'Retry');

  await expect(page.getByRole('radio', { name: 'Yearly' })).toBeChecked();
});

test('a pending purchase unlocks once it is approved', async ({
  app,
  page,
}) => {
  await app.open({ settings: { purchaseOutcome: 'pending' } });
  await pressButton(page, 'Add profile');
  await pressButton(page, 'Subscribe');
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
  await pressButton(page, 'Manage subscription');

  expect(
    await app.evaluate(({ services }) => services.billing.managementOpenCount),
  ).toBe(1);
});

test('Terms and Privacy open from Upgrade', async ({ app, page }) => {
  await app.open();
  await pressButton(page, 'Add profile');

  await pressButton(page, 'Terms');
  await expect(
    page.getByRole('heading', { name: 'What is free' }),
  ).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Privacy');
  await expect(
    page.getByRole('heading', { name: 'On your phone' }),
  ).toBeVisible();
});
