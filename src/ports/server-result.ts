import type { ErrorCode } from '../../contract/errors';
import type { Result } from '../domain/result';

/** The server's own refusal; no reply in time; or a reply outside the contract, such as a captive portal's. */
export type ServerFailure = ErrorCode | 'unreachable' | 'malformedReply';

/** Never rejects. */
export type ServerResult<Value> = Promise<Result<Value, ServerFailure>>;
