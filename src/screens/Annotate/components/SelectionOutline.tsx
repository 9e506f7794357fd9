import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { listHandles } from '../../../media/annotations/editGeometry';
import { radius } from '../../../theme/metrics';
import { overlayColors } from '../../../theme/palettes';
import type { Zoom } from '../../../media/transform/zoom';
import type { AnnotationEditor } from '../../../stores/annotations/AnnotationEditor';
import type { Point, Size } from '../../../types/geometry';
import type { JSX } from 'react';

const HANDLE_SIZE = 18;
const TEXT_OUTLINE_MARGIN = 4;

/** Keeps its size on screen at every zoom. */
function HandleDot({
  x,
  y,
  zoom,
}: Point & { zoom: SharedValue<Zoom> }): JSX.Element {
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 / zoom.get().scale }],
  }));
  const position = { left: x - HANDLE_SIZE / 2, top: y - HANDLE_SIZE / 2 };
  return <Animated.View style={[styles.handle, position, scaleStyle]} />;
}

interface SelectionOutlineProps {
  editor: AnnotationEditor;
  /** The photo's displayed size at 1×. */
  size: Size;
  zoom: SharedValue<Zoom>;
}

/** Shows the selected shape's handles, or a frame around a label or pin. */
export const SelectionOutline = observer(function SelectionOutline({
  editor: { selectedShape, canvas },
  size,
  zoom,
}: SelectionOutlineProps): JSX.Element | null {
  if (!selectedShape) {
    return null;
  }
  const { annotation, bounds, text } = selectedShape;
  const scale = size.width / canvas.width;
  const frame = {
    left: bounds.x * scale - TEXT_OUTLINE_MARGIN,
    top: bounds.y * scale - TEXT_OUTLINE_MARGIN,
    width: bounds.width * scale + 2 * TEXT_OUTLINE_MARGIN,
    height: bounds.height * scale + 2 * TEXT_OUTLINE_MARGIN,
  };
  return (
    <View style={styles.layer}>
      {text && <View style={[styles.frame, frame]} />}
      {listHandles(annotation, size).map(({ x, y }, handleIndex) => (
        <HandleDot key={handleIndex} x={x} y={y} zoom={zoom} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  frame: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: radius.control,
    borderColor: overlayColors.foreground,
    boxShadow: `0px 0px 0px 1px ${overlayColors.scrim}`,
  },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderWidth: 2,
    borderRadius: radius.full,
    borderColor: overlayColors.backdrop,
    backgroundColor: overlayColors.foreground,
  },
});
