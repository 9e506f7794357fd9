import type { PreviewApp } from './PreviewApp';
import type { Page } from '@playwright/test';

/** Starts on Home. */
export async function openSettingsRow(page: Page, name: string) {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}

/** Starts on Profiles. */
export async function openDeleteProfileDialog(page: Page, name: string) {
  await page.getByRole('button', { name: new RegExp(`^${name},`) }).click();
  await page.getByRole('button', { name: 'Delete profile' }).click();
}

/** Starts and ends on Settings. */
export async function deleteProfile(page: Page, name: string) {
  await page.getByRole('button', { name: 'Profiles' }).click();
  await openDeleteProfileDialog(page, name);
  await page.getByRole('textbox').fill(name);
  await page.getByRole('button', { name: 'Delete profile' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}

export function pickBackup(app: PreviewApp, bytes: Uint8Array) {
  return app.pickFiles(
    () => app.page.getByRole('button', { name: 'Restore a backup' }).click(),
    [
      {
        name: 'backup.zip',
        mimeType: 'application/zip',
        buffer: Buffer.from(bytes),
      },
    ],
  );
}
