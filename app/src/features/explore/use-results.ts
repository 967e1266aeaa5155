import {
  type InfiniteData,
  keepPreviousData,
  type UseInfiniteQueryResult,
  useInfiniteQuery,
} from '@tanstack/react-query';
import type { EventCard, SearchFilters, VenueCard } from '@wine/contract';
import { useIsFocused } from 'expo-router';
import { paged, queries } from '@/platform/api/client';
import { useOnline } from '@/platform/network';

export type Listing = EventCard | VenueCard;
export type Results = Record<
  'events' | 'venues',
  { query: UseInfiniteQueryResult<InfiniteData<{ items: Listing[] }>>; items: Listing[] }
>;

export function useResults(search: SearchFilters): Results {
  const options = {
    ...paged,
    input: (cursor: string | undefined) => ({ ...search, cursor }),
    subscribed: useIsFocused(),
  };
  // Offline, an earlier search's results would pass for this one's.
  const placeholderData = useOnline() ? keepPreviousData : undefined;
  const events = useInfiniteQuery({ ...queries.discovery.events.infiniteOptions(options), placeholderData });
  const venues = useInfiniteQuery({ ...queries.discovery.venues.infiniteOptions(options), placeholderData });
  return {
    events: { query: events, items: events.data?.pages.flatMap((page) => page.items) ?? [] },
    venues: { query: venues, items: venues.data?.pages.flatMap((page) => page.items) ?? [] },
  };
}
