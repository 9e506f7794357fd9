import {
  readAnnotation,
  readCheck,
  readMedia,
  readProfile,
  readVoiceNote,
} from '../rows';
import type { SqlRow } from '../../services/SqlDatabase';
import type {
  Annotation,
  Check,
  Media,
  Profile,
  VoiceNote,
} from '../../types/records';
import type { Columns } from '../statements';
import type { RecordType } from '../tables';

type LocalField = 'filePath' | 'thumbPath' | 'syncState';
type NullableField<Fields> = {
  [Name in keyof Fields]: null extends Fields[Name] ? Name : never;
}[keyof Fields];

/** The server omits fields whose value is `null`. */
type Exchanged<Type extends RecordType, Fields> = { recordType: Type } & Omit<
  Fields,
  LocalField | NullableField<Fields>
> &
  Partial<Omit<Fields, LocalField>>;

/** A record without the fields that stay on the device. */
export type ExchangedRecord =
  | Exchanged<'profile', Profile>
  | Exchanged<'check', Check>
  | Exchanged<'media', Media>
  | Exchanged<'annotation', Annotation>
  | Exchanged<'voiceNote', VoiceNote>;

/** The user's text in each record type, as a purge leaves it. */
export const BLANK_TEXT: Record<RecordType, Columns> = {
  profile: { name: '' },
  check: { title: '', notes: '', details: '' },
  media: {},
  annotation: { text: null },
  voiceNote: {},
};

const CONTENT_FIELDS = {
  profile: ['name', 'createdAt'],
  check: ['profileId', 'title', 'checkedAt', 'notes', 'details'],
  media: [
    'checkId',
    'side',
    'type',
    'width',
    'height',
    'durationMs',
    'capturedAt',
    'source',
    'isMirrored',
    'fileSize',
    'fileSha256',
  ],
  annotation: ['mediaId', 'kind', 'points', 'color', 'text', 'order'],
  voiceNote: [
    'mediaId',
    'checkId',
    'durationMs',
    'createdAt',
    'fileSize',
    'fileSha256',
  ],
} satisfies {
  [Type in RecordType]: (keyof Extract<
    ExchangedRecord,
    { recordType: Type }
  >)[];
};

/** `JSON.stringify` omits these `undefined` values. */
const WITHOUT_LOCAL_FIELDS: Record<LocalField, undefined> = {
  filePath: undefined,
  thumbPath: undefined,
  syncState: undefined,
};

export function readExchangedRecord(
  recordType: RecordType,
  row: SqlRow,
): ExchangedRecord {
  switch (recordType) {
    case 'profile':
      return { recordType, ...readProfile(row) };
    case 'check':
      return { recordType, ...readCheck(row) };
    case 'media':
      return { recordType, ...readMedia(row), ...WITHOUT_LOCAL_FIELDS };
    case 'annotation':
      return { recordType, ...readAnnotation(row) };
    case 'voiceNote':
      return { recordType, ...readVoiceNote(row), ...WITHOUT_LOCAL_FIELDS };
  }
}

/** Returns the known columns of `record`, with `null` for omitted fields. */
export function getRecordColumns(record: ExchangedRecord): Columns {
  const fields: Columns = record;
  const columns: Columns = {
    id: record.id,
    updatedAtMs: Date.parse(record.updatedAt),
    updatedBy: record.updatedBy,
    deleted: record.deleted,
    deletionId: record.deletionId ?? null,
  };
  for (const name of CONTENT_FIELDS[record.recordType]) {
    columns[name] = fields[name] ?? null;
  }
  return columns;
}
