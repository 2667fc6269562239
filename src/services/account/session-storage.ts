import { AccountSession } from '../../../contract/accounts';
import type { SecretStore } from '../../ports/secret-store';

const SESSION_KEY = 'accountSession';

/** Holds the account session in memory for synchronous reads. Only the secret store persists it. */
export function createSessionStorage(secretStore: SecretStore, onChange: () => void) {
  let session: AccountSession | null = null;
  const initialRead = readStoredSession();

  async function readStoredSession(): Promise<void> {
    try {
      const json = await secretStore.getSecret(SESSION_KEY);
      if (json !== null) setSession(AccountSession.assert(JSON.parse(json)));
    } catch {
      // Android's keystore can lose its key. The driver then signs in again.
    }
  }

  function setSession(value: AccountSession | null): void {
    session = value;
    onChange();
  }

  return {
    /** Null also in the moment after launch, until the secret store has answered. */
    getSession: () => session,

    async loadSession(): Promise<AccountSession | null> {
      await initialRead;
      return session;
    },

    async saveSession(value: AccountSession): Promise<void> {
      await secretStore.setSecret(SESSION_KEY, JSON.stringify(value));
      setSession(value);
    },

    async deleteSession(): Promise<void> {
      await secretStore.deleteSecret(SESSION_KEY);
      setSession(null);
    },
  };
}
