import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { PressTarget } from '../../../components/buttons/PressTarget';
import { MIN_TOUCH_SIZE, radius, space } from '../../../theme/metrics';
import { ANNOTATION_COLORS, overlayColors } from '../../../theme/palettes';
import type { AnnotationEditor } from '../../../stores/annotations/AnnotationEditor';
import type { JSX } from 'react';

export const ColorPicker = observer(function ColorPicker({
  editor,
}: {
  editor: AnnotationEditor;
}): JSX.Element {
  return (
    <View role="radiogroup" aria-label="Color" style={styles.row}>
      {ANNOTATION_COLORS.map(({ name, value }) => (
        <PressTarget
          key={value}
          role="radio"
          label={name}
          aria-checked={value === editor.color}
          onPress={() => editor.selectColor(value)}
          style={[styles.target, value === editor.color && styles.selected]}
        >
          <View style={[styles.swatch, { backgroundColor: value }]} />
        </PressTarget>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: space.xs },
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 5,
    borderWidth: 2,
    borderRadius: radius.full,
    borderColor: 'transparent',
  },
  selected: { borderColor: overlayColors.foreground },
  swatch: { flex: 1, borderRadius: radius.full },
});
