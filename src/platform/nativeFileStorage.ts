import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  hash,
  mkdir,
  readDir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { getFreeDiskStorage } from 'react-native-device-info';
import { NitroModules } from 'react-native-nitro-modules';
import { convertPathToUri, convertToArrayBuffer } from './conversions';
import type { BinaryFileSystem } from '../../modules/otolog-native/src/BinaryFileSystem.nitro';
import type { FileStorage } from '../services/FileStorage';

async function getFileSize(path: string): Promise<number> {
  return (await stat(path)).size;
}

async function deletePath(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
  }
}

export function createNativeFileStorage(): FileStorage {
  const files =
    NitroModules.createHybridObject<BinaryFileSystem>('BinaryFileSystem');

  async function readRange(
    path: string,
    offset: number,
    length: number,
  ): Promise<Uint8Array> {
    return new Uint8Array(await files.readRange(path, offset, length));
  }

  return {
    mediaDirectory: `${DocumentDirectoryPath}/media`,
    cacheDirectory: CachesDirectoryPath,

    // Android excludes everything from backups in the manifest.
    createDirectory: (path) =>
      mkdir(path, { NSURLIsExcludedFromBackupKey: true }),

    async listDirectory(path) {
      const entries = await readDir(path);
      return entries.map((entry) => ({
        name: entry.name,
        isDirectory: entry.isDirectory(),
        size: entry.size,
        modifiedAtMs: entry.mtime?.getTime() ?? 0,
      }));
    },

    hasFile: exists,
    getFileSize,
    readFile: async (path) => readRange(path, 0, await getFileSize(path)),
    readRange,
    writeFile: (path, bytes) =>
      files.writeFile(path, convertToArrayBuffer(bytes)),
    appendFile: (path, bytes) =>
      files.appendFile(path, convertToArrayBuffer(bytes)),

    async copyFile(sourcePath, destinationPath) {
      // iOS refuses to replace an existing file.
      await deletePath(destinationPath);
      await copyFile(sourcePath, destinationPath);
    },

    moveFile: (sourcePath, destinationPath) =>
      files.moveFile(sourcePath, destinationPath),
    deletePath,
    computeSha256: (path) => hash(path, 'sha256'),

    async getFreeBytes() {
      // The library reports a failure as 0 or -1.
      const freeBytes = await getFreeDiskStorage('important');
      return freeBytes > 0 ? freeBytes : null;
    },

    getFileUri: convertPathToUri,
  };
}
