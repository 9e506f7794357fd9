import { readFileSync } from 'node:fs';
import { captureState } from '../e2e/support/captureState';
import {
  getButton,
  pressButton,
  pressExactButton,
} from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import {
  deleteProfile,
  openDeleteProfileDialog,
  openSettingsRow,
  pickBackup,
} from '../e2e/support/settingsScreens';

const WITH_VARIANTS = { hasLayoutVariants: true };

test('Settings', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await pressButton(page, 'Settings');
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
  await pressButton(page, 'Settings');
  await deleteProfile(page, 'Leo');
  await pressButton(page, /^Recently deleted/);
  await getButton(page, 'Delete now').first().click();
  await captureState(app, 'recently-deleted-confirm');
  await pressButton(page, 'Cancel');
  await captureState(app, 'recently-deleted', WITH_VARIANTS);
});

test('Restoring a backup at first run', async ({ app, page }) => {
  const bytes = readFileSync('test/backup/fixtures/backup-v1.zip');
  await app.open({ data: 'fresh' });
  await pressButton(page, 'I understand');
  await captureState(app, 'backup-first-run');
  await pickBackup(app, bytes.subarray(0, 500));
  await expect(page.getByText('This backup is damaged')).toBeVisible();
  await captureState(app, 'backup-refused');
  await pressExactButton(page, 'OK');
  await pickBackup(app, bytes);
  await expect(page.getByText('Backup restored')).toBeVisible();
  await captureState(app, 'backup-restored');
});
