import { useState, type JSX, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {
  clampZoom,
  getCoverage,
  panZoom,
  scaleZoom,
  type Zoom,
} from '../../media/transform/zoom';
import { scaleToFit } from '../../utils/scaleToFit';
import {
  getScreenReaderActionProps,
  type ScreenReaderAction,
} from '../screenReaderActions';
import { useZoom } from './useZoom';
import { useZoomGesture } from './useZoomGesture';
import type { Size } from '../../types/geometry';

const CENTER = { x: 0, y: 0 };
const PAN_STEP = 0.3;

interface ZoomContainerProps {
  /** Describes the picture to a screen reader. */
  label: string;
  /** The content's size in any unit. Only its shape is used. */
  sourceSize: Size;
  /** From `useZoom`, for a parent that reads, resets or links the zoom. */
  zoom?: SharedValue<Zoom>;
  /** A one-finger gesture of the content. Panning then takes two fingers. */
  drawingGesture?: PanGesture;
  extraActions?: ScreenReaderAction[];
  /** Receives the content's size at 1×. */
  children: (size: Size) => ReactNode;
}

/** Fills its parent and fits its content, with pinch, pan and double tap. */
export function ZoomContainer({
  label,
  sourceSize,
  zoom: sharedZoom,
  drawingGesture,
  extraActions = [],
  children,
}: ZoomContainerProps): JSX.Element {
  const ownZoom = useZoom();
  const zoom = sharedZoom ?? ownZoom;
  const [containerSize, setContainerSize] = useState({ width: 0, height: 0 });
  const { width, height } = containerSize;
  const contentSize = scaleToFit(sourceSize, containerSize);
  const coverage = getCoverage(contentSize, containerSize);
  const gesture = useZoomGesture({
    zoom,
    containerSize,
    coverage,
    drawingGesture,
  });
  const zoomStyle = useAnimatedStyle(() => {
    // A rotation, or a linked container of another shape, changes the limits.
    const { scale, panX, panY } = clampZoom(zoom.get(), coverage);
    return {
      transform: [
        { translateX: panX * width },
        { translateY: panY * height },
        { scale },
      ],
    };
  });

  const scaleBy = (factor: number): void =>
    zoom.set(scaleZoom(zoom.get(), factor, CENTER, coverage));
  const panBy = (x: number, y: number): void =>
    zoom.set(panZoom(zoom.get(), { x, y }, coverage));
  const actions: ScreenReaderAction[] = [
    ...extraActions,
    { name: 'zoomIn', label: 'Zoom in', run: () => scaleBy(2) },
    { name: 'zoomOut', label: 'Zoom out', run: () => scaleBy(0.5) },
    { name: 'panLeft', label: 'Look left', run: () => panBy(PAN_STEP, 0) },
    { name: 'panRight', label: 'Look right', run: () => panBy(-PAN_STEP, 0) },
    { name: 'panUp', label: 'Look up', run: () => panBy(0, PAN_STEP) },
    { name: 'panDown', label: 'Look down', run: () => panBy(0, -PAN_STEP) },
  ];

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        {...getScreenReaderActionProps(actions)}
        collapsable={false}
        onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}
        style={styles.container}
      >
        {contentSize.width > 0 && (
          <Animated.View style={[styles.content, contentSize, zoomStyle]}>
            {children(contentSize)}
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  content: { position: 'absolute' },
});
