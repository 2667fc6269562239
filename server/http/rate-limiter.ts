import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { type Database, rethrowDatabaseError } from '../database/database';
import type { KeyedHash } from '../keyed-hash';
import { ApiError } from './api-error';

const RATE_LIMITS = {
  codesPerAddress: { maxCount: 5, windowSeconds: 900 },
  dailyCodesPerAddress: { maxCount: 15, windowSeconds: 86_400 },
  // Mobile carriers put many drivers behind one IPv4 address.
  codesPerClient: { maxCount: 60, windowSeconds: 3_600 },
  guessesPerClient: { maxCount: 120, windowSeconds: 3_600 },
  paymentCallsPerAccount: { maxCount: 30, windowSeconds: 60 },
} as const;

type RateLimitName = keyof typeof RATE_LIMITS;

/** The client's IPv4 address, or its IPv6 /64 network, in which one subscriber can pick any address. */
export function getClientKey({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

/** Fixed-window counters in PostgreSQL, shared by all copies of the server. Keys are stored hashed. */
export class RateLimiter {
  constructor(
    private readonly database: Database,
    private readonly computeHash: KeyedHash,
  ) {}

  /** Counts one call for `key`, and throws `rateLimited` beyond the limit. */
  async consumeQuota(name: RateLimitName, key: string): Promise<void> {
    try {
      await this.createCounter(name).consume(this.computeHash(key));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) rethrowDatabaseError(rejection);
      const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
      throw new ApiError('rateLimited', `The limit ${name} is exceeded.`, { retryAfterSeconds });
    }
  }

  async refundQuota(name: RateLimitName, key: string): Promise<void> {
    await this.createCounter(name).reward(this.computeHash(key)).catch(rethrowDatabaseError);
  }

  async deleteExpiredCounters(): Promise<void> {
    await this.database.query('DELETE FROM rate_limits WHERE expire <= $1', [Date.now()]);
  }

  private createCounter(name: RateLimitName): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: this.database.pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: RATE_LIMITS[name].maxCount,
      duration: RATE_LIMITS[name].windowSeconds,
    });
  }
}
