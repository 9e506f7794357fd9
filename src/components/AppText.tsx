import { Children, type JSX } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { usePalette } from '../hooks/usePalette';
import { typography, type TextVariant } from '../theme/typography';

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
  // On phones neither prop makes a screen reader speak a `Text`.
  const isLive = textProps.role === 'alert' || 'aria-live' in textProps;
  useAnnouncement(
    isLive ? Children.toArray(textProps.children).join('') : undefined,
  );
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
