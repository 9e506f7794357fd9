import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { radius } from '../../theme/metrics';
import { overlayColors } from '../../theme/palettes';
import { AppIcon } from '../AppIcon';
import type { JSX } from 'react';

/** The ring or check mark on a picture that can be selected. */
export function SelectionMark({
  isSelected,
}: {
  isSelected: boolean;
}): JSX.Element {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.mark,
        isSelected && {
          backgroundColor: palette.accent,
          borderColor: palette.accent,
        },
      ]}
    >
      {isSelected && (
        <AppIcon name="check" size={16} color={palette.onAccent} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: overlayColors.foreground,
    backgroundColor: 'rgba(0, 0, 0, 0.25)',
  },
});
