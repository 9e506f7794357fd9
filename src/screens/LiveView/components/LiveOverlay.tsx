import { observer } from 'mobx-react-lite';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../../theme/metrics';
import { getControlLayout } from '../liveViewLayout';
import { CaptureBar } from './CaptureBar';
import { CenterNotice } from './CenterNotice';
import { ControlScrim } from './ControlScrim';
import { HiddenControlsNotice } from './HiddenControlsNotice';
import { StatusRow } from './StatusRow';
import { ToolBar } from './ToolBar';
import { TopBar } from './TopBar';
import { ZoomChip } from './ZoomChip';
import type { LiveViewStore } from '../../../stores/liveView/LiveViewStore';
import type { JSX } from 'react';

/** Below this height the `sides` layout needs two columns of tools. */
const MIN_SINGLE_COLUMN_HEIGHT = 600;

interface LiveOverlayProps {
  store: LiveViewStore;
  onOpenTargetSheet: () => void;
  onOpenTimerSheet: () => void;
}

/** Arranges everything that lies over the picture. Touches pass between it. */
export const LiveOverlay = observer(function LiveOverlay({
  store,
  onOpenTargetSheet,
  onOpenTimerSheet,
}: LiveOverlayProps): JSX.Element {
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const layout = getControlLayout(windowSize);
  const { areControlsVisible } = store;
  const showsSideControls = areControlsVisible && layout === 'sides';
  const isShort = windowSize.height < MIN_SINGLE_COLUMN_HEIGHT;
  const safeArea = {
    paddingTop: insets.top + space.sm,
    paddingBottom: Math.max(insets.bottom, space.md),
    paddingLeft: Math.max(insets.left, space.md),
    paddingRight: Math.max(insets.right, space.md),
  };

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, safeArea]}>
      {areControlsVisible && (
        <TopBar
          store={store}
          isSingleRow={layout !== 'stacked'}
          onOpenTargetSheet={onOpenTargetSheet}
        />
      )}
      <View style={styles.middle}>
        {showsSideControls && (
          <View style={styles.edge}>
            <ControlScrim>
              <ToolBar
                store={store}
                onOpenTimerSheet={onOpenTimerSheet}
                style={isShort ? styles.toolGrid : styles.toolColumn}
              />
            </ControlScrim>
          </View>
        )}
        <View style={styles.pictureArea}>
          <StatusRow store={store} />
          <View style={styles.center}>
            <CenterNotice store={store} />
          </View>
          {areControlsVisible && store.feed.status !== 'disconnected' && (
            <ZoomChip store={store} />
          )}
          <HiddenControlsNotice store={store} />
        </View>
        {showsSideControls && (
          <CaptureBar store={store} style={styles.captureColumn} />
        )}
      </View>
      {areControlsVisible && layout !== 'sides' && (
        <ControlScrim>
          <View style={layout === 'wide' ? styles.wideBar : styles.stackedBar}>
            <ToolBar
              store={store}
              onOpenTimerSheet={onOpenTimerSheet}
              style={styles.row}
            />
            <CaptureBar store={store} style={styles.row} />
          </View>
        </ControlScrim>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: { gap: space.sm, pointerEvents: 'box-none' },
  middle: {
    flex: 1,
    flexDirection: 'row',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  edge: { justifyContent: 'center', pointerEvents: 'box-none' },
  pictureArea: { flex: 1, pointerEvents: 'box-none' },
  center: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  stackedBar: { gap: space.lg },
  wideBar: { flexDirection: 'row', gap: space.xxl },
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
  toolColumn: { gap: space.lg, paddingHorizontal: space.sm },
  toolGrid: {
    width: 120,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    rowGap: space.sm,
  },
  captureColumn: {
    flexDirection: 'column-reverse',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    pointerEvents: 'box-none',
  },
});
