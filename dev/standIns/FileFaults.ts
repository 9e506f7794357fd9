const WRITE_OPERATIONS = [
  'createDirectory',
  'writeFile',
  'appendFile',
  'copyFile',
  'moveFile',
] as const;

export type FileOperation =
  | (typeof WRITE_OPERATIONS)[number]
  | 'deletePath'
  | 'listDirectory'
  | 'readFile'
  | 'readRange'
  | 'computeSha256';

export interface FileFault {
  /** Defaults to every operation that writes. */
  operation?: FileOperation;
  /** Matches only paths that contain this text. */
  pathPart?: string;
  /** Fails only the Nth match, counted from 1. Defaults to every match. */
  callNumber?: number;
}

function isMatch(
  fault: FileFault,
  operation: FileOperation,
  path: string,
): boolean {
  const operations: readonly FileOperation[] = fault.operation
    ? [fault.operation]
    : WRITE_OPERATIONS;
  return operations.includes(operation) && path.includes(fault.pathPart ?? '');
}

/** Decides which file operations reject. */
export class FileFaults {
  /** While true, every operation that writes rejects. */
  isFailingWrites = false;
  private readonly matchCounts = new Map<FileFault, number>();

  add(fault: FileFault = {}): void {
    this.matchCounts.set(fault, 0);
  }

  clear(): void {
    this.matchCounts.clear();
  }

  throwIfFaulted(operation: FileOperation, path: string): void {
    let isFaulted = this.isFailingWrites && isMatch({}, operation, path);
    for (const [fault, previousCount] of this.matchCounts) {
      if (isMatch(fault, operation, path)) {
        const count = previousCount + 1;
        this.matchCounts.set(fault, count);
        isFaulted ||= count === (fault.callNumber ?? count);
      }
    }
    if (isFaulted) {
      throw new Error(`EIO: injected fault in ${operation} of ${path}`);
    }
  }
}
