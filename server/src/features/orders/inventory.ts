import { type OfferedTicketType, type Stock, seatsLeft } from '@wine/contract';
import { sql } from 'kysely';
import type { Db, Trx } from '../../platform/db';
import type { Row } from '../../platform/tables';

export type TicketTypeStock = Row<'ticketTypes'>;
type Code = Row<'discountCodes'>;
type Claim = Pick<Row<'orders'>, 'items' | 'discountCodeId'>;
type SeatState = 'free' | 'held' | 'sold';

interface Change {
  kind: 'event' | 'type' | 'code';
  id: string;
  held: number;
  sold: number;
  used: number;
}

interface EventOnSale extends Stock {
  id: string;
  title: string;
  status: Row<'events'>['status'];
  endsAt: Date | null;
  buyerLimit: number;
  hasSeller: boolean;
}

/** One event's seats and codes. Under the event's lock, orders are moved in memory and saved in one statement. */
export class Inventory {
  private readonly changes = new Map<string, Change>();

  private constructor(
    readonly event: EventOnSale,
    readonly types: Map<string, TicketTypeStock>,
    readonly codes: Map<string, Code>,
  ) {}

  static async load(
    db: Db,
    eventId: string,
    codeIds: (string | null)[] = [],
  ): Promise<Inventory | undefined> {
    const rows = await db
      .selectFrom('events')
      .innerJoin('eventStock', 'eventStock.eventId', 'events.id')
      .leftJoin('ticketTypes', 'ticketTypes.eventId', 'events.id')
      .selectAll('ticketTypes')
      .select(['title', 'status', 'endsAt', 'buyerLimit'])
      .select([
        'eventStock.capacity as eventCapacity',
        'eventStock.sold as eventSold',
        'eventStock.held as eventHeld',
      ])
      .select(
        sql<boolean>`exists (select from seller_accounts where user_id = events.organizer_id and active)`.as(
          'hasSeller',
        ),
      )
      .where('events.id', '=', eventId)
      .orderBy('position')
      .execute();
    if (!rows[0]) return undefined;
    const {
      title,
      status,
      endsAt,
      buyerLimit,
      hasSeller,
      eventCapacity: capacity,
      eventSold: sold,
      eventHeld: held,
    } = rows[0];
    const types = rows.filter((row) => row.id !== null) as TicketTypeStock[];
    const wanted = [...new Set(codeIds)].filter((id) => id !== null);
    const codes =
      wanted.length > 0
        ? await db.selectFrom('discountCodes').selectAll().where('id', 'in', wanted).execute()
        : [];
    return new Inventory(
      { id: eventId, title, status, endsAt, buyerLimit, hasSeller, capacity, sold, held },
      new Map(types.map((type) => [type.id, type])),
      new Map(codes.map((code) => [code.id, code])),
    );
  }

  isOn(now: Date): boolean {
    return this.event.status === 'published' && this.event.endsAt !== null && now < this.event.endsAt;
  }

  stateOf(type: TicketTypeStock, now: Date): OfferedTicketType['state'] {
    if (!this.isOn(now) || (type.salesEnd && type.salesEnd <= now)) return 'ended';
    if (type.salesStart && now < type.salesStart) return 'not_started';
    if (seatsLeft(type, this.event) <= 0) return 'sold_out';
    return type.priceCents > 0 && !this.event.hasSeller ? 'paused' : 'on_sale';
  }

  /** Null if these items fit; else how many seats are left where they do not. */
  shortfall(items: { ticketTypeId: string; qty: number }[]): { left: number } | null {
    for (const { ticketTypeId, qty } of items) {
      const type = this.types.get(ticketTypeId);
      const left = type ? seatsLeft(type, this.event) : 0;
      if (qty > left) return { left };
    }
    const left = seatsLeft(this.event);
    return countSeats(items) > left ? { left } : null;
  }

  /** A code's use goes with the seats: reserved with a hold, and given back with it. */
  move({ items, discountCodeId }: Claim, from: SeatState, to: SeatState): void {
    const direction = (state: SeatState): number => Number(to === state) - Number(from === state);
    for (const { ticketTypeId, qty } of items) {
      const changes = [this.changeOf('event', this.event.id), this.changeOf('type', ticketTypeId)];
      for (const counters of [this.event, this.types.get(ticketTypeId), ...changes]) {
        if (!counters) continue;
        counters.held += qty * direction('held');
        counters.sold += qty * direction('sold');
      }
    }
    if (discountCodeId === null) return;
    for (const counters of [this.codes.get(discountCodeId), this.changeOf('code', discountCodeId)]) {
      if (counters) counters.used -= direction('free');
    }
  }

  /** Adds differences rather than writing totals, so the tables' constraints would stop any oversell. */
  async save(trx: Trx): Promise<void> {
    const changes = [...this.changes.values()].filter(({ held, sold, used }) => held || sold || used);
    if (changes.length === 0) return;
    await sql`
      with change as (
        select * from json_to_recordset(${JSON.stringify(changes)}::json) as given (kind text, id uuid, held int, sold int, used int)
      ), types as (
        update ticket_types as type set held = type.held + change.held, sold = type.sold + change.sold
        from change where change.kind = 'type' and type.id = change.id and type.event_id = ${this.event.id}
      ), codes as (
        update discount_codes as code set used = code.used + change.used
        from change where change.kind = 'code' and code.id = change.id and code.event_id = ${this.event.id}
      )
      update event_stock as stock set held = stock.held + change.held, sold = stock.sold + change.sold
      from change where change.kind = 'event' and stock.event_id = ${this.event.id}`.execute(trx);
    this.changes.clear();
  }

  private changeOf(kind: Change['kind'], id: string): Change {
    const change = this.changes.get(kind + id) ?? { kind, id, held: 0, sold: 0, used: 0 };
    this.changes.set(kind + id, change);
    return change;
  }
}

export function countSeats(items: { qty: number }[]): number {
  return items.reduce((sum, { qty }) => sum + qty, 0);
}

export function hasUseLeft({ maxUses, used }: Pick<Code, 'maxUses' | 'used'>): boolean {
  return maxUses === null || used < maxUses;
}
