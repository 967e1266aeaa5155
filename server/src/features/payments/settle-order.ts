import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { createBatcher } from '../../platform/batches';
import { type Context, perServer } from '../../platform/context';
import type { Trx } from '../../platform/db';
import type { Row } from '../../platform/tables';
import { lockEvent } from '../events/event-lock';
import { holdsSeats, type OrderRow } from '../orders/buyer-orders';
import { UNDECIDED_STATUSES } from '../orders/read-order';
import { sellOrders } from '../orders/sell-orders';
import type { ProviderPayment } from '../sellers/mercado-pago';

type Payment = Row<'payments'> & { isRefunding: boolean };

interface OrderToSettle {
  id: string;
  eventId: string;
  collectorId: string;
}

interface Report {
  order: OrderToSettle;
  fetched: ProviderPayment[];
}

/** An order with its payments: `approved` are those not yet spent or owed back, and `covering` those that would pay it. */
interface Case {
  order: OrderRow;
  payments: Payment[];
  approved: Payment[];
  covering: Payment[];
}

/** Returns the ids of those that are new or changed status. An answer that was overtaken by a newer one changes nothing. */
async function recordPayments(trx: Trx, reports: Report[]): Promise<Set<string>> {
  const rows = reports
    .flatMap(({ order, fetched }) =>
      fetched
        .filter(({ reference }) => reference === order.id)
        .map(({ id, status, amountCents, updatedAt, currency, collectorId }) => {
          const matchesOrder = currency === 'ARS' && collectorId === order.collectorId;
          return { id, orderId: order.id, status, amountCents, updatedAt, matchesOrder };
        }),
    )
    .sort((a, b) => a.updatedAt.getTime() - b.updatedAt.getTime());
  if (rows.length === 0) return new Set();
  const changed = await trx
    .insertInto('payments')
    .values([...new Map(rows.map((row) => [row.id, row])).values()])
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet((eb) => ({ status: eb.ref('excluded.status'), updatedAt: eb.ref('excluded.updatedAt') }))
        .whereRef('excluded.updatedAt', '>=', 'payments.updatedAt')
        .whereRef('excluded.status', '<>', 'payments.status'),
    )
    .returning('id')
    .execute();
  return new Set(changed.map(({ id }) => id));
}

const isSettled = ({ status }: OrderRow): boolean => status === 'paid' || status === 'refunded';

/** One payment of the whole total, or several that add up to it exactly. */
function paymentsCovering(totalCents: number, approved: Payment[]): Payment[] {
  const whole = approved.find(({ amountCents }) => amountCents === totalCents);
  if (whole) return [whole];
  return approved.reduce((sum, { amountCents }) => sum + amountCents, 0) === totalCents ? approved : [];
}

async function readCases(trx: Trx, orderIds: string[]): Promise<Case[]> {
  const orders = await trx
    .selectFrom('orders')
    .selectAll()
    .where('id', 'in', orderIds)
    .orderBy('createdAt')
    .execute();
  const { rows } = await sql<Payment>`
    select *, exists (select from refunds where payment_id = payments.id) as is_refunding from payments
    where order_id = any(${orderIds}::uuid[]) and matches_order order by updated_at`.execute(trx);
  return orders.map((order) => {
    const payments = rows.filter(({ orderId }) => orderId === order.id);
    const approved = payments.filter(
      ({ status, applied, isRefunding }) => status === 'approved' && !applied && !isRefunding,
    );
    return {
      order,
      payments,
      approved,
      covering: isSettled(order) ? [] : paymentsCovering(order.totalCents, approved),
    };
  });
}

/** Every approved payment that bought nothing is owed back, except a part payment while the hold lasts. */
function refundReason(
  { order, covering }: Case,
  payment: Payment,
  isSold: boolean,
): Row<'refunds'>['reason'] | null {
  if (isSold || isSettled(order)) return covering.includes(payment) ? null : 'surplus';
  if (covering.length > 0) return 'too_late';
  return holdsSeats(order) && payment.amountCents < order.totalCents ? null : 'wrong_amount';
}

/** Only news moves an open order: an old rejection must not fail the buyer's next try. */
function openStatus({ order, payments, approved }: Case, changed: Set<string>): OrderRow['status'] {
  const news = payments.filter(({ id }) => changed.has(id));
  if (!holdsSeats(order) || news.length === 0) return order.status;
  const isWaiting = approved.length > 0 || payments.some(({ status }) => UNDECIDED_STATUSES.includes(status));
  return !isWaiting && news.some(({ status }) => status === 'rejected' || status === 'cancelled')
    ? 'failed'
    : 'pending';
}

async function settleBatch(ctx: Context, trx: Trx, eventId: string, reports: Report[]): Promise<void> {
  await lockEvent(trx, eventId);
  const changed = await recordPayments(trx, reports);
  const cases = await readCases(
    trx,
    reports.map(({ order }) => order.id),
  );
  const sold = await sellOrders(
    ctx,
    trx,
    eventId,
    cases.filter(({ covering }) => covering.length > 0).map(({ order }) => order),
  );

  const spent = cases.flatMap(({ order, covering }) => (sold.has(order) ? covering.map(({ id }) => id) : []));
  if (spent.length > 0)
    await trx.updateTable('payments').set({ applied: true }).where('id', 'in', spent).execute();
  const refunds = cases.flatMap((open) =>
    open.approved.flatMap((payment) => {
      const reason = refundReason(open, payment, sold.has(open.order));
      const { id: paymentId, amountCents } = payment;
      return reason
        ? {
            id: randomUUID(),
            paymentId,
            amountCents,
            reason,
            status: 'owed' as const,
            createdAt: ctx.clock.now(),
          }
        : [];
    }),
  );
  if (refunds.length > 0) await trx.insertInto('refunds').values(refunds).execute();
  for (const status of ['pending', 'failed'] as const) {
    const ids = cases
      .filter(
        (open) =>
          !sold.has(open.order) && open.order.status !== status && openStatus(open, changed) === status,
      )
      .map(({ order }) => order.id);
    if (ids.length > 0) await trx.updateTable('orders').set({ status }).where('id', 'in', ids).execute();
  }
}

const settleQueue = perServer((ctx) =>
  createBatcher<Report, void>(async (eventId, reports) => {
    await ctx.db.transaction().execute((trx) => settleBatch(ctx, trx, eventId, reports));
    return reports.map(() => undefined);
  }),
);

/**
 * The one way in which payments change an order, for the webhook, the buyer's poll and the recheck alike.
 * Any number of calls, with the same payments in any order, have the effect of one.
 */
export function settleOrder(ctx: Context, order: OrderToSettle, fetched: ProviderPayment[]): Promise<void> {
  return settleQueue(ctx)(order.eventId, { order, fetched });
}
