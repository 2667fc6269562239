import type { FastifyError, FastifyReply } from 'fastify';
import { ERROR_STATUSES, type ErrorBody } from '../../contract/errors';
import { ApiError } from './api-error';

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return new ApiError('requestTooLarge', message);
  if (statusCode < 500) return new ApiError('invalidRequest', message);
  return new ApiError('internalError', 'The server failed to handle the request.');
}

/** Sets the status and headers for `error`, logs a fault of the server, and returns what to tell the client. */
export function prepareErrorReply(error: FastifyError, reply: FastifyReply): ErrorBody {
  const { code, message, retryAfterSeconds } = toApiError(error);
  reply.status(ERROR_STATUSES[code]);
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  // A refused checkout can also come from a wrong setting, which only the provider's reason reveals.
  if (reply.statusCode >= 500 || code === 'checkoutRefused')
    reply.log.error({ err: error }, 'request failed');
  return { code, message };
}
