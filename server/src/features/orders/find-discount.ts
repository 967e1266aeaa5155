import { type Discount, discountCodeKey } from '@wine/contract';
import { sql } from 'kysely';
import { type AttemptLimit, findExhausted, spendAttempt } from '../../platform/attempts';
import { createBatcher } from '../../platform/batches';
import { type Context, perServer } from '../../platform/context';
import { type Refusal, refusal } from '../../platform/errors';
import { holdsSeats, readBuyerOrders } from './buyer-orders';
import { type Code, hasUseLeft } from './inventory';

const wrongCodes: AttemptLimit = { name: 'discount codes', max: 10, windowSeconds: 10 * 60 };

interface Lookup {
  userId: string;
  key: string;
}

/** Misses are counted before any hit is answered, so a burst of guesses that holds the right one gains nothing. */
async function lookUp(ctx: Context, eventId: string, lookups: Lookup[]): Promise<(Code | Error)[]> {
  const { rows: codes } = await sql<Code & { key: string }>`
    select discount_codes.* from discount_codes join events on events.id = event_id
    where event_id = ${eventId} and key = any(${lookups.map(({ key }) => key)}::text[]) and status = 'published'`.execute(
    ctx.db,
  );
  const found = await Promise.all(
    lookups.map(
      ({ userId, key }) =>
        codes.find((code) => code.key === key) ??
        spendAttempt(ctx, wrongCodes, userId).then(
          () => refusal('DISCOUNT_UNKNOWN'),
          (error: Error) => error,
        ),
    ),
  );
  const exhausted = await findExhausted(
    ctx,
    wrongCodes,
    lookups.map(({ userId }) => userId),
  );
  return found.map((code, index) =>
    code instanceof Error ? code : (exhausted.get(lookups[index]?.userId ?? '') ?? code),
  );
}

const lookupQueue = perServer((ctx) =>
  createBatcher<Lookup, Code>((eventId, lookups) => lookUp(ctx, eventId, lookups)),
);

/** Every lookup by a code's text comes through here, so holds are no way around the limit on guessing. */
export function findDiscount(ctx: Context, userId: string, eventId: string, text: string): Promise<Code> {
  return lookupQueue(ctx)(eventId, { userId, key: discountCodeKey(text) });
}

export function discountRefusal(code: Code, now: Date): Refusal | null {
  if (code.expiresAt && code.expiresAt <= now) return refusal('DISCOUNT_EXPIRED');
  return hasUseLeft(code) ? null : refusal('DISCOUNT_USED_UP');
}

export async function checkDiscount(
  ctx: Context,
  userId: string,
  eventId: string,
  text: string,
): Promise<Discount> {
  const code = await findDiscount(ctx, userId, eventId, text);
  const orders = await readBuyerOrders(ctx.db, eventId, [userId]);
  const ownUses = orders.filter((order) => holdsSeats(order) && order.discountCodeId === code.id).length;
  const refused = discountRefusal({ ...code, used: code.used - ownUses }, ctx.clock.now());
  if (refused) throw refused;
  return code;
}
