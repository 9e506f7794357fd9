import { renderSlide } from '../../../src/media/narration/renderSlide';
import { buildJpeg } from '../../builders/buildJpeg';
import { buildAnnotation } from '../../builders/buildRecords';
import { createTestServices } from '../../fakes/createTestServices';
import { readPixels } from '../../support/readPixels';

async function renderRedSlide(noteTexts: string[]) {
  const { systemFonts } = await createTestServices();
  const annotations = noteTexts.map((text) =>
    buildAnnotation({ kind: 'note', points: [0.2, 0.2], text }),
  );
  const slide = { photoPath: '', annotations, caption: 'Mia' };
  return renderSlide(buildJpeg({ color: 'red' }), slide, systemFonts);
}

/** Counts the red rows in the middle column. */
function measurePhotoHeight(jpeg: Uint8Array) {
  const { width, height, rgba } = readPixels(jpeg);
  return Array.from({ length: height }, (_, y) => (y + 0.5) * width * 4).filter(
    (offset) => rgba[offset] > 200 && rgba[offset + 1] < 60,
  ).length;
}

it('fills the square with a photo that has no pins', async () => {
  expect(measurePhotoHeight(await renderRedSlide([]))).toBe(720);
});

it('prints the text of a pin', async () => {
  expect(await renderRedSlide(['Left'])).not.toEqual(
    await renderRedSlide(['Right']),
  );
});

it('keeps the photo large beside a long legend', async () => {
  const jpeg = await renderRedSlide(
    Array(12).fill('Seen on Tuesday. '.repeat(6)),
  );

  expect(measurePhotoHeight(jpeg)).toBe(460);
});
