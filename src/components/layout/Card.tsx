import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { radius } from '../../theme/metrics';
import type { JSX } from 'react';

export function Card({ style, ...viewProps }: ViewProps): JSX.Element {
  const palette = usePalette();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        {
          backgroundColor: palette.surface,
          borderColor: palette.border,
          boxShadow: palette.cardShadow,
        },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1 },
});
