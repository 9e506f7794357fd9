import type { ViewTransform } from '../../src/media/transform/viewTransform';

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
