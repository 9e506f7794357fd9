import {
  assertSpoolHeader,
  decodeRecord,
  readRecordLength,
  RECORD_HEADER_LENGTH,
  SPOOL_HEADER,
  type SpoolFrame,
} from './spoolFormat';
import type { FileStorage } from '../../services/FileStorage';

export type SpoolStorage = Pick<
  FileStorage,
  'hasFile' | 'getFileSize' | 'readRange'
>;

const CHUNK_LENGTH = 512 * 1024;

/** Reads a spool up to its last whole frame, holding one chunk at a time. */
export class SpoolReader {
  private offset = SPOOL_HEADER.length;
  /** The bytes of the file from `offset` on that have been read already. */
  private chunk: Uint8Array = new Uint8Array();

  private constructor(
    private readonly fileStorage: SpoolStorage,
    private readonly path: string,
    private readonly fileSize: number,
  ) {}

  /** A missing file, or one that ends inside its header, has no frames. */
  static async open(
    fileStorage: SpoolStorage,
    path: string,
  ): Promise<SpoolReader> {
    const fileSize = (await fileStorage.hasFile(path))
      ? await fileStorage.getFileSize(path)
      : 0;
    if (fileSize >= SPOOL_HEADER.length) {
      assertSpoolHeader(
        await fileStorage.readRange(path, 0, SPOOL_HEADER.length),
      );
    }
    return new SpoolReader(fileStorage, path, fileSize);
  }

  get fractionRead(): number {
    return Math.min(1, this.offset / this.fileSize);
  }

  /** Returns `null` after the last whole frame. */
  async readFrame(): Promise<SpoolFrame | null> {
    if (!(await this.loadBytes(RECORD_HEADER_LENGTH))) {
      return null;
    }
    const recordLength = readRecordLength(this.chunk);
    if (recordLength === null || !(await this.loadBytes(recordLength))) {
      return null;
    }
    const frame = decodeRecord(this.chunk.subarray(0, recordLength));
    this.chunk = this.chunk.subarray(recordLength);
    this.offset += recordLength;
    return frame;
  }

  /** Returns whether `chunk` now holds at least `length` bytes. */
  private async loadBytes(length: number): Promise<boolean> {
    if (this.chunk.length < length && this.offset + length <= this.fileSize) {
      this.chunk = await this.fileStorage.readRange(
        this.path,
        this.offset,
        Math.max(length, CHUNK_LENGTH),
      );
    }
    return this.chunk.length >= length;
  }
}
