import { createHmac } from 'node:crypto';

/** A hash that cannot be reversed by trying all codes or addresses, unless the secret is known too. */
export type KeyedHash = (...parts: string[]) => string;

export function createKeyedHash(secret: string): KeyedHash {
  return (...parts) => createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}
