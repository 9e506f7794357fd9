import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { usePalette } from '../../hooks/usePalette';
import { radius } from '../../theme/metrics';
import type { JSX } from 'react';

const THUMB_TRAVEL = 20;

/** Draws a switch. The enclosing row is the control. */
export function Toggle({ isOn }: { isOn: boolean }): JSX.Element {
  const palette = usePalette();
  const thumbColor =
    palette.isDark && !isOn ? palette.textMuted : palette.surface;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: isOn ? palette.secondaryText : palette.border },
      ]}
    >
      <Animated.View
        style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 2, borderRadius: radius.full },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radius.full,
    boxShadow: '0px 1px 3px rgba(0, 0, 0, 0.3)',
  },
});
