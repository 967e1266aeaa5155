import type { Context } from '../../platform/context';
import { fetchPayment, searchPayments } from '../sellers/mercado-pago';
import { accessTokenOf } from '../sellers/seller-account';
import { settleOrder } from './settle-order';

/**
 * Fetches an order's payments with its seller's token and settles it. Nothing that a notice or a return address
 * says is believed: `paymentId` only names one to fetch. Throws ProviderError.
 */
export async function askProvider(
  ctx: Context,
  orderId: string,
  { paymentId, search }: { paymentId?: string; search: boolean },
): Promise<void> {
  const order = await ctx.db
    .selectFrom('orders')
    .innerJoin('sellerAccounts', 'sellerAccounts.id', 'orders.sellerAccountId')
    .select(['orders.id', 'eventId', 'collectorId', 'sealedTokens'])
    .where('orders.id', '=', orderId)
    .executeTakeFirst();
  if (!order) return;
  const token = await accessTokenOf(ctx, order);
  const [listed, named] = await Promise.all([
    search ? searchPayments(ctx.config, token, orderId) : [],
    paymentId ? fetchPayment(ctx.config, token, paymentId) : null,
  ]);
  await settleOrder(ctx, order, named ? [...listed, named] : listed);
}
