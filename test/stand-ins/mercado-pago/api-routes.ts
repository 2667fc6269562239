import type { FastifyInstance, FastifyRequest } from 'fastify';
import { type Ledger, type Preapproval, PreapprovalRequest } from './ledger';
import { SELLERS } from './sellers';

const PAGE_SIZE = 10;

type Query = Partial<Record<string, string>>;
type ResourceRoute = { Params: { id: string } };

function throwHttpError(statusCode: number, message: string): never {
  throw Object.assign(new Error(message), { statusCode });
}

function getSellerCurrency({ headers }: FastifyRequest): string {
  const seller = Object.values(SELLERS).find(
    ({ accessToken }) => headers.authorization === `Bearer ${accessToken}`,
  );
  return seller?.currency ?? throwHttpError(401, 'Invalid access token');
}

function toPage<Item>(items: Item[], query: Query) {
  const offset = Number(query.offset ?? 0);
  return {
    paging: { total: items.length, offset, limit: PAGE_SIZE },
    results: items.slice(offset, offset + PAGE_SIZE),
  };
}

function matchesFilter(value: string | number | undefined, filter: string | undefined): boolean {
  return filter === undefined || String(value) === filter;
}

export function registerApiRoutes(app: FastifyInstance, ledger: Ledger): void {
  function listPreapprovals(request: FastifyRequest): Preapproval[] {
    const currency = getSellerCurrency(request);
    return ledger.preapprovals.filter(({ auto_recurring }) => auto_recurring.currency_id === currency);
  }

  function getPreapproval(request: FastifyRequest<ResourceRoute>): Preapproval {
    return (
      listPreapprovals(request).find(({ id }) => id === request.params.id) ?? throwHttpError(404, 'Not found')
    );
  }

  app.post('/preapproval', (request, reply) => {
    const { body } = request;
    if (!PreapprovalRequest.allows(body)) return throwHttpError(400, 'Invalid body');
    if (body.auto_recurring.currency_id !== getSellerCurrency(request))
      throwHttpError(400, 'Invalid currency_id');
    return reply.status(201).send(ledger.createPreapproval(body, app.listeningOrigin));
  });

  app.get<ResourceRoute>('/preapproval/:id', getPreapproval);

  app.put<ResourceRoute & { Body: { status: string } }>('/preapproval/:id', (request) => {
    const preapproval = getPreapproval(request);
    if (request.body.status !== 'cancelled') throwHttpError(400, 'Invalid status');
    if (preapproval.status === 'cancelled') throwHttpError(400, 'The preapproval is already cancelled');
    preapproval.status = 'cancelled';
    return preapproval;
  });

  app.get<{ Querystring: Query }>('/preapproval/search', (request) => {
    const { query } = request;
    const matches = listPreapprovals(request).filter(({ payer_email }) =>
      matchesFilter(payer_email, query.payer_email),
    );
    return toPage(matches, query);
  });

  app.get<{ Querystring: Query }>('/authorized_payments/search', (request) => {
    const { query } = request;
    const ownIds = new Set(listPreapprovals(request).map(({ id }) => id));
    const matches = ledger.invoices.filter(
      ({ id, preapproval_id, payment }) =>
        ownIds.has(preapproval_id) &&
        matchesFilter(id, query.id) &&
        matchesFilter(preapproval_id, query.preapproval_id) &&
        matchesFilter(payment?.id, query.payment_id),
    );
    return toPage(matches, query);
  });

  app.get<ResourceRoute>('/v1/payments/:id', (request) => {
    getSellerCurrency(request);
    return (
      ledger.payments.find(({ id }) => matchesFilter(id, request.params.id)) ??
      throwHttpError(404, 'Not found')
    );
  });
}
