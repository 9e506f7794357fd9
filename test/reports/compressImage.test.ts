import { flattenAnnotations } from '../../src/media/annotations/flattenAnnotations';
import {
  getImageSize,
  withDecodedImage,
} from '../../src/media/images/skiaImages';
import { compressImage } from '../../src/reports/compressImage';
import { buildJpeg } from '../builders/buildJpeg';
import { buildNoisyJpeg } from '../builders/buildNoisyJpeg';
import { buildAnnotation } from '../builders/buildRecords';
import { createTestServices } from '../fakes/createTestServices';

async function compressJpeg(bytes: Uint8Array, maxByteCount: number) {
  const { systemFonts } = await createTestServices();
  return compressImage({ bytes, annotations: [] }, maxByteCount, systemFonts);
}

describe('compressImage', () => {
  it.each([45_000, 150_000])(
    'uses most of a limit of %d bytes for a noisy photo',
    async (maxByteCount) => {
      const bytes = buildNoisyJpeg(2048, { grainSize: 8 });

      const { byteLength } = await compressJpeg(bytes, maxByteCount);

      expect(byteLength).toBeLessThanOrEqual(maxByteCount);
      expect(byteLength).toBeGreaterThan(maxByteCount * 0.6);
    },
  );

  it('keeps the size of an otoscope photo that fits', async () => {
    const jpeg = await compressJpeg(
      buildJpeg({ width: 640, height: 480 }),
      45_000,
    );

    expect(withDecodedImage(jpeg, getImageSize)).toEqual({
      width: 640,
      height: 480,
    });
  });

  it('flattens the annotations', async () => {
    const { systemFonts } = await createTestServices();
    const bytes = buildJpeg({ width: 200, height: 200 });
    const annotations = [buildAnnotation()];

    const jpeg = compressImage({ bytes, annotations }, 45_000, systemFonts);

    expect(jpeg).toEqual(flattenAnnotations(bytes, annotations, systemFonts));
  });
});
