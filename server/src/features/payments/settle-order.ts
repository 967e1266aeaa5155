import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Trx } from '../../platform/db';
import type { Row } from '../../platform/tables';
import { lockEvent } from '../events/event-lock';
import { holdingSeats, holdsSeats, type OrderRow } from '../orders/buyer-orders';
import { UNDECIDED_STATUSES } from '../orders/read-order';
import { sellOrder } from '../orders/sell-order';
import type { ProviderPayment } from '../sellers/mercado-pago';

type Payment = Row<'payments'> & { isRefunding: boolean };

export interface OrderToSettle {
  id: string;
  eventId: string;
  collectorId: string;
}

const isRejected = ({ status }: { status: string }): boolean =>
  status === 'rejected' || status === 'cancelled';

/** Returns those that are new or changed status. An answer that was overtaken by a newer one changes nothing. */
function recordPayments(
  trx: Trx,
  order: OrderToSettle,
  fetched: ProviderPayment[],
): Promise<{ status: string }[]> {
  const own = new Map(
    fetched.filter(({ reference }) => reference === order.id).map((payment) => [payment.id, payment]),
  );
  const rows = [...own.values()].map(({ id, status, amountCents, updatedAt, currency, collectorId }) => {
    const matchesOrder = currency === 'ARS' && collectorId === order.collectorId;
    return { id, orderId: order.id, status, amountCents, updatedAt, matchesOrder };
  });
  if (rows.length === 0) return Promise.resolve([]);
  return trx
    .insertInto('payments')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet((eb) => ({ status: eb.ref('excluded.status'), updatedAt: eb.ref('excluded.updatedAt') }))
        .whereRef('excluded.updatedAt', '>=', 'payments.updatedAt')
        .whereRef('excluded.status', '<>', 'payments.status'),
    )
    .returning('status')
    .execute();
}

/** One payment of the whole total, or several that add up to it exactly. */
function paymentsCovering(totalCents: number, approved: Payment[]): Payment[] {
  const whole = approved.find(({ amountCents }) => amountCents === totalCents);
  if (whole) return [whole];
  return approved.reduce((sum, { amountCents }) => sum + amountCents, 0) === totalCents ? approved : [];
}

async function oweRefunds(
  ctx: Context,
  trx: Trx,
  payments: Payment[],
  reason: Row<'refunds'>['reason'],
): Promise<void> {
  if (payments.length === 0) return;
  const owed = { reason, status: 'owed' as const, createdAt: ctx.clock.now() };
  await trx
    .insertInto('refunds')
    .values(
      payments.map(({ id, amountCents }) => ({ id: randomUUID(), paymentId: id, amountCents, ...owed })),
    )
    .execute();
}

/** Every approved payment ends as tickets or as a refund owed; a part payment waits while the hold lasts. */
async function placeApprovals(ctx: Context, trx: Trx, order: OrderRow, approved: Payment[]): Promise<void> {
  if (order.status === 'paid' || order.status === 'refunded')
    return oweRefunds(ctx, trx, approved, 'surplus');
  const covering = paymentsCovering(order.totalCents, approved);
  if (covering.length === 0) {
    const useless = approved.filter(
      ({ amountCents }) => !holdsSeats(order) || amountCents > order.totalCents,
    );
    return oweRefunds(ctx, trx, useless, 'wrong_amount');
  }
  if (!(await sellOrder(ctx, trx, order))) return oweRefunds(ctx, trx, approved, 'too_late');
  await trx
    .updateTable('payments')
    .set({ applied: true })
    .where(
      'id',
      'in',
      covering.map(({ id }) => id),
    )
    .execute();
  await oweRefunds(
    ctx,
    trx,
    approved.filter((payment) => !covering.includes(payment)),
    'surplus',
  );
}

/**
 * The one way in which payments change an order, for the webhook, the buyer's poll and the recheck alike.
 * Any number of calls, with the same payments in any order, have the effect of one.
 */
export function settleOrder(ctx: Context, target: OrderToSettle, fetched: ProviderPayment[]): Promise<void> {
  return ctx.db.transaction().execute(async (trx) => {
    await lockEvent(trx, target.eventId);
    const changed = await recordPayments(trx, target, fetched);
    const order = await trx
      .selectFrom('orders')
      .selectAll()
      .where('id', '=', target.id)
      .executeTakeFirstOrThrow();
    const payments = await trx
      .selectFrom('payments')
      .selectAll()
      .select(sql<boolean>`exists (select from refunds where payment_id = payments.id)`.as('isRefunding'))
      .where('orderId', '=', order.id)
      .where('matchesOrder', '=', true)
      .orderBy('updatedAt')
      .execute();

    const approved = payments.filter(
      ({ status, applied, isRefunding }) => status === 'approved' && !applied && !isRefunding,
    );
    if (approved.length > 0) await placeApprovals(ctx, trx, order, approved);
    // Only news moves an open order: an old rejection must not fail the buyer's next try.
    if (changed.length > 0 && approved.length === 0) {
      const hasFailed =
        changed.some(isRejected) && !payments.some(({ status }) => UNDECIDED_STATUSES.includes(status));
      await trx
        .updateTable('orders')
        .set({ status: hasFailed ? 'failed' : 'pending' })
        .where('id', '=', order.id)
        .where(holdingSeats)
        .execute();
    }
  });
}
