import pg from 'pg';
import { startDevServer } from '../../dev/server/start-dev-server';
import { fromPesos } from '../../src/domain/money';
import { MS_PER_DAY } from '../../src/domain/units';
import { createManualClock } from '../stand-ins/manual-clock';
import { startAppAfterTrial } from '../support/account';
import { START_DATE, startPlannedApp } from '../support/driver';
import { createTestDatabase, type TestDatabase } from '../support/test-database';
import {
  completeSignIn,
  deleteAllData,
  expectText,
  requestCode,
  submitCode,
  tapSettingsRow,
} from './support/account-flows';
import { exportCsv, openTab } from './support/books-flows';
import { expectFigure } from './support/figures';
import { expect, test } from './support/fixture';
import { startSession, takeOffer, tapButton } from './support/flows';
import type { Drive } from './support/open-test-drive';

test.skip(!process.env.DATABASE_URL && !process.env.CI, 'The real server needs DATABASE_URL');

let database: TestDatabase;
let backend: Awaited<ReturnType<typeof startDevServer>>;
let pool: pg.Pool;

test.beforeAll(async () => {
  database = await createTestDatabase();
  backend = await startDevServer({ databaseUrl: database.url, port: 0 });
  pool = new pg.Pool({ connectionString: database.url });
});

test.afterAll(async () => {
  await pool.end();
  await backend.close();
  await database.drop();
});

const countRows = async (source: string) => (await pool.query(`SELECT FROM ${source}`)).rowCount;

async function readMailedCode(): Promise<string> {
  const [message] = await (await fetch(`${backend.mailboxUrl}/messages`)).json();
  return message.code;
}

async function signInFromSettings(drive: Drive, email: string): Promise<void> {
  await tapSettingsRow(drive, drive.messages.account.signIn.title);
  await requestCode(drive, email);
  await submitCode(drive, await readMailedCode());
  await expectText(drive, drive.messages.account.signIn.done);
}

async function payOnCheckoutPage(drive: Drive): Promise<void> {
  const pageOpened = drive.page.context().waitForEvent('page');
  await tapButton(drive, 'Subscribe');
  const checkoutPage = await pageOpened;
  await checkoutPage.getByRole('button', { name: 'Pay', exact: true }).click();
  await checkoutPage.waitForURL(/checkout-return/);
  await checkoutPage.close();
  await drive.returnToApp();
}

test('through the real server: trial ends, sign in, pay, drive, new phone, restore, cancel, delete', async ({
  openDrive,
}) => {
  test.slow();
  // The server runs on the real clock, so the trial has to end now.
  const clock = createManualClock();
  clock.advanceTime(Date.now() - 2 * MS_PER_DAY - clock.getEpochMs());
  const oldPhone = await openDrive({ seed: await startAppAfterTrial({ clock }), language: 'en', backend });
  const newPhone = await openDrive({ startEpochMs: clock.getEpochMs(), language: 'en', backend });
  const { session, today, onboarding } = oldPhone.messages;

  await test.step('the trial has ended', async () => {
    await tapButton(oldPhone, session.start);
    await expectFigure(oldPhone, 'Monthly price', '$99');
  });

  await test.step('sign in and pay', async () => {
    await tapButton(oldPhone, 'Sign in to subscribe');
    await completeSignIn(oldPhone, readMailedCode);
    await payOnCheckoutPage(oldPhone);
  });

  await test.step('drive, after which the backup runs by itself', async () => {
    await startSession(oldPhone);
    await takeOffer(oldPhone, { fare: 150 });
    await tapButton(oldPhone, session.stop);
    await tapButton(oldPhone, session.stopped.notNow);
    await expect.poll(() => countRows(`backup_units WHERE document LIKE '%"fare":15000%'`)).toBe(1);
  });

  await test.step('restore on a new phone', async () => {
    await tapButton(newPhone, onboarding.welcome.signIn);
    await completeSignIn(newPhone, readMailedCode);
    await expectFigure(newPhone, today.netSoFar, '$126');
    expect(await exportCsv(newPhone)).toBe(await exportCsv(oldPhone));
  });

  await test.step('cancel in two taps from Settings', async () => {
    await tapSettingsRow(newPhone, 'Cancel subscription');
    await tapButton(newPhone, 'Yes, cancel it');
    await expectText(newPhone, 'Cancelled. Yours until');
  });

  await test.step('delete, which also signs the old phone out', async () => {
    await deleteAllData(newPhone);
    await expect.poll(() => countRows('accounts')).toBe(0);
    expect(await countRows('backup_units')).toBe(0);
    await oldPhone.reloadPage();
    await expectText(oldPhone, 'You were signed out on this phone');
  });
});

test('a new phone keeps the payout of a day that the old one closed', async ({ openDrive }) => {
  const seed = startPlannedApp();
  seed.session.closeDay(START_DATE, { actualPayout: fromPesos(900), actualDistanceMetres: null });
  await signInFromSettings(await openDrive({ seed, backend }), 'closed-day@example.com');
  await expect.poll(() => countRows(`backup_units WHERE document LIKE '%"actualPayout":90000%'`)).toBe(1);
  const newPhone = await openDrive({
    seed: startPlannedApp(),
    startEpochMs: seed.ports.clock.getEpochMs() + 1000,
    backend,
  });
  const { common, session, today } = newPhone.messages;
  await startSession(newPhone);
  await tapButton(newPhone, session.pause);

  await signInFromSettings(newPhone, 'closed-day@example.com');
  await openTab(newPhone, common.tabs.today);

  await expectText(newPhone, session.notices.dayClosedElsewhere.title);
  await expectFigure(newPhone, today.finalNet, '$900');
});

test('a driver signs a lost phone out from a new one', async ({ openDrive }) => {
  const lostPhone = await openDrive({ seed: startPlannedApp(), language: 'en', backend });
  const newPhone = await openDrive({ seed: startPlannedApp(), language: 'en', backend });
  for (const phone of [lostPhone, newPhone]) await signInFromSettings(phone, 'lost-phone@example.com');

  await tapSettingsRow(newPhone, newPhone.messages.account.accountAndBackup);
  await tapButton(newPhone, 'Sign out other phones');
  await tapButton(newPhone, 'Sign them out');
  await expectText(newPhone, 'Your other phones are signed out');

  await lostPhone.reloadPage();
  await expectText(lostPhone, 'You were signed out on this phone');
});
