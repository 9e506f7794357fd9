import { pressButton, pressExactButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { deleteProfile } from './support/settingsScreens';

test.beforeEach(async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await pressButton(page, 'Settings');
});

test('storage used drops on delete and returns on Restore', async ({
  page,
}) => {
  const storageUsed = page.getByRole('group', { name: /^Storage used, \d/ });
  const initialText = String(await storageUsed.textContent());
  await deleteProfile(page, 'Mia');
  await expect(storageUsed).not.toHaveText(initialText);

  await pressButton(page, /^Recently deleted, \d/);
  await expect(page.getByText(/30 days left · \d/)).toBeVisible();
  await pressExactButton(page, 'Restore');
  await expect(page.getByText('Nothing deleted')).toBeVisible();

  await pressExactButton(page, 'Back');
  await expect(storageUsed).toHaveText(initialText);
});

test('Delete now removes the files after a confirmation', async ({
  app,
  page,
}) => {
  await deleteProfile(page, 'Leo');
  const deletedRows = await app.query('SELECT id FROM media WHERE deleted');
  const initialFileCount = (await app.listMediaFiles()).length;

  await pressButton(page, /^Recently deleted/);
  await pressButton(page, 'Delete now');
  await expect(page.getByText('You can’t undo this.')).not.toContainText(
    'Synced copies',
  );
  await pressButton(page, 'Delete permanently');

  await expect(page.getByText('Nothing deleted')).toBeVisible();
  await expect
    .poll(() => app.listMediaFiles())
    .toHaveLength(initialFileCount - 2 * deletedRows.length);
});

test('with sync on, Delete now says that synced copies remain', async ({
  app,
  page,
}) => {
  await app.configure({ isSyncServerReachable: false });
  await app.evaluate(async ({ services: { keyValueStorage } }) => {
    const preferences = JSON.parse(
      String(await keyValueStorage.getItem('preferences')),
    );
    await keyValueStorage.setItem(
      'preferences',
      JSON.stringify({ ...preferences, syncEnabled: true }),
    );
  });
  await app.restart();
  await pressButton(page, 'Settings');
  await deleteProfile(page, 'Leo');

  await pressButton(page, /^Recently deleted/);
  await pressButton(page, /^Delete all now/);

  await expect(
    page.getByText('Synced copies remain for up to 30 days.'),
  ).toBeVisible();
});
