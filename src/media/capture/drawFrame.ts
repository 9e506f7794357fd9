import {
  ClipOp,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import { getImageSize } from '../images/skiaImages';
import {
  getFrameMask,
  getViewMatrix,
  type ViewTransform,
} from '../transform/viewTransform';
import type { Rectangle } from '../../types/geometry';

/** Draws the visible part of `image` so that it fills `destination`. */
export function drawFrame(
  canvas: SkCanvas,
  image: SkImage,
  transform: ViewTransform,
  destination: Rectangle,
): void {
  const frameSize = getImageSize(image);
  canvas.save();
  canvas.clipRect(destination, ClipOp.Intersect, false);
  canvas.concat(getViewMatrix(transform, frameSize, destination));
  canvas.clipRRect(getFrameMask(transform, frameSize), ClipOp.Intersect, true);
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.None);
  canvas.restore();
}
