import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type Query, QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { account } from '../account';
import { storage } from '../storage';
import { mayPass } from './errors';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'offlineFirst',
      gcTime: Infinity,
      retry: (count, error) => count < 2 && mayPass(error),
    },
    // A purchase must fail in front of the buyer, not wait to be sent later.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

const STORED_AREAS = ['service', 'discovery', 'agenda', 'favourites'];
/** Every pan of the map is a query, so only the latest are stored. */
const MOST_STORED = 80;

const persister = createAsyncStoragePersister({
  storage,
  key: 'queries',
  serialize({ clientState, ...client }) {
    const latest = [...clientState.queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
    const queries = latest.filter((query, index) => index < MOST_STORED || areaOf(query) === 'service');
    return JSON.stringify({ ...client, clientState: { ...clientState, queries } });
  },
});

function areaOf({ queryKey: [path] }: Pick<Query, 'queryKey'>): string {
  return String(Array.isArray(path) ? path[0] : path);
}

/** What is stored stays when a refetch fails, and is dropped if it was written for another user. */
export async function restoreQueryCache(): Promise<void> {
  const shouldDehydrateQuery = (query: Query): boolean =>
    query.state.data !== undefined && STORED_AREAS.includes(areaOf(query));
  const [, restored] = persistQueryClient({
    queryClient,
    persister,
    maxAge: Infinity,
    get buster() {
      return account.get()?.user.id ?? '';
    },
    dehydrateOptions: { shouldDehydrateQuery },
  });
  await restored.catch(console.warn);
}

export async function wipeQueryCache(): Promise<void> {
  const predicate = (query: Query): boolean => areaOf(query) !== 'service';
  queryClient.getMutationCache().clear();
  queryClient.removeQueries({ predicate, type: 'inactive' });
  void queryClient.resetQueries({ predicate });
  await persister.removeClient();
}
