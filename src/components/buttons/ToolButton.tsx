import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { MIN_TOUCH_SIZE, radius, space } from '../../theme/metrics';
import { overlayColors } from '../../theme/palettes';
import { AppIcon, type IconName } from '../AppIcon';
import { AppText } from '../AppText';
import { getLockableLabel, LockBadge } from '../subscription/LockBadge';
import { PressTarget } from './PressTarget';
import type { JSX } from 'react';

interface ToolButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** Makes the button a switch. Omit it for a plain action. */
  isActive?: boolean;
  /** `radio` for one of several exclusive tools. */
  role?: 'switch' | 'radio';
  isLocked?: boolean;
  isDisabled?: boolean;
}

/** A round, captioned control for the screens that show a picture on black. */
export function ToolButton({
  label,
  icon,
  onPress,
  isActive,
  role = 'switch',
  isLocked = false,
  isDisabled,
}: ToolButtonProps): JSX.Element {
  const palette = usePalette();
  return (
    <PressTarget
      label={getLockableLabel(label, isLocked)}
      role={isActive === undefined ? 'button' : role}
      aria-checked={isActive}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <View
        style={[styles.disc, isActive && { backgroundColor: palette.text }]}
      >
        <AppIcon
          name={icon}
          color={isActive ? palette.textInverse : overlayColors.foreground}
        />
        {isLocked && (
          <View style={styles.lock}>
            <LockBadge />
          </View>
        )}
      </View>
      <AppText
        variant="tool"
        color={overlayColors.foreground}
        isCentered
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
  },
  disc: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: overlayColors.control,
  },
  lock: { position: 'absolute', top: -space.xs, right: -space.xs },
});
