import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import {
  getImageSize,
  renderJpeg,
  withDecodedImage,
} from '../../src/media/images/skiaImages';
import type { ViewTransform } from '../../src/media/transform/viewTransform';

/** Returns a picture with red and lime on top, and blue and yellow below. */
export function buildQuadrantJpeg({ width = 64, height = 64 } = {}) {
  return renderJpeg({ width, height }, 95, (canvas) =>
    ['red', 'lime', 'blue', 'yellow'].forEach((color, index) => {
      const paint = Skia.Paint();
      paint.setColor(Skia.Color(color));
      const x = ((index % 2) * width) / 2;
      const y = (Math.floor(index / 2) * height) / 2;
      canvas.drawRect({ x, y, width: width / 2, height: height / 2 }, paint);
    }),
  );
}

export function buildTransform(
  fields: Partial<ViewTransform> = {},
): ViewTransform {
  return {
    rotationDegrees: 0,
    isMirrored: false,
    uprightDegrees: null,
    crop: { x: 0, y: 0, width: 1, height: 1 },
    ...fields,
  };
}

export function readPixels(jpeg: Uint8Array) {
  return withDecodedImage(jpeg, (image) => {
    const size = getImageSize(image);
    const rgba = image.readPixels(0, 0, {
      ...size,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    }) as Uint8Array;
    return { ...size, rgba };
  });
}
