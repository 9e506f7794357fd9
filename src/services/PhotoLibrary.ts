import type { MediaType, Timestamp } from '../types/records';

export interface PickedMedia {
  /** A temporary copy that the caller deletes. HEIC is already converted. */
  path: string;
  fileName: string;
  type: MediaType;
  /** The capture time that the picker reports, if any. */
  capturedAt: Timestamp | null;
}

export interface PhotoLibrary {
  /** Returns an empty list when the user cancels. */
  pickMedia(): Promise<PickedMedia[]>;
  /** The `photoLibraryAdd` permission must be granted. */
  saveMedia(path: string, type: MediaType): Promise<void>;
}
