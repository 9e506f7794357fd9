import { FileFaults } from './FileFaults';
import { MemoryFile } from './MemoryFile';
import type { FileEntry, FileStorage } from '../../src/services/FileStorage';

export const DEFAULT_FREE_BYTES = 64e9;

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** As on a phone, a write rejects when its parent directory is missing. */
export abstract class MemoryFileStorage implements FileStorage {
  readonly mediaDirectory = '/media';
  readonly cacheDirectory = '/cache';
  readonly faults = new FileFaults();
  /** The result of `getFreeBytes`. A larger write rejects. */
  freeBytes: number | null = DEFAULT_FREE_BYTES;
  protected readonly files = new Map<string, MemoryFile>();
  protected readonly directories = new Set([
    this.mediaDirectory,
    this.cacheDirectory,
  ]);

  abstract computeSha256(path: string): Promise<string>;
  abstract getFileUri(path: string): string;

  /** Lists the files below `directory` recursively, as absolute paths. */
  listFilePaths(directory = ''): string[] {
    return [...this.files.keys()]
      .filter((path) => path.startsWith(`${directory}/`))
      .sort();
  }

  async createDirectory(path: string): Promise<void> {
    this.faults.throwIfFaulted('createDirectory', path);
    for (let parent = path; parent !== ''; parent = getParentPath(parent)) {
      this.directories.add(parent);
    }
  }

  async listDirectory(path: string): Promise<FileEntry[]> {
    this.faults.throwIfFaulted('listDirectory', path);
    this.requireDirectory(path);
    return [...this.directories, ...this.files.keys()]
      .filter((childPath) => getParentPath(childPath) === path)
      .map((childPath) => {
        const file = this.files.get(childPath);
        return {
          name: getFileName(childPath),
          isDirectory: !file,
          size: file?.size ?? 0,
          modifiedAtMs: file?.modifiedAtMs ?? 0,
        };
      });
  }

  async hasFile(path: string): Promise<boolean> {
    return this.files.has(path) || this.directories.has(path);
  }

  async getFileSize(path: string): Promise<number> {
    return this.getFile(path).size;
  }

  async readFile(path: string): Promise<Uint8Array<ArrayBuffer>> {
    this.faults.throwIfFaulted('readFile', path);
    return this.getFile(path).bytes.slice();
  }

  async readRange(
    path: string,
    offset: number,
    length: number,
  ): Promise<Uint8Array> {
    this.faults.throwIfFaulted('readRange', path);
    return this.getFile(path).bytes.slice(offset, offset + length);
  }

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    this.faults.throwIfFaulted('writeFile', path);
    this.requireWritable(path, bytes.length);
    await this.setFile(path, new MemoryFile(bytes));
  }

  async appendFile(path: string, bytes: Uint8Array): Promise<void> {
    this.faults.throwIfFaulted('appendFile', path);
    this.requireWritable(path, bytes.length);
    await (this.files.has(path)
      ? this.extendFile(path, bytes)
      : this.setFile(path, new MemoryFile(bytes)));
  }

  async copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    this.faults.throwIfFaulted('copyFile', destinationPath);
    const { bytes } = this.getFile(sourcePath);
    this.requireWritable(destinationPath, bytes.length);
    await this.setFile(destinationPath, new MemoryFile(bytes));
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    this.faults.throwIfFaulted('moveFile', destinationPath);
    const file = this.getFile(sourcePath);
    this.requireWritable(destinationPath, 0);
    await Promise.all([
      this.removeFile(sourcePath),
      this.setFile(destinationPath, file),
    ]);
  }

  async deletePath(path: string): Promise<void> {
    this.faults.throwIfFaulted('deletePath', path);
    const filePaths = this.files.has(path) ? [path] : this.listFilePaths(path);
    for (const directory of this.directories) {
      if (`${directory}/`.startsWith(`${path}/`)) {
        this.directories.delete(directory);
      }
    }
    await Promise.all(filePaths.map((filePath) => this.removeFile(filePath)));
  }

  async getFreeBytes(): Promise<number | null> {
    return this.freeBytes;
  }

  protected getFile(path: string): MemoryFile {
    const file = this.files.get(path);
    if (!file) {
      throw new Error(`ENOENT: no file at ${path}`);
    }
    return file;
  }

  protected async setFile(path: string, file: MemoryFile): Promise<void> {
    this.files.set(path, file);
  }

  protected async extendFile(path: string, bytes: Uint8Array): Promise<void> {
    this.getFile(path).append(bytes);
  }

  protected async removeFile(path: string): Promise<void> {
    this.files.delete(path);
  }

  private requireDirectory(path: string): void {
    if (!this.directories.has(path)) {
      throw new Error(`ENOENT: no directory at ${path}`);
    }
  }

  private requireWritable(path: string, byteCount: number): void {
    this.requireDirectory(getParentPath(path));
    if (byteCount > (this.freeBytes ?? Infinity)) {
      throw new Error(`ENOSPC: no space for ${byteCount} bytes at ${path}`);
    }
  }
}
