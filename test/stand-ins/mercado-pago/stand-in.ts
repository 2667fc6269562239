import { type FastifyReply, type FastifyRequest, fastify } from 'fastify';
import { registerApiRoutes } from './api-routes';
import { registerCheckoutPage } from './checkout-page';
import { Ledger } from './ledger';

/** A method and a route pattern, such as `PUT /preapproval/:id`. */
type Route = string;

function takeEntry<Value>(entries: Map<Route, Value>, request: FastifyRequest): Value | undefined {
  const route = `${request.method} ${request.routeOptions.url}`;
  const value = entries.get(route);
  entries.delete(route);
  return value;
}

/** A stateful imitation of Mercado Pago's subscription API on loopback. It sends no webhooks by itself. */
export class MercadoPagoStandIn {
  readonly ledger = new Ledger();
  /** False answers every request with status 500. */
  isAvailable = true;
  requestCount = 0;

  private readonly app = fastify({ forceCloseConnections: true });
  private readonly replacedReplies = new Map<Route, { status: number; body: unknown }>();
  private readonly heldReplies = new Map<Route, (release: () => void) => void>();

  static async start(): Promise<MercadoPagoStandIn> {
    const standIn = new MercadoPagoStandIn();
    const { app, ledger } = standIn;
    app.addHook('preHandler', async (request, reply) => standIn.interceptRequest(request, reply));
    app.addHook('onSend', async (request) => {
      const onHeld = takeEntry(standIn.heldReplies, request);
      if (onHeld) await new Promise<void>(onHeld);
    });
    registerApiRoutes(app, ledger);
    registerCheckoutPage(app, ledger);
    await app.listen({ host: '127.0.0.1', port: 0 });
    return standIn;
  }

  get url(): string {
    return this.app.listeningOrigin;
  }

  /** The next request to `route` gets this reply, and has no effect. */
  replaceNextReply(route: Route, status: number, body: unknown): void {
    this.replacedReplies.set(route, { status, body });
  }

  /** The next request to `route` takes effect, but its reply waits. Resolves then, to the function that sends it. */
  holdNextReply(route: Route): Promise<() => void> {
    return new Promise((resolve) => this.heldReplies.set(route, resolve));
  }

  close(): Promise<void> {
    return this.app.close();
  }

  private interceptRequest(request: FastifyRequest, reply: FastifyReply): FastifyReply | undefined {
    this.requestCount += 1;
    if (!this.isAvailable) return reply.status(500).send({ message: 'Internal server error' });
    const replacement = takeEntry(this.replacedReplies, request);
    return replacement && reply.status(replacement.status).send(replacement.body);
  }
}
