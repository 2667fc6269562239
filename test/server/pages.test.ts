import { expect, test } from 'vitest';
import { PAGE_PATHS } from '../../contract/pages';
import { SUBSCRIPTION_ENDPOINTS } from '../../contract/subscriptions';
import { ApiClient } from './support/api-client';
import { createEmail, startDeployment } from './support/deployment';
import { createPurchaseSteps } from './support/purchases';

const deployment = await startDeployment();
const { url, mailbox, requestCode, signIn } = deployment;

async function submitDeletionForm(fields: Record<string, string>): Promise<string> {
  const init = { method: 'POST', body: new URLSearchParams(fields) };
  return (await new ApiClient(url).fetchPath(`${PAGE_PATHS.deleteAccount}?language=en`, init)).text();
}

async function deleteThroughPage(email: string): Promise<string> {
  await submitDeletionForm({ email });
  return submitDeletionForm({ email, code: mailbox.findLatestMessage(email)?.code ?? '' });
}

test.each(Object.values(PAGE_PATHS))('%s is in Spanish unless English is requested', async (path) => {
  for (const [query, language] of [
    ['', 'es'],
    ['?language=fr', 'es'],
    ['?language=en', 'en'],
  ]) {
    expect(await (await fetch(url + path + query)).text()).toContain(`<html lang="${language}">`);
  }
});

test.each(['es', 'en'])(
  'the privacy page in %s names the operator and the third parties',
  async (language) => {
    const html = await (await fetch(`${url}${PAGE_PATHS.privacy}?language=${language}`)).text();
    for (const name of ['Rinde (development)', 'mailto:privacy@rinde.example', 'ML Kit', 'Mercado Pago']) {
      expect(html).toContain(name);
    }
  },
);

test('the deletion page cancels the subscription and deletes the account', async () => {
  const { driver, preapproval } = await createPurchaseSteps(deployment).createSubscriber();
  expect(await deleteThroughPage(driver.email)).toContain('were deleted');
  expect(preapproval.status).toBe('cancelled');
  expect(await driver.getOutcome(SUBSCRIPTION_ENDPOINTS.getStatus)).toBe('unauthorized');
});

test('the mail says that its code deletes the account', async () => {
  const email = createEmail();
  await submitDeletionForm({ email });
  expect(mailbox.findLatestMessage(email)?.subject).toContain('delete your Rinde account');
});

test('the deletion page tells the owner of an address that it has no account', async () => {
  expect(await deleteThroughPage(createEmail())).toContain('has no account');
});

test('a sign-in code does not delete the account', async () => {
  const driver = await signIn();
  const html = await submitDeletionForm({ email: driver.email, code: await requestCode(driver.email) });
  expect(html).toContain('Check the 6 digits');
  expect(await driver.getOutcome(SUBSCRIPTION_ENDPOINTS.getStatus)).toBe('ok');
});

test('an invalid address is shown again as text, with the reason', async () => {
  const html = await submitDeletionForm({ email: '"><b>' });
  expect(html).toContain('value="&quot;&gt;&lt;b&gt;"');
  expect(html).toContain('Check the e-mail');
});

test('the deletion page reports a mail outage', async () => {
  mailbox.isAvailable = false;
  expect(await submitDeletionForm({ email: createEmail() })).toContain('Try again in a few minutes');
});
