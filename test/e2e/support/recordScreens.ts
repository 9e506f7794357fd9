import { expect } from '@playwright/test';
import { getButton, pressButton } from './controls';
import { dragFinger } from './gestures';
import type { Page } from '@playwright/test';

export function getTiles(page: Page, role: 'button' | 'checkbox' = 'button') {
  return page.getByRole(role, { name: /^(Photo|Video), / });
}

export async function openCheck(page: Page, title: string, side?: string) {
  await getButton(page, title).click();
  await expect(page.getByRole('tablist', { name: 'Side' })).toBeVisible();
  if (side) {
    await page.getByRole('tab', { name: side }).click();
  }
}

export async function selectMenuItem(page: Page, name: string) {
  await pressButton(page, 'More actions');
  await getButton(page, name).click();
}

export async function selectFilter(page: Page, name: string, option: string) {
  await getButton(page, `${name}:`).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}

export async function swipeViewer(page: Page, direction: 'next' | 'previous') {
  const [startX, endX] = direction === 'next' ? [330, 60] : [60, 330];
  await dragFinger(page, { x: startX, y: 380 }, { x: endX, y: 380 });
}
