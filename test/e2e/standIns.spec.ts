import { decodeImage } from './support/decodeImage';
import { expect, test } from './support/fixtures';

test('demo data and switches survive a restart', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await app.configure({ microphone: 'blocked' });
  const files = await app.listMediaFiles();

  await app.restart();

  await expect(page.getByText('Evening check')).toBeVisible();
  expect(await app.listMediaFiles()).toEqual(files);
  expect(await app.evaluate(({ settings }) => settings.microphone)).toBe(
    'blocked',
  );
});

test('a remuxed video keeps its frames and duration', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  const [paths] = await app.query(`SELECT
    (SELECT filePath FROM media WHERE type = 'video') AS video,
    (SELECT filePath FROM voice_note) AS audio`);

  const { metadata, jpeg } = await app.evaluate(
    async ({ services: { videoCodec } }, { video, audio }) => {
      const videoPath = '/cache/narrated.mp4';
      await videoCodec.remux({
        videoPath: `/media/${video}`,
        audioPath: `/media/${audio}`,
        outputPath: videoPath,
      });
      return {
        metadata: await videoCodec.readMetadata(videoPath),
        jpeg: await videoCodec.extractFrame({ videoPath, timeMs: 1500 }),
      };
    },
    paths,
  );

  expect(metadata).toMatchObject({ durationMs: 3000, frameRate: 10 });
  expect(await decodeImage(page, jpeg)).toHaveProperty('width', 480);
});
