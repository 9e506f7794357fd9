import { StyleSheet, View } from 'react-native';
import { AppIcon, type IconName } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { MAX_CONTROL_FONT_SCALE, space } from '../../../theme/metrics';
import { overlayColors } from '../../../theme/palettes';
import type { JSX } from 'react';

interface StatusPillProps {
  text: string;
  /** The screen reader's label, when it differs from `text`. */
  label?: string;
  icon?: IconName;
  iconSize?: number;
  color?: string;
  backgroundColor?: string;
}

/** A short text that stays legible over any picture. */
export function StatusPill({
  text,
  label = text,
  icon,
  iconSize = 17,
  color = overlayColors.foreground,
  backgroundColor = overlayColors.control,
}: StatusPillProps): JSX.Element {
  return (
    <View
      accessible
      role="status"
      aria-label={label}
      style={[styles.pill, { backgroundColor }]}
    >
      {icon && <AppIcon name={icon} size={iconSize} color={color} />}
      <AppText
        variant="labelStrong"
        color={color}
        isCentered
        isTabular
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 5,
    borderRadius: space.lg,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});
