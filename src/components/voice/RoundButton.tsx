import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { MIN_TOUCH_SIZE, radius } from '../../theme/metrics';
import { AppIcon, type IconName } from '../AppIcon';
import { PressTarget } from '../buttons/PressTarget';
import type { JSX } from 'react';

interface RoundButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDisabled?: boolean;
  isBusy?: boolean;
}

/** The orange play, pause or stop button of an audio card. */
export function RoundButton({
  icon,
  isBusy = false,
  ...pressProps
}: RoundButtonProps): JSX.Element {
  const { accent, onAccent } = usePalette();
  return (
    <PressTarget
      {...pressProps}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor: accent }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={onAccent} />
      ) : (
        <AppIcon name={icon} size={26} color={onAccent} />
      )}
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
});
