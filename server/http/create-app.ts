import compress from '@fastify/compress';
import {
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  fastify,
  LogController,
} from 'fastify';
import { ApiError } from './api-error';
import { prepareErrorReply } from './error-reply';

const DEFAULT_BODY_LIMIT_BYTES = 16_384;
/** Long enough to receive a full backup push over a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 180_000;

/** Logs one line a request, with the route pattern in place of the URL and without the client's address. */
class RouteLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const { method, routeOptions } = request;
    const durationMs = Math.round(reply.elapsedTime);
    reply.log.info({ method, route: routeOptions.url, status: reply.statusCode, durationMs }, 'request');
  }
}

function sendError(error: FastifyError, _request: FastifyRequest, reply: FastifyReply): FastifyReply {
  return reply.send(prepareErrorReply(error, reply));
}

/** A Fastify instance with logging, compression and error replies, and no routes yet. */
export async function createApp(
  trustedProxies: string[],
  logger: FastifyBaseLogger,
): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: logger,
    logController: new RouteLogController(),
    trustProxy: trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError('notFound', 'No route matches the method and path.');
  });
  // Closing drops only idle connections. One that is busy then would delay the exit by the keep-alive timeout.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  return app;
}
