import { AlphaType, ColorType } from '@shopify/react-native-skia';
import {
  getImageSize,
  withDecodedImage,
} from '../../src/media/images/skiaImages';

/** Decodes an image with Skia. */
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
