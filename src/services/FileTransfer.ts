export interface FileTransferOptions {
  url: string;
  headers: Record<string, string>;
  path: string;
  /** Aborting rejects the transfer. */
  signal: AbortSignal;
  onProgress: (transferredBytes: number) => void;
}

export interface FileTransferResponse {
  status: number;
  /** The response text of an upload; empty for a download. */
  body: string;
}

/** Streams files. Any HTTP status resolves; a network failure rejects. */
export interface FileTransfer {
  /** Sends the file at `path` as the raw body of a PUT request. */
  uploadFile(options: FileTransferOptions): Promise<FileTransferResponse>;
  /** Writes the body to `path`, which may be partial unless `status` is 200. */
  downloadFile(options: FileTransferOptions): Promise<FileTransferResponse>;
}
