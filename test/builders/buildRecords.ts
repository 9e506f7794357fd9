import { v4 as createUuid } from 'uuid';
import type { Annotation, Check, Media } from '../../src/types/records';

const TIMESTAMP = '2027-01-10T09:00:00.000Z';

function buildSyncedFields() {
  return {
    id: createUuid(),
    updatedAt: TIMESTAMP,
    updatedBy: createUuid(),
    deleted: false,
    deletionId: null,
  };
}

function buildFileFields() {
  return { filePath: null, fileSize: 1000, fileSha256: '0'.repeat(64) };
}

export function buildCheck(fields: Partial<Check> = {}): Check {
  return {
    ...buildSyncedFields(),
    profileId: createUuid(),
    title: '',
    checkedAt: TIMESTAMP,
    notes: '',
    details: '',
    ...fields,
  };
}

export function buildMedia(fields: Partial<Media> = {}): Media {
  return {
    ...buildSyncedFields(),
    ...buildFileFields(),
    checkId: createUuid(),
    side: 'right',
    type: 'photo',
    thumbPath: null,
    width: 480,
    height: 480,
    durationMs: null,
    capturedAt: TIMESTAMP,
    source: 'live',
    isMirrored: false,
    syncState: 'local',
    ...fields,
  };
}

export function buildAnnotation(fields: Partial<Annotation> = {}): Annotation {
  return {
    ...buildSyncedFields(),
    mediaId: createUuid(),
    kind: 'arrow',
    points: [0.1, 0.2, 0.5, 0.6],
    color: '#FFD84D',
    text: null,
    order: 0,
    ...fields,
  };
}
