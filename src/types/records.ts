/** UTC ISO 8601 with milliseconds, so that text order equals time order. */
export type Timestamp = string;

export const SIDES = ['left', 'right', 'other'] as const;
export type Side = (typeof SIDES)[number];

export type MediaType = 'photo' | 'video';
export type MediaSource = 'live' | 'import';
export type SyncState = 'local' | 'pending' | 'synced' | 'error';
export type AnnotationKind = 'arrow' | 'rect' | 'ellipse' | 'label' | 'note';

/** Fields of every record that takes part in sync. */
export interface SyncedRecord {
  id: string;
  updatedAt: Timestamp;
  /** UUID of the installation that last wrote the record. */
  updatedBy: string;
  deleted: boolean;
  /** Shared by all records that one action deleted. */
  deletionId: string | null;
}

/** Fields of a record that owns a file. */
export interface FileRecord {
  /** Relative to the media directory; `null` until sync has downloaded it. */
  filePath: string | null;
  fileSize: number;
  fileSha256: string;
}

export interface Profile extends SyncedRecord {
  name: string;
  createdAt: Timestamp;
}

export interface Check extends SyncedRecord {
  profileId: string;
  title: string;
  checkedAt: Timestamp;
  notes: string;
  details: string;
}

export interface Media extends SyncedRecord, FileRecord {
  checkId: string;
  side: Side;
  type: MediaType;
  /** Relative to the media directory; `null` until the file is present. */
  thumbPath: string | null;
  width: number;
  height: number;
  durationMs: number | null;
  capturedAt: Timestamp;
  source: MediaSource;
  isMirrored: boolean;
  syncState: SyncState;
}

export interface Annotation extends SyncedRecord {
  mediaId: string;
  kind: AnnotationKind;
  /** `[x, y]` or `[x1, y1, x2, y2]`, normalized to 0–1 of the photo's size. */
  points: number[];
  /** `#RRGGBB`. */
  color: string;
  text: string | null;
  order: number;
}

/** Exactly one of `mediaId` and `checkId` is set. */
export interface VoiceNote extends SyncedRecord, FileRecord {
  mediaId: string | null;
  checkId: string | null;
  durationMs: number;
  createdAt: Timestamp;
}

/** A recording whose spool file has not been encoded yet. */
export interface PendingRecording {
  mediaId: string;
  checkId: string;
  side: Side;
  width: number;
  height: number;
  capturedAt: Timestamp;
}

export interface Device {
  /** The otoscope's MAC address. */
  id: string;
  model: string;
  firmware: string;
  ssid: string;
  lastSeen: Timestamp;
  compatible: boolean;
}

export interface Entitlement {
  productId: string;
  active: boolean;
  /** Always `null` on Android, where the store reports no expiry date. */
  expiresAt: Timestamp | null;
  lastVerified: Timestamp;
}
