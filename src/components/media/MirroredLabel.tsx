import { StyleSheet, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, radius, space } from '../../theme/metrics';
import { overlayColors } from '../../theme/palettes';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import type { JSX } from 'react';

/** Marks a mirrored capture, which can pass for the other ear. */
export function MirroredLabel(): JSX.Element {
  return (
    <View style={styles.label}>
      <AppIcon
        name="flip-horizontal"
        size={16}
        color={overlayColors.foreground}
      />
      <AppText
        variant="captionStrong"
        color={overlayColors.foreground}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        Mirrored
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.full,
    backgroundColor: overlayColors.control,
    pointerEvents: 'none',
  },
});
