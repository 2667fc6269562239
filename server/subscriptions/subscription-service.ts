import type { SubscriptionStatus } from '../../contract/subscriptions';
import type { CountryCode } from '../../src/domain/countries';
import type { AdvisoryLocks } from '../database/advisory-locks';
import { ApiError } from '../http/api-error';
import type { Cancellations } from './cancellations';
import { getNextCheckAt } from './check-schedule';
import { deriveStatus } from './derive-status';
import type { Checkout, WebhookRequest } from './payment-provider';
import { getPlan, type Plan } from './plans';
import type { Reconciler } from './reconciler';
import type { Subscription } from './subscription';
import type { NewSubscription, SubscriptionStore } from './subscription-store';

function hasSameTerms(first: NewSubscription, second: NewSubscription): boolean {
  return (
    first.country === second.country && first.payerEmail === second.payerEmail && first.price === second.price
  );
}

/** What the app and the provider can ask for. Each change runs under the account's lock. */
export class SubscriptionService {
  constructor(
    private readonly store: SubscriptionStore,
    private readonly plans: readonly Plan[],
    private readonly locks: AdvisoryLocks,
    private readonly reconciler: Reconciler,
    private readonly cancellations: Cancellations,
  ) {}

  async getStatus(tokenHash: Buffer): Promise<SubscriptionStatus> {
    const stored = await this.store.listBySession(tokenHash);
    if (!stored.some(({ isCheckDue }) => isCheckDue)) return deriveStatus(stored, Date.now());

    await this.runDueChecks(stored);
    return deriveStatus(await this.store.listBySession(tokenHash), Date.now());
  }

  /** Returns the URL of the payment page. */
  startCheckout(accountId: string, country: CountryCode, payerEmail: string): Promise<string> {
    const terms = { accountId, country, payerEmail, price: getPlan(this.plans, country).price };
    return this.locks.runExclusively(accountId, async () => {
      const subscription =
        (await this.reuseOrCancelCheckout(terms)) ?? (await this.createSubscription(terms));
      const opened = { ...subscription, changedAt: new Date() };
      await this.store.updateSubscription({ ...opened, nextCheckAt: getNextCheckAt(opened, Date.now()) });
      return subscription.checkoutUrl;
    });
  }

  confirmPurchase(accountId: string): Promise<SubscriptionStatus> {
    return this.updateSubscriptions(accountId, async (subscription) => {
      if (subscription.mandate !== 'cancelled') await this.reconciler.reconcileSubscription(subscription);
    });
  }

  restorePurchases(accountId: string): Promise<SubscriptionStatus> {
    return this.updateSubscriptions(accountId, async (subscription) => {
      const { mandate, charges } = subscription;
      if (mandate !== 'cancelled' || charges.length > 0)
        await this.reconciler.reconcileSubscription(subscription);
    });
  }

  cancelRenewal(accountId: string): Promise<SubscriptionStatus> {
    return this.updateSubscriptions(accountId, async (subscription) => {
      if (subscription.mandate !== 'cancelled') await this.cancellations.cancelSubscription(subscription);
    });
  }

  async handleWebhook(country: CountryCode, request: WebhookRequest): Promise<void> {
    const providerId = await getPlan(this.plans, country).provider.resolveWebhook(request);
    const key = providerId && (await this.store.findKeyByProviderId(providerId));
    if (key) await this.reconciler.reconcileUnderLock(key);
  }

  private async runDueChecks(subscriptions: readonly { id: string }[]): Promise<void> {
    const keys = await this.store.claimDueChecksAmong(subscriptions.map(({ id }) => id));
    await this.reconciler.runClaimedChecks(keys);
  }

  /** Applies `update` to each of the account's subscriptions, and returns the resulting status. */
  private async updateSubscriptions(
    accountId: string,
    update: (subscription: Subscription) => Promise<void>,
  ): Promise<SubscriptionStatus> {
    await this.locks.runExclusively(accountId, async () => {
      for (const subscription of await this.store.listByAccount(accountId)) await update(subscription);
    });
    await this.runDueChecks(await this.store.listByAccount(accountId));
    return deriveStatus(await this.store.listByAccount(accountId), Date.now());
  }

  /** Returns the unpaid checkout if it has these terms. Otherwise leaves the account with nothing open. */
  private async reuseOrCancelCheckout(terms: NewSubscription): Promise<(Subscription & Checkout) | null> {
    const stored = await this.store.findOpenSubscription(terms.accountId);
    const open = stored && (await this.reconciler.reconcileSubscription(stored));
    if (!open || open.mandate === 'cancelled') return null;

    const { state } = deriveStatus([open], Date.now());
    if (state === 'active' || state === 'paymentInProcess') {
      throw new ApiError('alreadySubscribed', `The account has a subscription in the state ${state}.`);
    }
    if (state === 'checkoutOpen' && hasSameTerms(open, terms)) return open;
    await this.cancellations.cancelSubscription(open);
    return null;
  }

  private async createSubscription(terms: NewSubscription): Promise<Subscription & Checkout> {
    // The row is committed first, so that a checkout whose reply is lost can be found again.
    const subscription = await this.store.insertSubscription(terms);
    const checkout = await getPlan(this.plans, terms.country).provider.createCheckout(subscription);
    return { ...subscription, ...checkout };
  }
}
