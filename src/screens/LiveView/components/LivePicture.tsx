import { observer } from 'mobx-react-lite';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import {
  getScreenReaderActionProps,
  type ScreenReaderAction,
} from '../../../components/screenReaderActions';
import { overlayColors } from '../../../theme/palettes';
import { getViewport } from '../liveViewLayout';
import { usePictureGesture } from '../usePictureGesture';
import { usePictureValues } from '../usePictureValues';
import { FrameCanvas } from './FrameCanvas';
import type { LiveViewStore } from '../../../stores/liveView/LiveViewStore';
import type { JSX } from 'react';

const ZOOM_STEP = Math.SQRT2;
const PAN_STEP = 0.25;

/** The screen reader's equivalent of each gesture. */
function listActions(store: LiveViewStore): ScreenReaderAction[] {
  const { isZoomed, scaleZoom, resetZoom, panPicture } = store.view;
  const createPanAction = (
    direction: string,
    x: number,
    y: number,
  ): ScreenReaderAction => ({
    name: `look-${direction}`,
    label: `Look ${direction}`,
    run: () => panPicture({ x, y }),
  });
  const zoomedActions = [
    { name: 'zoomOut', label: 'Zoom out', run: () => scaleZoom(1 / ZOOM_STEP) },
    { name: 'resetZoom', label: 'Reset zoom', run: resetZoom },
    createPanAction('left', PAN_STEP, 0),
    createPanAction('right', -PAN_STEP, 0),
    createPanAction('up', 0, PAN_STEP),
    createPanAction('down', 0, -PAN_STEP),
  ];
  return [
    {
      name: 'activate',
      label: store.areControlsVisible ? 'Hide controls' : 'Show controls',
      run: store.toggleControls,
    },
    { name: 'photo', label: 'Take photo', run: store.shutter.capturePhoto },
    { name: 'zoomIn', label: 'Zoom in', run: () => scaleZoom(ZOOM_STEP) },
    ...(isZoomed ? zoomedActions : []),
  ];
}

/** The full-screen picture with its gestures, dimmed while it is outdated. */
export const LivePicture = observer(function LivePicture({
  store,
}: {
  store: LiveViewStore;
}): JSX.Element {
  const values = usePictureValues(store);
  const gesture = usePictureGesture(store, values);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0) {
      store.view.setViewport(getViewport(layout));
    }
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label="Live picture"
        aria-expanded={store.areControlsVisible}
        accessibilityHint="Shows or hides the controls"
        {...getScreenReaderActionProps(listActions(store))}
        onAccessibilityTap={store.toggleControls}
        onLayout={handleLayout}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <FrameCanvas values={values} />
        {!store.feed.canCapturePhoto && (
          <View style={[StyleSheet.absoluteFill, styles.dimmer]} />
        )}
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  dimmer: { backgroundColor: overlayColors.scrim },
});
