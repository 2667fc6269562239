import { type } from 'arktype';

/** Every error code of the HTTP interface, with its HTTP status. */
export const ERROR_STATUSES = {
  invalidRequest: 400,
  /** The sign-in code is wrong, and guesses remain. */
  codeIncorrect: 400,
  /** The sign-in code has expired, was used, has no guesses left or was never requested. */
  codeExpired: 400,
  /** The session token is missing, unknown or revoked, or its account was deleted. */
  unauthorized: 401,
  notFound: 404,
  /** The server sells no subscription in that country. */
  planUnavailable: 404,
  /** A subscription that renews is already paid, or its payment is in process. */
  alreadySubscribed: 409,
  /** Another phone has pushed since `baseRevision`: pull, merge and push again. */
  backupStale: 409,
  /** The server has not sent this revision to the session: pull from revision 0, then push what differs. */
  backupRevisionUnknown: 409,
  backupCountryMismatch: 409,
  /** A unit, or the whole backup, is over its limit. */
  backupTooLarge: 413,
  requestTooLarge: 413,
  /** The payment provider refused to open a checkout for `payerEmail`. */
  checkoutRefused: 422,
  /** `Retry-After` gives the wait in seconds. */
  rateLimited: 429,
  internalError: 500,
  databaseUnavailable: 503,
  mailUnavailable: 503,
  paymentsUnavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const ErrorBody = type({
  code: type('string').narrow((code): code is ErrorCode => Object.keys(ERROR_STATUSES).includes(code)),
  /** Technical English, for logs. The app words each `code` in the driver's language. */
  message: 'string',
});
export type ErrorBody = typeof ErrorBody.infer;
