import { expect } from '@playwright/test';
import { pressButton } from './controls';
import type { OpenOptions, PreviewApp } from './PreviewApp';
import type { Page } from '@playwright/test';

/** Installs the app and opens Connect, which starts the check. */
export async function openConnect(app: PreviewApp, wifi?: OpenOptions['wifi']) {
  await app.open({ wifi });
  await pressButton(app.page, /^Live View/);
}

export async function openJoinSheet(
  app: PreviewApp,
  wifi?: OpenOptions['wifi'],
) {
  await openConnect(app, { network: 'none', ...wifi });
  await expectResult(app.page, 'Wrong network');
  await pressButton(app.page, 'Join otoscope Wi-Fi');
}

export function expectResult(page: Page, title: string, timeout?: number) {
  return expect(
    page.getByRole('heading', { name: title, exact: true }),
  ).toBeVisible({ timeout });
}
