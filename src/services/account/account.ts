import { fail, type Result, succeed } from '../../domain/result';
import type { Ports } from '../../ports/ports';
import type { ServerFailure, ServerResult } from '../../ports/server-result';
import type { Store } from '../../store/store';
import type { SettingsService } from '../settings';
import { openWebPage } from './open-web-page';
import { createPendingDeletion } from './pending-deletion';
import { createSessionStorage } from './session-storage';

/** `sessionEnded`: the driver signed out or deleted the data during the call, so nothing may be stored. */
export type AccountFailure = ServerFailure | 'sessionEnded' | 'browserUnavailable';
export type AccountResult<Value> = Promise<Result<Value, AccountFailure>>;

type AccountEvent = 'signedIn' | 'signedOut';

type Dependencies = Pick<Ports, 'accounts' | 'device' | 'secretStore'> & {
  store: Store;
  settings: SettingsService;
};

export function createAccountService({ accounts, device, secretStore, store, settings }: Dependencies) {
  const storage = createSessionStorage(secretStore, store.changes.notifyListeners);
  const pendingDeletion = createPendingDeletion({ accounts, secretStore }, store.changes.notifyListeners);
  const listeners: Record<AccountEvent, (() => void)[]> = { signedIn: [], signedOut: [] };
  let endedSessionCount = 0;
  let wasRevoked = false;

  const getLanguage = () => settings.getLocalization().language;

  function emitEvent(event: AccountEvent): void {
    for (const listener of listeners[event]) listener();
  }

  async function endSession(cause: 'requested' | 'revoked'): Promise<void> {
    wasRevoked = cause === 'revoked';
    await storage.deleteSession();
    endedSessionCount += 1;
  }

  async function discardLateReply<Value>(call: ServerResult<Value>): AccountResult<Value> {
    const initialCount = endedSessionCount;
    const result = await call;
    return endedSessionCount === initialCount ? result : fail('sessionEnded');
  }

  /** Fails with `unauthorized` when signed out. A revoked token ends the session. */
  async function callWithToken<Value>(call: (token: string) => ServerResult<Value>): AccountResult<Value> {
    const session = await storage.loadSession();
    if (!session) return fail('unauthorized');
    const result = await discardLateReply(call(session.token));
    if (!result.ok && result.error === 'unauthorized') await endSession('revoked');
    return result;
  }

  async function requestCode(email: string): AccountResult<unknown> {
    // Sent later, a pending deletion would remove the account that the driver is signing in to again.
    const deletion = await pendingDeletion.sendRequest();
    return deletion.ok ? accounts.requestCode(email, getLanguage()) : deletion;
  }

  async function signIn(email: string, code: string): AccountResult<null> {
    const result = await discardLateReply(accounts.verifyCode(email, code));
    if (!result.ok) return result;
    await storage.saveSession(result.value);
    emitEvent('signedIn');
    return succeed(null);
  }

  /** Works offline: a token that could not be revoked no longer exists outside the server. */
  async function signOut(): AccountResult<null> {
    const session = await storage.loadSession();
    await endSession('requested');
    if (session) void accounts.signOut(session.token);
    emitEvent('signedOut');
    return succeed(null);
  }

  /** Ends the session and keeps only its token, for `sendPendingDeletion`. Safe to repeat. */
  async function queueDeletion(): Promise<void> {
    const session = await storage.loadSession();
    if (session) await pendingDeletion.saveToken(session.token);
    await endSession('requested');
  }

  return {
    getUserId: () => storage.getSession()?.userId ?? null,
    getEmail: () => storage.getSession()?.email ?? null,
    /** Whether the server ended the session: the account was deleted, or another phone signed this one out. */
    wasSessionRevoked: () => wasRevoked && storage.getSession() === null,
    isSignedIn: async () => (await storage.loadSession()) !== null,
    addListener: (event: AccountEvent, listener: () => void) => void listeners[event].push(listener),
    callWithToken,
    requestCode,
    signIn,
    signOut,
    signOutOtherPhones: () => callWithToken(accounts.signOutOtherPhones),
    queueDeletion,
    sendPendingDeletion: pendingDeletion.sendRequest,
    isDeletionPending: pendingDeletion.hasFailed,
    openPrivacyPage: () => openWebPage(device, accounts.getPrivacyUrl(getLanguage())),
  };
}

export type AccountService = ReturnType<typeof createAccountService>;
