import { z } from 'zod';
import { countCharacters } from '../utils/formatting';
import {
  MAX_ANNOTATION_TEXT_LENGTH,
  MAX_CHECK_TEXT_LENGTH,
  MAX_CHECK_TITLE_LENGTH,
  MAX_PROFILE_NAME_LENGTH,
} from './limits';

const UNPAIRED_SURROGATE = /[\uD800-\uDFFF]/gu;

/** Replaces what SQLite and PostgreSQL cannot store in a text column. */
function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').replace(UNPAIRED_SURROGATE, '\uFFFD');
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(sanitizeText)
    .refine(
      (text) => countCharacters(text.trim()) <= maxLength,
      `Use ${maxLength.toLocaleString('en-US')} characters or fewer.`,
    )
    .overwrite((text) =>
      countCharacters(text) > maxLength ? text.trim() : text,
    );
}

export const profileNameSchema = createTextSchema(MAX_PROFILE_NAME_LENGTH)
  .trim()
  .min(1, 'Enter a name.');

export const checkTitleSchema = createTextSchema(MAX_CHECK_TITLE_LENGTH).trim();

/** A Check's notes and its details. */
export const checkTextSchema = createTextSchema(MAX_CHECK_TEXT_LENGTH);

const annotationTextSchema = createTextSchema(MAX_ANNOTATION_TEXT_LENGTH);

export const timestampSchema = z.iso.datetime({ precision: 3 });

/** The fields of a Check that its detail screen edits. */
export const checkFieldsSchema = z.object({
  title: checkTitleSchema,
  checkedAt: timestampSchema,
  notes: checkTextSchema,
  details: checkTextSchema,
});
export type CheckFields = z.infer<typeof checkFieldsSchema>;

/** An annotation as the editor holds it; its index in the list is its order. */
export const annotationDraftSchema = z.object({
  id: z.uuid(),
  kind: z.enum(['arrow', 'rect', 'ellipse', 'label', 'note']),
  points: z
    .array(z.number().min(0).max(1))
    .refine(
      (points) => points.length === 2 || points.length === 4,
      'points must have 2 or 4 coordinates',
    ),
  color: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
  text: annotationTextSchema.nullable(),
});
export type AnnotationDraft = z.infer<typeof annotationDraftSchema>;
