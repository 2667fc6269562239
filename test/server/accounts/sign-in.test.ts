import { expect, test } from 'vitest';
import { ACCOUNT_ENDPOINTS } from '../../../contract/accounts';
import { SUBSCRIPTION_ENDPOINTS } from '../../../contract/subscriptions';
import { MS_PER_MINUTE } from '../../../src/domain/units';
import { ApiClient } from '../support/api-client';
import { advanceClock, createEmail, runInParallel, startDeployment } from '../support/deployment';

const { url, mailbox, requestCode, signIn, startCopy, dumpDatabase } = await startDeployment();

function guessCode(email: string, code: string, serverUrl = url) {
  return new ApiClient(serverUrl).getOutcome(ACCOUNT_ENDPOINTS.verifyCode, { email, code });
}

async function createPendingSignIn() {
  const email = createEmail();
  const code = await requestCode(email);
  return { email, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

test('signing in again gives the same account and a new token', async () => {
  const first = await signIn();
  const second = await signIn(first.email);
  expect(second.userId).toBe(first.userId);
  expect(second.token).not.toBe(first.token);
});

test.each([
  ['es', /^\d{6} es tu código para entrar a Rinde$/],
  ['en', /^\d{6} is your code to sign in to Rinde$/],
] as const)('the mail is written in the requested language: %s', async (language, expectedSubject) => {
  const email = createEmail();
  await new ApiClient(url).callEndpoint(ACCOUNT_ENDPOINTS.requestCode, { email, language });
  expect(mailbox.findLatestMessage(email)?.subject).toMatch(expectedSubject);
});

test('letter case and spaces do not matter', async () => {
  const { userId } = await signIn('case@mail.example');
  const code = await requestCode('case@mail.example');
  const input = { email: ' Case@Mail. Example ', code: ` ${code.slice(0, 3)} ${code.slice(3)}` };
  const session = await new ApiClient(url).callEndpoint(ACCOUNT_ENDPOINTS.verifyCode, input);
  expect(session).toMatchObject({ userId, email: 'case@mail.example' });
});

test('known and unknown addresses get the same replies', async () => {
  const known = await signIn();
  const client = new ApiClient(url);
  for (const email of [known.email, createEmail()]) {
    expect(await guessCode(email, '123456')).toBe('codeExpired');
    expect(await client.callEndpoint(ACCOUNT_ENDPOINTS.requestCode, { email, language: 'es' })).toEqual({});
  }
});

test.each(['a@mail.example, b@mail.example', 'a@mail.example\r\nBcc: b@mail.example', 'no-at-sign', ''])(
  'no mail is sent to the address %j',
  async (email) => {
    const messageCount = mailbox.messages.length;
    const outcome = await new ApiClient(url).getOutcome(ACCOUNT_ENDPOINTS.requestCode, {
      email,
      language: 'es',
    });
    expect(outcome).toBe('invalidRequest');
    expect(mailbox.messages).toHaveLength(messageCount);
  },
);

test('a code works once, even when sent in parallel', async () => {
  const { email, code } = await createPendingSignIn();
  const outcomes = await runInParallel(4, () => guessCode(email, code));
  expect(outcomes.sort()).toEqual(['codeExpired', 'codeExpired', 'codeExpired', 'ok']);
});

test.each([
  [10 * MS_PER_MINUTE - 1, 'ok'],
  [10 * MS_PER_MINUTE, 'codeExpired'],
])('a code lasts ten minutes: after %d ms it gives %s', async (elapsedMs, expectedOutcome) => {
  const { email, code } = await createPendingSignIn();
  advanceClock(elapsedMs);
  expect(await guessCode(email, code)).toBe(expectedOutcome);
});

test('the fifth guess can still be correct', async () => {
  const { email, code, wrongCode } = await createPendingSignIn();
  await runInParallel(4, () => guessCode(email, wrongCode));
  expect(await guessCode(email, code)).toBe('ok');
});

test('only five of many parallel guesses at two copies are checked', async () => {
  const urls = [url, await startCopy()];
  const { email, code, wrongCode } = await createPendingSignIn();
  const outcomes = await runInParallel(30, (index) => guessCode(email, wrongCode, urls[index % 2]));
  expect(outcomes.filter((outcome) => outcome === 'codeIncorrect')).toHaveLength(5);
  expect(await guessCode(email, code)).toBe('codeExpired');
});

test('a new code replaces one that has no guesses left', async () => {
  const { email, wrongCode } = await createPendingSignIn();
  await runInParallel(5, () => guessCode(email, wrongCode));
  expect(await guessCode(email, await requestCode(email))).toBe('ok');
});

test('a code does not sign in another address', async () => {
  const { code } = await createPendingSignIn();
  expect(await guessCode(createEmail(), code)).toBe('codeExpired');
});

test('a stored code cannot be checked without HASH_SECRET', async () => {
  const { email, code } = await createPendingSignIn();
  const otherUrl = await startCopy({ HASH_SECRET: 'another secret of thirty-two characters' });
  expect(await guessCode(email, code, otherUrl)).toBe('codeExpired');
});

test('the database holds no code, token or unverified address', async () => {
  const driver = await signIn();
  const { email, code } = await createPendingSignIn();
  const dump = await dumpDatabase();
  expect(dump).toContain(driver.email);
  for (const secret of [email, `>${code}<`, driver.token, btoa(driver.token)])
    expect(dump).not.toContain(secret);
});

test('signing out revokes that token and no other', async () => {
  const oldPhone = await signIn();
  const newPhone = await signIn(oldPhone.email);
  await oldPhone.callEndpoint(ACCOUNT_ENDPOINTS.signOut);
  expect(await oldPhone.getOutcome(SUBSCRIPTION_ENDPOINTS.getStatus)).toBe('unauthorized');
  expect(await newPhone.getOutcome(SUBSCRIPTION_ENDPOINTS.getStatus)).toBe('ok');
});

test("signing out the other phones revokes every token of the account but the caller's", async () => {
  const lostPhone = await signIn();
  const newPhone = await signIn(lostPhone.email);
  await newPhone.callEndpoint(ACCOUNT_ENDPOINTS.signOutOtherPhones);
  expect(await lostPhone.getOutcome(ACCOUNT_ENDPOINTS.deleteAccount)).toBe('unauthorized');
  expect(await newPhone.getOutcome(SUBSCRIPTION_ENDPOINTS.getStatus)).toBe('ok');
});
