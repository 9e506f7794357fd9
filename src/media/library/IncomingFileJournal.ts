import { logHandledError } from '../../utils/logging';
import type { LibraryDirectory } from './LibraryDirectory';
import type {
  FileRepository,
  IncomingFile,
} from '../../database/repositories/FileRepository';
import type { FileStorage } from '../../services/FileStorage';

/**
 * Stores a new file in three steps: an `incoming_file` row, a rename of the
 * complete file into the library, and the record in place of that row.
 */
export class IncomingFileJournal {
  constructor(
    private readonly repository: FileRepository,
    private readonly fileStorage: FileStorage,
    private readonly directory: LibraryDirectory,
  ) {}

  /** With `content`, first writes its bytes to `file.sourcePath`. */
  async store(
    file: IncomingFile,
    content?: { bytes: Uint8Array; thumbnail: Uint8Array },
  ): Promise<void> {
    await this.repository.addIncoming(file);
    if (content) {
      await this.fileStorage.writeFile(file.sourcePath, content.bytes);
    }
    await this.moveAndCommit(file, content?.thumbnail);
  }

  /** Finishes each interrupted entry whose file is whole, and clears the rest. */
  async resumeAll(): Promise<void> {
    for (const file of await this.repository.listIncoming()) {
      await this.resume(file).catch(logHandledError);
    }
  }

  private async resume(file: IncomingFile): Promise<void> {
    const { fileStorage } = this;
    const isComplete = async (path: string): Promise<boolean> =>
      (await fileStorage.hasFile(path)) &&
      (await fileStorage.getFileSize(path)) === file.fileSize;
    if (await isComplete(file.sourcePath)) {
      await this.moveAndCommit(file);
    } else if (await isComplete(this.directory.getPath(file.filePath))) {
      await this.commit(file);
    } else {
      await fileStorage.deletePath(file.sourcePath);
      await this.repository.removeIncoming(file.id);
    }
  }

  /** A failed commit returns the file to its source, so a caller can retry. */
  private async moveAndCommit(
    file: IncomingFile,
    thumbnail?: Uint8Array,
  ): Promise<void> {
    const libraryPath = this.directory.getPath(file.filePath);
    await this.fileStorage.moveFile(file.sourcePath, libraryPath);
    try {
      await this.commit(file, thumbnail);
    } catch (error) {
      await this.fileStorage.moveFile(libraryPath, file.sourcePath);
      throw error;
    }
  }

  private async commit(
    file: IncomingFile,
    thumbnail?: Uint8Array,
  ): Promise<void> {
    const { id, filePath } = file;
    const [fileSha256, thumbPath] = await Promise.all([
      this.fileStorage.computeSha256(this.directory.getPath(filePath)),
      file.table === 'media'
        ? this.directory.writeThumbnail(file.fields.type, id, thumbnail)
        : undefined,
    ]);
    await this.repository.commitIncoming(file, {
      filePath,
      fileSha256,
      thumbPath,
    });
  }
}
