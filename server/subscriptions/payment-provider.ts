import type { IncomingHttpHeaders } from 'node:http';
import type { Centavos } from '../../src/domain/money';

/** The payer's permission to be charged monthly. `authorized` does not mean that anything was paid. */
export type Mandate = 'pending' | 'authorized' | 'paused' | 'cancelled';

export type PaymentOutcome = 'pending' | 'approved' | 'rejected' | 'refunded';

export interface CheckoutRequest {
  /** The subscription's id in our database. */
  id: string;
  payerEmail: string;
  price: Centavos;
}

export interface Checkout {
  /** The subscription's id at the provider. */
  providerId: string;
  checkoutUrl: string;
}

/** One month's bill that the provider has tried to collect. A retry changes `paymentId` and `dueAt`. */
export interface Invoice {
  invoiceId: string;
  paymentId: string;
  /** Epoch ms. */
  dueAt: number;
}

export interface Payment {
  outcome: PaymentOutcome;
  amount: Centavos;
  currency: string;
}

export interface WebhookRequest {
  headers: IncomingHttpHeaders;
  query: unknown;
  body: unknown;
}

/** Collects monthly payments in one country on a hosted page. Any call may throw `paymentsUnavailable`. */
export interface PaymentProvider {
  /** Not idempotent: after a failure, use `findCheckout` to learn whether it took effect. */
  createCheckout(request: CheckoutRequest): Promise<Checkout>;
  findCheckout(request: CheckoutRequest): Promise<Checkout | null>;
  getMandate(providerId: string): Promise<Mandate>;
  listInvoices(providerId: string): Promise<Invoice[]>;
  getPayment(paymentId: string): Promise<Payment>;
  /** Idempotent. Resolves only once a read confirms the cancellation. */
  cancelMandate(providerId: string): Promise<void>;
  /** Verifies the signature, and returns the `providerId` that the webhook concerns, if any. */
  resolveWebhook(request: WebhookRequest): Promise<string | null>;
}
