import { writeFile } from 'node:fs/promises';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { openNarrate, waitForRecordedSeconds } from './support/voiceScreens';
import type { PreviewApp } from './support/PreviewApp';

const DEMO_VIDEO_SECONDS = 3;

/** Asserts that the MP4 has two tracks of one duration, and returns it. */
async function readCommonTrackSeconds(bytes: Buffer) {
  await writeFile(test.info().outputPath('narrated.mp4'), bytes);
  const source = new BufferSource(bytes);
  const tracks = await new Input({ formats: ALL_FORMATS, source }).getTracks();
  expect(tracks.map((track) => track.type)).toEqual(['video', 'audio']);
  const [videoSeconds, audioSeconds] = await Promise.all(
    tracks.map((track) => track.computeDuration()),
  );
  expect(Math.abs(videoSeconds - audioSeconds)).toBeLessThan(0.05);
  return videoSeconds;
}

async function shareVideo(app: PreviewApp) {
  await pressButton(app.page, 'Share video');
  const [file] = await app.acceptShareSheet();
  return file;
}

test.beforeEach(({ app }) => app.open({ data: 'demo' }));

test('narrates a video to its end', async ({ app, page }) => {
  await openNarrate(page, 'Video');
  await pressButton(page, 'Start narrating');

  const file = await shareVideo(app);
  expect(file.name).toMatch(/^Mia_right-ear-narrated_.*\.mp4$/);
  expect(await readCommonTrackSeconds(file.bytes)).toBeCloseTo(
    DEMO_VIDEO_SECONDS,
    0,
  );
});

test('cuts the video where the narration stops', async ({ app, page }) => {
  await openNarrate(page, 'Video');
  await pressButton(page, 'Start narrating');
  // The page reacts itself, since a round trip can outlast the short video.
  await app.evaluate(async ({ services }) => {
    while (!document.body.textContent?.includes('0:01 / 0:03')) {
      await new Promise(requestAnimationFrame);
    }
    services.audioRecorder.interrupt();
  });
  await expect(page.getByText(/interrupted.*is kept/)).toBeVisible();
  await pressButton(page, 'Create video');

  const seconds = await readCommonTrackSeconds((await shareVideo(app)).bytes);
  expect(seconds).toBeLessThan(DEMO_VIDEO_SECONDS - 0.2);
});

test('narrates chosen photos and saves them to Photos', async ({
  app,
  page,
}) => {
  await openNarrate(page, 'Photo');
  await page.getByRole('checkbox', { checked: true }).first().click();
  await pressButton(page, 'Start narrating');
  await waitForRecordedSeconds(page, 1);
  await pressButton(page, 'Next');
  await expect(page.getByText('Photo 2 of 2')).toBeVisible();
  await waitForRecordedSeconds(page, 3);
  await pressButton(page, 'Finish');
  await pressButton(page, 'Export');
  await pressButton(page, 'Save to Photos');

  const [file] = await app.readSavedFiles(1);
  expect(file.name).toMatch(/^Mia_slideshow-narrated_.*\.mp4$/);
  expect(await readCommonTrackSeconds(file.bytes)).toBeGreaterThan(2.5);
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Annotate')).toBeVisible();
});

test('asks before a narration is discarded', async ({ page }) => {
  await openNarrate(page, 'Video');
  await pressButton(page, 'Start narrating');
  await expect(getButton(page, 'Share video')).toBeVisible({ timeout: 30_000 });

  await pressButton(page, 'Back');
  await pressButton(page, 'Keep it');
  await pressButton(page, 'Record again');
  await pressButton(page, 'Discard narration');
  await pressButton(page, 'Start narrating');
  await waitForRecordedSeconds(page, 1);
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard narration');
  await expect(getButton(page, 'Save frame')).toBeVisible();
});
