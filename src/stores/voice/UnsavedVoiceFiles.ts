import { v4 as createUuid } from 'uuid';
import type { NewVoiceNote } from '../../media/library/newFiles';
import type { FileStorage } from '../../services/FileStorage';

const FILE_NAME_PATTERN = /^(check|media)_([\w-]{36})_(\d+)_[\w-]{36}\.m4a$/;

/**
 * Holds voice notes that the database has not accepted, outside the cache. The
 * owner and the duration are in the file name, because a rename still succeeds
 * when storage is full.
 */
export class UnsavedVoiceFiles {
  private readonly directoryPath: string;

  constructor(private readonly fileStorage: FileStorage) {
    this.directoryPath = `${fileStorage.mediaDirectory}/unsaved-voice-notes`;
  }

  /** Also creates the directory that `add` needs. */
  async list(): Promise<NewVoiceNote[]> {
    await this.fileStorage.createDirectory(this.directoryPath);
    const entries = await this.fileStorage.listDirectory(this.directoryPath);
    return entries.flatMap(({ name }) => {
      const match = FILE_NAME_PATTERN.exec(name);
      if (!match) {
        return [];
      }
      const [, ownerType, id, durationMs] = match;
      return {
        owner: ownerType === 'check' ? { checkId: id } : { mediaId: id },
        durationMs: Number(durationMs),
        path: `${this.directoryPath}/${name}`,
      };
    });
  }

  /** Moves the file in, and returns its new path. */
  async add({ owner, durationMs, path }: NewVoiceNote): Promise<string> {
    const ownerName =
      'checkId' in owner ? `check_${owner.checkId}` : `media_${owner.mediaId}`;
    const newPath = `${this.directoryPath}/${ownerName}_${Math.round(durationMs)}_${createUuid()}.m4a`;
    await this.fileStorage.moveFile(path, newPath);
    return newPath;
  }
}
