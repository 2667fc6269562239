import { describe, expect, vi } from 'vitest';
import { fail } from '../../../src/domain/result';
import { MS_PER_DAY } from '../../../src/domain/units';
import { LOCAL_CHECKOUT_URL } from '../../stand-ins/local-server/local-billing';
import {
  DRIVER_EMAIL,
  driveDay,
  enterForeground,
  flushPromises,
  holdNextReply,
  paySubscription,
  type SharedServer,
  signIn,
  startAppAfterTrial,
  startRestoredApp,
} from '../../support/account';
import { test } from '../../support/account-test';
import { restartApp, type TestApp } from '../../support/app';
import { startPlannedApp } from '../../support/driver';

async function signInAfterTrial(server: SharedServer): Promise<TestApp> {
  const app = await startAppAfterTrial(server.ports);
  await signIn(app, server);
  return app;
}

async function startSubscribedApp(server: SharedServer): Promise<TestApp> {
  const app = await signInAfterTrial(server);
  await paySubscription(app, server);
  return app;
}

const getState = ({ entitlement }: TestApp) => entitlement.getEntitlement().subscriptionState;

describe('trial', () => {
  test('signing in does not renew it', async ({ server }) => {
    const app = await signInAfterTrial(server);

    expect(await app.session.startSession()).toBe('paywall');
  });

  test('its dates follow the account to a new phone', async ({ server }) => {
    await signInAfterTrial(server);
    const newPhone = await startRestoredApp(server);

    expect(newPhone.entitlement.getEntitlement().trialDates).toEqual(['2027-03-01', '2027-03-02']);
  });

  test('a date counted after signing in reaches the account', async ({ server }) => {
    const app = startPlannedApp(server.ports);
    await signIn(app, server);
    await driveDay(app);
    await enterForeground(app);

    expect(server.findAccount().trialDates).toEqual(['2027-03-01']);
  });

  test('a date counted during a request is kept', async ({ server }) => {
    const app = startPlannedApp(server.ports);
    const releaseReply = holdNextReply(server.ports.accounts, 'mergeTrialDates');
    await signIn(app, server);
    await driveDay(app);
    await releaseReply();

    expect(app.entitlement.getEntitlement().trialDaysUsed).toBe(1);
  });
});

describe('payment', () => {
  test('opening the checkout grants nothing', async ({ server }) => {
    const app = await signInAfterTrial(server);
    await app.entitlement.openCheckout(DRIVER_EMAIL);
    await enterForeground(app);

    expect(app.ports.device.openedUrls).toEqual([LOCAL_CHECKOUT_URL]);
    expect(await app.session.startSession()).toBe('paywall');
  });

  test('the return from the checkout asks for confirmation', async ({ server }) => {
    const confirmPayment = vi.spyOn(server.ports.billing, 'confirmPayment');
    await enterForeground(await startSubscribedApp(server));

    expect(confirmPayment).toHaveBeenCalledOnce();
  });

  test.for([
    ['approved', 'started'],
    ['pending', 'paywall'],
    ['rejected', 'paywall'],
  ] as const)('a payment that is %s gives the outcome %s', async ([payment, expected], { server }) => {
    const app = await signInAfterTrial(server);
    await app.entitlement.openCheckout(DRIVER_EMAIL);
    server.settlePayments(payment);
    await enterForeground(app);

    expect(await app.session.startSession()).toBe(expected);
  });

  test('a payment made while the app was closed is found at launch', async ({ server }) => {
    const app = await signInAfterTrial(server);
    await app.entitlement.openCheckout(DRIVER_EMAIL);
    server.settlePayments('approved');
    const restartedApp = restartApp(app);
    await flushPromises();

    expect(getState(restartedApp)).toBe('active');
  });

  test('a payment that the server has recorded is found while the provider is down', async ({ server }) => {
    const app = await signInAfterTrial(server);
    server.ports.billing.confirmPayment = async () => fail('paymentsUnavailable');
    await paySubscription(app, server);

    expect(getState(app)).toBe('active');
  });

  test('a restored payment is not hidden by a later check that is answered first', async ({ server }) => {
    const app = await signInAfterTrial(server);
    await app.entitlement.openCheckout(DRIVER_EMAIL);
    const { restorePurchase } = server.ports.billing;
    server.ports.billing.restorePurchase = async (token) => {
      await enterForeground(app);
      server.settlePayments('approved');
      return restorePurchase(token);
    };
    await app.entitlement.restorePurchase();

    expect(getState(app)).toBe('active');
  });

  test('the subscription follows the account to a new phone', async ({ server }) => {
    await startSubscribedApp(server);

    expect(getState(await startRestoredApp(server))).toBe('active');
  });

  test('the subscription leaves the phone on signing out', async ({ server }) => {
    const app = await startSubscribedApp(server);
    await app.account.signOut();

    expect(getState(app)).toBe('expired');
  });
});

describe('cancellation', () => {
  test('access stays until the paid date', async ({ server }) => {
    const app = await startSubscribedApp(server);
    await app.entitlement.cancelRenewal();

    expect(app.entitlement.getEntitlement()).toMatchObject({
      subscriptionState: 'active',
      willRenew: false,
      expiresAt: server.findAccount().subscription.paidUntil,
    });
  });

  test('offline, it does not look done', async ({ server }) => {
    const app = await startSubscribedApp(server);
    server.setOffline(true);

    expect(await app.entitlement.cancelRenewal()).toEqual({ ok: false, error: 'unreachable' });
    expect(app.entitlement.getEntitlement().willRenew).toBe(true);
  });

  test('an earlier check that is answered late does not undo it', async ({ server }) => {
    const app = await startSubscribedApp(server);
    const releaseReply = holdNextReply(server.ports.billing, 'getStatus');
    await enterForeground(app);
    await app.entitlement.cancelRenewal();
    await releaseReply();

    expect(app.entitlement.getEntitlement().willRenew).toBe(false);
  });

  test('a later check that is answered first does not hide it', async ({ server }) => {
    const app = await startSubscribedApp(server);
    const { cancelRenewal } = server.ports.billing;
    server.ports.billing.cancelRenewal = async (token) => {
      await enterForeground(app);
      return cancelRenewal(token);
    };
    await app.entitlement.cancelRenewal();

    expect(app.entitlement.getEntitlement().willRenew).toBe(false);
  });
});

describe('grace', () => {
  test('it counts from the first failed check, across restarts', async ({ server }) => {
    let app = await startSubscribedApp(server);
    server.setOffline(true);
    const states = [];
    for (const dayCount of [5, 1, 1, 1]) {
      server.ports.clock.advanceTime(dayCount * MS_PER_DAY);
      app = restartApp(app);
      await flushPromises();
      states.push(getState(app));
    }

    expect(states).toEqual(['grace', 'grace', 'grace', 'expired']);
  });

  test('a successful check restores access after it has run out', async ({ server }) => {
    const app = await startSubscribedApp(server);
    server.setOffline(true);
    await enterForeground(app);
    server.ports.clock.advanceTime(4 * MS_PER_DAY);
    server.setOffline(false);
    await enterForeground(app);

    expect(getState(app)).toBe('active');
  });

  test('a cancellation that fails at the provider does not start it', async ({ server }) => {
    const app = await startSubscribedApp(server);
    server.ports.billing.cancelRenewal = async () => fail('paymentsUnavailable');
    await app.entitlement.cancelRenewal();

    expect(getState(app)).toBe('active');
  });

  test('a refused token starts it too', async ({ server }) => {
    const app = await startSubscribedApp(server);
    server.findAccount().sessions = [];
    await enterForeground(app);

    expect(getState(app)).toBe('grace');
  });
});
