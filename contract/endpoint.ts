import { type } from 'arktype';

/** One call of the HTTP interface. Success is status 200 with `response` as JSON; failure is an `ErrorBody`. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  /** Whether the call needs `Authorization: Bearer <session token>`. */
  requiresSession: boolean;
  /** The JSON body of a POST, and the query string of any other method. */
  request: type.Any;
  response: type.Any;
  /** Replaces the server's default limit on the size of the body. */
  maxRequestBytes?: number;
}

/** What the client sends. */
export type RequestOf<Call extends Endpoint> = Call['request']['inferIn'];
export type ResponseOf<Call extends Endpoint> = Call['response']['infer'];

export const NoFields = type({});
