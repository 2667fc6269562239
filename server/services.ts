import type { Logger } from 'pino';
import { PAGE_PATHS } from '../contract/pages';
import { COUNTRIES } from '../src/domain/countries';
import { MS_PER_HOUR } from '../src/domain/units';
import { createSmtpCodeMailer } from './accounts/code-mailer';
import { OneTimeCodes } from './accounts/one-time-codes';
import { AdvisoryLocks } from './database/advisory-locks';
import { Database } from './database/database';
import { SnapshotStore } from './fuel/snapshot-store';
import { RateLimiter } from './http/rate-limiter';
import type { Job } from './jobs';
import { createKeyedHash } from './keyed-hash';
import type { Settings } from './settings';
import { Cancellations } from './subscriptions/cancellations';
import { MercadoPagoProvider } from './subscriptions/mercado-pago/provider';
import type { Plan } from './subscriptions/plans';
import { Reconciler } from './subscriptions/reconciler';
import { SubscriptionService } from './subscriptions/subscription-service';
import { SubscriptionStore } from './subscriptions/subscription-store';
import { createSweepJob } from './subscriptions/sweep';

export interface Services {
  database: Database;
  locks: AdvisoryLocks;
  rateLimiter: RateLimiter;
  codes: OneTimeCodes;
  plans: Plan[];
  subscriptions: SubscriptionService;
  cancellations: Cancellations;
  fuelSnapshots: SnapshotStore;
  jobs: Job[];
}

function createPlans(settings: Settings): Plan[] {
  return settings.sellers.map(({ country, price, accessToken, webhookSecret }) => ({
    country,
    price,
    provider: new MercadoPagoProvider({
      apiUrl: settings.MERCADO_PAGO_API_URL,
      timeoutMs: settings.MERCADO_PAGO_TIMEOUT_MS,
      accessToken,
      webhookSecret,
      currency: COUNTRIES[country].currency,
      returnUrl: new URL(PAGE_PATHS.checkoutReturn, settings.PUBLIC_URL).href,
    }),
  }));
}

function createCleanupJob(codes: OneTimeCodes, rateLimiter: RateLimiter): Job {
  return {
    name: 'expired row cleanup',
    intervalMs: MS_PER_HOUR,
    async run() {
      await codes.deleteExpiredCodes();
      await rateLimiter.deleteExpiredCounters();
    },
  };
}

export function createServices(settings: Settings, logger: Logger): Services {
  const database = new Database(settings.DATABASE_URL, logger);
  const locks = new AdvisoryLocks(settings.DATABASE_URL, logger);

  const computeHash = createKeyedHash(settings.HASH_SECRET);
  const rateLimiter = new RateLimiter(database, computeHash);
  const mailer = createSmtpCodeMailer(settings.SMTP_URL, settings.MAIL_FROM);
  const codes = new OneTimeCodes(database, mailer, rateLimiter, computeHash);

  const plans = createPlans(settings);
  const store = new SubscriptionStore(database);
  const reconciler = new Reconciler(store, plans, locks, logger);
  const cancellations = new Cancellations(database, store, plans, logger);
  const subscriptions = new SubscriptionService(store, plans, locks, reconciler, cancellations);

  const fuelSnapshots = new SnapshotStore(database);
  const jobs = [createSweepJob(store, reconciler, cancellations), createCleanupJob(codes, rateLimiter)];
  return { database, locks, rateLimiter, codes, plans, subscriptions, cancellations, fuelSnapshots, jobs };
}
