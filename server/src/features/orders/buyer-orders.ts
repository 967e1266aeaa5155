import { HOLD_MINUTES } from '@wine/contract';
import { sql } from 'kysely';
import type { Db } from '../../platform/db';
import type { Row } from '../../platform/tables';
import { countSeats } from './inventory';

const MINUTE = 60_000;
const UNPAID_WINDOW = 120 * MINUTE;
const UNPAID_ALLOWANCE = 45 * MINUTE;
/** Less than this is no time to pay in. */
const SHORTEST_HOLD = 2 * MINUTE;

export type OrderRow = Row<'orders'>;

/** A rejected payment does not free the seats: the buyer may try another card. */
export function holdsSeats({ status }: Pick<OrderRow, 'status'>): boolean {
  return status === 'pending' || status === 'failed';
}

/** The same in SQL, written so that the partial index serves it. */
export const holdingSeats = sql<boolean>`orders.status in ('pending', 'failed')`;

export async function readBuyerOrders(db: Db, eventId: string, userIds: string[]): Promise<OrderRow[]> {
  // One index probe for each buyer, whatever the planner believes about an event that was empty a minute ago.
  const { rows } = await sql<OrderRow>`
    select own.* from unnest(${[...new Set(userIds)]}::uuid[]) as buyer,
      lateral (select * from orders where event_id = ${eventId} and user_id = buyer offset 0) as own`.execute(
    db,
  );
  return rows;
}

/** How many more tickets one buyer, with these orders for an event, may take. */
export function allowanceOf(orders: OrderRow[], buyerLimit: number): number {
  const taken = orders.filter((order) => order.status === 'paid' || holdsSeats(order));
  return Math.max(0, buyerLimit - countSeats(taken.flatMap((order) => order.items)));
}

/** Nobody keeps an event's seats unpaid for more than 45 minutes in two hours, so a hold can be shorter than 15. */
export function nextHold(orders: OrderRow[], now: Date): { expiresAt: Date } | { retryAfterSeconds: number } {
  const unpaid = orders.filter((order) => order.status === 'expired' || holdsSeats(order));
  const timeLeftAt = (moment: number): number =>
    unpaid.reduce((left, { createdAt, expiresAt }) => {
      const heldFor =
        Math.min(expiresAt.getTime(), now.getTime()) - Math.max(createdAt.getTime(), moment - UNPAID_WINDOW);
      return left - Math.max(0, heldFor);
    }, UNPAID_ALLOWANCE);

  const left = timeLeftAt(now.getTime());
  if (left >= SHORTEST_HOLD)
    return { expiresAt: new Date(now.getTime() + Math.min(left, HOLD_MINUTES * MINUTE)) };
  let wait = MINUTE;
  while (timeLeftAt(now.getTime() + wait) < SHORTEST_HOLD) wait += MINUTE;
  return { retryAfterSeconds: wait / 1000 };
}
