import { reaction } from 'mobx';
import { useEffect, type JSX } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { overlayColors } from '../../../theme/palettes';
import type { ShutterStore } from '../../../stores/liveView/ShutterStore';

/** Darkens the picture for an instant at each photo, as a camera does. */
export function ShutterFlash({
  shutter,
}: {
  shutter: ShutterStore;
}): JSX.Element {
  const opacity = useSharedValue(0);
  const flashStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(
    () =>
      reaction(
        () => shutter.captureCount,
        () =>
          opacity.set(
            withSequence(
              withTiming(0.7, { duration: 40 }),
              withTiming(0, { duration: 160 }),
            ),
          ),
      ),
    [shutter, opacity],
  );

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.flash, flashStyle]}
    />
  );
}

const styles = StyleSheet.create({
  flash: { backgroundColor: overlayColors.backdrop, pointerEvents: 'none' },
});
