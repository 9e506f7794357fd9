import { readFileSync } from 'node:fs';
import {
  ALL_FORMATS,
  BufferSource,
  BufferTarget,
  Conversion,
  Input,
  MovOutputFormat,
  Output,
} from 'mediabunny';
import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getTiles, openCheck } from './support/recordScreens';

const LOCATION = '+48.8584+002.2945/';

/** Returns `video` as a QuickTime file with a rotation and a location. */
async function buildPhoneVideo(video: Buffer) {
  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input: new Input({ source: new BufferSource(video), formats: ALL_FORMATS }),
    output: new Output({ format: new MovOutputFormat(), target }),
    video: { rotate: 90 },
    tags: { raw: { '©xyz': LOCATION } },
  });
  await conversion.execute();
  return Buffer.from(target.buffer!);
}

test('a corrupt file is named and the rest import', async ({ app, page }) => {
  const photo = readFileSync('dev/frames/stills/ear-1.jpg');
  const files = {
    'damaged ü.jpg': Buffer.from('not an image'),
    'ear.jpg': photo,
    'half.jpg': photo.subarray(0, photo.length / 2),
  };
  await app.open();
  await pressButton(page, 'New Check');
  await page.getByRole('tab', { name: 'Other' }).click();

  await app.pickFiles(
    () => pressButton(page, 'Import'),
    Object.entries(files).map(([name, buffer]) => ({
      name,
      buffer,
      mimeType: 'image/jpeg',
    })),
  );

  const dialog = page.getByRole('dialog', { name: 'Couldn’t import 2 files' });
  await expect(dialog).toContainText('damaged ü.jpg');
  await expect(dialog).toContainText('half.jpg');
  await pressButton(page, 'OK');
  await expect(getTiles(page)).toHaveAccessibleName(/^Photo, Other/);
});

test('a video keeps its rotation and loses its location', async ({
  app,
  page,
}) => {
  await app.open({ data: 'demo' });
  const readVideo = async (source: string) => {
    const [{ filePath }] = await app.query(
      "SELECT filePath FROM media WHERE type = 'video' AND source = ?",
      [source],
    );
    return app.readMediaFile(String(filePath));
  };
  const buffer = await buildPhoneVideo(await readVideo('live'));
  expect(buffer.includes(LOCATION)).toBe(true);
  await openCheck(page, 'First look');

  await app.pickFiles(
    () => pressButton(page, 'Import'),
    [{ name: 'IMG_1.mov', mimeType: 'video/quicktime', buffer }],
  );

  await expect(getButton(page, /^Video, 0:03/)).toBeVisible();
  const storedVideo = await readVideo('import');
  const track = await new Input({
    source: new BufferSource(storedVideo),
    formats: ALL_FORMATS,
  }).getPrimaryVideoTrack();
  expect(await track?.getRotation()).toBe(90);
  expect(storedVideo.includes(LOCATION)).toBe(false);
});
