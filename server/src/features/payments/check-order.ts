import type { Order } from '@wine/contract';
import { type AttemptLimit, countAttempt } from '../../platform/attempts';
import type { Context } from '../../platform/context';
import { readOrder } from '../orders/read-order';
import { ProviderError } from '../sellers/mercado-pago';
import { askProvider } from './ask-provider';

/** One buyer's polling must not use up the seller's rate limit. */
const polls: AttemptLimit = { name: 'order polls', max: 60, windowSeconds: 60 };

export async function checkOrder(
  ctx: Context,
  userId: string,
  { id, paymentId }: { id: string; paymentId?: string },
): Promise<Order> {
  const known = await readOrder(ctx, userId, id);
  if (known.status === 'paid' || (await countAttempt(ctx, polls, userId)).exceeded) return known;
  try {
    await askProvider(ctx, id, { paymentId, search: true });
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    // With no answer, a newer payment may have passed: a buyer who is told "failed" pays twice.
    const order = await readOrder(ctx, userId, id);
    return order.status === 'failed' ? { ...order, status: 'pending' } : order;
  }
  return readOrder(ctx, userId, id);
}
