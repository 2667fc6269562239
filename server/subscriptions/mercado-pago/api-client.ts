import { type } from 'arktype';
import { ApiError } from '../../http/api-error';

export interface ApiClientOptions {
  apiUrl: string;
  accessToken: string;
  timeoutMs: number;
}

interface ApiReply {
  status: number;
  text: string;
}

type Schema<Value> = (data: unknown) => Value | type.errors;

const parseJson = type('string.json.parse');

export function createUnavailableError(reason: string, cause?: unknown): ApiError {
  return new ApiError('paymentsUnavailable', `Mercado Pago ${reason}.`, { cause });
}

export function parseReply<Value>(schema: Schema<Value>, { status, text }: ApiReply): Value {
  if (status >= 300) throw createUnavailableError(`replied with status ${status}`);
  const json = parseJson(text);
  if (json instanceof type.errors) throw createUnavailableError('sent a reply that is not JSON');
  const value = schema(json);
  if (value instanceof type.errors)
    throw createUnavailableError('sent an unexpected reply', new Error(value.summary));
  return value;
}

/** Authenticated JSON requests with a timeout. It never retries, because creating is not idempotent. */
export class ApiClient {
  constructor(private readonly options: ApiClientOptions) {}

  async sendRequest(method: 'GET' | 'POST' | 'PUT', path: string, body?: object): Promise<ApiReply> {
    const { apiUrl, accessToken, timeoutMs } = this.options;
    try {
      const response = await fetch(new URL(path, apiUrl), {
        method,
        headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(timeoutMs),
      });
      return { status: response.status, text: await response.text() };
    } catch (error) {
      throw createUnavailableError('did not reply', error);
    }
  }

  async getResource<Value>(path: string, schema: Schema<Value>): Promise<Value> {
    return parseReply(schema, await this.sendRequest('GET', path));
  }

  /** Reads every page. The page size is left to the service, whose maximum is not documented. */
  async searchResources<Item>(
    path: string,
    filter: Record<string, string>,
    schema: Schema<{ paging: { total: number }; results: Item[] }>,
  ): Promise<Item[]> {
    const items: Item[] = [];
    while (true) {
      const query = new URLSearchParams({ ...filter, offset: String(items.length) });
      const { paging, results } = await this.getResource(`${path}/search?${query}`, schema);
      items.push(...results);
      if (results.length === 0 || items.length >= paging.total) return items;
    }
  }
}
