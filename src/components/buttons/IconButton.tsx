import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radius } from '../../theme/metrics';
import { overlayColors } from '../../theme/palettes';
import { AppIcon, type IconName } from '../AppIcon';
import { PressTarget } from './PressTarget';
import type { JSX } from 'react';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** Adds a dark disc, for a button that lies over a picture. */
  isOverPicture?: boolean;
  isDisabled?: boolean;
  color?: string;
}

export function IconButton({
  label,
  icon,
  onPress,
  isOverPicture = false,
  isDisabled,
  color,
}: IconButtonProps): JSX.Element {
  return (
    <PressTarget
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.button, isOverPicture && styles.disc]}
    >
      <AppIcon
        name={icon}
        size={24}
        color={isOverPicture ? overlayColors.foreground : color}
      />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  disc: { backgroundColor: overlayColors.control },
});
