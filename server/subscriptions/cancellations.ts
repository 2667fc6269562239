import type { Logger } from 'pino';
import type { CountryCode } from '../../src/domain/countries';
import type { Database } from '../database/database';
import { getRetryAt } from './check-schedule';
import { getPlan, type Plan } from './plans';
import type { Subscription } from './subscription';
import type { SubscriptionStore } from './subscription-store';

interface PendingCancellation {
  providerId: string;
  country: CountryCode;
}

export class Cancellations {
  constructor(
    private readonly database: Database,
    private readonly store: SubscriptionStore,
    private readonly plans: readonly Plan[],
    private readonly logger: Logger,
  ) {}

  /** The caller holds the account's lock. A check falls due at once, for a charge made just before. */
  async cancelSubscription(subscription: Subscription): Promise<void> {
    const { provider } = getPlan(this.plans, subscription.country);
    const providerId = subscription.providerId ?? (await provider.findCheckout(subscription))?.providerId;
    if (providerId) await provider.cancelMandate(providerId);
    const now = new Date();
    await this.store.updateSubscription({
      ...subscription,
      mandate: 'cancelled',
      changedAt: now,
      nextCheckAt: now,
    });
  }

  /**
   * For an account about to be deleted, whose lock the caller holds. When the provider fails, a record with no
   * link to the account lets `retryDueCancellations` stop the charges later.
   */
  async cancelBeforeDeletion(accountId: string): Promise<void> {
    const subscription = await this.store.findOpenSubscription(accountId);
    if (!subscription) return;
    try {
      await this.cancelSubscription(subscription);
    } catch (error) {
      this.logger.warn({ err: error }, 'cancellation deferred');
      // Without a `providerId`, nobody was given the checkout's URL, so nothing can be charged.
      if (subscription.providerId === null) return;
      await this.database.query(
        `INSERT INTO pending_cancellations (provider_id, country, next_attempt_at) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING`,
        [subscription.providerId, subscription.country, new Date()],
      );
    }
  }

  /** Retries up to `maxCount` deferred cancellations that are due, and returns how many it tried. */
  async retryDueCancellations(maxCount: number): Promise<number> {
    const claimed = await this.database.query<PendingCancellation>(
      `UPDATE pending_cancellations SET next_attempt_at = $2
       WHERE provider_id = ANY(ARRAY(
         SELECT provider_id FROM pending_cancellations WHERE next_attempt_at <= $1
         ORDER BY next_attempt_at LIMIT $3 FOR UPDATE SKIP LOCKED
       ))
       RETURNING provider_id AS "providerId", country`,
      [new Date(), getRetryAt(Date.now()), maxCount],
    );
    await Promise.all(claimed.map((cancellation) => this.retryCancellation(cancellation)));
    return claimed.length;
  }

  private async retryCancellation({ providerId, country }: PendingCancellation): Promise<void> {
    try {
      await getPlan(this.plans, country).provider.cancelMandate(providerId);
      await this.database.query('DELETE FROM pending_cancellations WHERE provider_id = $1', [providerId]);
    } catch (error) {
      this.logger.error({ err: error, providerId }, 'deferred cancellation failed');
    }
  }
}
