import { MAX_ANNOTATION_TEXT_LENGTH } from '../../types/limits';
import { createTextSchema } from '../../types/schemas';
import type { AnnotationKind } from '../../types/records';
import type { z } from 'zod';

/** A longer label would cover the photo. */
const MAX_LABEL_LENGTH = 60;

export function hasText(kind: AnnotationKind | 'select'): boolean {
  return kind === 'label' || kind === 'note';
}

export function getTextLimit(kind: AnnotationKind): number {
  return kind === 'label' ? MAX_LABEL_LENGTH : MAX_ANNOTATION_TEXT_LENGTH;
}

export function getTextSchema(kind: AnnotationKind): z.ZodString {
  return createTextSchema(getTextLimit(kind)).trim().min(1, 'Enter some text.');
}
