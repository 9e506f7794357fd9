import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { radius, space } from '../../theme/metrics';
import { SIDE_NAMES } from '../../utils/labels';
import { AppText } from '../AppText';
import { SideDot } from './SideDot';
import type { Side } from '../../types/records';
import type { JSX } from 'react';

export function SideBadge({ side }: { side: Side }): JSX.Element {
  const colors = usePalette().sides[side];
  return (
    <View style={[styles.badge, { backgroundColor: colors.fill }]}>
      <SideDot side={side} />
      <AppText variant="captionStrong" color={colors.text}>
        {SIDE_NAMES[side]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    padding: 3,
    paddingRight: space.sm,
    borderRadius: radius.full,
  },
});
