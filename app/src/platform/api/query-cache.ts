import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type Query, QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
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

const persister = createAsyncStoragePersister({ storage, key: 'queries' });

function areaOf({ queryKey: [path] }: Query): unknown {
  return Array.isArray(path) ? path[0] : path;
}

/** Only what anyone may see is written to disk, and it stays there when a refetch fails. */
export async function restoreQueryCache(): Promise<void> {
  const shouldDehydrateQuery = (query: Query): boolean =>
    query.state.data !== undefined && (areaOf(query) === 'discovery' || areaOf(query) === 'service');
  const [, restored] = persistQueryClient({
    queryClient,
    persister,
    maxAge: Infinity,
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
