import type { BackupUnit } from '../../../contract/backups';
import type { SubscriptionStatus } from '../../../contract/subscriptions';
import type { CountryCode } from '../../../src/domain/countries';
import type { Result } from '../../../src/domain/result';
import type { Clock } from '../../../src/ports/clock';
import type { ServerFailure, ServerResult } from '../../../src/ports/server-result';

export interface LocalSession {
  token: string;
  /** The highest backup revision that the session has received. */
  sentRevision: number;
}

export interface LocalAccount {
  userId: string;
  sessions: LocalSession[];
  trialDates: string[];
  subscription: SubscriptionStatus;
  backup: {
    country: CountryCode | null;
    savedAt: number | null;
    revision: number;
    /** In revision order. */
    units: (BackupUnit & { revision: number })[];
  };
}

/** Survives `JSON.stringify`. */
export interface LocalServerState {
  codesByEmail: Record<string, { code: string; expiresAt: number; guessCount: number }>;
  accountsByEmail: Record<string, LocalAccount>;
}

type LocalReply<Value> = Result<Value, ServerFailure>;

export interface LocalContext {
  state: LocalServerState;
  clock: Pick<Clock, 'getEpochMs'>;
  handleCall<Value>(handler: () => LocalReply<Value>): ServerResult<Value>;
  handleSessionCall<Value>(
    token: string,
    handler: (account: LocalAccount, session: LocalSession, email: string) => LocalReply<Value>,
  ): ServerResult<Value>;
}

export function createRandomDigits(digitCount: number): string {
  return Array.from(crypto.getRandomValues(new Uint32Array(digitCount)), (value) => value % 10).join('');
}
