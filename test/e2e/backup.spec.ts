import { pressButton, pressExactButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { openSettingsRow, pickBackup } from './support/settingsScreens';

const SELECT_MEDIA =
  'SELECT id, checkId, side, filePath, thumbPath, fileSha256 FROM media ORDER BY id';

test('a backup moves the library to a new phone at first run', async ({
  app,
  page,
  secondApp,
}) => {
  await app.open({ data: 'demo', tier: 'free' });
  await openSettingsRow(page, 'Create a backup');
  await pressButton(page, 'Save to Files');
  const [backup] = await app.answerFilesApp('Save');
  await expect(page.getByText('Backup saved')).toBeVisible();

  const secondPage = secondApp.page;
  await secondApp.open({ data: 'fresh' });
  await pressButton(secondPage, 'I understand');
  await pickBackup(secondApp, backup.bytes);

  await expect(
    secondPage.getByText(/Brought back 2 profiles, 7 Checks/),
  ).toBeVisible();
  await pressExactButton(secondPage, 'OK');
  await expect(secondPage.getByText('After swimming')).toBeVisible();
  expect(await secondApp.query(SELECT_MEDIA)).toEqual(
    await app.query(SELECT_MEDIA),
  );
});

test('restoring a shared backup on the same phone changes nothing', async ({
  app,
  page,
}) => {
  await app.open({ data: 'demo' });
  await openSettingsRow(page, 'Create a backup');
  await pressButton(page, 'Share');
  const [backup] = await app.acceptShareSheet();
  expect(backup.name).toMatch(/^Otolog-backup_\d{4}-\d\d-\d\d_\d{4}\.zip$/);

  await pickBackup(app, backup.bytes);

  await expect(page.getByText('Nothing to restore')).toBeVisible();
});

test('a file that is not a backup is refused with the reason', async ({
  app,
  page,
}) => {
  await app.open();
  await pressButton(page, 'Settings');

  await pickBackup(app, Buffer.from('Shopping list'));

  await expect(
    page.getByText('This file isn’t an Otolog backup'),
  ).toBeVisible();
});
