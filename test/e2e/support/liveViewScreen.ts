import { expect } from '@playwright/test';
import { getButton, pressButton } from './controls';
import { decodeImage } from './decodeImage';
import type { OpenOptions, PreviewApp } from './PreviewApp';
import type { Size } from '../../../src/types/geometry';
import type { Page } from '@playwright/test';

/** Taps the picture, and waits until the feed can be captured. */
export async function showControls(page: Page) {
  await pressButton(page, 'Live picture');
  await expect(getButton(page, 'Take photo')).toBeEnabled();
}

/** Installs the app with an otoscope that has passed, and opens Live View. */
export async function openLiveView(app: PreviewApp, options: OpenOptions = {}) {
  await app.open({ isOtoscopeKnown: true, ...options });
  await pressButton(app.page, /^Live View/);
}

/** Returns the library's only media row, once it exists. */
export async function waitForMedia(app: PreviewApp) {
  const readRows = () => app.query('SELECT * FROM media');
  await expect.poll(readRows, { timeout: 30_000 }).toHaveLength(1);
  const [row] = await readRows();
  return { ...row, bytes: await app.readMediaFile(String(row.filePath)) };
}

/** Returns a JPEG with red and lime on top, and blue and yellow below. */
export function createQuadrantFrame(
  page: Page,
  size: Size = { width: 480, height: 480 },
) {
  return page.evaluate(async ({ width, height }) => {
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d')!;
    ['red', 'lime', 'blue', 'yellow'].forEach((color, index) => {
      context.fillStyle = color;
      context.fillRect(
        ((index % 2) * width) / 2,
        ((index >> 1) * height) / 2,
        width / 2,
        height / 2,
      );
    });
    // A bar that no rotation or reflection maps onto itself reveals the crop.
    context.fillStyle = 'white';
    context.fillRect(width * 0.35, height * 0.4, width * 0.2, height * 0.05);
    const blob = await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: 0.9,
    });
    return new Uint8Array(await blob.arrayBuffer());
  }, size);
}

export async function readScreen(page: Page, size?: Size) {
  return decodeImage(page, await page.screenshot(), size);
}

/** Opens an MP4 in the browser's own player and reads one frame of it. */
export function openVideo(page: Page, mp4: Uint8Array, fraction = 0.5) {
  return page.evaluate(
    async (input) => {
      const video = document.createElement('video');
      const waitForEvent = (name: string) =>
        new Promise((resolve, reject) => {
          video.addEventListener(name, resolve);
          video.addEventListener('error', () => reject(video.error?.message));
        });
      video.src = URL.createObjectURL(new Blob([input.mp4]));
      await waitForEvent('loadeddata');
      video.currentTime = video.duration * input.fraction;
      await waitForEvent('seeked');
      const { videoWidth: width, videoHeight: height } = video;
      const context = new OffscreenCanvas(width, height).getContext('2d')!;
      context.drawImage(video, 0, 0);
      const { data } = context.getImageData(0, 0, width, height);
      return {
        width,
        height,
        durationMs: video.duration * 1000,
        rgba: new Uint8Array(data.buffer),
      };
    },
    { mp4: new Uint8Array(mp4), fraction },
  );
}
