import type { Viewport } from '../../media/transform/pictureLayout';
import type { Size } from '../../types/geometry';

/**
 * `stacked`: two rows above the picture and two below. `wide`: one row along
 * the top edge and one along the bottom. `sides`: columns at the left and right.
 */
export type ControlLayout = 'stacked' | 'wide' | 'sides';

const MIN_TABLET_WIDTH = 600;
/** Half of the amount by which the lower controls are taller than the upper. */
const STACKED_PICTURE_OFFSET = 52;

/** Puts the controls along the edges that the picture leaves free. */
export function getControlLayout({ width, height }: Size): ControlLayout {
  if (width > height) {
    return 'sides';
  }
  return width >= MIN_TABLET_WIDTH ? 'wide' : 'stacked';
}

/** Centers the picture between the controls, whether or not they are shown. */
export function getViewport({ width, height }: Size): Viewport {
  const isStacked = getControlLayout({ width, height }) === 'stacked';
  const offset = isStacked ? STACKED_PICTURE_OFFSET : 0;
  return { width, height, centerY: height / 2 - offset };
}
