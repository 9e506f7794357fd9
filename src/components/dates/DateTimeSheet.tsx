import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import DateTimePicker, { type DateType } from 'react-native-ui-datepicker';
import { useAppStores } from '../../hooks/useAppStores';
import { space } from '../../theme/metrics';
import {
  applyClockTime,
  getClockTime,
  getClockTimeErrors,
} from '../../utils/clockTime';
import { ActionButton } from '../buttons/ActionButton';
import { SegmentedControl } from '../inputs/SegmentedControl';
import { TextField } from '../inputs/TextField';
import { BottomSheet } from '../modals/BottomSheet';
import { useCalendarProps } from './useCalendarProps';
import type { Timestamp } from '../../types/records';

const TIME_FIELDS = [
  { name: 'hour', label: 'Hour' },
  { name: 'minute', label: 'Minute' },
] as const;

const PERIODS = [
  { value: 'AM', label: 'AM' },
  { value: 'PM', label: 'PM' },
] as const;

interface DateTimeSheetProps {
  title: string;
  timestamp: Timestamp;
  onSelect: (timestamp: Timestamp) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

/**
 * Visible while mounted. The time is typed, because the calendar library's
 * wheels have no screen-reader support and turn 12 PM into midnight.
 */
export function DateTimeSheet({
  title,
  timestamp,
  onSelect,
  onClose,
}: DateTimeSheetProps): JSX.Element {
  const calendarProps = useCalendarProps();
  const { uses24HourClock } = useAppStores().appInfo;
  const [day, setDay] = useState<DateType>(() => new Date(timestamp));
  const [time, setTime] = useState(getClockTime(timestamp, uses24HourClock));
  const errors = getClockTimeErrors(time);

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <ActionButton
          label="Done"
          isDisabled={Boolean(errors.hour ?? errors.minute)}
          onPress={() => {
            onSelect(applyClockTime(day, time).toISOString());
            onClose();
          }}
        />
      }
    >
      <View style={styles.time}>
        {TIME_FIELDS.map(({ name, label }) => (
          <View key={name} style={styles.field}>
            <TextField
              label={label}
              value={time[name]}
              errorMessage={errors[name]}
              inputMode="numeric"
              selectTextOnFocus
              onChangeText={(text) => setTime({ ...time, [name]: text })}
            />
          </View>
        ))}
        {time.period && (
          <View style={styles.period}>
            <SegmentedControl
              label="AM or PM"
              segments={PERIODS}
              selectedValue={time.period}
              onSelect={(period) => setTime({ ...time, period })}
            />
          </View>
        )}
      </View>
      <DateTimePicker
        {...calendarProps}
        mode="single"
        date={day}
        onChange={({ date }) => setDay(date)}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  time: { flexDirection: 'row', gap: space.sm },
  field: { flex: 1 },
  period: { width: 112, paddingTop: space.md },
});
