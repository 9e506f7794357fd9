import { listEditorActions } from '../../../src/screens/Annotate/listEditorActions';
import { AnnotationEditor } from '../../../src/stores/annotations/AnnotationEditor';
import { buildAnnotation } from '../../builders/buildRecords';

const RECTANGLE = buildAnnotation({
  kind: 'rect',
  points: [0.25, 0.25, 0.75, 0.75],
  color: '#FFD84D',
});

function createEditor(annotations = [RECTANGLE]) {
  const canvas = { width: 400, height: 400 };
  return new AnnotationEditor(annotations, canvas, () => ({
    width: 80,
    height: 20,
  }));
}

function buildTouch(x: number, y: number) {
  return { point: { x, y }, tolerance: 22 };
}

function dragFinger(editor: AnnotationEditor, [x1, y1, x2, y2]: number[]) {
  editor.beginDrag(buildTouch(x1, y1));
  editor.updateDrag({ x: (x1 + x2) / 2, y: (y1 + y2) / 2 });
  editor.updateDrag({ x: x2, y: y2 });
  editor.endDrag();
}

it('draws an arrow in normalized coordinates as one undo step', () => {
  const editor = createEditor([]);

  dragFinger(editor, [100, 300, 200, 100]);
  expect(editor.annotations).toMatchObject([
    { kind: 'arrow', points: [0.25, 0.75, 0.5, 0.25] },
  ]);
  editor.history.undo();

  expect(editor.annotations).toEqual([]);
});

it('limits a drag that starts and ends beside the photo', () => {
  const editor = createEditor([]);

  dragFinger(editor, [100, -80, 500, 200]);

  expect(editor.annotations[0].points).toEqual([0.25, 0, 1, 0.5]);
});

it('discards a shape that is too small to see', () => {
  const editor = createEditor([]);

  dragFinger(editor, [100, 100, 104, 104]);

  expect(editor.history.hasChanges).toBe(false);
});

it('discards a cancelled drag', () => {
  const editor = createEditor([]);
  editor.beginDrag(buildTouch(0, 0));
  editor.updateDrag({ x: 200, y: 200 });

  editor.cancelDrag();
  editor.endDrag();

  expect(editor.annotations).toEqual([]);
});

it('draws over an unselected shape instead of moving it', () => {
  const editor = createEditor();

  dragFinger(editor, [100, 200, 200, 200]);

  expect(editor.annotations).toMatchObject([RECTANGLE, { kind: 'arrow' }]);
});

it('moves a shape with the select tool', () => {
  const editor = createEditor();
  editor.selectTool('select');

  dragFinger(editor, [100, 200, 150, 100]);

  expect(editor.annotations[0].points).toEqual([0.375, 0, 0.875, 0.5]);
});

it('reshapes the selected shape by a corner', () => {
  const editor = createEditor();
  editor.tap(buildTouch(100, 200));

  dragFinger(editor, [105, 305, 5, 205]);

  expect(editor.annotations[0].points).toEqual([0, 0.25, 0.75, 0.5]);
});

it('recolors only a selected annotation', () => {
  const editor = createEditor();

  editor.selectColor('#FFFFFF');
  expect(editor.annotations[0].color).toBe('#FFD84D');
  editor.select(RECTANGLE.id);
  editor.selectColor('#5CC8FF');

  expect(editor.annotations[0].color).toBe('#5CC8FF');
});

it('places a trimmed label on top of a shape', () => {
  const editor = createEditor();
  editor.selectTool('label');

  editor.tap(buildTouch(100, 200));
  editor.submitText(' 右耳 👂 ');

  expect(editor.annotations[1]).toMatchObject({
    points: [0.25, 0.5],
    text: '右耳 👂',
  });
});

it.each([
  ['label', '  ', 'Enter some text.'],
  ['label', 'a'.repeat(61), 'Use 60 characters or fewer.'],
  ['note', 'a'.repeat(501), 'Use 500 characters or fewer.'],
] as const)('refuses invalid text for a %s (%#)', (kind, text, expected) => {
  const editor = createEditor([]);
  editor.addAtCenter(kind);

  expect(editor.submitText(text)).toBe(expected);
  expect(editor.textTarget).not.toBeNull();
  expect(editor.annotations).toEqual([]);
});

it('adds, resizes and moves a shape through screen-reader actions', () => {
  const editor = createEditor([]);
  editor.selectTool('ellipse');

  for (const label of [
    'Add ellipse at the center',
    'Make mark smaller',
    'Move mark right',
  ]) {
    listEditorActions(editor)
      .find((action) => action.label === label)!
      .run();
  }

  expect(editor.annotations[0].points).toEqual(
    [0.43, 0.62, 0.67, 0.38].map((value) => expect.closeTo(value)),
  );
});

it('cycles the selection through every annotation', () => {
  const other = buildAnnotation();
  const editor = createEditor([RECTANGLE, other]);

  const selectedIds = [1, 2, 3].map(() => {
    editor.selectNext();
    return editor.selected?.id;
  });

  expect(selectedIds).toEqual([RECTANGLE.id, other.id, RECTANGLE.id]);
});
