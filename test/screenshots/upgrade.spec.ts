import { captureState } from '../e2e/support/captureState';
import { pressButton } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import { openSettingsRow } from '../e2e/support/settingsScreens';

test('Upgrade', async ({ app, page }) => {
  await app.open({ wifi: { network: 'home' } });
  await pressButton(page, 'Add profile');
  await expect(page.getByRole('radio', { name: 'Yearly' })).toBeVisible();
  await captureState(app, 'upgrade', { hasLayoutVariants: true });
});

test('Upgrade while prices load', async ({ app, page }) => {
  await app.open({ wifi: { network: 'home' } });
  await app.evaluate(({ services }) => {
    services.billing.getProducts = () => new Promise(() => {});
  });
  await openSettingsRow(page, 'Otolog Plus');
  await captureState(app, 'upgrade-loading');
});

test('Upgrade offline', async ({ app, page }) => {
  await app.open({ settings: { storeStatus: 'offline' } });
  await openSettingsRow(page, 'Otolog Plus');
  await captureState(app, 'upgrade-offline');
});

test('Upgrade after a lapse', async ({ app, page }) => {
  await app.open({ tier: 'lapsed', wifi: { network: 'home' } });
  await openSettingsRow(page, 'Otolog Plus');
  await captureState(app, 'upgrade-lapsed');
});

for (const purchaseOutcome of [
  'succeed',
  'pending',
  'cancel',
  'fail',
] as const) {
  test(`Upgrade after the outcome ${purchaseOutcome}`, async ({
    app,
    page,
  }) => {
    await app.open({
      settings: { purchaseOutcome },
      wifi: { network: 'home' },
    });
    await openSettingsRow(page, 'Otolog Plus');
    await pressButton(page, 'Subscribe');
    await captureState(app, `upgrade-${purchaseOutcome}`);
  });
}
