import { z } from 'zod';
import { MAX_VOICE_NOTE_DURATION_MS } from './limits';
import { SIDES } from './records';
import {
  annotationDraftSchema,
  checkFieldsSchema,
  profileNameSchema,
  timestampSchema,
} from './schemas';

/** Ids become file names, so they may hold only hexadecimal digits and `-`. */
const idSchema = z.guid();
const countSchema = z.int().nonnegative();

export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

const fileFields = { fileSize: countSchema, fileSha256: sha256Schema };

/** A live record without the fields that belong to one device or to sync. */
export const backupRecordSchema = z.discriminatedUnion('recordType', [
  z.object({
    recordType: z.literal('profile'),
    id: idSchema,
    name: profileNameSchema,
    createdAt: timestampSchema,
  }),
  z.object({
    recordType: z.literal('check'),
    id: idSchema,
    profileId: idSchema,
    ...checkFieldsSchema.shape,
  }),
  z.object({
    recordType: z.literal('media'),
    id: idSchema,
    checkId: idSchema,
    side: z.enum(SIDES),
    type: z.enum(['photo', 'video']),
    width: countSchema,
    height: countSchema,
    durationMs: countSchema.nullable(),
    capturedAt: timestampSchema,
    source: z.enum(['live', 'import']),
    isMirrored: z.boolean(),
    ...fileFields,
  }),
  z.object({
    recordType: z.literal('annotation'),
    ...annotationDraftSchema.shape,
    id: idSchema,
    mediaId: idSchema,
    order: countSchema,
  }),
  z
    .object({
      recordType: z.literal('voiceNote'),
      id: idSchema,
      mediaId: idSchema.nullable(),
      checkId: idSchema.nullable(),
      durationMs: countSchema.max(MAX_VOICE_NOTE_DURATION_MS),
      createdAt: timestampSchema,
      ...fileFields,
    })
    .refine(
      ({ mediaId, checkId }) => (mediaId === null) !== (checkId === null),
      'exactly one of mediaId and checkId must be set',
    ),
]);

export type BackupRecord = z.infer<typeof backupRecordSchema>;
export type BackupFileRecord = Extract<BackupRecord, { fileSize: number }>;

export function isFileRecord(record: BackupRecord): record is BackupFileRecord {
  return 'fileSize' in record;
}
