import { type } from 'arktype';

/** The OpenAPI files and the SDK disagree on whether ids are numbers or strings. */
const Id = type('string | number').pipe((id) => String(id));

const Page = type('<item>', { paging: { total: 'number' }, results: 'item[]' });

export const Preapproval = type({ status: 'string' });

export const CreatedPreapproval = type({ id: Id, init_point: 'string.url.http' });

export const PreapprovalPage = Page({ id: Id, 'external_reference?': Id.or('null') });

export const AuthorizedPaymentPage = Page({
  id: Id,
  preapproval_id: Id,
  debit_date: 'string.date.parse',
  // Absent or empty while the invoice is only scheduled.
  'payment?': type({ 'id?': Id.or('null') }).or('null'),
});

export const MercadoPagoPayment = type({
  status: 'string',
  transaction_amount: 'number',
  currency_id: 'string',
});
