import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { PressTarget } from '../../../components/buttons/PressTarget';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { StatusPill } from './StatusPill';
import type { LiveViewStore } from '../../../stores/liveView/LiveViewStore';
import type { JSX } from 'react';

const ONE_TAP_ZOOM_FACTOR = 2;

/** Shows the zoom. A tap resets it, or from 1× zooms in for one-handed use. */
export const ZoomChip = observer(function ZoomChip({
  store: { feed, view },
}: {
  store: LiveViewStore;
}): JSX.Element {
  return (
    <PressTarget
      label={`Zoom ${view.zoomText}. ${view.isZoomed ? 'Reset zoom' : 'Zoom in'}`}
      isDisabled={!feed.canCapturePhoto}
      onPress={() =>
        view.isZoomed ? view.resetZoom() : view.scaleZoom(ONE_TAP_ZOOM_FACTOR)
      }
      style={styles.chip}
    >
      <StatusPill text={view.zoomText} />
    </PressTarget>
  );
});

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'center',
    justifyContent: 'center',
    // On Android, the picture's gestures take a tap on a view without a fill.
    backgroundColor: 'rgba(0, 0, 0, 0.01)',
  },
});
