import { type OfferedTicketType, type Stock, seatsLeft } from '@wine/contract';
import { sql } from 'kysely';
import { parseInstant } from '../../platform/clock';
import type { Db, Trx } from '../../platform/db';
import type { Row } from '../../platform/tables';

type TicketTypeStock = Omit<Row<'ticketTypes'>, 'eventId'>;
export type Code = Omit<Row<'discountCodes'>, 'eventId' | 'key'>;
/** As JSON carries it. */
type Stored<Value> = { [Key in keyof Value]: Date extends Value[Key] ? string | null : Value[Key] };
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
    // One statement, in plain SQL: it runs under the lock for every batch of holds.
    const { rows } = await sql<EventOnSale & { types: Stored<TicketTypeStock>[]; codes: Stored<Code>[] }>`
      select id, title, status, ends_at, buyer_limit, capacity, sold, held,
        exists (select from seller_accounts where user_id = organizer_id and active) as has_seller,
        (select coalesce(json_agg(type_row order by position), '[]') from (
          select id, position, name, capacity, sold, held, price_cents as "priceCents", sales_start as "salesStart", sales_end as "salesEnd"
          from ticket_types where event_id = events.id
        ) as type_row) as types,
        (select coalesce(json_agg(code_row), '[]') from (
          select id, code, kind, value, used, max_uses as "maxUses", expires_at as "expiresAt"
          from discount_codes where id = any(${[...new Set(codeIds)]}::uuid[])
        ) as code_row) as codes
      from events join event_stock on event_id = id where id = ${eventId}`.execute(db);
    if (!rows[0]) return undefined;
    const { types, codes, ...event } = rows[0];
    return new Inventory(
      event,
      new Map(
        types.map((type) => [
          type.id,
          { ...type, salesStart: parseInstant(type.salesStart), salesEnd: parseInstant(type.salesEnd) },
        ]),
      ),
      new Map(codes.map((code) => [code.id, { ...code, expiresAt: parseInstant(code.expiresAt) }])),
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
