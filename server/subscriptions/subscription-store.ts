import { createUnauthorizedError } from '../accounts/sessions';
import type { Database } from '../database/database';
import { summarizeCharges } from './charges';
import { getRetryAt } from './check-schedule';
import type { SubscriptionSummary } from './derive-status';
import type { Subscription } from './subscription';

const COLUMNS = `id, account_id AS "accountId", country, payer_email AS "payerEmail", price_centavos AS price,
  provider_id AS "providerId", checkout_url AS "checkoutUrl", mandate, charges,
  charge_summary AS "chargeSummary", changed_at AS "changedAt", next_check_at AS "nextCheckAt"`;

export type SubscriptionKey = Pick<Subscription, 'id' | 'accountId'>;
export type NewSubscription = Pick<Subscription, 'accountId' | 'country' | 'payerEmail' | 'price'>;

type SummaryRow = SubscriptionSummary & { isCheckDue: boolean | null };

export class SubscriptionStore {
  constructor(private readonly database: Database) {}

  /** Oldest first. */
  listByAccount(accountId: string): Promise<Subscription[]> {
    return this.database.query(
      `SELECT ${COLUMNS} FROM subscriptions WHERE account_id = $1 ORDER BY sequence_number`,
      [accountId],
    );
  }

  /** Oldest first. Authenticates in the same query, because every launch of the app asks for the status. */
  async listBySession(tokenHash: Buffer): Promise<SummaryRow[]> {
    const rows = await this.database.query<SummaryRow | { id: null }>(
      `SELECT id, provider_id AS "providerId", mandate, charge_summary AS "chargeSummary",
         next_check_at <= $2 AS "isCheckDue"
       FROM sessions LEFT JOIN subscriptions USING (account_id)
       WHERE token_hash = $1 ORDER BY sequence_number`,
      [tokenHash, new Date()],
    );
    if (rows.length === 0) throw createUnauthorizedError();
    return rows.filter((row) => row.id !== null);
  }

  async findOpenSubscription(accountId: string): Promise<Subscription | undefined> {
    return (await this.listByAccount(accountId)).find(({ mandate }) => mandate !== 'cancelled');
  }

  async findByKey({ id, accountId }: SubscriptionKey): Promise<Subscription | undefined> {
    return (await this.listByAccount(accountId)).find((subscription) => subscription.id === id);
  }

  async findKeyByProviderId(providerId: string): Promise<SubscriptionKey | undefined> {
    const [key] = await this.database.query<SubscriptionKey>(
      'SELECT id, account_id AS "accountId" FROM subscriptions WHERE provider_id = $1',
      [providerId],
    );
    return key;
  }

  async insertSubscription({
    accountId,
    country,
    payerEmail,
    price,
  }: NewSubscription): Promise<Subscription> {
    const [subscription] = await this.database.query<Subscription>(
      `INSERT INTO subscriptions (
         account_id, country, payer_email, price_centavos, charge_summary, changed_at, next_check_at
       )
       SELECT id, $2, $3, $4, $5, $6, $7 FROM accounts WHERE id = $1
       RETURNING ${COLUMNS}`,
      [accountId, country, payerEmail, price, summarizeCharges([]), new Date(), getRetryAt(Date.now())],
    );
    if (!subscription) throw createUnauthorizedError();
    return subscription;
  }

  async updateSubscription(subscription: Subscription): Promise<void> {
    const { id, providerId, checkoutUrl, mandate, charges, chargeSummary, changedAt, nextCheckAt } =
      subscription;
    await this.database.query(
      `UPDATE subscriptions
       SET provider_id = $2, checkout_url = $3, mandate = $4, charges = $5, charge_summary = $6,
         changed_at = $7, next_check_at = $8
       WHERE id = $1`,
      [id, providerId, checkoutUrl, mandate, JSON.stringify(charges), chargeSummary, changedAt, nextCheckAt],
    );
  }

  async deleteSubscription(id: string): Promise<void> {
    await this.database.query('DELETE FROM subscriptions WHERE id = $1', [id]);
  }

  /** Postpones the checks that are due and returns them, so that no other copy or request repeats them. */
  claimDueChecks(maxCount: number): Promise<SubscriptionKey[]> {
    return this.database.query(
      `UPDATE subscriptions SET next_check_at = $2
       WHERE id = ANY(ARRAY(
         SELECT id FROM subscriptions WHERE next_check_at <= $1
         ORDER BY next_check_at LIMIT $3 FOR UPDATE SKIP LOCKED
       ))
       RETURNING id, account_id AS "accountId"`,
      [new Date(), getRetryAt(Date.now()), maxCount],
    );
  }

  /** Like `claimDueChecks`, among the given subscriptions. */
  claimDueChecksAmong(ids: string[]): Promise<SubscriptionKey[]> {
    return this.database.query(
      `UPDATE subscriptions SET next_check_at = $2 WHERE next_check_at <= $1 AND id = ANY($3)
       RETURNING id, account_id AS "accountId"`,
      [new Date(), getRetryAt(Date.now()), ids],
    );
  }
}
