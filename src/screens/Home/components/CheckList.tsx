import { FlashList } from '@shopify/flash-list';
import { observer } from 'mobx-react-lite';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { getHeadingGridProps } from '../../../components/lists/getHeadingGridProps';
import { GroupLabel } from '../../../components/lists/GroupLabel';
import { QueryFallback } from '../../../components/status/QueryFallback';
import { StatusPanel } from '../../../components/status/StatusPanel';
import { useDateFormatter } from '../../../hooks/storeHooks';
import { useScreenStore } from '../../../hooks/useScreenStore';
import { CheckListStore } from '../../../stores/CheckListStore';
import { SCREEN_MARGIN, space } from '../../../theme/metrics';
import { insertHeadings, isHeading } from '../../../utils/insertHeadings';
import { getCheckGroupTitle } from '../getCheckGroupTitle';
import { CheckCard } from './CheckCard';
import { CompareCard } from './CompareCard';
import type { JSX } from 'react';

const MIN_CARD_WIDTH = 340;

export const CheckList = observer(function CheckList({
  profileId,
}: {
  profileId: string;
}): JSX.Element {
  const { checks, latestComparison } = useScreenStore(
    (stores) => new CheckListStore(stores, profileId),
  );
  const dateFormatter = useDateFormatter();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(
    1,
    Math.floor(width / (MIN_CARD_WIDTH * Math.max(1, fontScale))),
  );

  const comparison = latestComparison.value;
  // The list waits for the card, which would otherwise push it down.
  const isCardLoading = comparison === undefined && !latestComparison.hasFailed;

  if (!checks.items || isCardLoading) {
    return <QueryFallback query={checks} subject="your Checks" />;
  }
  if (checks.items.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <StatusPanel
          icon="ear-hearing"
          title={'No checks yet —\nstart a live view'}
          message="Photos and videos you take are filed here by date and by ear."
          fillsSpace
        />
      </ScrollView>
    );
  }

  const rows = insertHeadings(checks.items, (check) =>
    getCheckGroupTitle(check.checkedAt, dateFormatter),
  );
  return (
    <FlashList
      {...getHeadingGridProps(rows, columnCount)}
      ListHeaderComponent={
        comparison && (
          <View style={styles.cell}>
            <CompareCard comparison={comparison} />
          </View>
        )
      }
      renderItem={({ item: row }) => (
        <View style={[styles.cell, isHeading(row) && styles.heading]}>
          {isHeading(row) ? (
            <GroupLabel text={row.heading} />
          ) : (
            <CheckCard check={row} />
          )}
        </View>
      )}
      onEndReached={checks.loadNextPage}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.list}
    />
  );
});

const CELL_PADDING = 5;

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: space.xxl,
  },
  list: {
    paddingHorizontal: SCREEN_MARGIN - CELL_PADDING,
    paddingBottom: space.md,
  },
  cell: { padding: CELL_PADDING },
  heading: { paddingTop: space.md, paddingBottom: 3 },
});
