import { writeFile } from 'node:fs/promises';
import {
  addTextMark,
  exportPhoto,
  locatePhotoPoint,
  openDemoPhoto,
  openEditor,
  saveMarks,
  selectTool,
  tapPhoto,
} from '../e2e/support/annotateScreen';
import { captureState } from '../e2e/support/captureState';
import { getExactButton, pressExactButton } from '../e2e/support/controls';
import { test } from '../e2e/support/fixtures';
import { pinchFingers } from '../e2e/support/gestures';

test('marks in the viewer and the editor', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await openDemoPhoto(page, { hasMarks: true });
  await captureState(app, 'viewer-marks', { hasLayoutVariants: true });
  await pressExactButton(page, 'Share');
  await captureState(app, 'viewer-marks-share');
  await pressExactButton(page, 'Close');
  await openEditor(page);
  await captureState(app, 'annotate', { hasLayoutVariants: true });
  await pinchFingers(page, await locatePhotoPoint(page, [0.5, 0.5]), 2);
  await tapPhoto(page, [0.5, 0.5]);
  await captureState(app, 'annotate-selected');
});

test('text entry and failures', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await openDemoPhoto(page);
  await openEditor(page);
  await captureState(app, 'annotate-empty');
  await addTextMark(page, 'Note', [0.3, 0.3], 'Looked the same on Friday');
  await addTextMark(page, 'Note', [0.6, 0.4], 'Ask about this at the visit');
  await selectTool(page, 'Label');
  await tapPhoto(page, [0.9, 0.8]);
  await page.getByRole('textbox').fill('A label that is too long. '.repeat(3));
  await pressExactButton(page, 'Done');
  await captureState(app, 'annotate-text-error');
  await page
    .getByRole('textbox')
    .fill('A label that wraps near the edge of the photo');
  await pressExactButton(page, 'Done');
  await pressExactButton(page, 'Cancel');
  await captureState(app, 'annotate-discard');
  await pressExactButton(page, 'Keep editing');
  await app.configure({ isFailingDatabaseWrites: true });
  await pressExactButton(page, 'Save');
  await captureState(app, 'annotate-save-failed');
  await app.configure({ isFailingDatabaseWrites: false });
  await saveMarks(page);
  await exportPhoto(page, 'With marks');
  const [{ bytes }] = await app.readSavedFiles(1);
  await writeFile('screenshots/annotate-exported.jpg', bytes);
});

test('a photo that is gone', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await openDemoPhoto(page);
  await getExactButton(page, 'Annotate').waitFor();
  await app.query('UPDATE media SET filePath = NULL');
  await pressExactButton(page, 'Annotate');
  await page.getByText('This photo isn’t available').waitFor();
  await captureState(app, 'annotate-unavailable');
});
