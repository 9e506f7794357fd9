import { observer } from 'mobx-react-lite';
import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenStore } from '../../../hooks/useScreenStore';
import { ComparePaneStore } from '../../../stores/compare/ComparePaneStore';
import { radius, space } from '../../../theme/metrics';
import { overlayColors } from '../../../theme/palettes';
import { CheckPicker } from './CheckPicker';
import { PaneHeading } from './PaneHeading';
import { PaneNotice } from './PaneNotice';
import { PanePicture } from './PanePicture';
import { THUMBNAIL_CELL_SIZE, ThumbnailStrip } from './ThumbnailStrip';
import type { Zoom } from '../../../media/transform/zoom';
import type { CompareStore } from '../../../stores/compare/CompareStore';
import type { CheckSummary } from '../../../types/summaries';
import type { SharedValue } from 'react-native-reanimated';

interface ComparePaneProps {
  store: CompareStore;
  name: 'Earlier' | 'Later';
  check: CheckSummary;
  otherCheck: CheckSummary;
  zoom: SharedValue<Zoom>;
  /** Moves the heading and the thumbnails beside the picture. */
  hasSideColumn: boolean;
}

export const ComparePane = observer(function ComparePane({
  store,
  name,
  check,
  otherCheck,
  zoom,
  hasSideColumn,
}: ComparePaneProps): JSX.Element {
  const pane = useScreenStore(
    (stores) => new ComparePaneStore(stores, check.id, store.side),
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const heading = (
    <PaneHeading
      name={name}
      check={check}
      otherCheck={otherCheck}
      isNarrow={hasSideColumn}
      onPress={() => setIsPickerOpen(true)}
    />
  );
  const strip = <ThumbnailStrip pane={pane} isVertical={hasSideColumn} />;

  return (
    <View style={[styles.pane, hasSideColumn && styles.row]}>
      {!hasSideColumn && heading}
      <View style={styles.picture}>
        {pane.current && (
          <PanePicture
            key={pane.current.id}
            name={name}
            pane={pane}
            media={pane.current}
            zoom={zoom}
            showsMarks={store.showsMarks}
          />
        )}
        {!pane.current && pane.media.hasFailed && (
          <PaneNotice
            icon="alert-outline"
            text="Couldn’t load the pictures"
            onRetry={pane.media.reload}
          />
        )}
      </View>
      {hasSideColumn ? (
        <View style={styles.sideColumn}>
          {heading}
          {strip}
        </View>
      ) : (
        strip
      )}
      {isPickerOpen && (
        <CheckPicker
          store={store}
          currentCheckId={check.id}
          otherCheckId={otherCheck.id}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  pane: { flex: 1, gap: space.xs },
  row: { flexDirection: 'row' },
  picture: {
    flex: 1,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: overlayColors.control,
    overflow: 'hidden',
  },
  sideColumn: { width: 2 * THUMBNAIL_CELL_SIZE, gap: space.xs },
});
