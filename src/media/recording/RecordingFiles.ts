import { encodeSpool, type EncodeSpoolOptions } from './encodeSpool';
import type { Database } from '../../database/Database';
import type { NewCheck } from '../../database/repositories/CheckRepository';
import type { Services } from '../../services/Services';
import type { PendingRecording } from '../../types/records';
import type { MediaFiles } from '../library/MediaFiles';

const RECORDINGS_DIRECTORY = 'recordings';

export interface RecordingFilesDependencies extends Pick<
  Services,
  'fileStorage' | 'videoCodec'
> {
  database: Database;
  mediaFiles: MediaFiles;
}

/** The picture on a pending recording's tile, relative to the media directory. */
export function getPosterPath(mediaId: string): string {
  return `${RECORDINGS_DIRECTORY}/${mediaId}/poster.jpg`;
}

/**
 * A pending recording's row, spool and poster. The spool is created after the
 * row and deleted after it, so a directory without a row is safe to delete.
 */
export class RecordingFiles {
  constructor(private readonly dependencies: RecordingFilesDependencies) {}

  getSpoolPath(mediaId: string): string {
    return `${this.getDirectory(mediaId)}/frames.spool`;
  }

  async create(
    recording: PendingRecording,
    poster: Uint8Array,
    newCheck?: NewCheck,
  ): Promise<void> {
    const { fileStorage, mediaFiles, database } = this.dependencies;
    await fileStorage.createDirectory(this.getDirectory(recording.mediaId));
    await fileStorage.writeFile(
      mediaFiles.getPath(getPosterPath(recording.mediaId)),
      poster,
    );
    await database.pendingRecordings.create(recording, newCheck);
  }

  /** Replaces the recording with a video. Returns false if it had no frame. */
  async encode(
    { mediaId, width, height, checkId, side, capturedAt }: PendingRecording,
    onProgress: EncodeSpoolOptions['onProgress'],
  ): Promise<boolean> {
    const { mediaFiles, fileStorage } = this.dependencies;
    const outputPath = mediaFiles.createTemporaryPath('mp4');
    const video = await encodeSpool(this.dependencies, {
      spoolPath: this.getSpoolPath(mediaId),
      outputPath,
      width,
      height,
      onProgress,
    });
    if (!video) {
      await this.discard(mediaId);
      return false;
    }
    await mediaFiles.addVideo({
      id: mediaId,
      path: outputPath,
      source: 'live',
      checkId,
      side,
      capturedAt,
      isMirrored: video.isMirrored,
    });
    await fileStorage.deletePath(this.getDirectory(mediaId));
    return true;
  }

  async discard(mediaId: string): Promise<void> {
    await this.dependencies.database.pendingRecordings.remove(mediaId);
    await this.dependencies.fileStorage.deletePath(this.getDirectory(mediaId));
  }

  /** Deletes the directories that have no row, unless `isInUse` names them. */
  async deleteLeftovers(isInUse: (mediaId: string) => boolean): Promise<void> {
    const { fileStorage, mediaFiles, database } = this.dependencies;
    const directory = mediaFiles.getPath(RECORDINGS_DIRECTORY);
    await fileStorage.createDirectory(directory);
    for (const { name } of await fileStorage.listDirectory(directory)) {
      if (!isInUse(name) && !(await database.pendingRecordings.get(name))) {
        await fileStorage.deletePath(this.getDirectory(name));
      }
    }
  }

  private getDirectory(mediaId: string): string {
    return this.dependencies.mediaFiles.getPath(
      `${RECORDINGS_DIRECTORY}/${mediaId}`,
    );
  }
}
