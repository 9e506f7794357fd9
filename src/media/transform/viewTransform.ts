import type { Rectangle, Size } from '../../types/geometry';

/** Applied in order: upright rotation, rotation, horizontal mirror. */
export interface Orientation {
  /** Clockwise: 0, 90, 180 or 270. */
  rotationDegrees: number;
  isMirrored: boolean;
  /** Clockwise. Any number also masks the frame to a circle; `null` is off. */
  uprightDegrees: number | null;
}

export interface ViewTransform extends Orientation {
  /** The visible part of the oriented frame, normalized to 0–1. */
  crop: Rectangle;
}

export function getOrientedSize(
  orientation: Orientation,
  { width, height }: Size,
): Size {
  'worklet';
  if (orientation.uprightDegrees !== null) {
    const diameter = Math.min(width, height);
    return { width: diameter, height: diameter };
  }
  return orientation.rotationDegrees % 180 === 0
    ? { width, height }
    : { width: height, height: width };
}

/** Returns the size of the visible part, in frame pixels. */
export function getCropSize(transform: ViewTransform, frameSize: Size): Size {
  'worklet';
  const { width, height } = getOrientedSize(transform, frameSize);
  return {
    width: width * transform.crop.width,
    height: height * transform.crop.height,
  };
}

/**
 * Returns the row-major 3×3 matrix that maps frame pixels so that the visible
 * part fills `destination`. The canvas, photos and videos all draw with it.
 */
export function getViewMatrix(
  transform: ViewTransform,
  frameSize: Size,
  destination: Rectangle,
): number[] {
  'worklet';
  const { crop, rotationDegrees, uprightDegrees, isMirrored } = transform;
  const cropSize = getCropSize(transform, frameSize);
  const scaleX = (destination.width / cropSize.width) * (isMirrored ? -1 : 1);
  const scaleY = destination.height / cropSize.height;
  const radians = ((rotationDegrees + (uprightDegrees ?? 0)) * Math.PI) / 180;
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  const centerX =
    destination.x + ((0.5 - crop.x) / crop.width) * destination.width;
  const centerY =
    destination.y + ((0.5 - crop.y) / crop.height) * destination.height;
  const halfWidth = frameSize.width / 2;
  const halfHeight = frameSize.height / 2;
  // prettier-ignore
  return [
    scaleX * cosine, -scaleX * sine, centerX - scaleX * (cosine * halfWidth - sine * halfHeight),
    scaleY * sine, scaleY * cosine, centerY - scaleY * (sine * halfWidth + cosine * halfHeight),
    0, 0, 1,
  ];
}

/** Returns the clip in frame pixels: Upright's circle, or the whole frame. */
export function getFrameMask(
  orientation: Orientation,
  frameSize: Size,
): { rect: Rectangle; rx: number; ry: number } {
  'worklet';
  const isCircle = orientation.uprightDegrees !== null;
  const { width, height } = isCircle
    ? getOrientedSize(orientation, frameSize)
    : frameSize;
  const x = (frameSize.width - width) / 2;
  const y = (frameSize.height - height) / 2;
  const cornerRadius = isCircle ? width / 2 : 0;
  return { rect: { x, y, width, height }, rx: cornerRadius, ry: cornerRadius };
}

export function isIdentityTransform(transform: ViewTransform): boolean {
  return (
    transform.rotationDegrees === 0 &&
    !transform.isMirrored &&
    transform.uprightDegrees === null &&
    transform.crop.width === 1 &&
    transform.crop.height === 1
  );
}
