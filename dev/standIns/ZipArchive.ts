import {
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js';
import { throwIfCancelled } from '../../src/utils/cancellation';
import { getFileName, getParentPath } from './MemoryFileStorage';
import type {
  Archive,
  ArchiveEntry,
  CreateArchiveOptions,
  ExtractArchiveOptions,
} from '../../src/services/Archive';
import type { FileStorage } from '../../src/services/FileStorage';
import type { FileEntry, ZipReaderGetEntriesOptions } from '@zip.js/zip.js';

/** Level 0 stores the files, since media is compressed already. */
const ZIP_OPTIONS = { level: 0, useWebWorkers: false };

export class ZipArchive implements Archive {
  constructor(private readonly fileStorage: FileStorage) {}

  async createArchive(options: CreateArchiveOptions): Promise<void> {
    const { filePaths, archivePath, signal, onProgress } = options;
    const writer = new ZipWriter(new Uint8ArrayWriter(), ZIP_OPTIONS);
    for (const [index, path] of filePaths.entries()) {
      const bytes = await this.fileStorage.readFile(path);
      await writer.add(getFileName(path), new Uint8ArrayReader(bytes));
      onProgress?.((index + 1) / filePaths.length);
      throwIfCancelled(signal);
    }
    await this.fileStorage.writeFile(archivePath, await writer.close());
  }

  async listEntries(archivePath: string): Promise<ArchiveEntry[]> {
    // Lists unsafe paths as they are stored; extraction still refuses them.
    const entries = await this.readEntries(archivePath, {
      filenameValidation: 'tolerant',
    });
    return entries.map((entry) => ({
      path: entry.filename,
      size: entry.uncompressedSize,
    }));
  }

  async extractArchive(options: ExtractArchiveOptions): Promise<void> {
    const { archivePath, outputDirectory, signal, onProgress } = options;
    const entries = await this.readEntries(archivePath);
    for (const [index, entry] of entries.entries()) {
      const path = `${outputDirectory}/${entry.filename}`;
      const bytes = await entry.getData(new Uint8ArrayWriter(), {
        checkSignature: true,
      });
      await this.fileStorage.createDirectory(getParentPath(path));
      await this.fileStorage.writeFile(path, bytes);
      onProgress?.((index + 1) / entries.length);
      throwIfCancelled(signal);
    }
  }

  private async readEntries(
    archivePath: string,
    options?: ZipReaderGetEntriesOptions,
  ): Promise<FileEntry[]> {
    const bytes = await this.fileStorage.readFile(archivePath);
    const reader = new ZipReader(new Uint8ArrayReader(bytes), ZIP_OPTIONS);
    return (await reader.getEntries(options)).filter(
      (entry) => !entry.directory,
    );
  }
}
