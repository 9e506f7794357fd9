import type { Size } from '../types/geometry';

/** Returns the largest size with the shape of `size` that fits `container`. */
export function scaleToFit(size: Size, container: Size): Size {
  'worklet';
  const scale = Math.min(
    container.width / size.width,
    container.height / size.height,
  );
  return { width: size.width * scale, height: size.height * scale };
}
