import { ById, orderScreen } from '@wine/contract';
import * as v from 'valibot';
import { userApi } from '../../platform/api';
import { notFound } from '../../platform/errors';
import type { Feature } from '../../platform/feature';
import { passQuery, sendReturnPage } from '../../platform/return-page';
import { checkOrder } from './check-order';
import { recheckOrders } from './recheck-orders';
import { APP_RETURN_PREFIX, startCheckout } from './start-checkout';
import { receiveWebhook, WEBHOOK_PATH } from './webhook';

export const paymentRoutes = {
  checkout: userApi.payments.checkout.handler(async ({ context: { ctx, userId }, input }) => ({
    url: await startCheckout(ctx, userId, input),
  })),
  check: userApi.payments.check.handler(({ context: { ctx, userId }, input }) =>
    checkOrder(ctx, userId, input),
  ),
};

export const paymentsFeature: Feature = {
  async mount(app, ctx) {
    // A notice's body is unsigned, so it is never read, whatever its type.
    app.removeAllContentTypeParsers();
    app.addContentTypeParser('*', (_request, _body, done) => done(null));
    app.post(WEBHOOK_PATH, async (request) => {
      await receiveWebhook(ctx, request);
      return {};
    });

    app.get(APP_RETURN_PREFIX + orderScreen(':id'), (request, reply) => {
      if (!v.is(ById, request.params)) throw notFound();
      return sendReturnPage(reply, orderScreen(request.params.id) + passQuery(request.query, ['payment_id']));
    });
  },
  sweeps: [{ everySeconds: 5, run: recheckOrders }],
};
