import type { AnnotationDraft } from '../../types/schemas';

export interface LegendEntry {
  /** The annotation's id. */
  id: string;
  /** Counted from 1, as drawn on the pin. */
  number: number;
  color: string;
  text: string;
}

/** Numbers the note pins of one photo in their stored order. */
export function buildLegend(
  annotations: readonly AnnotationDraft[],
): LegendEntry[] {
  return annotations
    .filter(({ kind }) => kind === 'note')
    .map(({ id, color, text }, index) => ({
      id,
      number: index + 1,
      color,
      text: text ?? '',
    }));
}
