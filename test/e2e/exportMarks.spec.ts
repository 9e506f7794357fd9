import { findColorBounds, type ColorMatcher } from '../support/pixelColors';
import {
  addTextMark,
  dragOnPhoto,
  exportPhoto,
  getEditorPhoto,
  openEditor,
  saveMarks,
  selectTool,
} from './support/annotateScreen';
import { pressButton, pressExactButton } from './support/controls';
import { decodeImage } from './support/decodeImage';
import { expect, test } from './support/fixtures';

const COLOR_MATCHERS: Record<string, ColorMatcher> = {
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
    await pressExactButton(page, 'New Check');
    await app.pickFiles(
      () => pressButton(page, /^Import/),
      [{ name: 'black.jpg', mimeType: 'image/jpeg', buffer }],
    );
    await pressButton(page, /^Photo, /);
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
      const expected = findColorBounds(shown, isMatch);
      expect(expected[2], color).toBeGreaterThan(expected[0]);
      findColorBounds(flattened, isMatch).forEach((edge, index) =>
        expect(Math.abs(edge - expected[index]), color).toBeLessThan(0.012),
      );
    }
  });
}
