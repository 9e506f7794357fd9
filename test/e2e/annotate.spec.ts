import {
  addTextMark,
  dragOnPhoto,
  expectMarkCount,
  exportPhoto,
  getButton,
  getEditorPhoto,
  locatePhotoPoint,
  openDemoPhoto,
  openEditor,
  saveMarks,
  selectTool,
  tapPhoto,
} from './support/annotateScreen';
import { decodeImage } from './support/decodeImage';
import { expect, test } from './support/fixtures';
import { pinch } from './support/gestures';
import type { PreviewApp } from './support/PreviewApp';

async function openNewEditor(app: PreviewApp) {
  await app.open({ data: 'demo' });
  await app.query('DELETE FROM annotation');
  await openDemoPhoto(app.page);
  await openEditor(app.page);
}

async function expectSavedPoints(app: PreviewApp, expected: number[]) {
  const rows = await app.query('SELECT points FROM annotation');
  expect(rows.map(({ points }) => JSON.parse(String(points)))).toEqual([
    expected.map((value) => expect.closeTo(value, 2)),
  ]);
}

test('acceptance 8: an arrow and a label are kept, and the exported original is unmarked', async ({
  app,
  page,
}) => {
  await openNewEditor(app);
  const originals = new Map<unknown, Buffer>();
  for (const row of await app.query('SELECT id, filePath FROM media')) {
    const bytes = await app.readMediaFile(String(row.filePath));
    originals.set(row.id, Buffer.from(bytes));
  }

  await dragOnPhoto(page, [0.2, 0.7], [0.45, 0.45]);
  await addTextMark(page, 'Label', [0.25, 0.8], 'Same area');
  await saveMarks(page);
  await app.restart();
  await openDemoPhoto(page, { hasMarks: true });
  await openEditor(page);

  await expectMarkCount(page, 2);
  await expect(getEditorPhoto(page)).toContainText('Same area');
  const rows = await app.query('SELECT * FROM annotation ORDER BY "order"');
  expect(rows.map(({ kind }) => kind)).toEqual(['arrow', 'label']);

  await getButton(page, 'Cancel').click();
  await exportPhoto(page, 'Original');
  const [exported] = await app.readSavedFiles(1);
  expect(Buffer.from(exported.bytes)).toEqual(originals.get(rows[0].mediaId));
});

test('a drag while zoomed lands under the finger, and the pinch draws nothing', async ({
  app,
  page,
}) => {
  await openNewEditor(app);
  await pinch(page, await locatePhotoPoint(page, [0.5, 0.3]), 3);
  const box = await getEditorPhoto(page).locator('svg').boundingBox();
  expect(box!.width).toBeGreaterThan(700);
  await expectMarkCount(page, 0);

  await dragOnPhoto(page, [0.42, 0.3], [0.55, 0.4]);
  await saveMarks(page);

  await expectSavedPoints(app, [0.42, 0.3, 0.55, 0.4]);
});

test('a box is moved by its outline and reshaped by a corner', async ({
  app,
  page,
}) => {
  await openNewEditor(app);
  await selectTool(page, 'Box');
  await dragOnPhoto(page, [0.2, 0.2], [0.6, 0.6]);

  await selectTool(page, 'Select');
  await dragOnPhoto(page, [0.4, 0.2], [0.5, 0.3]);
  await dragOnPhoto(page, [0.7, 0.3], [0.9, 0.1]);
  await saveMarks(page);

  await expectSavedPoints(app, [0.3, 0.1, 0.9, 0.7]);
});

test('a note is edited, deleted, and brought back by Undo', async ({
  app,
  page,
}) => {
  await openNewEditor(app);
  await addTextMark(page, 'Note', [0.5, 0.5], 'First');

  await tapPhoto(page, [0.5, 0.5]);
  await getButton(page, 'Edit text').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Ask about this');
  await getButton(page, 'Done').click();
  await getButton(page, 'Delete mark').click();
  await expectMarkCount(page, 0);
  await getButton(page, 'Undo').click();

  await expect(getButton(page, 'Note 1: Ask about this')).toBeVisible();
});

test('leaving with unsaved marks asks first', async ({ app, page }) => {
  await openNewEditor(app);
  await dragOnPhoto(page, [0.2, 0.7], [0.45, 0.45]);

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Keep editing').click();
  await expectMarkCount(page, 1);
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Discard changes').click();

  await expect(getEditorPhoto(page)).toBeHidden();
  expect(await app.query('SELECT id FROM annotation')).toEqual([]);
});

test('closing the text sheet asks before typed text is lost', async ({
  app,
  page,
}) => {
  await openNewEditor(app);
  await selectTool(page, 'Label');
  await tapPhoto(page, [0.5, 0.5]);
  await page.getByRole('textbox', { name: 'Label' }).fill('Half a thought');

  await getButton(page, 'Close').click();
  await getButton(page, 'Keep typing').click();

  await expect(page.getByRole('textbox')).toHaveValue('Half a thought');
});

test('a failed save keeps the marks for another try', async ({ app, page }) => {
  await openNewEditor(app);
  await dragOnPhoto(page, [0.2, 0.7], [0.45, 0.45]);
  await app.configure({ isFailingDatabaseWrites: true });

  await getButton(page, 'Save').click();
  await expect(page.getByText('Your marks are still here')).toBeVisible();
  await app.configure({ isFailingDatabaseWrites: false });
  await saveMarks(page);

  await expectSavedPoints(app, [0.2, 0.7, 0.45, 0.45]);
});

test('after a lapse, marks and notes show and can be hidden, and Annotate is locked', async ({
  app,
  page,
}) => {
  await app.open({ data: 'demo', tier: 'lapsed' });
  await openDemoPhoto(page, { hasMarks: true });
  await expect(page.getByText('Same area')).toBeVisible();
  await expect(page.getByText('Ask about this at the visit')).toBeVisible();

  await getButton(page, 'Hide marks').click();
  await expect(page.getByText('Same area')).toBeHidden();
  await getButton(page, /^Annotate/).click();

  await expect(page.getByText('Follow every ear')).toBeVisible();
});

test('the Library shares annotated photos with their marks', async ({
  app,
  page,
}) => {
  await app.open({ data: 'demo' });
  await getButton(page, 'Library').click();
  await getButton(page, 'Select').click();
  await page.getByRole('checkbox', { name: /with marks/ }).click();
  await page.getByRole('checkbox', { name: /^Video/ }).click();

  await getButton(page, 'Share').click();
  await getButton(page, 'Choose an app').click();

  const names = (await app.acceptShareSheet()).map(({ name }) => name);
  expect(names).toHaveLength(2);
  expect(names.filter((name) => name.endsWith('_marked.jpg'))).toHaveLength(1);
});

/** Returns the normalized bounds of the pixels for which `isMatch` holds. */
function findBounds(
  { width, height, rgba }: Awaited<ReturnType<typeof decodeImage>>,
  isMatch: (red: number, green: number, blue: number) => boolean,
) {
  let [left, top, right, bottom] = [1, 1, 0, 0];
  for (let index = 0; index < width * height; index += 1) {
    if (isMatch(rgba[4 * index], rgba[4 * index + 1], rgba[4 * index + 2])) {
      const x = (index % width) / width;
      const y = Math.floor(index / width) / height;
      [left, right] = [Math.min(left, x), Math.max(right, x)];
      [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
    }
  }
  return [left, top, right, bottom];
}

const COLOR_MATCHERS: Record<string, Parameters<typeof findBounds>[1]> = {
  yellow: (red, green, blue) => red > 170 && green > 140 && blue < 110,
  blue: (red, green, blue) => red < 120 && green > 130 && blue > 180,
  green: (red, green, blue) => red < 130 && green > 150 && green > blue + 30,
};

for (const [orientation, width, height] of [
  ['square', 640, 640],
  ['portrait', 720, 1280],
  ['landscape', 1280, 720],
] as const) {
  test(`flattened marks land where the screen shows them on a ${orientation} photo`, async ({
    app,
    page,
  }) => {
    await app.open({ tier: 'paid' });
    const dataUrl = await page.evaluate(
      (size) =>
        Object.assign(document.createElement('canvas'), size).toDataURL(
          'image/jpeg',
        ),
      { width, height },
    );
    const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
    await getButton(page, 'New Check').click();
    await app.pickFiles(
      () => getButton(page, /^Import/).click(),
      [{ name: 'black.jpg', mimeType: 'image/jpeg', buffer }],
    );
    await getButton(page, /^Photo, /).click();
    await openEditor(page);
    await dragOnPhoto(page, [0.1, 0.6], [0.4, 0.2]);
    await selectTool(page, 'Blue');
    await addTextMark(page, 'Note', [0.8, 0.25], 'A note');
    await selectTool(page, 'Green');
    await addTextMark(
      page,
      'Label',
      [0.95, 0.8],
      'A label that is long enough to wrap onto another line',
    );
    await expect(page.getByRole('dialog')).toBeHidden();

    const screenshot = await getEditorPhoto(page).locator('svg').screenshot();
    await saveMarks(page);
    await exportPhoto(page, 'With marks');
    const [exported] = await app.readSavedFiles(1);

    const shown = await decodeImage(page, screenshot);
    const withLegend = await decodeImage(page, exported.bytes);
    expect(withLegend.width).toBe(width);
    expect(withLegend.height).toBeGreaterThan(height);
    const flattened = { ...withLegend, height };
    for (const [color, isMatch] of Object.entries(COLOR_MATCHERS)) {
      const expected = findBounds(shown, isMatch);
      expect(expected[2], color).toBeGreaterThan(expected[0]);
      findBounds(flattened, isMatch).forEach((edge, index) =>
        expect(Math.abs(edge - expected[index]), color).toBeLessThan(0.012),
      );
    }
  });
}
