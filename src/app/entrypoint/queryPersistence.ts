import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState } from '@tanstack/react-query';
import type {
  PersistedClient,
  Persister,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

/** A new value discards the stored cache, including the Wallet of a phone that is offline. */
const CACHE_VERSION = '1';

type DehydratedQuery = DehydratedState['queries'][number];

function keepMostRecentPerGroup(queries: DehydratedQuery[]): DehydratedQuery[] {
  const countByGroup = new Map<string, number>();
  return [...queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter(({ meta }) => {
      if (!meta?.persistence) return false;
      const { group, maxCount } = meta.persistence;
      const count = (countByGroup.get(group) ?? 0) + 1;
      countByGroup.set(group, count);
      return count <= maxCount;
    });
}

// A failed refresh keeps its data, which must survive a restart without the stale error.
function removeError(query: DehydratedQuery): DehydratedQuery {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  };
}

// Writes are throttled, so even recent stored data can lack the last change before a restart.
function markStale(query: DehydratedQuery): DehydratedQuery {
  return { ...query, state: { ...query.state, isInvalidated: true } };
}

function serializeClient(client: PersistedClient): string {
  const queries = keepMostRecentPerGroup(client.clientState.queries)
    .map(removeError)
    .map(markStale);
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

// Query persists on every cache event, such as each position fix, so unchanged data is skipped.
function createPersister(): Persister {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'vialo.queries',
    serialize: serializeClient,
  });
  let storedVersions: string | undefined;
  return {
    ...persister,
    async persistClient(client) {
      const versions = client.clientState.queries
        .map(({ queryHash, state }) => [queryHash, state.dataUpdatedAt, state.dataUpdateCount])
        .join();
      if (versions === storedVersions) return;
      storedVersions = versions;
      await persister.persistClient(client);
    },
  };
}

export function createPersistOptions(): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createPersister(),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.persistence !== undefined && state.data !== undefined,
    },
  };
}
