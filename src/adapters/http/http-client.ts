import type { Endpoint, RequestOf, ResponseOf } from '../../../contract/endpoint';
import { ERROR_STATUSES, ErrorBody } from '../../../contract/errors';
import { fail, succeed } from '../../domain/result';
import type { ServerResult } from '../../ports/server-result';

const DEFAULT_TIMEOUT_MS = 30_000;

interface CallOptions {
  token?: string;
  /** Covers the whole exchange, including the reply's body. */
  timeoutMs?: number;
}

interface Reply {
  status: number;
  headers: Headers;
  /** Undefined when the body is not JSON. */
  body: unknown;
}

export function createHttpClient(baseUrl: string, fetch: typeof globalThis.fetch) {
  function createUrl(path: string, query: object = {}): string {
    const search = new URLSearchParams(Object.entries(query)).toString();
    return `${baseUrl.replace(/\/$/, '')}${path}${search && `?${search}`}`;
  }

  /** Null when no complete reply arrives within `timeoutMs`. */
  async function fetchReply(url: string, init: RequestInit, timeoutMs: number): Promise<Reply | null> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await fetch(url, { ...init, signal: controller.signal });
      return { status: response.status, headers: response.headers, body: parseJson(await response.text()) };
    } catch {
      return null;
    } finally {
      clearTimeout(timer);
    }
  }

  function sendRequest({ method, path }: Endpoint, request: object, options: CallOptions) {
    const { token, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
    const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
    if (method !== 'POST') return fetchReply(createUrl(path, request), { method, headers }, timeoutMs);

    headers['Content-Type'] = 'application/json';
    return fetchReply(createUrl(path), { method, headers, body: JSON.stringify(request) }, timeoutMs);
  }

  async function callEndpoint<Call extends Endpoint>(
    endpoint: Call,
    request: RequestOf<Call>,
    options: CallOptions = {},
  ): ServerResult<ResponseOf<Call>> {
    const reply = await sendRequest(endpoint, request, options);
    if (!reply) return fail('unreachable');

    const { status, body } = reply;
    if (status === 200 && endpoint.response.allows(body)) return succeed(body);
    if (ErrorBody.allows(body) && ERROR_STATUSES[body.code] === status) return fail(body.code);
    return fail('malformedReply');
  }

  return { createUrl, fetchReply, callEndpoint };
}

export type HttpClient = ReturnType<typeof createHttpClient>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
