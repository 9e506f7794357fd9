import { AccessibilityInfo } from 'react-native';
import { getCenter } from '../../media/annotations/editGeometry';
import { hasText } from '../../stores/annotations/annotationText';
import { describeMark, TOOL_DESCRIPTIONS } from './toolDescriptions';
import type { ScreenReaderAction } from '../../components/screenReaderActions';
import type { AnnotationEditor } from '../../stores/annotations/AnnotationEditor';

/** In canvas units. */
const MOVE_STEP = 20;
const SCALE_STEP = 1.25;

function announceSelection({ selectedShape, canvas }: AnnotationEditor): void {
  if (selectedShape) {
    const { x, y } = getCenter(selectedShape.bounds);
    const left = Math.round((100 * x) / canvas.width);
    const top = Math.round((100 * y) / canvas.height);
    AccessibilityInfo.announceForAccessibility(
      `${describeMark(selectedShape.annotation)}, ${left}% from the left, ${top}% from the top`,
    );
  }
}

/** Returns the screen-reader alternatives to drawing, tapping and dragging. */
export function listEditorActions(
  editor: AnnotationEditor,
): ScreenReaderAction[] {
  const { tool, selected } = editor;
  const actions: ScreenReaderAction[] = [];
  const addAction = (label: string, edit: () => void): void => {
    const run = (): void => {
      edit();
      announceSelection(editor);
    };
    actions.push({ name: label, label, run });
  };

  if (tool !== 'select') {
    const toolName = TOOL_DESCRIPTIONS[tool].name.toLowerCase();
    addAction(`Add ${toolName} at the center`, () => editor.addAtCenter(tool));
  }
  if (editor.history.state.length > 0) {
    addAction('Select next mark', editor.selectNext);
  }
  if (selected) {
    const moveBy = (x: number, y: number) => () =>
      editor.moveSelected({ x, y });
    addAction('Move mark left', moveBy(-MOVE_STEP, 0));
    addAction('Move mark right', moveBy(MOVE_STEP, 0));
    addAction('Move mark up', moveBy(0, -MOVE_STEP));
    addAction('Move mark down', moveBy(0, MOVE_STEP));
  }
  if (selected && !hasText(selected.kind)) {
    addAction('Make mark larger', () => editor.scaleSelected(SCALE_STEP));
    addAction('Make mark smaller', () => editor.scaleSelected(1 / SCALE_STEP));
  }
  return actions;
}
