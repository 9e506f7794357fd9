import { observer } from 'mobx-react-lite';
import { FlatList, StyleSheet, View } from 'react-native';
import { MediaTile } from '../../../components/media/MediaTile';
import { usePalette } from '../../../hooks/usePalette';
import { radius } from '../../../theme/metrics';
import type { ComparePaneStore } from '../../../stores/compare/ComparePaneStore';
import type { JSX } from 'react';

export const THUMBNAIL_CELL_SIZE = 60;

export const ThumbnailStrip = observer(function ThumbnailStrip({
  pane,
  isVertical,
}: {
  pane: ComparePaneStore;
  isVertical: boolean;
}): JSX.Element {
  const { accent } = usePalette();
  const currentId = pane.current?.id;
  return (
    <FlatList
      data={pane.media.items}
      extraData={currentId}
      horizontal={!isVertical}
      numColumns={isVertical ? 2 : 1}
      renderItem={({ item }) => (
        <View
          style={[
            styles.cell,
            item.id === currentId && { borderColor: accent },
          ]}
        >
          <MediaTile
            media={item}
            isCurrent={item.id === currentId}
            onPress={() => pane.select(item.id)}
          />
        </View>
      )}
      onEndReached={pane.media.loadNextPage}
      showsHorizontalScrollIndicator={false}
      style={isVertical ? styles.column : styles.row}
    />
  );
});

const styles = StyleSheet.create({
  row: { flexGrow: 0, height: THUMBNAIL_CELL_SIZE },
  column: { flex: 1 },
  cell: {
    width: THUMBNAIL_CELL_SIZE,
    borderWidth: 2,
    borderRadius: radius.control + 2,
    borderColor: 'transparent',
  },
});
