import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { millisecondsInDay } from 'date-fns/constants';
import { serializeCache } from './cacheSerialization';

const CACHE_MAX_AGE_MS = 14 * millisecondsInDay;
const STALE_TIME_MS = 15_000;

function shouldRetryQuery(failureCount, error) {
  const isClientError = error.status >= 400 && error.status < 500;
  return !isClientError && failureCount < 1;
}

export function createQueryCache(sessionService) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { gcTime: CACHE_MAX_AGE_MS, staleTime: STALE_TIME_MS, retry: shouldRetryQuery },
      // An offline mutation fails at once instead of running later, and its variables are not retained.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'chairwell.queries',
    serialize: serializeCache,
  });

  sessionService.registerAccountData({
    // A failed restore discards the stored cache, and the app starts without it.
    restore: () =>
      persistQueryClientRestore({ queryClient, persister, maxAge: CACHE_MAX_AGE_MS }).catch(() => {}),
    clear: () => {
      queryClient.clear();
      return persister.removeClient();
    },
  });

  function startPersistence() {
    return persistQueryClientSubscribe({
      queryClient,
      persister,
      dehydrateOptions: {
        // The default omits a query whose last refetch failed, although it still has data.
        shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTransient,
        shouldDehydrateMutation: () => false,
      },
    });
  }

  return { queryClient, startPersistence };
}

/** Refetches every query that `predicate` selects. */
export async function invalidateCache(queryClient, predicate = () => true) {
  // invalidateQueries restarts a refetch in flight but not a first load, whose response can predate the change.
  await queryClient.cancelQueries({
    predicate: (query) => predicate(query) && query.state.data === undefined,
  });
  await queryClient.invalidateQueries({ predicate });
}

/** Refetches every query whose key starts with one of `resources`. */
export function invalidateResources(queryClient, resources) {
  return invalidateCache(queryClient, ({ queryKey }) => resources.includes(queryKey[0]));
}
