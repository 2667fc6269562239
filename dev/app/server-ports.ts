import { createHttpAccounts } from '../../src/adapters/http/http-accounts';
import { createHttpBackups } from '../../src/adapters/http/http-backups';
import { createHttpBilling } from '../../src/adapters/http/http-billing';
import { createHttpClient } from '../../src/adapters/http/http-client';
import type { Ports } from '../../src/ports/ports';
import { createLocalServer } from '../../test/stand-ins/local-server/local-server';
import type { Backend } from '../host/protocol';
import type { Phone } from '../phone/phone';
import type { PhoneStore, SignInMail } from '../phone/phone-state';

const LOCAL_SERVER_STORAGE_KEY = 'local-server';
/** No real server answers within the tap, so the screens must pass through their busy states. */
const NETWORK_LATENCY_MS = 150;

type ServerPorts = Pick<Ports, 'accounts' | 'backups' | 'billing'>;

export function createPhoneFetch(store: PhoneStore): typeof fetch {
  return async (...args) => {
    if (store.getState().settings.isOffline) throw new TypeError('Network request failed');
    return fetch(...args);
  };
}

export function createHttpPorts({ store }: Phone, { serverUrl, mailboxUrl }: Backend): ServerPorts {
  const client = createHttpClient(serverUrl, createPhoneFetch(store));
  const accounts = createHttpAccounts(client);

  async function showNewestMail(email: string): Promise<void> {
    const response = await fetch(`${mailboxUrl}/messages`);
    const mails: SignInMail[] = await response.json();
    store.setState({ signInMail: mails.find(({ to }) => to === email) ?? null });
  }

  return {
    accounts: {
      ...accounts,
      async requestCode(email, language) {
        const result = await accounts.requestCode(email, language);
        if (result.ok) await showNewestMail(email);
        return result;
      },
    },
    backups: createHttpBackups(client),
    billing: createHttpBilling(client),
  };
}

export function createLocalPorts({ store, clock }: Phone): ServerPorts {
  const server = createLocalServer({
    clock,
    deliverCode: (to, code) => store.setState({ signInMail: { to, code } }),
    waitForNetwork: () => new Promise((resolve) => setTimeout(resolve, NETWORK_LATENCY_MS)),
    initialState: JSON.parse(localStorage.getItem(LOCAL_SERVER_STORAGE_KEY) ?? 'null'),
    saveState: (state) => localStorage.setItem(LOCAL_SERVER_STORAGE_KEY, JSON.stringify(state)),
  });
  server.setOffline(store.getState().settings.isOffline);
  store.subscribe(({ settings }) => server.setOffline(settings.isOffline));
  store.setState({ settlePayments: server.settlePayments });
  return server.ports;
}
