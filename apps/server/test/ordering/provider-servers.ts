import { createHmac, randomUUID } from 'node:crypto';
import Fastify, { type FastifyInstance } from 'fastify';

// Local servers that speak each provider's documented wire format.

/** `lost` does the work and then never answers, which is the worst a timeout can be. */
type Fault = 'error' | 'timeout' | 'lost';
// eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests read whatever was posted
type Json = Record<string, any>;

abstract class ProviderServer {
  url = '';
  fault: Fault | null = null;
  protected readonly app: FastifyInstance = Fastify({ forceCloseConnections: true });

  constructor(
    readonly key: string,
    authorization: string,
  ) {
    const never = new Promise<never>(() => {});
    // Chargily's expire call is a POST with no body.
    this.app.addContentTypeParser('application/json', { parseAs: 'string' }, (_, text, done) =>
      done(null, text ? JSON.parse(String(text)) : {}),
    );
    this.app.addHook('preHandler', async (request, reply) => {
      if (this.fault === 'timeout') return never;
      if (this.fault === 'error') return reply.code(500).send('Internal Server Error');
      if (request.headers.authorization === authorization) return;
      return reply.code(401).send({ code: 1, message: 'Authentication failed', trace: 'T' });
    });
    this.app.addHook('onSend', async () => (this.fault === 'lost' ? never : undefined));
  }

  async start() {
    this.url = await this.app.listen({ host: '127.0.0.1', port: 0 });
  }

  stop() {
    return this.app.close();
  }

  /** Indented, so that only a check of the exact bytes accepts the signature. */
  protected async post(url: string, payload: Json, key: string) {
    const body = JSON.stringify(payload, null, 3);
    const signature = createHmac('sha256', key).update(body).digest('hex');
    const headers = { 'content-type': 'application/json', signature };
    return (await fetch(url, { method: 'POST', headers, body })).status;
  }
}

export class PayTabsServer extends ProviderServer {
  readonly transactions: Json[] = [];
  refundStatus = 'A';

  constructor(key: string, profileId: number) {
    super(key, key);
    this.app.addHook<{ Body: Json }>('preHandler', async ({ body }, reply) => {
      if (body.profile_id !== profileId)
        return reply.code(401).send({ code: 1, message: 'Profile' });
    });
    this.app.post<{ Body: Json }>('/payment/request', ({ body }) => {
      const made = { request: body, tran_ref: `TST${randomUUID()}`, status: undefined };
      const refund = body.tran_type === 'refund';
      const transaction = { ...made, status: refund ? this.refundStatus : undefined };
      this.transactions.push(transaction);
      const redirect_url = `https://secure-jordan.paytabs.com/payment/page/${made.tran_ref}`;
      return { ...this.describe(transaction), ...(refund ? {} : { redirect_url }) };
    });
    this.app.post<{ Body: Json }>('/payment/query', ({ body }, reply) => {
      const tried = this.transactions.filter(
        ({ tran_ref, request, status }) =>
          status && (tran_ref === body.tran_ref || request.cart_id === body.cart_id),
      );
      if (tried.length === 0) return reply.code(404).send({ code: 2, message: 'No entries found' });
      const described = tried.map((transaction) => this.describe(transaction));
      return body.tran_ref ? described[0] : described;
    });
  }

  private describe({ tran_ref, request, status, amount, currency }: Json) {
    return {
      tran_ref,
      cart_id: request.cart_id,
      cart_currency: currency ?? request.cart_currency,
      cart_amount: amount ?? request.cart_amount.toFixed(3),
      ...(status && {
        payment_result: { response_status: status, response_message: `Result ${status}` },
      }),
    };
  }

  lastSale() {
    return this.transactions.findLast(({ request }) => request.tran_type === 'sale') ?? {};
  }

  refundsOf({ tran_ref }: Json) {
    return this.transactions.filter(({ request }) => request.tran_ref === tran_ref);
  }

  /** Posts the sale as it stands, or as `status` says that it once stood. */
  callBack(sale: Json, { status = sale.status, key = this.key } = {}) {
    return this.post(sale.request.callback, this.describe({ ...sale, status }), key);
  }
}

export class ChargilyServer extends ProviderServer {
  readonly checkouts: Json[] = [];

  constructor(key: string) {
    super(key, `Bearer ${key}`);
    type ById = { Params: { id: string } };
    const find = (id: string) => this.checkouts.find((checkout) => checkout.id === id) ?? {};
    this.app.post<{ Body: Json }>('/checkouts', ({ body }, reply) => {
      if (!Number.isInteger(body.amount))
        return reply.code(422).send({ message: 'Not an integer' });
      const id = randomUUID();
      const checkout_url = `https://pay.chargily.dz/checkouts/${id}/pay`;
      this.checkouts.push({ ...body, id, checkout_url, status: 'pending', fees: 0 });
      return find(id);
    });
    this.app.get<ById>('/checkouts/:id', ({ params }) => find(params.id));
    this.app.post<ById>('/checkouts/:id/expire', ({ params }, reply) => {
      const checkout = find(params.id);
      if (checkout.status === 'pending') return Object.assign(checkout, { status: 'expired' });
      return reply.code(checkout.status === 'expired' ? 400 : 403).send({ message: 'Not pending' });
    });
  }

  lastSale() {
    return this.checkouts.at(-1) ?? {};
  }

  callBack(sale: Json, { status = sale.status, key = this.key } = {}) {
    const event = { id: randomUUID(), type: `checkout.${status}`, data: { ...sale, status } };
    return this.post(sale.webhook_endpoint, event, key);
  }
}
