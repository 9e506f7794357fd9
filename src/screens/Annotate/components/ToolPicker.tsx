import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { ToolButton } from '../../../components/buttons/ToolButton';
import { TOOL_DESCRIPTIONS, TOOLS } from '../toolDescriptions';
import type { AnnotationEditor } from '../../../stores/annotations/AnnotationEditor';
import type { JSX } from 'react';

export const ToolPicker = observer(function ToolPicker({
  editor,
}: {
  editor: AnnotationEditor;
}): JSX.Element {
  return (
    <View role="radiogroup" aria-label="Tool" style={styles.row}>
      {TOOLS.map((tool) => (
        <ToolButton
          key={tool}
          role="radio"
          label={TOOL_DESCRIPTIONS[tool].name}
          icon={TOOL_DESCRIPTIONS[tool].icon}
          isActive={tool === editor.tool}
          onPress={() => editor.selectTool(tool)}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
