import type { Check, Media, MediaType, Side, Timestamp } from './records';

export interface CheckSummary extends Check {
  mediaCount: number;
  /** The sides that have media, in the order of `SIDES`. */
  sides: Side[];
  /** Thumbnail of the newest media item that has one. */
  thumbPath: string | null;
}

export interface MediaSummary extends Media {
  profileId: string;
  profileName: string;
  hasAnnotations: boolean;
  hasVoiceNotes: boolean;
}

/** An item whose file is on this device. */
export type Downloaded<Item extends Media> = Item & { filePath: string };

export function isDownloaded<Item extends Media>(
  media: Item,
): media is Downloaded<Item> {
  return media.filePath !== null;
}

/** Every field that is set must match. */
export interface MediaFilter {
  profileId?: string;
  checkId?: string;
  side?: Side;
  type?: MediaType;
  /** Inclusive lower bound of `capturedAt`. */
  capturedFrom?: Timestamp;
  /** Exclusive upper bound of `capturedAt`. */
  capturedBefore?: Timestamp;
}

export interface ProfileCounts {
  checkCount: number;
  photoCount: number;
  videoCount: number;
  voiceNoteCount: number;
}

/** Sizes of the files on this device. */
export interface StorageUsage {
  photoBytes: number;
  videoBytes: number;
  voiceNoteBytes: number;
  /** Sum of the three above, which count live records only. */
  totalBytes: number;
  /** Files of deleted records that have not been purged. */
  deletedBytes: number;
}

/** What one delete action removed, as Recently deleted lists it. */
export interface DeletionSummary extends ProfileCounts {
  deletionId: string;
  deletedAt: Timestamp;
  /** The highest level of record that the action deleted. */
  recordType: 'profile' | 'check' | 'media' | 'voiceNote';
  profileName: string | null;
  /** The deleted Check, or the Check of the first deleted item. */
  check: Pick<Check, 'title' | 'checkedAt'> | null;
  thumbPath: string | null;
  sizeBytes: number;
}
