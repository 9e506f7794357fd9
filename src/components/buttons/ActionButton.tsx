import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { radius, space } from '../../theme/metrics';
import { AppIcon, type IconName } from '../AppIcon';
import { AppText } from '../AppText';
import { getLockableLabel, LockBadge } from '../subscription/LockBadge';
import { PressTarget } from './PressTarget';
import type { JSX } from 'react';

const COLORS_BY_VARIANT = {
  primary: { fill: 'accent', border: 'accent', label: 'onAccent' },
  secondary: { fill: 'surface', border: 'border', label: 'text' },
  danger: { fill: 'danger', border: 'danger', label: 'onDanger' },
} as const;

export interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof COLORS_BY_VARIANT;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isLocked?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  isLocked = false,
  style,
}: ActionButtonProps): JSX.Element {
  const palette = usePalette();
  const colors = COLORS_BY_VARIANT[variant];
  const labelColor = palette[colors.label];
  return (
    <PressTarget
      label={getLockableLabel(label, isLocked)}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        {
          backgroundColor: palette[colors.fill],
          borderColor: palette[colors.border],
        },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={labelColor} />}
      {icon && !isBusy && <AppIcon name={icon} size={20} color={labelColor} />}
      <AppText
        variant="button"
        color={labelColor}
        isCentered
        maxFontSizeMultiplier={1.6}
        style={styles.label}
      >
        {label}
      </AppText>
      {isLocked && <LockBadge />}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
