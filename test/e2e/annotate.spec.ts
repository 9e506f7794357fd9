import {
  addTextMark,
  dragOnPhoto,
  expectMarkCount,
  exportPhoto,
  getEditorPhoto,
  locatePhotoPoint,
  openDemoPhoto,
  openEditor,
  saveMarks,
  selectTool,
  tapPhoto,
} from './support/annotateScreen';
import {
  getExactButton,
  pressButton,
  pressExactButton,
} from './support/controls';
import { expect, test } from './support/fixtures';
import { pinchFingers } from './support/gestures';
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

  await pressExactButton(page, 'Cancel');
  await exportPhoto(page, 'Original');
  const [exported] = await app.readSavedFiles(1);
  expect(Buffer.from(exported.bytes)).toEqual(originals.get(rows[0].mediaId));
});

test('a drag while zoomed lands under the finger, and the pinch draws nothing', async ({
  app,
  page,
}) => {
  await openNewEditor(app);
  await pinchFingers(page, await locatePhotoPoint(page, [0.5, 0.3]), 3);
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
  await pressExactButton(page, 'Edit text');
  await page.getByRole('textbox', { name: 'Note' }).fill('Ask about this');
  await pressExactButton(page, 'Done');
  await pressExactButton(page, 'Delete mark');
  await expectMarkCount(page, 0);
  await pressExactButton(page, 'Undo');

  await expect(getExactButton(page, 'Note 1: Ask about this')).toBeVisible();
});

test('leaving with unsaved marks asks first', async ({ app, page }) => {
  await openNewEditor(app);
  await dragOnPhoto(page, [0.2, 0.7], [0.45, 0.45]);

  await pressExactButton(page, 'Cancel');
  await pressExactButton(page, 'Keep editing');
  await expectMarkCount(page, 1);
  await pressExactButton(page, 'Cancel');
  await pressExactButton(page, 'Discard changes');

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

  await pressExactButton(page, 'Close');
  await pressExactButton(page, 'Keep typing');

  await expect(page.getByRole('textbox')).toHaveValue('Half a thought');
});

test('a failed save keeps the marks for another try', async ({ app, page }) => {
  await openNewEditor(app);
  await dragOnPhoto(page, [0.2, 0.7], [0.45, 0.45]);
  await app.configure({ isFailingDatabaseWrites: true });

  await pressExactButton(page, 'Save');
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

  await pressExactButton(page, 'Hide marks');
  await expect(page.getByText('Same area')).toBeHidden();
  await pressButton(page, /^Annotate/);

  await expect(page.getByText('Follow every ear')).toBeVisible();
});

test('the Library shares annotated photos with their marks', async ({
  app,
  page,
}) => {
  await app.open({ data: 'demo' });
  await pressExactButton(page, 'Library');
  await pressExactButton(page, 'Select');
  await page.getByRole('checkbox', { name: /with marks/ }).click();
  await page.getByRole('checkbox', { name: /^Video/ }).click();

  await pressExactButton(page, 'Share');
  await pressExactButton(page, 'Choose an app');

  const names = (await app.acceptShareSheet()).map(({ name }) => name);
  expect(names).toHaveLength(2);
  expect(names.filter((name) => name.endsWith('_marked.jpg'))).toHaveLength(1);
});
