import { type } from 'arktype';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Endpoint, ResponseOf } from '../../contract/endpoint';
import { ApiError } from './api-error';

const MAX_MESSAGE_LENGTH = 300;

export function parseInput<Schema extends type.Any>(schema: Schema, input: unknown): Schema['infer'] {
  const parsed: Schema['infer'] | type.errors = schema(input ?? {});
  if (parsed instanceof type.errors) {
    throw new ApiError('invalidRequest', parsed.summary.slice(0, MAX_MESSAGE_LENGTH));
  }
  return parsed;
}

/** Serves one call of the contract. `handle` receives validated input, and authenticates `request` itself. */
export function addEndpoint<Call extends Endpoint>(
  app: FastifyInstance,
  endpoint: Call,
  handle: (input: Call['request']['infer'], request: FastifyRequest) => Promise<ResponseOf<Call>>,
): void {
  app.route({
    method: endpoint.method,
    url: endpoint.path,
    bodyLimit: endpoint.maxRequestBytes,
    handler: (request, reply): Promise<unknown> => {
      const input = parseInput(endpoint.request, endpoint.method === 'POST' ? request.body : request.query);
      reply.header('cache-control', 'no-store');
      return handle(input, request);
    },
  });
}
