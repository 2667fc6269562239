import type { Endpoint, RequestOf, ResponseOf } from '../../../contract/endpoint';
import { ERROR_STATUSES, ErrorBody, type ErrorCode } from '../../../contract/errors';

let clientCount = 0;

/** An address in a /64 of its own, within the range reserved for documentation. */
function createClientAddress(): string {
  clientCount += 1;
  return `2001:db8:${clientCount.toString(16)}::1`;
}

/** One phone, as seen through a reverse proxy. Checks every reply against the contract. */
export class ApiClient {
  constructor(
    readonly serverUrl: string,
    readonly token = '',
    readonly forwardedFor = createClientAddress(),
  ) {}

  fetchPath(path: string, init: RequestInit = {}): Promise<Response> {
    const authorization = this.token && { authorization: `Bearer ${this.token}` };
    const headers = { 'x-forwarded-for': this.forwardedFor, ...authorization, ...init.headers };
    return fetch(this.serverUrl + path, { ...init, headers });
  }

  postJsonText(path: string, body: string, headers = {}): Promise<Response> {
    return this.fetchPath(path, {
      method: 'POST',
      body,
      headers: { 'content-type': 'application/json', ...headers },
    });
  }

  sendRequest({ method, path }: Endpoint, input: object = {}): Promise<Response> {
    if (method === 'POST') return this.postJsonText(path, JSON.stringify(input));
    return this.fetchPath(`${path}?${new URLSearchParams(Object.entries(input))}`, { method });
  }

  /** Throws unless the call succeeds. */
  async callEndpoint<Call extends Endpoint>(
    endpoint: Call,
    input?: RequestOf<Call>,
  ): Promise<ResponseOf<Call>> {
    const response = await this.sendRequest(endpoint, input);
    if (response.status !== 200) throw new Error(`${endpoint.path} failed: ${await response.text()}`);
    return endpoint.response.assert(await response.json());
  }

  async getOutcome<Call extends Endpoint>(
    endpoint: Call,
    input?: RequestOf<Call>,
  ): Promise<ErrorCode | 'ok'> {
    return readOutcome(await this.sendRequest(endpoint, input));
  }
}

export async function readOutcome(response: Response): Promise<ErrorCode | 'ok'> {
  const body = await response.json();
  if (response.status === 200) return 'ok';
  const { code } = ErrorBody.assert(body);
  if (response.status !== ERROR_STATUSES[code])
    throw new Error(`${code} came with status ${response.status}`);
  return code;
}
