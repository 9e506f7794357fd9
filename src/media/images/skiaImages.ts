import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import type { Size } from '../../types/geometry';

/** The bytes are not an image that Skia can decode. */
export class ImageDecodeError extends Error {
  constructor(byteLength: number) {
    super(`bytes (length ${byteLength}) is not a decodable image`);
    this.name = 'ImageDecodeError';
  }
}

/** As `decodeImage`, but returns `null` for bytes that Skia cannot decode. */
export function tryDecodeImage(bytes: Uint8Array): SkImage | null {
  // Skia.Data.fromBytes copies the whole buffer and ignores a view's bounds.
  const isView = bytes.byteLength !== bytes.buffer.byteLength;
  const data = Skia.Data.fromBytes(isView ? new Uint8Array(bytes) : bytes);
  try {
    return Skia.Image.MakeImageFromEncoded(data);
  } finally {
    data.dispose();
  }
}

/** Applies EXIF orientation. The caller disposes the image. */
export function decodeImage(bytes: Uint8Array): SkImage {
  const image = tryDecodeImage(bytes);
  if (!image) {
    throw new ImageDecodeError(bytes.byteLength);
  }
  return image;
}

/** Decodes `bytes` for the duration of the synchronous `callback`. */
export function withDecodedImage<Result>(
  bytes: Uint8Array,
  callback: (image: SkImage) => Result,
): Result {
  const image = decodeImage(bytes);
  try {
    return callback(image);
  } finally {
    image.dispose();
  }
}

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/** Scales `size` down, never up, so that its longer edge fits `maxEdge`. */
export function fitSize({ width, height }: Size, maxEdge: number): Size {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Draws on a CPU surface and encodes it. `quality` is from 0 to 100. */
export function renderJpeg(
  size: Size,
  quality: number,
  draw: (canvas: SkCanvas) => void,
): Uint8Array {
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) {
    throw new Error(`Cannot allocate a ${size.width}x${size.height} surface`);
  }
  let snapshot: SkImage | undefined;
  try {
    draw(surface.getCanvas());
    surface.flush();
    snapshot = surface.makeImageSnapshot();
    return snapshot.encodeToBytes(ImageFormat.JPEG, quality);
  } finally {
    snapshot?.dispose();
    surface.dispose();
  }
}

/** Draws all of `image` into the rectangle of `size` at the origin. */
export function drawScaledImage(
  canvas: SkCanvas,
  image: SkImage,
  size: Size,
): void {
  canvas.drawImageRectOptions(
    image,
    { x: 0, y: 0, ...getImageSize(image) },
    { x: 0, y: 0, ...size },
    FilterMode.Linear,
    MipmapMode.Linear,
  );
}

/** Encodes without metadata; transparent pixels become white. */
export function encodeScaledJpeg(
  image: SkImage,
  size: Size,
  quality: number,
): Uint8Array {
  return renderJpeg(size, quality, (canvas) => {
    canvas.clear(Skia.Color('white'));
    drawScaledImage(canvas, image, size);
  });
}
