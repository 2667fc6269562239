import { Eta } from 'eta';
import type { FastifyInstance } from 'fastify';
import type { Ledger } from './ledger';

const TEMPLATE = `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Payment stand-in</title>
<style>
  body { max-width: 24rem; margin: auto; padding: 16px; font: 1rem/1.5 system-ui; }
  button { width: 100%; min-height: 48px; margin-top: 8px; font: inherit; }
</style>
<h1>Payment stand-in</h1>
<p>This page takes the place of Mercado Pago's. No money moves.</p>
<p><%= it.reason %>: <%= it.auto_recurring.transaction_amount %> <%= it.auto_recurring.currency_id %> a month,
  paid by <%= it.payer_email %>.</p>
<form method="post">
  <button formaction="?status=approved">Pay</button>
  <button formaction="?status=in_process">Leave pending</button>
  <button formaction="?status=rejected">Reject</button>
</form>`;

/** The hosted payment page. Submitting it again settles a pending payment, or else charges another month. */
export function registerCheckoutPage(app: FastifyInstance, ledger: Ledger): void {
  app.addContentTypeParser('application/x-www-form-urlencoded', (_request, _body, done) => done(null));

  app.all<{ Params: { id: string }; Querystring: { status: string } }>('/checkout/:id', (request, reply) => {
    const preapproval = ledger.preapprovals.find(({ id }) => id === request.params.id);
    if (!preapproval || preapproval.status === 'cancelled')
      return reply.status(404).send('This checkout is closed.');
    if (request.method !== 'POST') {
      return reply.type('text/html; charset=utf-8').send(new Eta().renderString(TEMPLATE, preapproval));
    }

    const pendingInvoice = ledger.invoices.find(
      ({ preapproval_id, payment }) => preapproval_id === preapproval.id && payment?.status === 'in_process',
    );
    ledger.chargePayer(preapproval, request.query.status, pendingInvoice);
    return reply.redirect(preapproval.back_url, 303);
  });
}
