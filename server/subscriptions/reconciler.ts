import type { Logger } from 'pino';
import { COUNTRIES } from '../../src/domain/countries';
import { MS_PER_DAY } from '../../src/domain/units';
import type { AdvisoryLocks } from '../database/advisory-locks';
import { type Charge, summarizeCharges } from './charges';
import { getNextCheckAt } from './check-schedule';
import type { Checkout, Invoice, PaymentOutcome, PaymentProvider } from './payment-provider';
import { getPlan, type Plan } from './plans';
import type { Subscription } from './subscription';
import type { SubscriptionKey, SubscriptionStore } from './subscription-store';

/** The month of an older charge is over, so its payment is not read again. */
const SETTLED_CHARGE_AGE_MS = 90 * MS_PER_DAY;

/** Keeps invoices that the provider's search omits, and the earliest due date seen, which retries move. */
function mergeInvoices(stored: readonly Invoice[], listed: readonly Invoice[]): Invoice[] {
  const invoicesById = new Map<string, Invoice>();
  for (const { invoiceId, paymentId, dueAt } of [...stored, ...listed]) {
    const earliestDueAt = Math.min(dueAt, invoicesById.get(invoiceId)?.dueAt ?? dueAt);
    invoicesById.set(invoiceId, { invoiceId, paymentId, dueAt: earliestDueAt });
  }
  return [...invoicesById.values()].sort((first, second) => first.dueAt - second.dueAt);
}

/** Copies the provider's view of a subscription into the database. Nothing else records a charge. */
export class Reconciler {
  constructor(
    private readonly store: SubscriptionStore,
    private readonly plans: readonly Plan[],
    private readonly locks: AdvisoryLocks,
    private readonly logger: Logger,
  ) {}

  /**
   * The caller holds the account's lock, so that an older read never overwrites a newer one.
   * Deletes the row and returns null when the provider never created the subscription.
   */
  async reconcileSubscription(subscription: Subscription): Promise<(Subscription & Checkout) | null> {
    const { provider } = getPlan(this.plans, subscription.country);
    const { providerId, checkoutUrl } = subscription;
    const checkout =
      providerId && checkoutUrl ? { providerId, checkoutUrl } : await provider.findCheckout(subscription);
    if (!checkout) {
      await this.store.deleteSubscription(subscription.id);
      return null;
    }

    const [mandate, invoices] = await Promise.all([
      // Cancellation is final.
      subscription.mandate === 'cancelled' ? subscription.mandate : provider.getMandate(checkout.providerId),
      provider.listInvoices(checkout.providerId),
    ]);
    const charges: Charge[] = await Promise.all(
      mergeInvoices(subscription.charges, invoices).map(async (invoice) => ({
        ...invoice,
        outcome: await this.readOutcome(provider, subscription, invoice),
      })),
    );
    const chargeSummary = summarizeCharges(charges);
    const changedAt = mandate === subscription.mandate ? subscription.changedAt : new Date();
    const nextCheckAt = getNextCheckAt({ mandate, charges, changedAt }, Date.now());
    const reconciled = {
      ...subscription,
      ...checkout,
      mandate,
      charges,
      chargeSummary,
      changedAt,
      nextCheckAt,
    };
    await this.store.updateSubscription(reconciled);
    return reconciled;
  }

  reconcileUnderLock(key: SubscriptionKey): Promise<void> {
    return this.locks.runExclusively(key.accountId, async () => {
      const subscription = await this.store.findByKey(key);
      if (subscription) await this.reconcileSubscription(subscription);
    });
  }

  /** Only logs a failure: the stored record stands, and the claim has already scheduled a retry. */
  async runClaimedChecks(keys: readonly SubscriptionKey[]): Promise<void> {
    await Promise.all(
      keys.map((key) =>
        this.reconcileUnderLock(key).catch((error) => {
          this.logger.warn({ err: error, subscriptionId: key.id }, 'subscription check failed');
        }),
      ),
    );
  }

  private async readOutcome(
    provider: PaymentProvider,
    subscription: Subscription,
    { paymentId, dueAt }: Invoice,
  ): Promise<PaymentOutcome> {
    const stored = subscription.charges.find((charge) => charge.paymentId === paymentId);
    const isSettled = stored && stored.outcome !== 'pending' && Date.now() - dueAt > SETTLED_CHARGE_AGE_MS;
    if (isSettled) return stored.outcome;

    const { outcome, amount, currency } = await provider.getPayment(paymentId);
    const isAgreedPrice =
      amount === subscription.price && currency === COUNTRIES[subscription.country].currency;
    if (outcome === 'approved' && !isAgreedPrice) {
      this.logger.error(
        { subscriptionId: subscription.id, paymentId },
        'payment differs from the agreed price',
      );
      return 'rejected';
    }
    return outcome;
  }
}
