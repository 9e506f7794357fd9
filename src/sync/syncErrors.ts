import type { components } from './generated/api';

export type ErrorBody = components['schemas']['ErrorResponse'];

/** The server or the cloud account did not answer. */
export class UnreachableError extends Error {
  constructor(cause: unknown) {
    super(`The request got no response: ${String(cause)}`);
    this.name = 'UnreachableError';
  }
}

/** The device has no cloud account, or the server refused its token. */
export class SignedOutError extends Error {
  constructor() {
    super('The cloud identity has no token that the server accepts');
    this.name = 'SignedOutError';
  }
}

/** The server answered with an error status other than 401. */
export class ServerError extends Error {
  /** `undefined` when a proxy, not the API, wrote the body. */
  readonly code: ErrorBody['code'] | undefined;
  readonly recordIndexes: number[];

  constructor(
    readonly status: number,
    body?: Partial<ErrorBody>,
  ) {
    super(`The server answered with status ${status} and code ${body?.code}`);
    this.name = 'ServerError';
    this.code = body?.code;
    this.recordIndexes = body?.recordIndexes ?? [];
  }
}

export function hasErrorCode(
  error: unknown,
  code: ErrorBody['code'],
): error is ServerError {
  return error instanceof ServerError && error.code === code;
}
