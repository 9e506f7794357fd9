import pLimit from 'p-limit';
import { v4 as createUuid } from 'uuid';
import {
  getFileTable,
  RecordNotFoundError,
  type StoredFileKind,
} from '../../database/tables';
import { logHandledError } from '../../utils/logging';
import { createThumbnail } from './createThumbnail';
import { IncomingFileJournal } from './IncomingFileJournal';
import { LibraryDirectory } from './LibraryDirectory';
import { getLibraryPath, listLibraryPaths } from './libraryPaths';
import {
  describeMedia,
  describeVoiceNote,
  type NewMedia,
  type NewVideo,
  type NewVoiceNote,
} from './newFiles';
import type { Database } from '../../database/Database';
import type { StoredFile } from '../../database/repositories/FileRepository';
import type { FileStorage } from '../../services/FileStorage';
import type { SystemControls } from '../../services/SystemControls';
import type { VideoCodec } from '../../services/VideoCodec';
import type { Media, VoiceNote } from '../../types/records';
import type { Unsubscribe } from '../../types/tasks';

interface Dependencies {
  database: Database;
  fileStorage: FileStorage;
  videoCodec: Pick<VideoCodec, 'extractFrame' | 'readMetadata'>;
}

interface VerifiedFile {
  kind: StoredFileKind;
  id: string;
  path: string;
}

/** The only way that files enter and leave the library. */
export class MediaFiles {
  /** Keeps a purge from deleting a file that is being attached again. */
  private readonly existingRecordQueue = pLimit(1);
  private readonly directory: LibraryDirectory;
  private readonly journal: IncomingFileJournal;

  constructor(private readonly dependencies: Dependencies) {
    const { database, fileStorage, videoCodec } = dependencies;
    this.directory = new LibraryDirectory(fileStorage, videoCodec);
    this.journal = new IncomingFileJournal(
      database.files,
      fileStorage,
      this.directory,
    );
  }

  getPath(relativePath: string): string {
    return this.directory.getPath(relativePath);
  }

  getUri(relativePath: string): string {
    return this.dependencies.fileStorage.getFileUri(this.getPath(relativePath));
  }

  /** Returns an unused path, which `recover` deletes once it is a day old. */
  createTemporaryPath(extension: string): string {
    return this.directory.createTemporaryPath(extension);
  }

  /** Stores `bytes`, an upright JPEG, unchanged. */
  async addPhoto(photo: NewMedia & { bytes: Uint8Array }): Promise<Media> {
    const { thumbnail, originalSize } = createThumbnail(photo.bytes);
    const id = createUuid();
    const file = {
      id,
      filePath: getLibraryPath('photo', id),
      fileSize: photo.bytes.byteLength,
      ...describeMedia(photo, {
        type: 'photo',
        durationMs: null,
        ...originalSize,
      }),
    };
    await this.journal.storeFile(file, { bytes: photo.bytes, thumbnail });
    return this.getStoredMedia(id);
  }

  /** Repeating a call with the same `id` returns the stored video. */
  async addVideo(video: NewVideo): Promise<Media> {
    const { fileStorage, videoCodec, database } = this.dependencies;
    const { path, id = createUuid() } = video;
    const existing = await database.files.getMedia(id);
    if (existing) {
      await fileStorage.deletePath(path);
      return existing;
    }
    const { width, height, durationMs } = await videoCodec.readMetadata(path);
    const file = {
      id,
      filePath: getLibraryPath('video', id),
      sourcePath: path,
      fileSize: await fileStorage.getFileSize(path),
      isRecording: video.id !== undefined,
      ...describeMedia(video, {
        type: 'video',
        width,
        height,
        durationMs: Math.round(durationMs),
      }),
    };
    await this.journal.storeFile(file);
    // The video is obsolete already if its Check was purged during encoding.
    await this.deleteObsoleteFiles().catch(logHandledError);
    return this.getStoredMedia(id);
  }

  async addVoiceNote(recording: NewVoiceNote): Promise<VoiceNote> {
    const { fileStorage, database } = this.dependencies;
    const id = createUuid();
    await this.journal.storeFile({
      id,
      filePath: getLibraryPath('voiceNote', id),
      sourcePath: recording.path,
      fileSize: await fileStorage.getFileSize(recording.path),
      ...describeVoiceNote(recording),
    });
    const voiceNote = await database.files.getVoiceNote(id);
    if (!voiceNote) {
      throw new RecordNotFoundError('voice_note', id);
    }
    return voiceNote;
  }

  /** Moves the verified file at `path` into an existing record that lacks it. */
  async attachFile(
    kind: StoredFileKind,
    id: string,
    path: string,
  ): Promise<void> {
    const { files } = this.dependencies.database;
    await this.existingRecordQueue(async () => {
      await this.reservePaths([{ kind, id, path }]);
      const stored = await this.directory.moveIntoLibrary(kind, id, path);
      await files.setFile(getFileTable(kind), id, stored);
    });
    await this.deleteObsoleteFiles();
  }

  /**
   * Moves verified files in, then calls `commit` to write their rows. If that
   * never succeeds, `recover` deletes the files.
   */
  restoreFiles(
    files: VerifiedFile[],
    commit: (storedFilesById: Map<string, StoredFile>) => Promise<void>,
  ): Promise<void> {
    return this.existingRecordQueue(async () => {
      await this.reservePaths(files);
      const storedFilesById = new Map<string, StoredFile>();
      for (const { kind, id, path } of files) {
        storedFilesById.set(
          id,
          await this.directory.moveIntoLibrary(kind, id, path),
        );
      }
      await commit(storedFilesById);
    });
  }

  /** Permanently removes the files and text of these deletions. */
  async deleteNow(deletionIds: string[]): Promise<void> {
    await this.dependencies.database.deletions.purge(deletionIds);
    await this.deleteObsoleteFiles();
  }

  /** Permanently removes what has been deleted for the retention period. */
  async purgeExpired(): Promise<void> {
    await this.dependencies.database.deletions.purgeExpired();
    await this.deleteObsoleteFiles();
  }

  /**
   * Runs at launch, before any file is added. A step that fails is repeated at
   * the next launch and does not prevent the app from opening.
   */
  async recover(): Promise<void> {
    await this.directory.createDirectories();
    await this.journal.resumeAll();
    await this.purgeExpired().catch(logHandledError);
    await this.writeMissingThumbnails().catch(logHandledError);
    await this.directory.deleteOldTemporaryFiles().catch(logHandledError);
  }

  /** Covers a long stay in the background, where the cache may be emptied. */
  maintainOnForeground(systemControls: SystemControls): Unsubscribe {
    return systemControls.addForegroundListener((isForeground) => {
      if (isForeground) {
        this.directory.createDirectories().catch(logHandledError);
        this.purgeExpired().catch(logHandledError);
      }
    });
  }

  private reservePaths(files: VerifiedFile[]): Promise<void> {
    return this.dependencies.database.files.reservePaths(
      files.flatMap(({ kind, id }) =>
        listLibraryPaths(kind, id).map((path) => ({
          table: getFileTable(kind),
          id,
          path,
        })),
      ),
    );
  }

  private async getStoredMedia(id: string): Promise<Media> {
    const media = await this.dependencies.database.files.getMedia(id);
    if (!media) {
      throw new RecordNotFoundError('media', id);
    }
    return media;
  }

  private async writeMissingThumbnails(): Promise<void> {
    const { files } = this.dependencies.database;
    for (const { type, id } of await files.listMediaWithoutThumbnail()) {
      const thumbPath = await this.directory.writeThumbnail(type, id);
      await files.setFile('media', id, {
        filePath: getLibraryPath(type, id),
        thumbPath,
      });
    }
  }

  private deleteObsoleteFiles(): Promise<void> {
    const { fileStorage, database } = this.dependencies;
    return this.existingRecordQueue(async () => {
      const paths = await database.files.listObsoletePaths();
      for (const path of paths) {
        await fileStorage.deletePath(this.getPath(path));
      }
      await database.files.removeObsoletePaths(paths);
    });
  }
}
