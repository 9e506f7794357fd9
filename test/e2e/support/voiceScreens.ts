import { expect, type Page } from '@playwright/test';
import { getButton, pressButton } from './controls';
import { getTiles, openCheck } from './recordScreens';

/** Waits until the recording's timer shows at least `secondCount`. */
export async function waitForRecordedSeconds(page: Page, secondCount: number) {
  await expect(page.getByRole('timer')).toHaveText(
    new RegExp(`^0:(0[${secondCount}-9]|[1-5]\\d) /`),
  );
}

export async function startVoiceNote(page: Page) {
  await pressButton(page, 'Record a voice note');
  await waitForRecordedSeconds(page, 1);
}

/** Opens a right-ear item of the demo's Evening check. */
export async function openDemoMedia(page: Page, type: 'Photo' | 'Video') {
  await openCheck(page, 'Evening check', 'Right');
  await getTiles(page)
    .and(getButton(page, new RegExp(`^${type}`)))
    .first()
    .click();
}

export async function openNarrate(page: Page, type: 'Photo' | 'Video') {
  await openDemoMedia(page, type);
  await pressButton(page, 'Narrate');
  await expect(getButton(page, 'Start narrating')).toBeVisible();
}
