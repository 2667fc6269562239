import { createHash, randomBytes } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import type { AccountSession } from '../../contract/accounts';
import type { Queryable } from '../database/database';
import { ApiError } from '../http/api-error';

const TOKEN_BYTE_COUNT = 32;

/** A token is random and long, so its hash needs no key. */
function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

export function createUnauthorizedError(): ApiError {
  return new ApiError('unauthorized', 'The Authorization header holds no valid session token.');
}

export function getTokenHash(request: FastifyRequest): Buffer {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw createUnauthorizedError();
  return hashToken(token);
}

/** Creates the account too, if `email` has none. */
export async function createSession(database: Queryable, email: string): Promise<AccountSession> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const [session] = await database.query<{ userId: string }>(
    `WITH account AS (
       INSERT INTO accounts (email) VALUES ($1) ON CONFLICT (email) DO UPDATE SET email = $1 RETURNING id
     )
     INSERT INTO sessions (token_hash, account_id) SELECT $2, id FROM account RETURNING account_id AS "userId"`,
    [email, hashToken(token)],
  );
  if (!session) throw new Error('The insert into sessions returned no row.');
  return { token, userId: session.userId, email };
}

export interface StoredSession {
  tokenHash: Buffer;
  accountId: string;
  sentRevision: number;
}

/** Returns the session whose token `request` bears, or throws `unauthorized`. */
export async function readSession(database: Queryable, request: FastifyRequest): Promise<StoredSession> {
  const [session] = await database.query<StoredSession>(
    `SELECT token_hash AS "tokenHash", account_id AS "accountId", sent_revision AS "sentRevision"
     FROM sessions WHERE token_hash = $1`,
    [getTokenHash(request)],
  );
  if (!session) throw createUnauthorizedError();
  return session;
}

/** Returns the id of the request's account, or throws `unauthorized`. */
export async function authenticateRequest(database: Queryable, request: FastifyRequest): Promise<string> {
  return (await readSession(database, request)).accountId;
}

export async function revokeSession(database: Queryable, request: FastifyRequest): Promise<void> {
  const revoked = await database.query('DELETE FROM sessions WHERE token_hash = $1 RETURNING 1', [
    getTokenHash(request),
  ]);
  if (revoked.length === 0) throw createUnauthorizedError();
}

export async function revokeOtherSessions(database: Queryable, request: FastifyRequest): Promise<void> {
  await database.query('DELETE FROM sessions WHERE account_id = $1 AND token_hash <> $2', [
    await authenticateRequest(database, request),
    getTokenHash(request),
  ]);
}
