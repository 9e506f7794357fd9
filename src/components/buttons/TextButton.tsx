import { StyleSheet } from 'react-native';
import {
  MAX_CONTROL_FONT_SCALE,
  MIN_TOUCH_SIZE,
  space,
} from '../../theme/metrics';
import { AppText, type TextTone } from '../AppText';
import { PressTarget } from './PressTarget';
import type { JSX } from 'react';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  tone?: TextTone;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  tone = 'accentText',
  isDisabled,
}: TextButtonProps): JSX.Element {
  return (
    <PressTarget
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={styles.button}
    >
      <AppText
        variant="labelStrong"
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
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
});
