import { observer } from 'mobx-react-lite';
import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateRangeSheet } from '../../../components/dates/DateRangeSheet';
import { FilterChip } from '../../../components/inputs/FilterChip';
import {
  SegmentedControl,
  type Segment,
} from '../../../components/inputs/SegmentedControl';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { useDateFormatter } from '../../../hooks/storeHooks';
import { space } from '../../../theme/metrics';
import { createRecentRange, formatDateRange } from '../../../utils/dateRanges';
import type {
  ReportScope,
  ReportSelectionStore,
} from '../../../stores/report/ReportSelectionStore';

const SCOPES: Segment<ReportScope>[] = [
  { value: 'check', label: 'This Check' },
  { value: 'range', label: 'Date range' },
];

const PRESETS = [
  { text: '1 week', dayCount: 7 },
  { text: '3 weeks', dayCount: 21 },
  { text: '3 months', dayCount: 92 },
];

export const ScopePicker = observer(function ScopePicker({
  selection: { scope, range, setScope, setRange },
}: {
  selection: ReportSelectionStore;
}): JSX.Element {
  const dateFormatter = useDateFormatter();
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const rangeText = formatDateRange(range, dateFormatter);
  const selectedPreset = PRESETS.find(({ dayCount }) => {
    const { from, before } = createRecentRange(dayCount);
    return from === range.from && before === range.before;
  });

  return (
    <View style={styles.picker}>
      <SegmentedControl
        label="Report on"
        segments={SCOPES}
        selectedValue={scope}
        onSelect={setScope}
      />
      {scope === 'range' && (
        <>
          <View role="radiogroup" aria-label="Period" style={styles.chips}>
            {PRESETS.map((preset) => (
              <FilterChip
                key={preset.text}
                role="radio"
                text={preset.text}
                label={`Last ${preset.text}`}
                aria-checked={preset === selectedPreset}
                isSelected={preset === selectedPreset}
                onPress={() => setRange(createRecentRange(preset.dayCount))}
              />
            ))}
          </View>
          <ListGroup>
            <ListRow
              icon="calendar-range-outline"
              title={rangeText}
              onPress={() => setIsDateSheetOpen(true)}
            />
          </ListGroup>
        </>
      )}
      {isDateSheetOpen && (
        <DateRangeSheet
          title="Date range"
          range={range}
          onSelect={setRange}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  picker: { gap: space.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
