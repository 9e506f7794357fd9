import { logHandledError } from '../../utils/logging';
import { convertPhoto } from './convertPhoto';
import { convertVideo } from './convertVideo';
import { ImportError, type ImportFailureReason } from './ImportError';
import { MAX_PHOTO_MEGABYTES, MAX_VIDEO_MEGABYTES } from './importLimits';
import { parseCaptureTime } from './readPhotoMetadata';
import type { PickedMedia } from '../../services/PhotoLibrary';
import type { Services } from '../../services/Services';
import type { Side } from '../../types/records';
import type { TaskOptions } from '../../types/tasks';
import type { MediaFiles } from '../library/MediaFiles';

const MAX_BYTES = {
  photo: MAX_PHOTO_MEGABYTES * 1e6,
  video: MAX_VIDEO_MEGABYTES * 1e6,
};

export interface ImportTarget {
  checkId: string;
  side: Side;
}

export interface ImportFailure {
  fileName: string;
  reason: ImportFailureReason;
}

export interface ImportResult {
  importedCount: number;
  failures: ImportFailure[];
}

type Dependencies = Pick<Services, 'fileStorage' | 'videoCodec'> & {
  mediaFiles: MediaFiles;
};

/** Attributes every error of `convert` to the file's content. */
async function runConversion<Result>(
  convert: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await convert();
  } catch (error) {
    throw error instanceof ImportError
      ? error
      : new ImportError('unreadable', String(error));
  }
}

/** Converts picked files and adds them to the library, one at a time. */
export class MediaImporter {
  constructor(private readonly dependencies: Dependencies) {}

  /**
   * A failed file does not stop the others, and aborting keeps the files that
   * are already imported. The picker's copies are always deleted.
   */
  async importFiles(
    files: PickedMedia[],
    target: ImportTarget,
    { signal, onProgress }: TaskOptions = {},
  ): Promise<ImportResult> {
    const result: ImportResult = { importedCount: 0, failures: [] };
    for (const [index, file] of files.entries()) {
      try {
        if (!signal?.aborted) {
          await this.importFile(file, target);
          result.importedCount += 1;
        }
      } catch (error) {
        logHandledError(error);
        const reason = error instanceof ImportError ? error.reason : 'notSaved';
        result.failures.push({ fileName: file.fileName, reason });
      }
      await this.deleteTemporaryFile(file.path);
      onProgress?.((index + 1) / files.length);
    }
    return result;
  }

  private async importFile(
    file: PickedMedia,
    target: ImportTarget,
  ): Promise<void> {
    const { fileStorage, mediaFiles, videoCodec } = this.dependencies;
    await this.checkFileSize(file);
    const fields = { ...target, source: 'import' as const };
    const pickerTime = parseCaptureTime(file.capturedAt);

    if (file.type === 'photo') {
      const sourceBytes = await fileStorage.readFile(file.path);
      const photo = await runConversion(() => convertPhoto(sourceBytes));
      const capturedAt = pickerTime ?? photo.capturedAt ?? undefined;
      await mediaFiles.addPhoto({ ...fields, bytes: photo.bytes, capturedAt });
      return;
    }
    const path = mediaFiles.createTemporaryPath('mp4');
    try {
      const video = await runConversion(() =>
        convertVideo(videoCodec, file.path, path),
      );
      const capturedAt = pickerTime ?? video.capturedAt ?? undefined;
      await mediaFiles.addVideo({ ...fields, path, capturedAt });
    } finally {
      await this.deleteTemporaryFile(path);
    }
  }

  private async checkFileSize({ path, type }: PickedMedia): Promise<void> {
    const { fileStorage } = this.dependencies;
    const fileSize = await fileStorage.getFileSize(path);
    if (fileSize === 0) {
      throw new ImportError('empty', 'fileSize must be positive, got 0');
    }
    if (fileSize > MAX_BYTES[type]) {
      throw new ImportError(
        'tooLarge',
        `fileSize must be at most ${MAX_BYTES[type]}, got ${fileSize}`,
      );
    }
    const freeBytes = await fileStorage.getFreeBytes();
    if (freeBytes !== null && freeBytes < fileSize) {
      throw new ImportError(
        'storageFull',
        `fileSize ${fileSize} exceeds freeBytes ${freeBytes}`,
      );
    }
  }

  private deleteTemporaryFile(path: string): Promise<void> {
    return this.dependencies.fileStorage
      .deletePath(path)
      .catch(logHandledError);
  }
}
