import { LINK_RETURN_SCREEN } from '@wine/contract';
import { userApi } from '../../platform/api';
import type { Feature } from '../../platform/feature';
import { passQuery, sendReturnPage } from '../../platform/return-page';
import { finishLink, returnsToApp, startLink } from './link-account';
import { LINK_RETURN_PATH } from './mercado-pago';
import { readPaymentAccount } from './seller-account';

export const sellerRoutes = {
  account: userApi.sellers.account.handler(({ context: { ctx, userId } }) =>
    readPaymentAccount(ctx.db, userId),
  ),
  startLink: userApi.sellers.startLink.handler(async ({ context: { ctx, userId }, input }) => ({
    url: await startLink(ctx, userId, input.returnTo),
  })),
  finishLink: userApi.sellers.finishLink.handler(async ({ context: { ctx, userId }, input }) => {
    await finishLink(ctx, userId, input);
    return readPaymentAccount(ctx.db, userId);
  }),
};

export const sellersFeature: Feature = {
  async mount(app) {
    app.get<{ Querystring: { state?: unknown } }>(LINK_RETURN_PATH, (request, reply) => {
      const screen = LINK_RETURN_SCREEN + passQuery(request.query, ['code', 'state', 'error']);
      return returnsToApp(request.query.state) ? sendReturnPage(reply, screen) : reply.redirect(screen);
    });
  },
};
