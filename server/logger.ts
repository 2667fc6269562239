import { type DestinationStream, type Logger, pino } from 'pino';

const ADDRESS_PATTERN = /[^\s/]+@[^\s/]+|\d{1,3}(?:\.\d{1,3}){3}/g;

/** Drops an error's other properties, in which drivers put row values and mail recipients. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(ADDRESS_PATTERN, '[address]'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Writes one JSON object a line, to standard output unless `destination` is given. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino(
    { serializers: { err: serializeError }, redact: { paths: ['req'], remove: true } },
    destination,
  );
}
