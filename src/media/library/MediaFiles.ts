import pLimit from 'p-limit';
import { v4 as createUuid } from 'uuid';
import {
  getFileTable,
  RecordNotFoundError,
  type StoredFileKind,
} from '../../database/tables';
import { MAX_VOICE_NOTE_DURATION_MS } from '../../types/limits';
import { timestampSchema } from '../../types/schemas';
import { logHandledError } from '../../utils/logging';
import { createThumbnail } from '../images/createThumbnail';
import { getImageSize, withDecodedImage } from '../images/skiaImages';
import { getLibraryPath, LIBRARY_DIRECTORIES } from './libraryPaths';
import type { Database } from '../../database/Database';
import type { NewCheck } from '../../database/repositories/CheckRepository';
import type {
  IncomingFile,
  MediaFields,
  StoredFile,
} from '../../database/repositories/FileRepository';
import type { VoiceNoteOwner } from '../../database/repositories/VoiceNoteRepository';
import type { FileStorage } from '../../services/FileStorage';
import type { VideoCodec } from '../../services/VideoCodec';
import type {
  Media,
  MediaSource,
  MediaType,
  Side,
  Timestamp,
  VoiceNote,
} from '../../types/records';

const TEMPORARY_FILE_LIFETIME_MS = 24 * 60 * 60 * 1000;

export interface NewMedia {
  checkId: string;
  /** Creates the Check `checkId` with the media row, unless it exists. */
  newCheck?: NewCheck;
  side: Side;
  source: MediaSource;
  /** Defaults to the current time. */
  capturedAt?: Timestamp;
  isMirrored?: boolean;
}

export interface NewVideo extends NewMedia {
  /** A finished MP4, which is moved into the library. */
  path: string;
  /** The `mediaId` of the pending recording that this video replaces. */
  id?: string;
}

export interface NewVoiceNote {
  owner: VoiceNoteOwner;
  /** A finished M4A, which is moved into the library. */
  path: string;
  durationMs: number;
}

interface Dependencies {
  database: Database;
  fileStorage: FileStorage;
  videoCodec: Pick<VideoCodec, 'extractFrame' | 'readMetadata'>;
}

function describeMedia(
  media: NewMedia,
  content: Pick<MediaFields, 'type' | 'width' | 'height' | 'durationMs'>,
): { table: 'media'; fields: MediaFields; newCheck?: NewCheck } {
  const { checkId, side, source, isMirrored = false, newCheck } = media;
  const capturedAt = timestampSchema.parse(
    media.capturedAt ?? new Date().toISOString(),
  );
  return {
    table: 'media',
    fields: { checkId, side, source, isMirrored, capturedAt, ...content },
    newCheck: newCheck && {
      ...newCheck,
      checkedAt: newCheck.checkedAt ?? capturedAt,
    },
  };
}

/**
 * The only way that files enter and leave the library. Adding a file writes
 * an `incoming_file` row, renames the complete file into the library, then
 * replaces that row with the record. `recover` resumes from any step.
 */
export class MediaFiles {
  /** Keeps a purge from deleting a file that is being attached again. */
  private readonly existingRecordQueue = pLimit(1);

  constructor(private readonly dependencies: Dependencies) {}

  getPath(relativePath: string): string {
    return `${this.dependencies.fileStorage.mediaDirectory}/${relativePath}`;
  }

  getUri(relativePath: string): string {
    return this.dependencies.fileStorage.getFileUri(this.getPath(relativePath));
  }

  /** Returns an unused path, which `recover` deletes once it is a day old. */
  createTemporaryPath(extension: string): string {
    return `${this.temporaryDirectory}/${createUuid()}.${extension}`;
  }

  /** Stores `bytes`, an upright JPEG, unchanged. */
  async addPhoto(photo: NewMedia & { bytes: Uint8Array }): Promise<Media> {
    const { fileStorage, database } = this.dependencies;
    const { size, thumbnail } = withDecodedImage(photo.bytes, (image) => ({
      size: getImageSize(image),
      thumbnail: createThumbnail(image),
    }));
    const id = createUuid();
    const filePath = getLibraryPath('photo', id);
    const file = {
      id,
      filePath,
      sourcePath: this.getPath(`${filePath}.partial`),
      fileSize: photo.bytes.byteLength,
      ...describeMedia(photo, { type: 'photo', durationMs: null, ...size }),
    };
    await database.files.addIncoming(file);
    await fileStorage.writeFile(file.sourcePath, photo.bytes);
    await this.storeIncoming(file, thumbnail);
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
      ...describeMedia(video, {
        type: 'video',
        width,
        height,
        durationMs: Math.round(durationMs),
      }),
    };
    await database.files.addIncoming(file);
    await this.storeIncoming(file);
    return this.getStoredMedia(id);
  }

  async addVoiceNote({
    owner,
    path,
    durationMs,
  }: NewVoiceNote): Promise<VoiceNote> {
    const { fileStorage, database } = this.dependencies;
    const id = createUuid();
    const file: IncomingFile = {
      id,
      filePath: getLibraryPath('voiceNote', id),
      sourcePath: path,
      fileSize: await fileStorage.getFileSize(path),
      table: 'voice_note',
      fields: {
        mediaId: null,
        checkId: null,
        ...owner,
        durationMs: Math.min(
          Math.round(durationMs),
          MAX_VOICE_NOTE_DURATION_MS,
        ),
        createdAt: new Date().toISOString(),
      },
    };
    await database.files.addIncoming(file);
    await this.storeIncoming(file);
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
    const { database } = this.dependencies;
    await this.existingRecordQueue(async () => {
      const stored = await this.moveIntoLibrary(kind, id, path);
      await database.files.setFile(getFileTable(kind), id, stored);
    });
    await this.deleteObsoleteFiles();
  }

  /**
   * Moves verified files in, then calls `commit` to write their rows. If that
   * never succeeds, `recover` deletes the files.
   */
  restoreFiles(
    files: { kind: StoredFileKind; id: string; path: string }[],
    commit: (storedFilesById: Map<string, StoredFile>) => Promise<void>,
  ): Promise<void> {
    const reservations = files.flatMap(({ kind, id }) =>
      [getLibraryPath(kind, id), getLibraryPath('thumbnail', id)].map(
        (path) => ({ table: getFileTable(kind), id, path }),
      ),
    );
    return this.existingRecordQueue(async () => {
      await this.dependencies.database.backups.reservePaths(reservations);
      const storedFilesById = new Map<string, StoredFile>();
      for (const { kind, id, path } of files) {
        storedFilesById.set(id, await this.moveIntoLibrary(kind, id, path));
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
    const { fileStorage, database } = this.dependencies;
    const directories = LIBRARY_DIRECTORIES.map((directory) =>
      this.getPath(directory),
    );
    await Promise.all(
      [...directories, this.temporaryDirectory].map((path) =>
        fileStorage.createDirectory(path),
      ),
    );
    for (const file of await database.files.listIncoming()) {
      await this.resumeIncoming(file).catch(logHandledError);
    }
    await this.purgeExpired().catch(logHandledError);
    await this.writeMissingThumbnails().catch(logHandledError);
    await this.deleteOldTemporaryFiles().catch(logHandledError);
  }

  private get temporaryDirectory(): string {
    return `${this.dependencies.fileStorage.cacheDirectory}/temporary`;
  }

  private async moveIntoLibrary(
    kind: StoredFileKind,
    id: string,
    path: string,
  ): Promise<StoredFile> {
    const filePath = getLibraryPath(kind, id);
    await this.dependencies.fileStorage.moveFile(path, this.getPath(filePath));
    return kind === 'voiceNote'
      ? { filePath }
      : { filePath, thumbPath: await this.writeThumbnail(kind, id) };
  }

  private async getStoredMedia(id: string): Promise<Media> {
    const media = await this.dependencies.database.files.getMedia(id);
    if (!media) {
      throw new RecordNotFoundError('media', id);
    }
    return media;
  }

  /** A failed commit returns the file to its source, so a caller can retry. */
  private async storeIncoming(
    file: IncomingFile,
    thumbnail?: Uint8Array,
  ): Promise<void> {
    const { fileStorage } = this.dependencies;
    const libraryPath = this.getPath(file.filePath);
    await fileStorage.moveFile(file.sourcePath, libraryPath);
    try {
      await this.commitIncoming(file, thumbnail);
    } catch (error) {
      await fileStorage.moveFile(libraryPath, file.sourcePath);
      throw error;
    }
  }

  private async commitIncoming(
    file: IncomingFile,
    thumbnail?: Uint8Array,
  ): Promise<void> {
    const { fileStorage, database } = this.dependencies;
    const { id, filePath } = file;
    const [fileSha256, thumbPath] = await Promise.all([
      fileStorage.computeSha256(this.getPath(filePath)),
      file.table === 'media'
        ? this.writeThumbnail(file.fields.type, id, thumbnail)
        : undefined,
    ]);
    await database.files.commitIncoming(file, {
      filePath,
      fileSha256,
      thumbPath,
    });
  }

  private async resumeIncoming(file: IncomingFile): Promise<void> {
    const { fileStorage, database } = this.dependencies;
    const isComplete = async (path: string): Promise<boolean> =>
      (await fileStorage.hasFile(path)) &&
      (await fileStorage.getFileSize(path)) === file.fileSize;
    if (await isComplete(file.sourcePath)) {
      await this.storeIncoming(file);
    } else if (await isComplete(this.getPath(file.filePath))) {
      await this.commitIncoming(file);
    } else {
      await fileStorage.deletePath(file.sourcePath);
      await database.files.removeIncoming(file.id);
    }
  }

  /** Returns `null` on failure, because a capture outranks its thumbnail. */
  private async writeThumbnail(
    type: MediaType,
    id: string,
    thumbnail?: Uint8Array,
  ): Promise<string | null> {
    const thumbPath = getLibraryPath('thumbnail', id);
    try {
      const bytes =
        thumbnail ??
        withDecodedImage(await this.readStillImage(type, id), createThumbnail);
      await this.dependencies.fileStorage.writeFile(
        this.getPath(thumbPath),
        bytes,
      );
      return thumbPath;
    } catch (error) {
      logHandledError(error);
      return null;
    }
  }

  private readStillImage(type: MediaType, id: string): Promise<Uint8Array> {
    const { fileStorage, videoCodec } = this.dependencies;
    const path = this.getPath(getLibraryPath(type, id));
    return type === 'photo'
      ? fileStorage.readFile(path)
      : videoCodec.extractFrame({ videoPath: path, timeMs: 0 });
  }

  private async writeMissingThumbnails(): Promise<void> {
    const { files } = this.dependencies.database;
    for (const { type, id } of await files.listMediaWithoutThumbnail()) {
      const thumbPath = await this.writeThumbnail(type, id);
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

  private async deleteOldTemporaryFiles(): Promise<void> {
    const { fileStorage } = this.dependencies;
    for (const entry of await fileStorage.listDirectory(
      this.temporaryDirectory,
    )) {
      if (entry.modifiedAtMs < Date.now() - TEMPORARY_FILE_LIFETIME_MS) {
        await fileStorage.deletePath(
          `${this.temporaryDirectory}/${entry.name}`,
        );
      }
    }
  }
}
