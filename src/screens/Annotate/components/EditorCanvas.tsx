import { Observer, observer } from 'mobx-react-lite';
import { useRef, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { AnnotationOverlay } from '../../../components/annotations/AnnotationOverlay';
import { PhotoImage } from '../../../components/media/PhotoImage';
import { useZoom } from '../../../components/zoom/useZoom';
import { ZoomContainer } from '../../../components/zoom/ZoomContainer';
import { formatCount } from '../../../utils/formatting';
import { convertToTouch } from '../convertToTouch';
import { listEditorActions } from '../listEditorActions';
import { useEditorGestures } from '../useEditorGestures';
import { SelectionOutline } from './SelectionOutline';
import type { AnnotationEditor } from '../../../stores/annotations/AnnotationEditor';

/** A drag renders only the marks again, not the gesture detectors around them. */
export const EditorCanvas = observer(function EditorCanvas({
  editor,
  photoUri,
}: {
  editor: AnnotationEditor;
  photoUri: string;
}): JSX.Element {
  const { canvas } = editor;
  const zoom = useZoom();
  const containerSize = useRef(canvas);
  // Touches are read outside of the zoom, so a drag can start beside the photo.
  const { gesture, dragGesture } = useEditorGestures(editor, (position) =>
    convertToTouch(position, containerSize.current, zoom.get(), canvas),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => {
          containerSize.current = nativeEvent.layout;
        }}
        style={styles.fill}
      >
        <ZoomContainer
          label={`Photo with ${formatCount(editor.history.state.length, 'mark')}`}
          sourceSize={canvas}
          zoom={zoom}
          drawingGesture={dragGesture}
          extraActions={listEditorActions(editor)}
        >
          {(size) => (
            <>
              <PhotoImage uri={photoUri} size={size} />
              <Observer>
                {() => (
                  <AnnotationOverlay
                    annotations={editor.annotations}
                    size={size}
                  />
                )}
              </Observer>
              <SelectionOutline editor={editor} size={size} zoom={zoom} />
            </>
          )}
        </ZoomContainer>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
