import { readFileSync } from 'node:fs';
import { captureState } from '../e2e/support/captureState';
import { expect, test } from '../e2e/support/fixtures';
import {
  deleteProfile,
  openDeleteProfileDialog,
  openSettingsRow,
  pickBackup,
} from '../e2e/support/settingsSteps';

const WITH_VARIANTS = { hasLayoutVariants: true };

test('Settings', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByText(/^Photos \d/)).toBeVisible();
  await captureState(app, 'settings', WITH_VARIANTS);
  await page.getByText('Version').scrollIntoViewIfNeeded();
  await captureState(app, 'settings-end');
});

for (const [name, rowName] of [
  ['settings-appearance', 'Appearance'],
  ['settings-safety-notice', 'Safety notice'],
  ['backup-create', 'Create a backup'],
  ['recently-deleted-empty', 'Recently deleted'],
  ['profiles-locked', 'Profiles'],
  ['privacy', 'Privacy'],
  ['terms', 'Terms'],
  ['licenses', 'Open-source licenses'],
]) {
  test(name, async ({ app, page }) => {
    await app.open();
    await openSettingsRow(page, rowName);
    await captureState(app, name);
  });
}

test('Profiles', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await openSettingsRow(page, 'Profiles');
  await captureState(app, 'profiles');
  await openDeleteProfileDialog(page, 'Mia');
  await captureState(app, 'profiles-delete', WITH_VARIANTS);
});

test('Recently deleted', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await app.evaluate(({ services }) =>
    services.sqlDatabase.executeBatch([
      {
        sql: `UPDATE media SET deleted = 1, deletionId = 'first', deletedAt = strftime('%Y-%m-%dT%H:%M:%fZ', 'now', '-28 days')
        WHERE checkId IN (SELECT id FROM check_record WHERE title = 'After swimming')`,
      },
    ]),
  );
  await page.getByRole('button', { name: 'Settings' }).click();
  await deleteProfile(page, 'Leo');
  await page.getByRole('button', { name: /^Recently deleted/ }).click();
  await page.getByRole('button', { name: 'Delete now' }).first().click();
  await captureState(app, 'recently-deleted-confirm');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await captureState(app, 'recently-deleted', WITH_VARIANTS);
});

test('Restoring a backup at first run', async ({ app, page }) => {
  const bytes = readFileSync('test/backup/fixtures/backup-v1.zip');
  await app.open({ data: 'fresh' });
  await page.getByRole('button', { name: 'I understand' }).click();
  await captureState(app, 'backup-first-run');
  await pickBackup(app, bytes.subarray(0, 500));
  await expect(page.getByText('This backup is damaged')).toBeVisible();
  await captureState(app, 'backup-refused');
  await page.getByRole('button', { name: 'OK', exact: true }).click();
  await pickBackup(app, bytes);
  await expect(page.getByText('Backup restored')).toBeVisible();
  await captureState(app, 'backup-restored');
});
