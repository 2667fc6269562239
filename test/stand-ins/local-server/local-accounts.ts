import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../../../contract/accounts';
import { PRODUCT_ID } from '../../../contract/subscriptions';
import { fail, succeed } from '../../../src/domain/result';
import { MS_PER_MINUTE } from '../../../src/domain/units';
import type { Accounts } from '../../../src/ports/accounts';
import { createRandomDigits, type LocalAccount, type LocalContext } from './local-state';

export const LOCAL_PRIVACY_URL = 'local:privacy';

const MAX_GUESS_COUNT = 5;

export function createLocalAccounts(
  { state, clock, handleCall, handleSessionCall }: LocalContext,
  deliverCode?: (email: string, code: string) => void,
): Accounts {
  function openSession(email: string) {
    const account = state.accountsByEmail[email] ?? createAccount();
    const token = createRandomDigits(40);
    account.sessions.push({ token, sentRevision: 0 });
    state.accountsByEmail[email] = account;
    return { token, userId: account.userId, email };
  }

  return {
    requestCode: (email) =>
      handleCall(() => {
        const code = createRandomDigits(6);
        const expiresAt = clock.getEpochMs() + SIGN_IN_CODE_LIFETIME_MINUTES * MS_PER_MINUTE;
        state.codesByEmail[email] = { code, expiresAt, guessCount: 0 };
        deliverCode?.(email, code);
        return succeed({});
      }),

    verifyCode: (email, code) =>
      handleCall(() => {
        const issued = state.codesByEmail[email];
        if (!issued || issued.expiresAt <= clock.getEpochMs() || issued.guessCount >= MAX_GUESS_COUNT) {
          return fail('codeExpired');
        }
        issued.guessCount += 1;
        if (issued.code !== code) return fail('codeIncorrect');
        delete state.codesByEmail[email];
        return succeed(openSession(email));
      }),

    signOut: (token) =>
      handleSessionCall(token, (account, session) => {
        account.sessions = account.sessions.filter((other) => other !== session);
        return succeed({});
      }),

    signOutOtherPhones: (token) =>
      handleSessionCall(token, (account, session) => {
        account.sessions = [session];
        return succeed({});
      }),

    deleteAccount: (token) =>
      handleSessionCall(token, (_account, _session, email) => {
        delete state.accountsByEmail[email];
        return succeed({});
      }),

    mergeTrialDates: (token, dates) =>
      handleSessionCall(token, (account) => {
        account.trialDates = [...new Set([...account.trialDates, ...dates])].sort();
        return succeed({ dates: account.trialDates });
      }),

    getPrivacyUrl: () => LOCAL_PRIVACY_URL,
  };
}

function createAccount(): LocalAccount {
  return {
    userId: createRandomDigits(20),
    sessions: [],
    trialDates: [],
    subscription: {
      productId: PRODUCT_ID,
      purchaseToken: null,
      state: 'none',
      paidUntil: null,
      willRenew: false,
    },
    backup: { country: null, savedAt: null, revision: 0, units: [] },
  };
}
