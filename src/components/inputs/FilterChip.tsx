import { StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { MIN_TOUCH_SIZE, radius, space } from '../../theme/metrics';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { PressTarget, type PressTargetProps } from '../buttons/PressTarget';
import type { JSX, ReactNode } from 'react';

interface FilterChipProps extends Pick<
  PressTargetProps,
  'role' | 'aria-checked'
> {
  text: string;
  /** The screen reader's label, when it differs from `text`. */
  label?: string;
  onPress: () => void;
  isSelected?: boolean;
  /** An avatar or an icon. */
  leading?: ReactNode;
  /** Shows that the chip opens a list of options. */
  hasMenu?: boolean;
}

export function FilterChip({
  text,
  label = text,
  isSelected = false,
  leading,
  hasMenu = false,
  ...pressProps
}: FilterChipProps): JSX.Element {
  const palette = usePalette();
  const color = isSelected ? palette.textInverse : palette.text;
  return (
    <PressTarget
      label={label}
      {...pressProps}
      style={[
        styles.chip,
        leading !== undefined && styles.withLeading,
        hasMenu && styles.withMenu,
        {
          backgroundColor: isSelected ? palette.text : palette.surface,
          borderColor: isSelected ? palette.text : palette.border,
        },
      ]}
    >
      {leading}
      <AppText
        variant="labelStrong"
        color={color}
        numberOfLines={1}
        style={styles.text}
      >
        {text}
      </AppText>
      {hasMenu && <AppIcon name="chevron-down" size={18} color={color} />}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderRadius: radius.full,
    borderWidth: 1,
  },
  withLeading: { paddingLeft: 5 },
  withMenu: { gap: 2, paddingRight: space.sm },
  text: { flexShrink: 1 },
});
