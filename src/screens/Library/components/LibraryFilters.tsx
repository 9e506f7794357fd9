import { observer } from 'mobx-react-lite';
import { useState, type JSX } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DateRangeSheet } from '../../../components/dates/DateRangeSheet';
import { FilterChip } from '../../../components/inputs/FilterChip';
import { useDateFormatter, useProfileStore } from '../../../hooks/storeHooks';
import { SCREEN_MARGIN, space } from '../../../theme/metrics';
import { SIDES, type MediaType } from '../../../types/records';
import { formatDateRange, type DateRange } from '../../../utils/dateRanges';
import { SIDE_TITLES } from '../../../utils/labels';
import { ChoiceFilter } from './ChoiceFilter';
import type { LibraryStore } from '../../../stores/records/LibraryStore';

const SIDE_OPTIONS = SIDES.map((value) => ({
  value,
  title: SIDE_TITLES[value],
}));

const TYPE_OPTIONS: { value: MediaType; title: string }[] = [
  { value: 'photo', title: 'Photos' },
  { value: 'video', title: 'Videos' },
];

export const LibraryFilters = observer(function LibraryFilters({
  store: { filter, updateFilter },
}: {
  store: LibraryStore;
}): JSX.Element {
  const { profiles } = useProfileStore();
  const dateFormatter = useDateFormatter();
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const { capturedFrom: from, capturedBefore: before } = filter;
  const range = from && before ? { from, before } : null;
  const rangeText = range && formatDateRange(range, dateFormatter);

  function setRange(newRange?: DateRange): void {
    updateFilter({
      capturedFrom: newRange?.from,
      capturedBefore: newRange?.before,
    });
  }

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <ChoiceFilter
          name="Profile"
          anyTitle="Everyone"
          options={profiles.map(({ id, name }) => ({ value: id, title: name }))}
          value={filter.profileId}
          onChange={(profileId) => updateFilter({ profileId })}
        />
        <ChoiceFilter
          name="Side"
          anyTitle="All sides"
          options={SIDE_OPTIONS}
          value={filter.side}
          onChange={(side) => updateFilter({ side })}
        />
        <ChoiceFilter
          name="Type"
          anyTitle="Photos and videos"
          options={TYPE_OPTIONS}
          value={filter.type}
          onChange={(type) => updateFilter({ type })}
        />
        <FilterChip
          text={rangeText ?? 'Date'}
          label={`Date: ${rangeText ?? 'Any date'}`}
          isSelected={range !== null}
          hasMenu
          onPress={() => setIsDateSheetOpen(true)}
        />
      </ScrollView>
      {isDateSheetOpen && (
        <DateRangeSheet
          title="Date"
          range={range}
          onSelect={setRange}
          onClear={() => setRange()}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  chips: {
    gap: space.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: space.sm,
  },
});
