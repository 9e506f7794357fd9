import { Image, StyleSheet } from 'react-native';
import type { Size } from '../../types/geometry';
import type { JSX } from 'react';

/**
 * iOS decodes a file at the layout size of its view, so the view is laid out
 * this many times larger and scaled down.
 */
const OVERSAMPLING_FACTOR = 3;

interface PhotoImageProps {
  uri: string;
  size: Size;
  onError?: () => void;
}

/** A picture that keeps its detail when enlarged, for a `ZoomContainer`. */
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
      style={[
        styles.image,
        {
          width: size.width * OVERSAMPLING_FACTOR,
          height: size.height * OVERSAMPLING_FACTOR,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  image: {
    transformOrigin: 'top left',
    transform: [{ scale: 1 / OVERSAMPLING_FACTOR }],
  },
});
