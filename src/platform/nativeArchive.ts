import pLimit from 'p-limit';
import {
  BEST_SPEED,
  listContents,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';
import { throwIfCancelled } from '../utils/cancellation';
import type { Archive } from '../services/Archive';
import type { FileStorage } from '../services/FileStorage';
import type { TaskOptions } from '../types/tasks';

export function createNativeArchive(
  fileStorage: Pick<FileStorage, 'deletePath'>,
): Archive {
  // The library's progress events and cancellation are global.
  const runExclusively = pLimit(1);

  function runTask(
    outputPath: string,
    { signal, onProgress }: TaskOptions,
    task: () => Promise<unknown>,
  ): Promise<void> {
    return runExclusively(async () => {
      const subscription = subscribe(({ progress }) => onProgress?.(progress));
      try {
        await task();
      } catch (error) {
        await fileStorage.deletePath(outputPath);
        throwIfCancelled(signal);
        throw error;
      } finally {
        subscription.remove();
      }
    });
  }

  return {
    createArchive: ({ filePaths, archivePath, ...options }) =>
      runTask(archivePath, options, async () => {
        // On Android the library would add to an existing archive.
        await fileStorage.deletePath(archivePath);
        await zip(filePaths, archivePath, {
          compressionLevel: BEST_SPEED,
          signal: options.signal,
        });
      }),

    async listEntries(archivePath) {
      const entries = await listContents(archivePath);
      return entries
        .filter((entry) => !entry.isDirectory)
        .map(({ path, size }) => ({ path, size }));
    },

    extractArchive: ({ archivePath, outputDirectory, ...options }) =>
      runTask(outputDirectory, options, () =>
        unzip(archivePath, outputDirectory, { signal: options.signal }),
      ),
  };
}
