import { throwIfCancelled } from '../../utils/cancellation';
import { makeFileNamesUnique } from './fileNames';
import type { ExportFile } from './ExportFile';
import type { FileStorage } from '../../services/FileStorage';
import type { OutgoingFile } from '../../services/ShareSheet';
import type { TaskOptions } from '../../types/tasks';
import type { MediaFiles } from '../library/MediaFiles';

export interface StagedFiles {
  /** Deleted by a launch a day later, unless the caller deletes it first. */
  directoryPath: string;
  files: OutgoingFile[];
}

/** Copies `files` into the cache under unique names. A failure leaves none. */
export async function stageFiles(
  dependencies: { fileStorage: FileStorage; mediaFiles: MediaFiles },
  files: ExportFile[],
  { signal, onProgress }: TaskOptions = {},
): Promise<StagedFiles> {
  const { fileStorage, mediaFiles } = dependencies;
  const directoryPath = mediaFiles.createTemporaryPath('export');
  const fileNames = makeFileNamesUnique(files.map((file) => file.fileName));
  const stagedFiles: OutgoingFile[] = [];
  try {
    await fileStorage.createDirectory(directoryPath);
    for (const [index, file] of files.entries()) {
      const path = `${directoryPath}/${fileNames[index]}`;
      if ('sourcePath' in file) {
        await fileStorage.copyFile(file.sourcePath, path);
      } else {
        await fileStorage.writeFile(path, await file.createBytes());
      }
      throwIfCancelled(signal);
      stagedFiles.push({ path, mimeType: file.mimeType });
      onProgress?.(stagedFiles.length / files.length);
    }
  } catch (error) {
    await fileStorage.deletePath(directoryPath);
    throw error;
  }
  return { directoryPath, files: stagedFiles };
}
