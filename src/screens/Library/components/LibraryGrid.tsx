import { FlashList } from '@shopify/flash-list';
import { observer } from 'mobx-react-lite';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getColumnCount, TILE_GAP } from '../../../components/layout/TileGrid';
import { getHeadingGridProps } from '../../../components/lists/getHeadingGridProps';
import { GroupLabel } from '../../../components/lists/GroupLabel';
import { SelectableMediaTile } from '../../../components/mediaActions/SelectableMediaTile';
import { QueryFallback } from '../../../components/status/QueryFallback';
import { useDateFormatter, useProfileStore } from '../../../hooks/storeHooks';
import { SCREEN_MARGIN, space } from '../../../theme/metrics';
import { isolateText } from '../../../utils/formatting';
import { insertHeadings, isHeading } from '../../../utils/insertHeadings';
import { EmptyLibrary } from './EmptyLibrary';
import type { LibraryStore } from '../../../stores/records/LibraryStore';
import type { MediaSummary } from '../../../types/summaries';
import type { JSX } from 'react';

export const LibraryGrid = observer(function LibraryGrid({
  store,
}: {
  store: LibraryStore;
}): JSX.Element {
  const dateFormatter = useDateFormatter();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const columnCount = getColumnCount(width - insets.left - insets.right);
  const { media, filter, selection } = store;
  const hasSeveralProfiles = useProfileStore().profiles.length > 1;

  function getHeading({ capturedAt, profileName }: MediaSummary): string {
    const date = dateFormatter.formatRelativeDate(capturedAt, 'weekday');
    return hasSeveralProfiles && filter.profileId === undefined
      ? `${date} · ${isolateText(profileName)}`
      : date;
  }

  if (!media.items) {
    return <QueryFallback query={media} subject="your library" />;
  }
  if (media.items.length === 0) {
    return <EmptyLibrary store={store} />;
  }
  const rows = insertHeadings(media.items, getHeading);
  return (
    <FlashList
      {...getHeadingGridProps(rows, columnCount)}
      renderItem={({ item: row }) =>
        isHeading(row) ? (
          <View style={styles.heading}>
            <GroupLabel text={row.heading} />
          </View>
        ) : (
          <View style={styles.cell}>
            <SelectableMediaTile
              media={row}
              filter={filter}
              selection={selection}
              showsSide
            />
          </View>
        )
      }
      onEndReached={media.loadNextPage}
      onEndReachedThreshold={2}
      contentContainerStyle={{
        paddingHorizontal: SCREEN_MARGIN - TILE_GAP / 2,
        paddingBottom: insets.bottom + space.md,
      }}
    />
  );
});

const styles = StyleSheet.create({
  cell: { padding: TILE_GAP / 2 },
  heading: { padding: TILE_GAP / 2, paddingTop: space.md },
});
