import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../../theme/metrics';
import { overlayColors } from '../../../theme/palettes';
import type { JSX, ReactNode } from 'react';

/** Keeps captions legible on a zoomed picture. It is invisible on black. */
export function ControlScrim({
  children,
}: {
  children: ReactNode;
}): JSX.Element {
  return <View style={styles.scrim}>{children}</View>;
}

const styles = StyleSheet.create({
  scrim: {
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: overlayColors.scrim,
  },
});
