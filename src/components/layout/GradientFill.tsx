import { useId, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface GradientFillProps {
  /** Top and bottom. */
  colors: readonly [string, string];
  opacities?: readonly [number, number];
}

/** Fills its parent with a vertical gradient. */
export function GradientFill({
  colors,
  opacities = [1, 1],
}: GradientFillProps): JSX.Element {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.fill]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors[0]} stopOpacity={opacities[0]} />
            <Stop offset="1" stopColor={colors[1]} stopOpacity={opacities[1]} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { pointerEvents: 'none' },
});
