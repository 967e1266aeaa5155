import {
  decodeQrPayload,
  doorVerdict,
  type Presented,
  parseShortCode,
  type ScanResult,
} from '@wine/contract';
import { sql } from 'kysely';
import { createBatcher } from '../../platform/batches';
import { type Context, perServer } from '../../platform/context';
import type { Trx } from '../../platform/db';
import { notFound, refusal } from '../../platform/errors';
import { insertMany } from '../../platform/insert-many';
import type { Row } from '../../platform/tables';
import { createTicketVerifier } from '../tickets/event-keys';

interface Scan {
  id: string;
  code: string;
  userId: string;
}

type DoorTicket = Pick<Row<'tickets'>, 'id' | 'shortCode' | 'status' | 'issue' | 'usedAt'> &
  Pick<ScanResult, 'holderName' | 'ticketTypeName'>;

/** In the order of their ids, so that two servers never deadlock. */
async function lockTickets(
  trx: Trx,
  eventId: string,
  ids: string[],
  shortCodes: string[],
): Promise<DoorTicket[]> {
  // By id alone: with the event in the condition, the planner may walk all of its tickets.
  const { rows } = await sql<DoorTicket & { eventId: string }>`
    select id, event_id, short_code, status, issue, used_at,
      (select display_name from users where id = holder_id) as holder_name,
      (select name from ticket_types where id = ticket_type_id) as ticket_type_name
    from tickets
    where id = any(${ids}::uuid[] || array(select id from tickets where event_id = ${eventId} and short_code = any(${shortCodes}::text[])))
    order by id for no key update`.execute(trx);
  return rows.filter((ticket) => ticket.eventId === eventId);
}

async function checkInBatch(
  ctx: Context,
  trx: Trx,
  eventId: string,
  scans: Scan[],
): Promise<(ScanResult | Error)[]> {
  const event = await trx
    .selectFrom('events')
    .leftJoin('eventKeys', 'eventKeys.eventId', 'events.id')
    .select(['organizerId', 'publicKey'])
    .where('events.id', '=', eventId)
    .executeTakeFirstOrThrow(notFound);
  const isGenuine = createTicketVerifier(eventId, event.publicKey);
  const read = scans.map((scan) => ({
    ...scan,
    claim: decodeQrPayload(scan.code),
    shortCode: parseShortCode(scan.code),
  }));
  const tickets = await lockTickets(
    trx,
    eventId,
    read.flatMap(({ claim }) => claim?.ticketId ?? []),
    read.flatMap(({ shortCode }) => shortCode ?? []),
  );
  // Read after the lock, so that a repeat which raced its original finds it.
  const known = await trx
    .selectFrom('scans')
    .selectAll()
    .where('eventId', '=', eventId)
    .where('id', '=', sql<string>`any(${scans.map(({ id }) => id)}::uuid[])`)
    .execute();

  const now = ctx.clock.now();
  const fresh: Row<'scans'>[] = [];
  const results = read.map(({ id, userId, claim, shortCode }): ScanResult | Error => {
    if (userId !== event.organizerId) return notFound();
    const ticket = tickets.find(
      (candidate) => candidate.id === claim?.ticketId || candidate.shortCode === shortCode,
    );
    const ticketId = ticket?.id ?? null;
    let scan = [...known, ...fresh].find((earlier) => earlier.id === id);
    if (scan && scan.ticketId !== ticketId) return refusal('INVALID_INPUT', { fields: { id: 'repeated' } });
    if (!scan) {
      const presented: Presented = claim
        ? { by: 'qr', signatureValid: isGenuine(claim), issue: claim.issue }
        : { by: 'short_code' };
      scan = {
        eventId,
        id,
        ticketId,
        verdict: doorVerdict(presented, ticket),
        scannedBy: userId,
        scannedAt: now,
      };
      fresh.push(scan);
      if (ticket && scan.verdict === 'valid') Object.assign(ticket, { status: 'used', usedAt: now });
    }
    if (!ticket || scan.verdict === 'invalid')
      return { verdict: 'invalid', usedAt: null, holderName: null, ticketTypeName: null };
    return { ...ticket, verdict: scan.verdict, usedAt: ctx.clock.format(ticket.usedAt) };
  });

  if (fresh.length > 0)
    await insertMany(trx, 'scans', fresh)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  const admitted = fresh.filter(({ verdict }) => verdict === 'valid').map(({ ticketId }) => ticketId);
  if (admitted.length > 0) {
    await trx
      .updateTable('tickets')
      .set({ status: 'used', usedAt: now, scannedBy: event.organizerId })
      .where('id', '=', sql<string>`any(${admitted}::uuid[])`)
      .execute();
  }
  return results;
}

const scanQueue = perServer((ctx) =>
  createBatcher<Scan, ScanResult>((eventId, scans) =>
    ctx.db.transaction().execute((trx) => checkInBatch(ctx, trx, eventId, scans)),
  ),
);

export function checkIn(ctx: Context, eventId: string, scan: Scan): Promise<ScanResult> {
  return scanQueue(ctx)(eventId, scan);
}
