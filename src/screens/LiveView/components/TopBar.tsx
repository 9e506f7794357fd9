import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { SegmentedControl } from '../../../components/inputs/SegmentedControl';
import { usePalette } from '../../../hooks/usePalette';
import { space } from '../../../theme/metrics';
import { SIDES } from '../../../types/records';
import { SIDE_TITLES } from '../../../utils/labels';
import { BatteryLevel } from './BatteryLevel';
import { TargetChip } from './TargetChip';
import type { LiveViewStore } from '../../../stores/liveView/LiveViewStore';
import type { JSX } from 'react';

const SIDE_TITLE_SEGMENTS = SIDES.map((side) => ({
  value: side,
  label: SIDE_TITLES[side],
}));

interface TopBarProps {
  store: LiveViewStore;
  isSingleRow: boolean;
  onOpenTargetSheet: () => void;
}

/** Close, the target and the battery. */
export const TopBar = observer(function TopBar({
  store: { feed, target },
  isSingleRow,
  onOpenTargetSheet,
}: TopBarProps): JSX.Element {
  const navigation = useNavigation();
  const palette = usePalette();
  const sideControl = (
    <SegmentedControl
      label="Side"
      segments={SIDE_TITLE_SEGMENTS}
      selectedValue={target.side}
      onSelect={target.selectSide}
      overlaySelectionColor={palette.sides[target.side].text}
    />
  );

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <IconButton
          label="Close Live View"
          icon="close"
          isOverPicture
          onPress={() => navigation.goBack()}
        />
        <View style={[styles.target, isSingleRow && styles.compactTarget]}>
          <TargetChip target={target} onPress={onOpenTargetSheet} />
        </View>
        {isSingleRow && <View style={styles.sides}>{sideControl}</View>}
        <BatteryLevel feed={feed} />
      </View>
      {!isSingleRow && sideControl}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { gap: space.sm, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  target: { flex: 1, pointerEvents: 'box-none' },
  compactTarget: { alignItems: 'flex-start' },
  sides: { width: 280 },
});
