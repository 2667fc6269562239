import type { Services } from '../services';

/** Stops renewal, then removes the account. Foreign keys take its sessions, subscriptions and backup along. */
export function deleteAccount(
  { database, locks, cancellations }: Services,
  accountId: string,
): Promise<void> {
  return locks.runExclusively(accountId, async () => {
    await cancellations.cancelBeforeDeletion(accountId);
    await database.query('DELETE FROM accounts WHERE id = $1', [accountId]);
  });
}

/** Returns whether `email` had an account. */
export async function deleteAccountByEmail(services: Services, email: string): Promise<boolean> {
  const [account] = await services.database.query<{ id: string }>(
    'SELECT id FROM accounts WHERE email = $1',
    [email],
  );
  if (account) await deleteAccount(services, account.id);
  return account !== undefined;
}
