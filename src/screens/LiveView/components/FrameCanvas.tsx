import { Canvas, Group, Image } from '@shopify/react-native-skia';
import { memo, type JSX } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import {
  getFrameMask,
  getViewMatrix,
} from '../../../media/transform/viewTransform';
import type { PictureValues } from '../usePictureValues';

/**
 * Renders once. Another render would read `image` on the JS thread, while the
 * UI thread may be disposing it.
 */
export const FrameCanvas = memo(function FrameCanvas({
  values: { image, frameSize, layout },
}: {
  values: PictureValues;
}): JSX.Element {
  const matrix = useDerivedValue(() => {
    const { transform, visible } = layout.get();
    return getViewMatrix(transform, frameSize.get(), visible);
  });
  const mask = useDerivedValue(() =>
    getFrameMask(layout.get().transform, frameSize.get()),
  );
  const frameRect = useDerivedValue(() => ({ x: 0, y: 0, ...frameSize.get() }));

  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      <Group matrix={matrix} clip={mask}>
        <Image image={image} rect={frameRect} fit="fill" />
      </Group>
    </Canvas>
  );
});

const styles = StyleSheet.create({
  canvas: { flex: 1 },
});
