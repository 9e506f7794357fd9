import { observer } from 'mobx-react-lite';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { PinLegend } from '../../../components/annotations/PinLegend';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/buttons/IconButton';
import { useIsCompactWindow } from '../../../hooks/windowHooks';
import { buildLegend } from '../../../media/annotations/legend';
import { hasText } from '../../../stores/annotations/annotationText';
import { MAX_CONTROL_FONT_SCALE, radius, space } from '../../../theme/metrics';
import { overlayColors } from '../../../theme/palettes';
import { clamp } from '../../../utils/clamp';
import { describeMark, TOOL_DESCRIPTIONS } from '../toolDescriptions';
import type { AnnotationEditor } from '../../../stores/annotations/AnnotationEditor';
import type { JSX } from 'react';

/** Shows part of a second note, which hints at scrolling. */
const PANEL_HEIGHT = 72;
const COMPACT_PANEL_HEIGHT = 48;

/**
 * The selected mark's actions, else the pins' notes, else the tool's hint. Its
 * height is fixed, so that the photo never moves under a finger.
 */
export const ContextPanel = observer(function ContextPanel({
  editor,
}: {
  editor: AnnotationEditor;
}): JSX.Element {
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsCompactWindow();
  const height =
    (isCompact ? COMPACT_PANEL_HEIGHT : PANEL_HEIGHT) *
    clamp(fontScale, 1, MAX_CONTROL_FONT_SCALE);
  const { selected } = editor;
  const legend = buildLegend(editor.history.state);

  return (
    <View style={[styles.panel, { height }]}>
      {selected && (
        <View style={[styles.card, styles.selection]}>
          <AppText
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.description}
          >
            {describeMark(selected)}
          </AppText>
          {hasText(selected.kind) && (
            <IconButton
              label="Edit text"
              icon="pencil-outline"
              onPress={editor.editSelectedText}
            />
          )}
          <IconButton
            label="Delete mark"
            icon="trash-can-outline"
            onPress={editor.deleteSelected}
          />
        </View>
      )}
      {!selected && legend.length > 0 && (
        <ScrollView nestedScrollEnabled style={styles.card}>
          <PinLegend entries={legend} onSelect={editor.select} />
        </ScrollView>
      )}
      {!selected && legend.length === 0 && (
        <AppText
          tone="textMuted"
          isCentered
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.hint}
        >
          {TOOL_DESCRIPTIONS[editor.tool].hint}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { justifyContent: 'flex-end' },
  card: {
    flexGrow: 0,
    borderRadius: radius.control,
    backgroundColor: overlayColors.control,
  },
  selection: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  description: { flex: 1 },
  hint: { paddingBottom: space.xs },
});
