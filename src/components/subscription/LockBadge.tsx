import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { radius } from '../../theme/metrics';
import { AppIcon } from '../AppIcon';
import type { JSX } from 'react';

/** Returns the screen reader's label for a control that may show a lock. */
export function getLockableLabel(label: string, isLocked: boolean): string {
  return isLocked ? `${label}, needs Otolog Plus` : label;
}

/** Marks a control that needs Otolog Plus. */
export function LockBadge(): JSX.Element {
  const palette = usePalette();
  return (
    <View
      style={[styles.badge, { backgroundColor: palette.featureGradient[0] }]}
    >
      <AppIcon name="lock" size={12} color={palette.onAccent} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 20,
    height: 20,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
