import type { Viewport } from '../../media/transform/pictureLayout';
import type { Size } from '../../types/geometry';

const MIN_TABLET_WIDTH = 600;
/** Half of the amount by which the lower controls are taller than the upper. */
const STACKED_PICTURE_OFFSET = 52;

/** Landscape and tablets have the controls along the left and right edges. */
export function hasEdgeControls({ width, height }: Size): boolean {
  return width > height || width >= MIN_TABLET_WIDTH;
}

/** Centers the picture between the controls, whether or not they are shown. */
export function getViewport({ width, height }: Size): Viewport {
  const offset = hasEdgeControls({ width, height })
    ? 0
    : STACKED_PICTURE_OFFSET;
  return { width, height, centerY: height / 2 - offset };
}
