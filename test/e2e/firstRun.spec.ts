import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, page }) => {
  await app.open({ data: 'fresh' });
  await pressButton(page, 'I understand');
});

async function submitName(page, name) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressButton(page, 'Continue');
}

test('acceptance 1: a fresh install leads to an empty Home with Mia', async ({
  page,
}) => {
  await submitName(page, 'Mia');

  await expect(page.getByRole('radio', { name: 'Mia' })).toBeChecked();
  await expect(
    page.getByText('No checks yet — start a live view'),
  ).toBeVisible();
});

test('a later launch opens Home directly', async ({ app, page }) => {
  await submitName(page, 'Mia');
  await page.getByRole('radio', { name: 'Mia' }).waitFor();

  await app.restart();

  await expect(page.getByRole('radio', { name: 'Mia' })).toBeChecked();
});

test('a blank name is refused beside the field', async ({ page }) => {
  await submitName(page, '   ');

  await expect(page.getByRole('alert')).toContainText('name');
});

test('a failed save keeps the typed name', async ({ app, page }) => {
  await app.configure({ isFailingDatabaseWrites: true });

  await submitName(page, 'Mia');

  await expect(page.getByRole('alert')).toContainText('Couldn’t save');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Mia');
});
