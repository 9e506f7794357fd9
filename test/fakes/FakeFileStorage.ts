import { createHash } from 'node:crypto';
import { MemoryFileStorage } from '../../dev/standIns/MemoryFileStorage';

/** Settles every call in microtasks, so it works under fake timers. */
export class FakeFileStorage extends MemoryFileStorage {
  async computeSha256(path: string) {
    this.faults.throwIfFaulted('computeSha256', path);
    return createHash('sha256').update(this.getFile(path).bytes).digest('hex');
  }

  getFileUri(path: string) {
    return `file://${path}`;
  }
}
