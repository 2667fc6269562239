import { randomBytes } from 'node:crypto';
import { type } from 'arktype';

export const PreapprovalRequest = type({
  '+': 'reject',
  reason: 'string > 0',
  external_reference: 'string',
  payer_email: 'string.email',
  back_url: 'string.url',
  status: "'pending'",
  auto_recurring: {
    '+': 'reject',
    frequency: 'number.integer > 0',
    frequency_type: "'months' | 'days'",
    transaction_amount: 'number > 0',
    currency_id: 'string',
  },
});
type PreapprovalRequest = typeof PreapprovalRequest.infer;

export interface Preapproval extends Omit<PreapprovalRequest, 'status'> {
  id: string;
  status: string;
  init_point: string;
}

export interface Payment {
  id: number;
  status: string;
  transaction_amount: number;
  currency_id: string;
}

interface AuthorizedPayment {
  id: number;
  preapproval_id: string;
  status: 'scheduled' | 'processed';
  debit_date: string;
  /** A copy from the time of the charge. A later refund shows only in the `Payment`. */
  payment?: Pick<Payment, 'id' | 'status'>;
}

/** The stand-in's records, in Mercado Pago's own field names. Tests change them directly. */
export class Ledger {
  readonly preapprovals: Preapproval[] = [];
  readonly invoices: AuthorizedPayment[] = [];
  readonly payments: Payment[] = [];
  private nextId = 7_000_000_000;

  createPreapproval(request: PreapprovalRequest, origin: string): Preapproval {
    const id = randomBytes(16).toString('hex');
    const preapproval = { ...request, id, init_point: `${origin}/checkout/${id}` };
    this.preapprovals.push(preapproval);
    return preapproval;
  }

  scheduleInvoice(preapproval: Preapproval): AuthorizedPayment {
    const invoice: AuthorizedPayment = {
      id: this.nextId++,
      preapproval_id: preapproval.id,
      status: 'scheduled',
      debit_date: new Date().toISOString(),
    };
    this.invoices.push(invoice);
    return invoice;
  }

  /** Tries to collect now, which authorizes a pending subscription. Pass `invoice` to retry that one. */
  chargePayer(preapproval: Preapproval, paymentStatus: string, invoice = this.scheduleInvoice(preapproval)) {
    const { transaction_amount, currency_id } = preapproval.auto_recurring;
    const payment: Payment = { id: this.nextId++, status: paymentStatus, transaction_amount, currency_id };
    this.payments.push(payment);
    invoice.status = 'processed';
    invoice.debit_date = new Date().toISOString();
    invoice.payment = { id: payment.id, status: paymentStatus };
    if (preapproval.status === 'pending') preapproval.status = 'authorized';
    return { invoice, payment };
  }
}
