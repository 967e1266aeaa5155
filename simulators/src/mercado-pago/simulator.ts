import { setTimeout } from 'node:timers/promises';
import formBody from '@fastify/formbody';
import type { FastifyError, FastifyInstance, FastifyPluginAsync } from 'fastify';
import { ApiError, Books, type Faults, type Options, type World } from './books';
import { authorize, type Consent, issueTokens, revoke, sellerIdOf } from './oauth';
import { mountPages } from './pages';
import {
  findPayment,
  findPreference,
  notify,
  type Outcome,
  type Payment,
  type PaymentStatus,
  type PayOptions,
  pay,
  searchPayments,
  setStatus,
} from './payments';
import { createPreference, type Preference } from './preferences';

export interface MercadoPagoSimulator {
  /** The API and the pages; it can be mounted under any prefix. */
  plugin: FastifyPluginAsync;
  /** What pressing Authorize does. */
  authorize(authorizationUrl: string, consent?: Consent): { redirectUrl: string; collectorId: number };
  /** What a button of the checkout does. It waits for the webhook's answer. */
  pay(
    initPoint: string,
    outcome: Outcome,
    options?: PayOptions,
  ): Promise<{ payment: Payment; redirectUrl: string }>;
  updatePayment(id: number, status: PaymentStatus, options?: { notify?: boolean }): Promise<void>;
  /** Sends a payment's webhook again, and returns the answer's status. */
  notify(paymentId: number): Promise<number>;
  revoke(collectorId: number): void;
  faults: Faults;
  books: { preferences(): Preference[]; payments(): Payment[] };
}

type Fields = Record<string, string | undefined>;

function mountApi(app: FastifyInstance, world: World): void {
  app.addHook('onRequest', async () => {
    const { delayMs, failWith } = world.faults;
    if (delayMs > 0) await setTimeout(delayMs);
    if (failWith !== null) throw new ApiError(failWith, 'simulated_failure');
  });
  app.post<{ Body?: Fields }>('/oauth/token', ({ body }) => issueTokens(world, body ?? {}));
  for (const path of ['/checkout/preferences', '/checkout/preferences/']) {
    app.post(path, ({ headers, body }, reply) =>
      reply.status(201).send(createPreference(world, sellerIdOf(world, headers.authorization), body)),
    );
  }
  app.get<{ Querystring: Fields }>('/v1/payments/search', ({ headers, query }) =>
    searchPayments(world, sellerIdOf(world, headers.authorization), query),
  );
  app.get<{ Params: { id: string } }>('/v1/payments/:id', ({ headers, params }) =>
    findPayment(world, params.id, sellerIdOf(world, headers.authorization)),
  );
}

export function createMercadoPago(options: Options): MercadoPagoSimulator {
  const faults: Faults = { dropWebhooks: false, delayMs: 0, failWith: null, hideFromSearch: false };
  const books = new Books(options.stateFile);
  const world: World = { options, books, faults, now: options.now ?? (() => new Date()) };
  return {
    async plugin(app) {
      await app.register(formBody);
      app.setErrorHandler((failure: FastifyError, _request, reply) => {
        const { status, error } =
          failure instanceof ApiError ? failure : { status: failure.statusCode ?? 500, error: 'bad_request' };
        return reply.status(status).send({ status, error, message: failure.message, cause: [] });
      });
      mountPages(app, world);
      await app.register(async (api) => mountApi(api, world));
    },
    authorize: (url, consent) => authorize(world, Object.fromEntries(new URL(url).searchParams), consent),
    pay: (initPoint, outcome, payOptions) =>
      pay(world, findPreference(world, new URL(initPoint).searchParams.get('pref_id')), outcome, payOptions),
    async updatePayment(id, status, { notify: shouldNotify = true } = {}) {
      const payment = setStatus(world, id, status);
      if (shouldNotify) await notify(world, payment);
    },
    notify: (id) => notify(world, findPayment(world, id)),
    revoke: (collectorId) => revoke(world, collectorId),
    faults,
    books: { preferences: () => books.all('preferences'), payments: () => books.all('payments') },
  };
}
