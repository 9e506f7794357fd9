import { expect, type Page } from '@playwright/test';
import { getExactButton, pressButton, pressExactButton } from './controls';
import { dragFinger } from './gestures';

/** Opens a right-ear photo of the demo data in the Media viewer. */
export async function openDemoPhoto(page: Page, { hasMarks = false } = {}) {
  await pressButton(page, /^Evening check/);
  await page.getByRole('tab', { name: /^Right/ }).click();
  const name = hasMarks ? /^Photo, .*with marks/ : /^Photo, (?!.*with marks)/;
  await getExactButton(page, name).first().click();
}

export async function openEditor(page: Page) {
  await pressExactButton(page, 'Annotate');
  await getEditorPhoto(page).waitFor();
}

export function getEditorPhoto(page: Page) {
  return page.getByRole('img', { name: /^Photo with \d+ marks?$/ });
}

export function expectMarkCount(page: Page, count: number) {
  return expect(getEditorPhoto(page)).toHaveAccessibleName(
    new RegExp(`^Photo with ${count} mark`),
  );
}

export function selectTool(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Converts normalized photo coordinates to the page's, at the current zoom. */
export async function locatePhotoPoint(page: Page, [x, y]: number[]) {
  const box = (await getEditorPhoto(page).locator('svg').boundingBox())!;
  return { x: box.x + x * box.width, y: box.y + y * box.height };
}

export async function dragOnPhoto(page: Page, start: number[], end: number[]) {
  await dragFinger(
    page,
    await locatePhotoPoint(page, start),
    await locatePhotoPoint(page, end),
  );
}

export async function tapPhoto(page: Page, point: number[]) {
  const { x, y } = await locatePhotoPoint(page, point);
  await page.touchscreen.tap(x, y);
}

export async function addTextMark(
  page: Page,
  tool: 'Label' | 'Note',
  point: number[],
  text: string,
) {
  await selectTool(page, tool);
  await tapPhoto(page, point);
  await page.getByRole('textbox', { name: tool }).fill(text);
  await pressExactButton(page, 'Done');
}

export async function saveMarks(page: Page) {
  await pressExactButton(page, 'Save');
  await expect(getEditorPhoto(page)).toBeHidden();
}

/** Opens the Media viewer's Export sheet and saves `version` to Photos. */
export async function exportPhoto(
  page: Page,
  version: 'With marks' | 'Original',
) {
  await pressExactButton(page, 'More actions');
  await pressButton(page, /^Export/);
  await page.getByRole('tab', { name: version }).click();
  await pressExactButton(page, 'Save to Photos');
}
