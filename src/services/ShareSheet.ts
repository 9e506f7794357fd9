export interface OutgoingFile {
  /** In the cache directory. Its last component is the name that users see. */
  path: string;
  mimeType: string;
}

export interface ShareSheet {
  /** `shared` means that a target was chosen, which may read the files later. */
  shareFiles(files: OutgoingFile[]): Promise<'shared' | 'cancelled'>;
}
