/** The content of one file, with appends in amortized constant time. */
export class MemoryFile {
  size = 0;
  modifiedAtMs = Date.now();
  private buffer = new Uint8Array(0);

  constructor(bytes: Uint8Array) {
    this.append(bytes);
  }

  /** A view of the content; copy it before changing it. */
  get bytes(): Uint8Array<ArrayBuffer> {
    return this.buffer.subarray(0, this.size);
  }

  append(bytes: Uint8Array): void {
    const size = this.size + bytes.length;
    if (size > this.buffer.length) {
      const buffer = new Uint8Array(Math.max(size, this.size * 2));
      buffer.set(this.bytes);
      this.buffer = buffer;
    }
    this.buffer.set(bytes, this.size);
    this.size = size;
    this.modifiedAtMs = Date.now();
  }
}
