import { fail } from '../../../src/domain/result';
import { createLocalAccounts } from './local-accounts';
import { createLocalBackups } from './local-backups';
import { createLocalBilling, type PaymentOutcome, settlePayments } from './local-billing';
import type { LocalContext, LocalServerState } from './local-state';

interface LocalServerOptions {
  clock: LocalContext['clock'];
  /** Takes the place of the e-mail that carries the sign-in code. */
  deliverCode?: (email: string, code: string) => void;
  /** Resolves when a call reaches the server. Without it, a call arrives at once. */
  waitForNetwork?: () => Promise<void>;
  initialState?: LocalServerState | null;
  /** Called after every call that reached the server. */
  saveState?: (state: LocalServerState) => void;
}

/** The `Accounts`, `Billing` and `Backups` ports in memory, for Node and the browser. Phones can share one. */
export function createLocalServer(options: LocalServerOptions) {
  const { clock, deliverCode, waitForNetwork, initialState, saveState } = options;
  const state = initialState ?? { codesByEmail: {}, accountsByEmail: {} };
  let isOffline = false;

  const context: LocalContext = {
    state,
    clock,
    async handleCall(handler) {
      if (isOffline) return fail('unreachable');
      if (waitForNetwork) await waitForNetwork();
      const reply = handler();
      saveState?.(state);
      return reply;
    },
    handleSessionCall: (token, handler) =>
      context.handleCall(() => {
        for (const [email, account] of Object.entries(state.accountsByEmail)) {
          const session = account.sessions.find((candidate) => candidate.token === token);
          if (session) return handler(account, session, email);
        }
        return fail('unauthorized');
      }),
  };

  return {
    state,
    ports: {
      accounts: createLocalAccounts(context, deliverCode),
      billing: createLocalBilling(context),
      backups: createLocalBackups(context),
    },
    setOffline(value: boolean) {
      isOffline = value;
    },
    settlePayments(outcome: PaymentOutcome) {
      settlePayments(context, outcome);
      saveState?.(state);
    },
  };
}

export type LocalServer = ReturnType<typeof createLocalServer>;
