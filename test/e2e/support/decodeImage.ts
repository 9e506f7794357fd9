import type { Size } from '../../../src/types/geometry';
import type { Page } from '@playwright/test';

/** Decodes a JPEG or PNG into RGBA pixels, scaled to `size` if given. */
export function decodeImage(page: Page, bytes: Uint8Array, size?: Size) {
  return page.evaluate(
    async (input) => {
      const bitmap = await createImageBitmap(new Blob([input.bytes]));
      const { width, height } = input.size ?? bitmap;
      const context = new OffscreenCanvas(width, height).getContext('2d')!;
      context.drawImage(bitmap, 0, 0, width, height);
      const { data } = context.getImageData(0, 0, width, height);
      return { width, height, rgba: new Uint8Array(data.buffer) };
    },
    { bytes: new Uint8Array(bytes), size },
  );
}
