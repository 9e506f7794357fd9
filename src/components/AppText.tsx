import { StyleSheet, Text, type TextProps } from 'react-native';
import { usePalette } from '../hooks/usePalette';
import { typography, type TextVariant } from '../theme/typography';
import type { JSX } from 'react';

export type TextTone =
  'text' | 'textMuted' | 'accentText' | 'secondaryText' | 'danger' | 'onAccent';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** Overrides `tone`, for text on a colored fill. */
  color?: string;
  isCentered?: boolean;
  /** Gives all digits one width, for timers and counters. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'paragraph',
  tone = 'text',
  color,
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): JSX.Element {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        typography[variant],
        { color: color ?? palette[tone] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
