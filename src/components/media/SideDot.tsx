import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { radius } from '../../theme/metrics';
import { SIDE_NAMES } from '../../utils/labels';
import { AppText } from '../AppText';
import type { Side } from '../../types/records';
import type { JSX } from 'react';

/** The side's initial on a disc of the side's color. */
export function SideDot({
  side,
  size = 18,
}: {
  side: Side;
  size?: number;
}): JSX.Element {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      style={[
        styles.dot,
        {
          width: size,
          height: size,
          backgroundColor: palette.sides[side].text,
        },
      ]}
    >
      <AppText
        variant="badge"
        color={palette.textInverse}
        allowFontScaling={false}
      >
        {SIDE_NAMES[side][0]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
