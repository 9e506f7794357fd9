import { makeAutoObservable, observableRef } from 'mobx';
import { v4 as createUuid } from 'uuid';
import {
  buildShapes,
  type AnnotationShape,
  type TextMeasurer,
} from '../../media/annotations/annotationGeometry';
import {
  findHandle,
  findShape,
  normalizePoint,
  scalePoints,
  translatePoints,
} from '../../media/annotations/editGeometry';
import { ANNOTATION_COLORS } from '../../theme/palettes';
import {
  advanceDrag,
  createDrawingDrag,
  createMoveDrag,
  hasVisibleResult,
  type Drag,
  type Touch,
} from './annotationDrag';
import { getTextSchema, hasText } from './annotationText';
import { EditHistory } from './EditHistory';
import type { Point, Size } from '../../types/geometry';
import type { AnnotationKind } from '../../types/records';
import type { AnnotationDraft } from '../../types/schemas';

const CENTERED_SHAPE_POINTS = [0.35, 0.65, 0.65, 0.35];

export type Tool = AnnotationKind | 'select';

/** The unsaved annotations of one photo, and the tools that change them. */
export class AnnotationEditor {
  readonly history: EditHistory<AnnotationDraft[]>;
  tool: Tool = 'arrow';
  /** The label or pin whose text is being entered. A new one is not added yet. */
  textTarget: AnnotationDraft | null = null;
  private toolColor: string = ANNOTATION_COLORS[0].value;
  private selectedId: string | null = null;
  private drag: Drag | null = null;

  constructor(
    annotations: AnnotationDraft[],
    readonly canvas: Size,
    private readonly measureText: TextMeasurer,
  ) {
    this.history = new EditHistory(annotations);
    makeAutoObservable<this, 'measureText' | 'drag'>(
      this,
      {
        canvas: false,
        measureText: false,
        textTarget: observableRef,
        drag: observableRef,
      },
      { autoBind: true },
    );
  }

  /** Includes the drag in progress. */
  get annotations(): AnnotationDraft[] {
    return this.drag ? this.mergeDraft(this.drag.current) : this.history.state;
  }

  get selectedShape(): AnnotationShape | undefined {
    return this.shapes.find(
      ({ annotation }) => annotation.id === this.selectedId,
    );
  }

  /** As committed, so that it does not change during a drag. */
  get selected(): AnnotationDraft | undefined {
    return this.history.state.find(({ id }) => id === this.selectedId);
  }

  get color(): string {
    return this.selected?.color ?? this.toolColor;
  }

  selectTool(tool: Tool): void {
    this.tool = tool;
    this.selectedId = null;
  }

  /** Also recolors the selected annotation. */
  selectColor(color: string): void {
    this.toolColor = color;
    this.updateSelected((selected) => ({ ...selected, color }));
  }

  select(annotationId: string | null): void {
    this.selectedId = annotationId;
  }

  selectNext(): void {
    const index = this.annotations.findIndex(
      ({ id }) => id === this.selectedId,
    );
    this.select(
      this.annotations[(index + 1) % this.annotations.length]?.id ?? null,
    );
  }

  /** Selects what is under the finger, or places a label or a pin. */
  tap(touch: Touch): void {
    const shape = this.findTarget(touch);
    this.selectedId = shape?.annotation.id ?? null;
    if (!shape && this.tool !== 'select' && hasText(this.tool)) {
      const points = normalizePoint(touch.point, this.canvas);
      this.textTarget = this.createDraft(this.tool, points);
    }
  }

  /** Reshapes or moves what is under the finger, or starts a new shape. */
  beginDrag(start: Touch): void {
    const { selected, selectedShape, tool, canvas } = this;
    const hitTest = { ...start, canvas };
    const handle = selected && findHandle(selected, hitTest);
    if (selected && handle) {
      this.drag = { start, original: selected, current: selected, handle };
      return;
    }
    const isDrawing = tool !== 'select' && !hasText(tool);
    const shape =
      (selectedShape && findShape([selectedShape], hitTest)) ??
      (isDrawing ? undefined : this.findTarget(start));
    this.selectedId = shape?.annotation.id ?? null;
    if (shape) {
      this.drag = createMoveDrag(start, shape, canvas);
    } else if (isDrawing) {
      const point = normalizePoint(start.point, canvas);
      const draft = this.createDraft(tool, [...point, ...point]);
      this.drag = createDrawingDrag(start, draft, canvas);
    }
  }

  updateDrag(point: Point): void {
    this.drag &&= advanceDrag(this.drag, point, this.canvas);
  }

  /** Keeps the result as one undo step, unless it is too small to see. */
  endDrag(): void {
    if (this.drag && hasVisibleResult(this.drag, this.canvas)) {
      this.history.push(this.mergeDraft(this.drag.current));
    }
    this.drag = null;
  }

  cancelDrag(): void {
    this.drag = null;
  }

  /** Adds an annotation without a gesture, for screen readers. */
  addAtCenter(kind: AnnotationKind): void {
    const points = hasText(kind) ? [0.5, 0.5] : CENTERED_SHAPE_POINTS;
    const draft = this.createDraft(kind, points);
    this.selectedId = draft.id;
    if (hasText(kind)) {
      this.textTarget = draft;
    } else {
      this.history.push(this.mergeDraft(draft));
    }
  }

  moveSelected(offset: Point): void {
    this.updateSelected((selected) => ({
      ...selected,
      points: translatePoints(selected.points, offset, this.canvas),
    }));
  }

  scaleSelected(factor: number): void {
    this.updateSelected((selected) => ({
      ...selected,
      points: scalePoints(selected.points, factor),
    }));
  }

  deleteSelected(): void {
    this.history.push(
      this.history.state.filter(({ id }) => id !== this.selectedId),
    );
    this.selectedId = null;
  }

  editSelectedText(): void {
    this.textTarget = this.selected ?? null;
  }

  /** Returns the message for invalid `text`, which leaves the entry open. */
  submitText(text: string): string | undefined {
    if (!this.textTarget) {
      return undefined;
    }
    const result = getTextSchema(this.textTarget.kind).safeParse(text);
    if (result.success) {
      this.history.push(
        this.mergeDraft({ ...this.textTarget, text: result.data }),
      );
      this.textTarget = null;
    }
    return result.error?.issues[0].message;
  }

  cancelText(): void {
    this.textTarget = null;
  }

  private get shapes(): AnnotationShape[] {
    return buildShapes(this.annotations, this.canvas, this.measureText);
  }

  /** The label and note tools skip shapes, so that text can go on top of one. */
  private findTarget(touch: Touch): AnnotationShape | undefined {
    const isTextTool = hasText(this.tool);
    return findShape(
      this.shapes.filter(({ text }) => text || !isTextTool),
      { ...touch, canvas: this.canvas },
    );
  }

  private createDraft(kind: AnnotationKind, points: number[]): AnnotationDraft {
    const color = this.toolColor;
    return { id: createUuid(), kind, points, color, text: null };
  }

  /** Returns the committed annotations with `draft` replaced or appended. */
  private mergeDraft(draft: AnnotationDraft): AnnotationDraft[] {
    const { state } = this.history;
    return state.some(({ id }) => id === draft.id)
      ? state.map((other) => (other.id === draft.id ? draft : other))
      : [...state, draft];
  }

  private updateSelected(
    update: (selected: AnnotationDraft) => AnnotationDraft,
  ): void {
    if (this.selected) {
      this.history.push(this.mergeDraft(update(this.selected)));
    }
  }
}
