import type { OutgoingFile } from './ShareSheet';

export interface PickedDocument {
  /** A temporary copy that the caller deletes. */
  path: string;
  fileName: string;
}

export interface DocumentPicker {
  /** Returns `null` when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Asks for a location in Files and copies `files` there. */
  saveDocuments(files: OutgoingFile[]): Promise<'saved' | 'cancelled'>;
}
