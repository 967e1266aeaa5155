import type { OwnEvent, Venue } from '@wine/contract';
import { queries } from '@/platform/api/client';
import { queryClient } from '@/platform/api/query-cache';

/** After a change, every list and page that may show it is read again. */
export function refreshListings(): void {
  for (const area of [queries.sales, queries.venues.mine, queries.discovery, queries.orders.offer]) {
    void queryClient.invalidateQueries({ queryKey: area.key() });
  }
}

export function rememberEvent(event: OwnEvent): OwnEvent {
  queryClient.setQueryData(queries.events.get.queryKey({ input: { id: event.id } }), event);
  refreshListings();
  return event;
}

export function rememberVenue(venue: Venue): Venue {
  queryClient.setQueryData(queries.venues.get.queryKey({ input: { id: venue.id } }), venue);
  refreshListings();
  return venue;
}
