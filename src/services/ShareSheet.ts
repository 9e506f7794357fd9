export interface OutgoingFile {
  /** In the cache directory. Its last component is the name that users see. */
  path: string;
  mimeType: string;
}

export interface ShareSheet {
  /** Resolves on cancel too. The receiving app may read the files later. */
  shareFiles(files: OutgoingFile[]): Promise<void>;
}
