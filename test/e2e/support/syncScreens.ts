import { expect } from '@playwright/test';
import { pressExactButton } from './controls';
import type { PreviewApp } from './PreviewApp';

export function getSyncSwitch({ page }: PreviewApp) {
  return page.getByRole('switch', { name: /^Sync across devices/ });
}

export function expectSyncStatus(app: PreviewApp, text: string) {
  return expect(getSyncSwitch(app)).toContainText(text, { timeout: 30_000 });
}

/** Goes from Home to Settings, and gives consent. */
export async function turnOnSync(app: PreviewApp) {
  await pressExactButton(app.page, 'Settings');
  await getSyncSwitch(app).click();
  await pressExactButton(app.page, 'Turn on sync');
}

export async function returnToForeground(app: PreviewApp) {
  await app.configure({ isForeground: false });
  await app.configure({ isForeground: true });
}

/** On Link another device, requests a code and returns it. */
export async function showLinkCode(app: PreviewApp) {
  await pressExactButton(app.page, 'Get a code');
  return app.page.getByRole('heading', { name: /^Link code/ }).innerText();
}

/** On Link another device, types `code` and asks to link. */
export async function enterLinkCode(app: PreviewApp, code: string) {
  await app.page.getByRole('tab', { name: 'Enter a code' }).click();
  await app.page.getByLabel('Code from the other device').fill(code);
  await pressExactButton(app.page, 'Link this device');
}
