import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import DateTimePicker, { type DateType } from 'react-native-ui-datepicker';
import { useDateFormatter } from '../../hooks/storeHooks';
import { space } from '../../theme/metrics';
import {
  createDateRange,
  createRecentRange,
  formatDateRange,
  getLastDay,
  type DateRange,
} from '../../utils/dateRanges';
import { ActionButton } from '../buttons/ActionButton';
import { FilterChip } from '../inputs/FilterChip';
import { BottomSheet } from '../modals/BottomSheet';
import { useCalendarProps } from './useCalendarProps';

const PRESETS = [
  { text: 'Today', dayCount: 1 },
  { text: 'Last 7 days', dayCount: 7 },
  { text: 'Last 30 days', dayCount: 30 },
];

interface DateRangeSheetProps {
  title: string;
  range: DateRange | null;
  onSelect: (range: DateRange) => void;
  /** Adds the "Any date" choice. */
  onClear?: () => void;
  /** Also called after `onSelect` and `onClear`. */
  onClose: () => void;
}

/** Visible while mounted. */
export function DateRangeSheet({
  title,
  range,
  onSelect,
  onClear,
  onClose,
}: DateRangeSheetProps): JSX.Element {
  const calendarProps = useCalendarProps();
  const dateFormatter = useDateFormatter();
  const [days, setDays] = useState<{ startDate: DateType; endDate: DateType }>({
    startDate: range ? new Date(range.from) : undefined,
    endDate: range ? getLastDay(range) : undefined,
  });
  const pendingRange = days.startDate
    ? createDateRange(days.startDate, days.endDate ?? days.startDate)
    : null;

  function selectRange(selectedRange: DateRange): void {
    onSelect(selectedRange);
    onClose();
  }

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <ActionButton
          label={
            pendingRange
              ? `Use ${formatDateRange(pendingRange, dateFormatter)}`
              : 'Choose a first and a last day'
          }
          isDisabled={!pendingRange}
          onPress={() => pendingRange && selectRange(pendingRange)}
        />
      }
    >
      <View style={styles.presets}>
        {onClear && (
          <FilterChip
            text="Any date"
            isSelected={!pendingRange}
            onPress={() => {
              onClear();
              onClose();
            }}
          />
        )}
        {PRESETS.map(({ text, dayCount }) => (
          <FilterChip
            key={text}
            text={text}
            onPress={() => selectRange(createRecentRange(dayCount))}
          />
        ))}
      </View>
      <DateTimePicker
        {...calendarProps}
        {...days}
        mode="range"
        allowRangeReset
        onChange={setDays}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
