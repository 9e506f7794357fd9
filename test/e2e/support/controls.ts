import type { Page } from '@playwright/test';

/** A string `name` matches any part of a label, in either case. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

/** For a `name` that is also part of another button's label. */
export function getExactButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export function pressExactButton(page: Page, name: string | RegExp) {
  return getExactButton(page, name).click();
}

export function pressSwitch(page: Page, name: string) {
  return page.getByRole('switch', { name }).click();
}
