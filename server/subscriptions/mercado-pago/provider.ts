import { fromPesos, toPesos } from '../../../src/domain/money';
import { ApiError } from '../../http/api-error';
import type {
  Checkout,
  CheckoutRequest,
  Invoice,
  Mandate,
  Payment,
  PaymentOutcome,
  PaymentProvider,
  WebhookRequest,
} from '../payment-provider';
import { ApiClient, type ApiClientOptions, createUnavailableError, parseReply } from './api-client';
import {
  AuthorizedPaymentPage,
  CreatedPreapproval,
  MercadoPagoPayment,
  Preapproval,
  PreapprovalPage,
} from './schemas';
import { verifyWebhook } from './webhook';

interface MercadoPagoOptions extends ApiClientOptions {
  webhookSecret: string;
  currency: string;
  returnUrl: string;
}

const MANDATES: Partial<Record<string, Mandate>> = {
  pending: 'pending',
  authorized: 'authorized',
  paused: 'paused',
  cancelled: 'cancelled',
  // The official guides use this spelling.
  canceled: 'cancelled',
};

const PAYMENT_OUTCOMES: Partial<Record<string, PaymentOutcome>> = {
  approved: 'approved',
  pending: 'pending',
  authorized: 'pending',
  in_process: 'pending',
  in_mediation: 'pending',
  refunded: 'refunded',
  charged_back: 'refunded',
};

/** For each webhook topic that names an invoice or a payment, the filter that finds the invoice. */
const INVOICE_FILTERS = new Map([
  ['subscription_authorized_payment', 'id'],
  ['payment', 'payment_id'],
]);

function toCheckout(preapproval: typeof CreatedPreapproval.infer): Checkout {
  return { providerId: preapproval.id, checkoutUrl: preapproval.init_point };
}

/** Mercado Pago calls a subscription a preapproval, and an invoice an authorized payment. */
export class MercadoPagoProvider implements PaymentProvider {
  private readonly client: ApiClient;

  constructor(private readonly options: MercadoPagoOptions) {
    this.client = new ApiClient(options);
  }

  async createCheckout({ id, payerEmail, price }: CheckoutRequest): Promise<Checkout> {
    const reply = await this.client.sendRequest('POST', '/preapproval', {
      reason: 'Rinde mensual',
      external_reference: id,
      payer_email: payerEmail,
      back_url: this.options.returnUrl,
      status: 'pending',
      auto_recurring: {
        frequency: 1,
        frequency_type: 'months',
        transaction_amount: toPesos(price),
        currency_id: this.options.currency,
      },
    });
    if (reply.status === 400) {
      throw new ApiError('checkoutRefused', 'Mercado Pago refused the checkout.', {
        cause: new Error(reply.text),
      });
    }
    return toCheckout(parseReply(CreatedPreapproval, reply));
  }

  async findCheckout({ id, payerEmail }: CheckoutRequest): Promise<Checkout | null> {
    // `external_reference` is not a documented filter.
    const candidates = await this.client.searchResources(
      '/preapproval',
      { payer_email: payerEmail },
      PreapprovalPage,
    );
    const match = candidates.find((candidate) => candidate.external_reference === id);
    return match
      ? toCheckout(await this.client.getResource(`/preapproval/${match.id}`, CreatedPreapproval))
      : null;
  }

  async getMandate(providerId: string): Promise<Mandate> {
    const { status } = await this.client.getResource(`/preapproval/${providerId}`, Preapproval);
    // `paused` neither renews nor counts as cancelled, which is the safe reading of an unknown status.
    return MANDATES[status] ?? 'paused';
  }

  async listInvoices(providerId: string): Promise<Invoice[]> {
    const invoices = await this.searchInvoices({ preapproval_id: providerId });
    return invoices.flatMap(({ id, preapproval_id, debit_date, payment }) =>
      preapproval_id === providerId && payment?.id
        ? { invoiceId: id, paymentId: payment.id, dueAt: debit_date.getTime() }
        : [],
    );
  }

  async getPayment(paymentId: string): Promise<Payment> {
    const payment = await this.client.getResource(`/v1/payments/${paymentId}`, MercadoPagoPayment);
    return {
      outcome: PAYMENT_OUTCOMES[payment.status] ?? 'rejected',
      amount: fromPesos(payment.transaction_amount),
      currency: payment.currency_id,
    };
  }

  async cancelMandate(providerId: string): Promise<void> {
    // The status proves nothing: a repeated cancellation gets 400, and 200 has been seen without effect.
    const { status } = await this.client.sendRequest('PUT', `/preapproval/${providerId}`, {
      status: 'cancelled',
    });
    if ((await this.getMandate(providerId)) !== 'cancelled') {
      throw createUnavailableError(`replied with status ${status} and did not cancel the subscription`);
    }
  }

  async resolveWebhook(request: WebhookRequest): Promise<string | null> {
    const { topic, resourceId } = verifyWebhook(request, this.options.webhookSecret);
    if (topic === 'subscription_preapproval') return resourceId;
    const filterName = INVOICE_FILTERS.get(topic);
    if (!filterName) return null;
    const [invoice] = await this.searchInvoices({ [filterName]: resourceId });
    return invoice?.preapproval_id ?? null;
  }

  private searchInvoices(filter: Record<string, string>) {
    return this.client.searchResources('/authorized_payments', filter, AuthorizedPaymentPage);
  }
}
