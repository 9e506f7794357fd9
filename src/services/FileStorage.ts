export interface FileEntry {
  name: string;
  isDirectory: boolean;
  size: number;
  modifiedAtMs: number;
}

/** The app's private files. Every path is absolute and has no URL scheme. */
export interface FileStorage {
  /** Holds the library; excluded from the phone's automatic backups. */
  readonly mediaDirectory: string;
  /** Holds temporary files; the system may empty it. */
  readonly cacheDirectory: string;
  /** Creates missing parents too; an existing directory is not an error. */
  createDirectory(path: string): Promise<void>;
  /** Lists direct children. Rejects when `path` is missing. */
  listDirectory(path: string): Promise<FileEntry[]>;
  hasFile(path: string): Promise<boolean>;
  getFileSize(path: string): Promise<number>;
  readFile(path: string): Promise<Uint8Array>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Replaces the file and resolves once the bytes are durable. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file when it is missing. */
  appendFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Replaces `destinationPath`. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Replaces `destinationPath` atomically. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory tree; a missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Returns the SHA-256 as lowercase hexadecimal, streaming the file. */
  computeSha256(path: string): Promise<string>;
  /** Returns `null` when the system cannot tell. */
  getFreeBytes(): Promise<number | null>;
  /** Returns a URI that `Image` and `Video` can load. */
  getFileUri(path: string): string;
}
