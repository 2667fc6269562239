import { beforeEach, expect, test } from 'vitest';
import { ACCOUNT_ENDPOINTS } from '../../contract/accounts';
import { SUBSCRIPTION_ENDPOINTS } from '../../contract/subscriptions';
import { ApiClient } from './support/api-client';
import { createEmail, startDeployment } from './support/deployment';
import { createPurchaseSteps } from './support/purchases';

const deployment = await startDeployment();
const { url, logLines, mailbox, mercadoPago, signIn } = deployment;

beforeEach(() => {
  logLines.length = 0;
});

test('a request is logged as one JSON line with its route and status', async () => {
  await new ApiClient(url).callEndpoint(SUBSCRIPTION_ENDPOINTS.getPlan, { country: 'MX' });
  expect(logLines.map((line) => JSON.parse(line))).toMatchObject([
    { method: 'GET', route: '/v1/plan', status: 200 },
  ]);
});

test('the log of a sign-in, a purchase and a deletion holds no address, code or token', async () => {
  const { driver } = await createPurchaseSteps(deployment).createSubscriber();
  const { email, token, forwardedFor } = driver;
  await driver.fetchPath(`/${email}?token=${token}`);
  await driver.callEndpoint(ACCOUNT_ENDPOINTS.deleteAccount);

  const log = logLines.join('');
  expect(log).toContain('/v1/account');
  for (const secret of [email, token, forwardedFor, '127.0.0.1']) expect(log).not.toContain(secret);
  expect(log).not.toMatch(new RegExp(`\\b${mailbox.findLatestMessage(email)?.code}\\b`));
});

test("a mail server's refusal is logged without the address and code that it quotes", async () => {
  mailbox.isAcceptingMail = false;
  await new ApiClient(url).getOutcome(ACCOUNT_ENDPOINTS.requestCode, {
    email: createEmail(),
    language: 'en',
  });
  expect(logLines.join('')).toMatch(/\[code\] is your code.* for \[address\] refused/);
  expect(logLines.join('')).not.toContain('mail.example');
});

test("the reason for a refused checkout is logged without the payer's address", async () => {
  const driver = await signIn();
  mercadoPago.replaceNextReply('POST /preapproval', 400, { message: `Payer ${driver.email} is unknown` });
  await driver.getOutcome(SUBSCRIPTION_ENDPOINTS.start, { country: 'MX', payerEmail: driver.email });
  expect(logLines.join('')).toContain('Payer [address] is unknown');
});
