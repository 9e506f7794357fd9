import { observer } from 'mobx-react-lite';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ScreenLayout } from '../../../components/layout/ScreenLayout';
import { useIsShortWindow } from '../../../hooks/windowHooks';
import { SCREEN_MARGIN, SIDE_PANEL_WIDTH, space } from '../../../theme/metrics';
import { ColorPicker } from './ColorPicker';
import { ContextPanel } from './ContextPanel';
import { EditorCanvas } from './EditorCanvas';
import { EditorHeader } from './EditorHeader';
import { LeaveGuard } from './LeaveGuard';
import { MarkTextSheet } from './MarkTextSheet';
import { ToolPicker } from './ToolPicker';
import type { AnnotateStore } from '../../../stores/annotations/AnnotateStore';
import type { AnnotationEditor } from '../../../stores/annotations/AnnotationEditor';
import type { JSX } from 'react';

interface EditorLayoutProps {
  store: AnnotateStore;
  editor: AnnotationEditor;
  photoUri: string;
}

/** The controls lie below the photo, or beside it in a short window. */
export const EditorLayout = observer(function EditorLayout({
  store,
  editor,
  photoUri,
}: EditorLayoutProps): JSX.Element {
  const isShort = useIsShortWindow();
  const header = <EditorHeader store={store} editor={editor} />;
  const controls = (
    <>
      <ContextPanel editor={editor} />
      <ColorPicker editor={editor} />
      <ToolPicker editor={editor} />
    </>
  );
  return (
    <ScreenLayout
      header={isShort ? undefined : header}
      footer={isShort ? undefined : controls}
      isScrollable={false}
    >
      <View style={styles.row}>
        <EditorCanvas editor={editor} photoUri={photoUri} />
        {isShort && (
          <View style={styles.sidePanel}>
            {header}
            <ScrollView contentContainerStyle={styles.sideControls}>
              {controls}
            </ScrollView>
          </View>
        )}
      </View>
      {editor.textTarget && (
        <MarkTextSheet editor={editor} target={editor.textTarget} />
      )}
      <LeaveGuard store={store} />
    </ScreenLayout>
  );
});

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  sidePanel: { width: SIDE_PANEL_WIDTH },
  sideControls: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: SCREEN_MARGIN,
    paddingBottom: space.xl,
  },
});
