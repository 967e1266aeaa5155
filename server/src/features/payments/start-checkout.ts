import { orderScreen, type ReturnTo } from '@wine/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { notFound, refusal } from '../../platform/errors';
import { holdingSeats, holdsSeats, type OrderRow } from '../orders/buyer-orders';
import { releaseHolds } from '../orders/release-holds';
import { createPreference, type ProviderError } from '../sellers/mercado-pago';
import { accessTokenOf, dropRevokedLink, findActiveSeller } from '../sellers/seller-account';
import { nextCheckAt } from './recheck-orders';
import { WEBHOOK_PATH } from './webhook';

export const APP_RETURN_PREFIX = '/api/return';

type OrderToPay = OrderRow & { title: string; organizerId: string };

async function createCheckout(
  ctx: Context,
  order: OrderToPay,
  returnTo: ReturnTo,
): Promise<{ url: string; sellerId: string }> {
  const { config, clock } = ctx;
  const giveUp = async (): Promise<never> => {
    await releaseHolds(ctx, order.eventId, order.id);
    throw refusal('PROVIDER_REFUSED');
  };
  const seller = (await findActiveSeller(ctx.db, order.organizerId)) ?? (await giveUp());
  const url = await createPreference(config, await accessTokenOf(ctx, seller), {
    reference: order.id,
    title: order.title,
    totalCents: order.totalCents,
    feeCents: order.feeCents,
    expiresAt: clock.format(order.expiresAt),
    returnUrl: config.publicUrl + (returnTo === 'app' ? APP_RETURN_PREFIX : '') + orderScreen(order.id),
    notificationUrl: `${config.publicUrl}${WEBHOOK_PATH}?order=${order.id}&source_news=webhooks`,
  }).catch(async (error: ProviderError) => {
    ctx.log.warn({ err: error, orderId: order.id }, 'a checkout could not be created');
    if (error.kind === 'unavailable') throw refusal('PROVIDER_UNAVAILABLE');
    if (error.kind === 'unauthorized') await dropRevokedLink(ctx.db, seller);
    return giveUp();
  });
  return { url, sellerId: seller.id };
}

/** An order has one checkout: of requests that race, all get the first address stored. */
export async function startCheckout(
  ctx: Context,
  userId: string,
  { id, returnTo }: { id: string; returnTo: ReturnTo },
): Promise<string> {
  const order = await ctx.db
    .selectFrom('orders')
    .innerJoin('events', 'events.id', 'orders.eventId')
    .selectAll('orders')
    .select(['title', 'organizerId'])
    .where('orders.id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(notFound);
  if (!holdsSeats(order) || order.expiresAt <= ctx.clock.now()) throw refusal('ORDER_CLOSED');

  const created = order.checkoutUrl ? null : await createCheckout(ctx, order, returnTo);
  const { url } = await ctx.db
    .updateTable('orders')
    .set({
      // After a rejection this is a new try, which has not failed.
      status: 'pending',
      checkoutUrl: sql`coalesce(checkout_url, ${created?.url ?? null})`,
      sellerAccountId: sql`coalesce(seller_account_id, ${created?.sellerId ?? null})`,
      nextCheckAt: nextCheckAt(order, ctx.clock.now()),
    })
    .where('id', '=', id)
    .where(holdingSeats)
    .returning(sql<string>`checkout_url`.as('url'))
    .executeTakeFirstOrThrow(() => refusal('ORDER_CLOSED'));
  return url;
}
