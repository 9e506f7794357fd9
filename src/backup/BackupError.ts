export type BackupErrorReason =
  'foreign' | 'newer' | 'damaged' | 'unsafePath' | 'insufficientSpace';

/** A refusal that happens before anything in the library is changed. */
export class BackupError extends Error {
  constructor(
    readonly reason: BackupErrorReason,
    message: string,
    /** For `insufficientSpace`: how many more free bytes are needed. */
    readonly missingBytes = 0,
  ) {
    super(message);
    this.name = 'BackupError';
  }
}
