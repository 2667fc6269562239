import { createHmac, randomUUID } from 'node:crypto';
import { SUBSCRIPTION_ENDPOINTS } from '../../../contract/subscriptions';
import type { CountryCode } from '../../../src/domain/countries';
import type { Preapproval } from '../../stand-ins/mercado-pago/ledger';
import { SELLERS } from '../../stand-ins/mercado-pago/sellers';
import { ApiClient, readOutcome } from './api-client';
import type { Deployment, Driver } from './deployment';

/** One and two calendar months after `START_MS`. */
export const FIRST_RENEWAL_MS = Date.parse('2027-04-10T18:00:00Z');
export const SECOND_RENEWAL_MS = Date.parse('2027-05-10T18:00:00Z');

export function createPurchaseSteps({ url, signIn, mercadoPago: { ledger } }: Deployment) {
  function listPreapprovals(driver: Driver): Preapproval[] {
    return ledger.preapprovals.filter(({ payer_email }) => payer_email === driver.email);
  }

  async function startCheckout(driver: Driver, country: CountryCode = 'MX'): Promise<Preapproval> {
    const input = { country, payerEmail: driver.email };
    const { checkoutUrl } = await driver.callEndpoint(SUBSCRIPTION_ENDPOINTS.start, input);
    const preapproval = ledger.preapprovals.find(({ init_point }) => init_point === checkoutUrl);
    if (!preapproval) throw new Error(`No preapproval has the init_point ${checkoutUrl}`);
    return preapproval;
  }

  async function createDriverAtCheckout() {
    const driver = await signIn();
    return { driver, preapproval: await startCheckout(driver) };
  }

  async function createSubscriber() {
    const { driver, preapproval } = await createDriverAtCheckout();
    const charge = ledger.chargePayer(preapproval, 'approved');
    await driver.callEndpoint(SUBSCRIPTION_ENDPOINTS.confirm);
    return { driver, preapproval, ...charge };
  }

  async function sendWebhook(topic: string, id: string | number, secret = SELLERS.MX.webhookSecret) {
    const requestId = randomUUID();
    const timestamp = Math.floor(Date.now() / 1000);
    const manifest = `id:${id};request-id:${requestId};ts:${timestamp};`;
    const signature = createHmac('sha256', secret).update(manifest).digest('hex');
    const response = await new ApiClient(url).postJsonText(
      `/v1/webhooks/payments/MX?data.id=${id}&type=${topic}`,
      JSON.stringify({ type: topic, action: 'updated', data: { id } }),
      { 'x-request-id': requestId, 'x-signature': `ts=${timestamp},v1=${signature}` },
    );
    return readOutcome(response);
  }

  return { listPreapprovals, startCheckout, createDriverAtCheckout, createSubscriber, sendWebhook };
}
