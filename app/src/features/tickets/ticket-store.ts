import { queryOptions, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { limits, type Ticket } from '@wine/contract';
import { useAtomValue } from 'jotai';
import { personal, useIsSignedIn } from '@/platform/account';
import { api } from '@/platform/api/client';
import { queryClient } from '@/platform/api/query-cache';

/** Apart from the query cache: only a complete, successful sync ever replaces them. */
const savedTickets = personal<Ticket[]>('tickets');

const sync = queryOptions({
  queryKey: ['ticket-sync'],
  async queryFn({ signal }): Promise<null> {
    const save = savedTickets.writer();
    const tickets: Ticket[] = [];
    let cursor: string | undefined;
    do {
      const page = await api.tickets.mine({ cursor, limit: limits.pageSize });
      tickets.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    if (!signal.aborted) await save(tickets);
    return null;
  },
});

/** Syncs on sign-in, on reconnecting and when the app comes to the front, so tickets are there before the signal goes. */
export function useTicketSync(subscribed = true): UseQueryResult<null> {
  return useQuery({ ...sync, enabled: useIsSignedIn(), subscribed });
}

/** A sync already under way may have started before the purchase, so it is not waited for but replaced. */
export function refreshTickets(): void {
  void queryClient.cancelQueries(sync).then(() => queryClient.invalidateQueries(sync));
}

/** Null until the first sync. */
export function useTickets(): Ticket[] | null {
  return useAtomValue(savedTickets.atom);
}

export interface EventTickets {
  event: Ticket['event'];
  tickets: Ticket[];
}

/** Events to come, soonest first, and those that have ended, latest first. */
export function groupByEvent(
  tickets: Ticket[],
  now: number,
): { upcoming: EventTickets[]; past: EventTickets[] } {
  const groups = new Map<string, EventTickets>();
  for (const ticket of tickets) {
    const group = groups.get(ticket.event.id) ?? { event: ticket.event, tickets: [] };
    group.tickets.unshift(ticket);
    groups.set(ticket.event.id, group);
  }
  const sorted = [...groups.values()].sort(
    (a, b) => Date.parse(a.event.startsAt) - Date.parse(b.event.startsAt),
  );
  const isOver = ({ event }: EventTickets): boolean => Date.parse(event.endsAt) <= now;
  return { upcoming: sorted.filter((group) => !isOver(group)), past: sorted.filter(isOver).reverse() };
}
