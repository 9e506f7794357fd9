import { MAX_VOICE_NOTE_DURATION_MS } from '../../types/limits';
import { timestampSchema } from '../../types/schemas';
import type { NewCheck } from '../../database/repositories/CheckRepository';
import type {
  IncomingMedia,
  IncomingVoiceNote,
  MediaFields,
} from '../../database/repositories/insertIncomingRecord';
import type { VoiceNoteOwner } from '../../database/repositories/VoiceNoteRepository';
import type { MediaSource, Side, Timestamp } from '../../types/records';

export interface NewMedia {
  checkId: string;
  /** Creates the Check `checkId` with the media row, unless it exists. */
  newCheck?: NewCheck;
  side: Side;
  source: MediaSource;
  /** Defaults to the current time. */
  capturedAt?: Timestamp;
  isMirrored?: boolean;
}

export interface NewVideo extends NewMedia {
  /** A finished MP4, which is moved into the library. */
  path: string;
  /** The `mediaId` of the pending recording that this video replaces. */
  id?: string;
}

export interface NewVoiceNote {
  owner: VoiceNoteOwner;
  /** A finished M4A, which is moved into the library. */
  path: string;
  durationMs: number;
}

export function describeMedia(
  media: NewMedia,
  content: Pick<MediaFields, 'type' | 'width' | 'height' | 'durationMs'>,
): IncomingMedia {
  const { checkId, side, source, isMirrored = false, newCheck } = media;
  const capturedAt = timestampSchema.parse(
    media.capturedAt ?? new Date().toISOString(),
  );
  return {
    table: 'media',
    fields: { checkId, side, source, isMirrored, capturedAt, ...content },
    newCheck: newCheck && {
      ...newCheck,
      checkedAt: newCheck.checkedAt ?? capturedAt,
    },
  };
}

export function describeVoiceNote({
  owner,
  durationMs,
}: NewVoiceNote): IncomingVoiceNote {
  return {
    table: 'voice_note',
    fields: {
      mediaId: null,
      checkId: null,
      ...owner,
      durationMs: Math.min(Math.round(durationMs), MAX_VOICE_NOTE_DURATION_MS),
      createdAt: new Date().toISOString(),
    },
  };
}
