import type { TaskOptions } from '../types/tasks';

export interface ArchiveEntry {
  /** As stored in the archive, and therefore untrusted. */
  path: string;
  /** Uncompressed size in bytes. */
  size: number;
}

export interface CreateArchiveOptions extends TaskOptions {
  /** Absolute paths. Each file is stored at the root under its own name. */
  filePaths: string[];
  archivePath: string;
}

export interface ExtractArchiveOptions extends TaskOptions {
  archivePath: string;
  outputDirectory: string;
}

/** Streams zip files, so memory does not grow with their size. */
export interface Archive {
  createArchive(options: CreateArchiveOptions): Promise<void>;
  /** Lists file entries. Rejects when `archivePath` is not a readable zip. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  extractArchive(options: ExtractArchiveOptions): Promise<void>;
}
