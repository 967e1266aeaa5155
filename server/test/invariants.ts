import { type Kysely, sql } from 'kysely';

/** Recounts stock, codes, tickets and money from the orders, and names whatever disagrees. */
export async function findViolations<Tables>(db: Kysely<Tables>): Promise<string[]> {
  const { rows } = await sql<{ violation: string }>`
    with seats as (
      select event_id, (item ->> 'ticketTypeId')::uuid as type_id,
        coalesce(sum((item ->> 'qty')::int) filter (where status in ('pending', 'failed')), 0) as held,
        coalesce(sum((item ->> 'qty')::int) filter (where status = 'paid'), 0) as sold
      from orders, jsonb_array_elements(items) as item group by 1, 2
    )
    select 'counters of type ' || id as violation from ticket_types left join seats on type_id = id
      where (ticket_types.held, ticket_types.sold) <> (coalesce(seats.held, 0), coalesce(seats.sold, 0))
    union all select 'counters of event ' || event_id from event_stock as stock
      where (held, sold) <> (select coalesce(sum(held), 0), coalesce(sum(sold), 0) from seats where event_id = stock.event_id)
    union all select 'tickets of type ' || id from ticket_types
      where sold <> (select count(*) from tickets where ticket_type_id = ticket_types.id and status <> 'void')
    union all select 'uses of code ' || id from discount_codes
      where used <> (select count(*) from orders where discount_code_id = discount_codes.id and status <> 'expired')
    union all select 'two holds of buyer ' || user_id from orders
      where status in ('pending', 'failed') group by event_id, user_id having count(*) > 1
    union all select 'payments of order ' || id from orders
      where status = 'paid' and total_cents <> (select coalesce(sum(amount_cents), 0) from payments where order_id = orders.id and applied)
  `.execute(db);
  return rows.map(({ violation }) => violation);
}
