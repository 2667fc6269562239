import { succeed } from '../../domain/result';
import type { Ports } from '../../ports/ports';
import type { ServerResult } from '../../ports/server-result';

const TOKEN_KEY = 'pendingDeletionToken';
const RETRY_DELAY_MS = 30_000;

/** Keeps the token of an account that the driver has deleted, until the server has deleted it too. */
export function createPendingDeletion(
  { accounts, secretStore }: Pick<Ports, 'accounts' | 'secretStore'>,
  onChange: () => void,
) {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function deleteAccount(): ServerResult<null> {
    const token = await secretStore.getSecret(TOKEN_KEY);
    if (token === null) return succeed(null);

    const result = await accounts.deleteAccount(token);
    // `unauthorized` is final: an earlier request succeeded, or another phone has signed this one out.
    if (!result.ok && result.error !== 'unauthorized') return result;
    await secretStore.deleteSecret(TOKEN_KEY);
    return succeed(null);
  }

  /** Succeeds when no deletion is pending any more. A failure schedules a retry. */
  async function sendRequest(): ServerResult<null> {
    const result = await deleteAccount();
    clearTimeout(retryTimer);
    retryTimer = result.ok ? undefined : setTimeout(retryRequest, RETRY_DELAY_MS);
    onChange();
    return result;
  }

  function retryRequest(): void {
    void Promise.allSettled([sendRequest()]);
  }

  return {
    saveToken: (token: string) => secretStore.setSecret(TOKEN_KEY, token),
    sendRequest,
    hasFailed: () => retryTimer !== undefined,
  };
}
