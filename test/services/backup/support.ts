import { expect } from 'vitest';
import { type SharedServer, startBackedUpApp, startRestoredApp } from '../../support/account';
import type { TestApp } from '../../support/app';
import { START_DATE } from '../../support/driver';

export async function startTwoPhones(server: SharedServer) {
  const first = await startBackedUpApp(server, 1);
  const second = await startRestoredApp(server);
  return { first, second, expense: first.days.getDay(START_DATE).expenses[0] };
}

export async function syncSequentially(...phones: TestApp[]): Promise<void> {
  for (const phone of phones) expect(await phone.backup.syncBackup()).toEqual({ ok: true, value: null });
}
