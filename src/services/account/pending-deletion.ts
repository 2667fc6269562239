import { succeed } from '../../domain/result';
import type { Ports } from '../../ports/ports';
import type { ServerResult } from '../../ports/server-result';

const TOKEN_KEY = 'pendingDeletionToken';

/** Keeps the token of an account that the driver has deleted, until the server has deleted it too. */
export function createPendingDeletion(
  { accounts, secretStore }: Pick<Ports, 'accounts' | 'secretStore'>,
  onChange: () => void,
) {
  let hasFailed = false;

  function setFailed(value: boolean): void {
    hasFailed = value;
    onChange();
  }

  /** Succeeds when no deletion is pending any more. */
  async function sendRequest(): ServerResult<null> {
    const token = await secretStore.getSecret(TOKEN_KEY);
    if (token === null) return succeed(null);

    const result = await accounts.deleteAccount(token);
    // `unauthorized` means that an earlier request succeeded and its reply was lost.
    if (!result.ok && result.error !== 'unauthorized') {
      setFailed(true);
      return result;
    }
    await secretStore.deleteSecret(TOKEN_KEY);
    setFailed(false);
    return succeed(null);
  }

  return {
    saveToken: (token: string) => secretStore.setSecret(TOKEN_KEY, token),
    sendRequest,
    hasFailed: () => hasFailed,
  };
}
