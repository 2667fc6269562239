import type { ErrorCode } from '../../contract/errors';

/** A failure that the client is told about. `message` is sent and logged, so it holds no personal data. */
export class ApiError extends Error {
  readonly retryAfterSeconds: number | undefined;

  constructor(
    readonly code: ErrorCode,
    message: string,
    options: ErrorOptions & { retryAfterSeconds?: number } = {},
  ) {
    super(message, options);
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
