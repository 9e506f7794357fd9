import { StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { MAX_CONTROL_FONT_SCALE } from '../../theme/metrics';
import { AppIcon, type IconName } from '../AppIcon';
import { AppText } from '../AppText';
import { PressTarget } from './PressTarget';
import type { JSX } from 'react';

interface FooterActionProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  tone?: 'text' | 'danger';
  isDisabled?: boolean;
}

/** An icon above its caption, sharing the width of a footer row. */
export function FooterAction({
  label,
  icon,
  onPress,
  tone = 'text',
  isDisabled,
}: FooterActionProps): JSX.Element {
  const palette = usePalette();
  return (
    <PressTarget
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={styles.action}
    >
      <AppIcon name={icon} size={25} color={palette[tone]} />
      <AppText
        variant="tool"
        tone={tone}
        isCentered
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
