import { v4 as createUuid } from 'uuid';
import { logHandledError } from '../../utils/logging';
import { createThumbnail } from './createThumbnail';
import { getLibraryPath, LIBRARY_DIRECTORIES } from './libraryPaths';
import type { StoredFile } from '../../database/repositories/FileRepository';
import type { StoredFileKind } from '../../database/tables';
import type { FileStorage } from '../../services/FileStorage';
import type { VideoCodec } from '../../services/VideoCodec';
import type { MediaType } from '../../types/records';

const TEMPORARY_FILE_LIFETIME_MS = 24 * 60 * 60 * 1000;

/** The library's directories and thumbnails. It writes no database row. */
export class LibraryDirectory {
  private readonly temporaryDirectory: string;

  constructor(
    private readonly fileStorage: FileStorage,
    private readonly videoCodec: Pick<VideoCodec, 'extractFrame'>,
  ) {
    this.temporaryDirectory = `${fileStorage.cacheDirectory}/temporary`;
  }

  getPath(relativePath: string): string {
    return `${this.fileStorage.mediaDirectory}/${relativePath}`;
  }

  createTemporaryPath(extension: string): string {
    return `${this.temporaryDirectory}/${createUuid()}.${extension}`;
  }

  async createDirectories(): Promise<void> {
    const paths = LIBRARY_DIRECTORIES.map((name) => this.getPath(name));
    await Promise.all(
      [...paths, this.temporaryDirectory].map((path) =>
        this.fileStorage.createDirectory(path),
      ),
    );
  }

  /** Renames the file at `path` into the library and writes its thumbnail. */
  async moveIntoLibrary(
    kind: StoredFileKind,
    id: string,
    path: string,
  ): Promise<StoredFile> {
    const filePath = getLibraryPath(kind, id);
    await this.fileStorage.moveFile(path, this.getPath(filePath));
    return kind === 'voiceNote'
      ? { filePath }
      : { filePath, thumbPath: await this.writeThumbnail(kind, id) };
  }

  /** Returns `null` on failure, so that the capture is still saved. */
  async writeThumbnail(
    type: MediaType,
    id: string,
    thumbnail?: Uint8Array,
  ): Promise<string | null> {
    const thumbPath = getLibraryPath('thumbnail', id);
    try {
      const bytes =
        thumbnail ??
        createThumbnail(await this.readStillImage(type, id)).thumbnail;
      await this.fileStorage.writeFile(this.getPath(thumbPath), bytes);
      return thumbPath;
    } catch (error) {
      logHandledError(error);
      return null;
    }
  }

  async deleteOldTemporaryFiles(): Promise<void> {
    const { fileStorage, temporaryDirectory } = this;
    for (const entry of await fileStorage.listDirectory(temporaryDirectory)) {
      if (entry.modifiedAtMs < Date.now() - TEMPORARY_FILE_LIFETIME_MS) {
        await fileStorage.deletePath(`${temporaryDirectory}/${entry.name}`);
      }
    }
  }

  private readStillImage(type: MediaType, id: string): Promise<Uint8Array> {
    const path = this.getPath(getLibraryPath(type, id));
    return type === 'photo'
      ? this.fileStorage.readFile(path)
      : this.videoCodec.extractFrame({ videoPath: path, timeMs: 0 });
  }
}
