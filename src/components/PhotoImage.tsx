import { Image } from 'react-native';
import type { Size } from '../types/geometry';
import type { JSX } from 'react';

interface PhotoImageProps {
  uri: string;
  size: Size;
  onError?: () => void;
}

/** A picture that keeps its full resolution, for a `ZoomContainer`. */
export function PhotoImage({
  uri,
  size,
  onError,
}: PhotoImageProps): JSX.Element {
  return (
    <Image
      aria-hidden
      source={{ uri }}
      // Android would otherwise decode at the size of 1×.
      resizeMethod="scale"
      fadeDuration={0}
      onError={onError}
      style={size}
    />
  );
}
