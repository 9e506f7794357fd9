import { pressButton, pressExactButton } from './controls';
import type { PreviewApp } from './PreviewApp';
import type { Page } from '@playwright/test';

/** Starts on Home. */
export async function openSettingsRow(page: Page, name: string) {
  await pressButton(page, 'Settings');
  await pressButton(page, new RegExp(`^${name}`));
}

/** Starts on Profiles. */
export async function openDeleteProfileDialog(page: Page, name: string) {
  await pressButton(page, new RegExp(`^${name},`));
  await pressButton(page, 'Delete profile');
}

/** Starts and ends on Settings. */
export async function deleteProfile(page: Page, name: string) {
  await pressButton(page, 'Profiles');
  await openDeleteProfileDialog(page, name);
  await page.getByRole('textbox').fill(name);
  await pressButton(page, 'Delete profile');
  await pressExactButton(page, 'Back');
}

export function pickBackup(app: PreviewApp, bytes: Uint8Array) {
  return app.pickFiles(
    () => pressButton(app.page, 'Restore a backup'),
    [
      {
        name: 'backup.zip',
        mimeType: 'application/zip',
        buffer: Buffer.from(bytes),
      },
    ],
  );
}
