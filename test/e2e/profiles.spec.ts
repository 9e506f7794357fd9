import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  openDeleteProfileDialog,
  openSettingsRow,
} from './support/settingsScreens';

test('a subscriber adds and renames a profile', async ({ app, page }) => {
  await app.open({ tier: 'paid' });
  await openSettingsRow(page, 'Profiles');

  await pressButton(page, 'Add profile');
  await page.getByRole('textbox', { name: 'Name' }).fill('Leo');
  await pressButton(page, 'Save');
  await pressButton(page, 'Leo, No Checks yet');
  await pressButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Léo 🦁');
  await pressButton(page, 'Save');

  await expect(getButton(page, /^Léo 🦁/)).toBeVisible();
});

test('deleting a profile shows its counts and needs its name', async ({
  app,
  page,
}) => {
  await app.open({ data: 'demo' });
  await openSettingsRow(page, 'Profiles');
  await openDeleteProfileDialog(page, 'Leo');
  const deleteButton = getButton(page, 'Delete profile');

  await expect(
    page.getByText(/also deletes 2 Checks, \d photos/),
  ).toBeVisible();
  await page.getByRole('textbox').fill('Mia');
  await expect(deleteButton).toBeDisabled();
  await page.getByRole('textbox').fill(' leo ');
  await deleteButton.click();

  await expect(getButton(page, /^Leo,/)).toBeHidden();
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
  await pressButton(page, 'Delete profile');
  await expect(page.getByText('Who is this for?')).toBeVisible();

  await pressButton(page, 'Undo');
  await expect(page.getByRole('radio', { name: 'Mia' })).toBeVisible();
});
