import { useRef } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
  type ComposedGesture,
  type PanGesture,
} from 'react-native-gesture-handler';
import type { Touch } from '../../stores/annotations/annotationDrag';
import type { AnnotationEditor } from '../../stores/annotations/AnnotationEditor';
import type { Point } from '../../types/geometry';

const MIN_DRAG_DISTANCE = 6;

interface EditorGestures {
  gesture: ComposedGesture;
  /** The part of `gesture` that zooming must run beside. */
  dragGesture: PanGesture;
}

/** One finger taps and drags. A second finger abandons the drag for a zoom. */
export function useEditorGestures(
  editor: AnnotationEditor,
  getTouch: (position: Point) => Touch,
): EditorGestures {
  /** Where the finger went down, or `null` once another has joined it. */
  const startTouch = useRef<Touch | null>(null);

  const dragGesture = usePanGesture({
    runOnJS: true,
    minDistance: MIN_DRAG_DISTANCE,
    onBegin: (event) => {
      startTouch.current = getTouch(event);
    },
    onTouchesDown: ({ numberOfTouches }) => {
      if (numberOfTouches > 1) {
        startTouch.current = null;
        editor.cancelDrag();
      }
    },
    onActivate: ({ numberOfPointers }) => {
      if (startTouch.current && numberOfPointers === 1) {
        editor.beginDrag(startTouch.current);
      }
    },
    onUpdate: (event) => editor.updateDrag(getTouch(event).point),
    onDeactivate: ({ canceled }) =>
      canceled ? editor.cancelDrag() : editor.endDrag(),
  });
  const tapGesture = useTapGesture({
    runOnJS: true,
    onActivate: (event) => {
      if (startTouch.current) {
        editor.tap(getTouch(event));
      }
    },
  });
  return {
    gesture: useCompetingGestures(dragGesture, tapGesture),
    dragGesture,
  };
}
