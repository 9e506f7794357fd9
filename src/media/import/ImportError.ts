export type ImportFailureReason =
  | 'empty'
  | 'tooLarge'
  | 'incomplete'
  | 'unreadable'
  | 'storageFull'
  | 'notSaved';

/** One picked file cannot be imported. */
export class ImportError extends Error {
  constructor(
    readonly reason: ImportFailureReason,
    message: string,
  ) {
    super(message);
    this.name = 'ImportError';
  }
}
