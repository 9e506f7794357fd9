import { captureState } from '../e2e/support/captureState';
import { pressButton } from '../e2e/support/controls';
import { crashHome } from '../e2e/support/crashHome';
import { test } from '../e2e/support/fixtures';

const LONG_NAME = 'Maximiliane Alexandra Wolfeschlegelstein';

test('first run', async ({ app, page }) => {
  await app.open({ data: 'fresh' });
  await captureState(app, 'welcome', { hasLayoutVariants: true });
  await pressButton(page, 'I understand');
  await captureState(app, 'first-profile', { hasLayoutVariants: true });
  await page.getByRole('textbox', { name: 'Name' }).fill(`${LONG_NAME} II`);
  await pressButton(page, 'Continue');
  await captureState(app, 'first-profile-error');
  await page.getByRole('textbox', { name: 'Name' }).fill(LONG_NAME);
  await pressButton(page, 'Continue');
  await page.getByText('No checks yet').waitFor();
  await captureState(app, 'home-long-name');
});

test('empty Home', async ({ app, page }) => {
  await app.open();
  await page.getByText('No checks yet').waitFor();
  await captureState(app, 'home-empty', { hasLayoutVariants: true });
});

test('Home with Checks', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await page.getByText('After swimming').waitFor();
  await captureState(app, 'home', { hasLayoutVariants: true });
  await pressButton(page, 'Add profile');
  await captureState(app, 'home-add-profile');
});

test('Home after a failed read', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await page.getByText('After swimming').waitFor();
  await app.evaluate(({ services }) => {
    services.sqlDatabase.query = () => Promise.reject(new Error('read failed'));
  });
  await page.getByRole('radio', { name: 'Leo' }).click();
  await page.getByText('Couldn’t load your Checks').waitFor();
  await captureState(app, 'home-error');
});

test('crash screen', async ({ app }) => {
  await app.open({ data: 'demo' });
  await crashHome(app);
  await captureState(app, 'crash');
});

test('launch failure screen', async ({ app, page }) => {
  await app.open();
  await app.query('PRAGMA user_version = 999');
  await app.evaluate(({ services }) => services.sqlDatabase.executeBatch([]));
  await app.restart();
  await page.getByText('Otolog couldn’t start').waitFor();
  await captureState(app, 'launch-failure');
});
