import { expect, test } from './support/fixtures';
import {
  openDeleteProfileDialog,
  openSettingsRow,
} from './support/settingsSteps';

test('a subscriber adds and renames a profile', async ({ app, page }) => {
  await app.open({ tier: 'paid' });
  await openSettingsRow(page, 'Profiles');

  await page.getByRole('button', { name: 'Add profile' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Leo');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Leo, No Checks yet' }).click();
  await page.getByRole('button', { name: 'Rename' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Léo 🦁');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /^Léo 🦁/ })).toBeVisible();
});

test('deleting a profile shows its counts and needs its name', async ({
  app,
  page,
}) => {
  await app.open({ data: 'demo' });
  await openSettingsRow(page, 'Profiles');
  await openDeleteProfileDialog(page, 'Leo');
  const deleteButton = page.getByRole('button', { name: 'Delete profile' });

  await expect(
    page.getByText(/also deletes 2 Checks, \d photos/),
  ).toBeVisible();
  await page.getByRole('textbox').fill('Mia');
  await expect(deleteButton).toBeDisabled();
  await page.getByRole('textbox').fill(' leo ');
  await deleteButton.click();

  await expect(page.getByRole('button', { name: /^Leo,/ })).toBeHidden();
  expect(
    await app.query('SELECT id FROM check_record WHERE deleted'),
  ).toHaveLength(2);
});

test('deleting the last profile returns to profile creation, with Undo', async ({
  app,
  page,
}) => {
  await app.open();
  await openSettingsRow(page, 'Profiles');
  await openDeleteProfileDialog(page, 'Mia');

  await page.getByRole('textbox').fill('Mia');
  await page.getByRole('button', { name: 'Delete profile' }).click();
  await expect(page.getByText('Who is this for?')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('radio', { name: 'Mia' })).toBeVisible();
});
