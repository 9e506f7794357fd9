import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { FilterChip } from '../../../components/inputs/FilterChip';
import { space } from '../../../theme/metrics';
import { SIDE_NAMES } from '../../../utils/labels';
import type { ReportSelectionStore } from '../../../stores/report/ReportSelectionStore';
import type { JSX } from 'react';

/** Narrows the selection to one ear. Hidden when the images have one side. */
export const SideChips = observer(function SideChips({
  selection: { availableSides, selectedSide, toggleSide },
}: {
  selection: ReportSelectionStore;
}): JSX.Element | null {
  if (availableSides.length < 2) {
    return null;
  }
  return (
    <View style={styles.chips}>
      {availableSides.map((side) => (
        <FilterChip
          key={side}
          role="switch"
          text={`${SIDE_NAMES[side]} only`}
          aria-checked={side === selectedSide}
          isSelected={side === selectedSide}
          onPress={() => toggleSide(side)}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingTop: space.sm,
  },
});
