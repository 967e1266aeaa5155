import { userApi, visitorApi } from '../../platform/api';
import type { Feature } from '../../platform/feature';
import { checkDiscount } from './find-discount';
import { placeOrder } from './place-order';
import { readOffer } from './read-offer';
import { readOrder } from './read-order';
import { releaseExpiredHolds } from './release-holds';

export const orderRoutes = {
  offer: visitorApi.orders.offer.handler(({ context: { ctx, userId }, input }) =>
    readOffer(ctx, userId, input.id),
  ),
  checkCode: userApi.orders.checkCode.handler(({ context: { ctx, userId }, input }) =>
    checkDiscount(ctx, userId, input.eventId, input.code),
  ),
  hold: userApi.orders.hold.handler(({ context: { ctx, userId }, input }) => placeOrder(ctx, userId, input)),
  get: userApi.orders.get.handler(({ context: { ctx, userId }, input }) => readOrder(ctx, userId, input.id)),
};

export const ordersFeature: Feature = { sweeps: [{ everySeconds: 5, run: releaseExpiredHolds }] };
