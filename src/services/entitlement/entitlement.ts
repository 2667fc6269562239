import type { SubscriptionStatus } from '../../../contract/subscriptions';
import {
  type CachedSubscription,
  deriveEntitlement,
  type Entitlement,
  NO_SUBSCRIPTION,
} from '../../domain/entitlement';
import type { LocalDate } from '../../domain/local-date';
import { type Centavos, roundToCentavos } from '../../domain/money';
import { fail, succeed } from '../../domain/result';
import type { Ports } from '../../ports/ports';
import type { ServerResult } from '../../ports/server-result';
import type { Store } from '../../store/store';
import type { AccountResult, AccountService } from '../account/account';
import { openWebPage } from '../account/open-web-page';
import type { SettingsService } from '../settings';
import { createTrialDates } from './trial-dates';

type Dependencies = Pick<Ports, 'accounts' | 'billing' | 'clock' | 'device'> & {
  store: Store;
  settings: SettingsService;
  account: AccountService;
};

type StatusCall = (token: string) => ServerResult<SubscriptionStatus>;

export function createEntitlementService(dependencies: Dependencies) {
  const { billing, clock, device, store, settings, account } = dependencies;
  const trial = createTrialDates(dependencies);
  const subscription = store.createDeviceValue<CachedSubscription>('subscription');
  let isAwaitingCheckout = false;
  let savedStatusCount = 0;

  function getEntitlement(date = clock.getLocalDate()): Entitlement {
    const cached = subscription.getValue() ?? NO_SUBSCRIPTION;
    return deriveEntitlement(cached, trial.getDates(), date, clock.getEpochMs());
  }

  function saveFailedCheck(): void {
    const cached = subscription.getValue();
    if (cached?.firstFailedCheckAt === null) {
      subscription.setValue({ ...cached, firstFailedCheckAt: clock.getEpochMs() });
    }
  }

  async function updateStatus(call: StatusCall): AccountResult<Entitlement> {
    const initialCount = savedStatusCount;
    const result = await account.callWithToken(call);
    const hasConcurrentReply = savedStatusCount !== initialCount;
    if (!result.ok) {
      // A provider outage does not invalidate the status that the server last reported.
      const isFailedCheck = result.error !== 'sessionEnded' && result.error !== 'paymentsUnavailable';
      if (isFailedCheck && !hasConcurrentReply) saveFailedCheck();
      return result;
    }
    // The server may have handled overlapping calls in either order, so only a new read is known to be current.
    if (hasConcurrentReply) return updateStatus(billing.getStatus);

    const { state, paidUntil, willRenew } = result.value;
    subscription.setValue({ paymentState: state, paidUntil, willRenew, firstFailedCheckAt: null });
    savedStatusCount += 1;
    return succeed(getEntitlement());
  }

  async function checkStatus(): AccountResult<Entitlement> {
    const { paymentState } = getEntitlement();
    const isPaymentExpected =
      isAwaitingCheckout || paymentState === 'checkoutOpen' || paymentState === 'paymentInProcess';
    isAwaitingCheckout = false;
    return isPaymentExpected ? confirmPayment() : updateStatus(billing.getStatus);
  }

  /** While the provider is down, the server's own record may already hold the payment. */
  async function confirmPayment(): AccountResult<Entitlement> {
    const result = await updateStatus(billing.confirmPayment);
    return !result.ok && result.error === 'paymentsUnavailable' ? updateStatus(billing.getStatus) : result;
  }

  async function fetchMonthlyPrice(): ServerResult<Centavos> {
    const country = settings.getCountry();
    const plan = await billing.getPlan(country);
    if (!plan.ok) return plan;
    if (plan.value.country !== country) return fail('malformedReply');
    return succeed(roundToCentavos(plan.value.priceCentavos));
  }

  /** Opens the payment page. The check on the return to the foreground learns the outcome. */
  async function openCheckout(payerEmail: string): AccountResult<null> {
    const country = settings.getCountry();
    const checkout = await account.callWithToken((token) =>
      billing.startCheckout(token, country, payerEmail),
    );
    if (!checkout.ok) {
      if (checkout.error === 'alreadySubscribed') await checkStatus();
      return checkout;
    }
    isAwaitingCheckout = true;
    return openWebPage(device, checkout.value.checkoutUrl);
  }

  account.addListener('signedOut', () => subscription.setValue(null));

  return {
    getEntitlement: () => getEntitlement(),
    canStartSession: (date: LocalDate) => getEntitlement(date).subscriptionState !== 'expired',
    countDrivingDay: trial.countDrivingDay,
    syncTrialDates: trial.syncDates,
    checkStatus,
    fetchMonthlyPrice,
    openCheckout,
    restorePurchase: () => updateStatus(billing.restorePurchase),
    cancelRenewal: () => updateStatus(billing.cancelRenewal),
  };
}

export type EntitlementService = ReturnType<typeof createEntitlementService>;
