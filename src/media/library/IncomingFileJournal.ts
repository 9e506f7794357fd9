import { logHandledError } from '../../utils/logging';
import type { LibraryDirectory } from './LibraryDirectory';
import type { FileRepository } from '../../database/repositories/FileRepository';
import type { IncomingFile } from '../../database/repositories/insertIncomingRecord';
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

  /** With `content`, first writes its bytes under a temporary name. */
  async storeFile(
    file: IncomingFile,
    content?: { bytes: Uint8Array; thumbnail: Uint8Array },
  ): Promise<void> {
    await this.repository.addIncoming(file);
    if (content) {
      await this.fileStorage.writeFile(this.getSourcePath(file), content.bytes);
    }
    await this.moveAndCommit(file, content?.thumbnail);
  }

  /** Finishes each interrupted entry with a complete file; removes the rest. */
  async resumeAll(): Promise<void> {
    for (const file of await this.repository.listIncoming()) {
      await this.resumeEntry(file).catch(logHandledError);
    }
  }

  /** The default is not stored, because iOS can move the media directory. */
  private getSourcePath({ sourcePath, filePath }: IncomingFile): string {
    return sourcePath ?? this.directory.getPath(`${filePath}.partial`);
  }

  private async resumeEntry(file: IncomingFile): Promise<void> {
    const { fileStorage } = this;
    const isComplete = async (path: string): Promise<boolean> =>
      (await fileStorage.hasFile(path)) &&
      (await fileStorage.getFileSize(path)) === file.fileSize;
    if (await isComplete(this.getSourcePath(file))) {
      await this.moveAndCommit(file);
    } else if (await isComplete(this.directory.getPath(file.filePath))) {
      await this.commitRecord(file);
    } else {
      await fileStorage.deletePath(this.getSourcePath(file));
      await this.repository.removeIncoming(file.id);
    }
  }

  /** A failed commit returns the file to its source, so a caller can retry. */
  private async moveAndCommit(
    file: IncomingFile,
    thumbnail?: Uint8Array,
  ): Promise<void> {
    const libraryPath = this.directory.getPath(file.filePath);
    await this.fileStorage.moveFile(this.getSourcePath(file), libraryPath);
    try {
      await this.commitRecord(file, thumbnail);
    } catch (error) {
      await this.fileStorage.moveFile(libraryPath, this.getSourcePath(file));
      throw error;
    }
  }

  private async commitRecord(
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
