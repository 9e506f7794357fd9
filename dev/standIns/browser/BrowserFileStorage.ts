import { clear, createStore, entries, promisifyRequest } from 'idb-keyval';
import { MemoryFile } from '../MemoryFile';
import { getParentPath, MemoryFileStorage } from '../MemoryFileStorage';

/** Keyed by `[path, offset]`, so that an append stores only its own bytes. */
const chunkStore = createStore('otolog-files', 'chunks');

/** Stores `bytes` at `offset` and deletes the chunks from there on. */
function replaceChunks(
  path: string,
  offset: number,
  bytes?: Uint8Array,
): Promise<void> {
  // Structured cloning of a view would store its whole buffer.
  const chunk = bytes?.slice();
  return chunkStore('readwrite', (store) => {
    store.delete(IDBKeyRange.bound([path, offset], [path, Infinity]));
    if (chunk) {
      store.put(chunk, [path, offset]);
    }
    return promisifyRequest(store.transaction);
  });
}

/** Serves files from memory and mirrors them to IndexedDB. */
export class BrowserFileStorage extends MemoryFileStorage {
  private readonly objectUrls = new WeakMap<MemoryFile, string>();

  static erase(): Promise<void> {
    return clear(chunkStore);
  }

  static async open(): Promise<BrowserFileStorage> {
    const storage = new BrowserFileStorage();
    const chunks = await entries<[string, number], Uint8Array>(chunkStore);
    for (const [[path, offset], bytes] of chunks) {
      if (offset === 0) {
        await storage.createDirectory(getParentPath(path));
        storage.files.set(path, new MemoryFile(bytes));
      } else {
        storage.getFile(path).append(bytes);
      }
    }
    return storage;
  }

  async computeSha256(path: string): Promise<string> {
    this.faults.throwIfFaulted('computeSha256', path);
    const { bytes } = this.getFile(path);
    const digest = await crypto.subtle.digest('SHA-256', bytes);
    return Array.from(new Uint8Array(digest), (byte) =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
  }

  /** A missing file gets a URI without content, which fails to decode. */
  getFileUri(path: string): string {
    const file = this.files.get(path);
    if (!file) {
      return 'data:,';
    }
    const url =
      this.objectUrls.get(file) ?? URL.createObjectURL(new Blob([file.bytes]));
    this.objectUrls.set(file, url);
    return url;
  }

  protected async setFile(path: string, file: MemoryFile): Promise<void> {
    await Promise.all([
      super.setFile(path, file),
      replaceChunks(path, 0, file.bytes),
    ]);
  }

  protected async extendFile(path: string, bytes: Uint8Array): Promise<void> {
    const file = this.getFile(path);
    const offset = file.size;
    this.objectUrls.delete(file);
    await Promise.all([
      super.extendFile(path, bytes),
      replaceChunks(path, offset, bytes),
    ]);
  }

  protected async removeFile(path: string): Promise<void> {
    await Promise.all([super.removeFile(path), replaceChunks(path, 0)]);
  }
}
