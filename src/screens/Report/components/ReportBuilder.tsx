import { FlashList } from '@shopify/flash-list';
import { observer } from 'mobx-react-lite';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getColumnCount, TILE_GAP } from '../../../components/layout/TileGrid';
import { getHeadingGridProps } from '../../../components/lists/getHeadingGridProps';
import { GroupLabel } from '../../../components/lists/GroupLabel';
import { MediaTile } from '../../../components/media/MediaTile';
import { useDateFormatter } from '../../../hooks/storeHooks';
import { MAX_COLUMN_WIDTH, SCREEN_MARGIN, space } from '../../../theme/metrics';
import { isolateText } from '../../../utils/formatting';
import { isHeading, type ListHeading } from '../../../utils/insertHeadings';
import { getCheckTitle } from '../../../utils/labels';
import { EmptySource } from './EmptySource';
import { ReportOptions } from './ReportOptions';
import { ScopePicker } from './ScopePicker';
import { SelectionSummary } from './SelectionSummary';
import { SideChips } from './SideChips';
import type { CheckWithMedia } from '../../../reports/reportContent';
import type { ReportStore } from '../../../stores/report/ReportStore';
import type { MediaSummary } from '../../../types/summaries';
import type { DateFormatter } from '../../../utils/DateFormatter';
import type { JSX } from 'react';

/** With more rows the options come first, where they are still found. */
const MAX_ROW_COUNT_BEFORE_OPTIONS = 12;

function listRangeRows(
  checks: CheckWithMedia[],
  dateFormatter: DateFormatter,
): (MediaSummary | ListHeading)[] {
  return checks.flatMap(({ check, media }) => {
    const heading = [
      dateFormatter.formatRelativeDate(check.checkedAt, 'short'),
      isolateText(getCheckTitle(check)),
      ...(media.length === 0 ? ['no images'] : []),
    ].join(' · ');
    return [{ id: check.id, heading }, ...media];
  });
}

export const ReportBuilder = observer(function ReportBuilder({
  store,
}: {
  store: ReportStore;
}): JSX.Element {
  const dateFormatter = useDateFormatter();
  const { width } = useWindowDimensions();
  const columnCount = getColumnCount(Math.min(width, MAX_COLUMN_WIDTH));
  const { selection } = store;
  const { selectedIds } = selection;
  const source = selection.source.value;
  const checks = source?.checks ?? [];
  const rows =
    selection.scope === 'range'
      ? listRangeRows(checks, dateFormatter)
      : selection.media;
  const isLong = rows.length > MAX_ROW_COUNT_BEFORE_OPTIONS;
  const options = checks.length > 0 && <ReportOptions store={store} />;

  return (
    <View style={styles.column}>
      <FlashList
        {...getHeadingGridProps(rows, columnCount)}
        extraData={selectedIds}
        renderItem={({ item: row }) =>
          isHeading(row) ? (
            <View style={[styles.cell, styles.heading]}>
              <GroupLabel text={row.heading} />
            </View>
          ) : (
            <View style={styles.cell}>
              <MediaTile
                media={row}
                showsSide
                isSelected={selectedIds.has(row.id)}
                onPress={() => selection.toggleMedia(row)}
              />
            </View>
          )
        }
        ListHeaderComponent={
          <View style={styles.cell}>
            <ScopePicker selection={selection} />
            {isLong && options}
            {source && checks.length > 0 ? (
              <>
                <SelectionSummary selection={selection} source={source} />
                <SideChips selection={selection} />
              </>
            ) : (
              <View style={styles.empty}>
                <EmptySource selection={selection} />
              </View>
            )}
          </View>
        }
        ListFooterComponent={
          <View style={styles.cell}>{!isLong && options}</View>
        }
        contentContainerStyle={styles.content}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
  },
  content: {
    paddingHorizontal: SCREEN_MARGIN - TILE_GAP / 2,
    paddingBottom: space.md,
  },
  cell: { padding: TILE_GAP / 2 },
  heading: { paddingTop: space.md },
  empty: { paddingTop: space.xl },
});
