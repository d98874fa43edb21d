import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryCacheNotifyEvent } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { createUserStorage } from '@/session/userStorage';

import { queryClient } from './queryClient';

/** A portfolio can exceed 1 MB. In its own entry, other queries neither evict nor rewrite it. */
type StorageKey = 'portfolio' | 'queries';

// Android cannot read back an AsyncStorage value above 2 MiB, and stores 6 MiB in all.
const MAX_ENTRY_BYTES = 2_000_000;

/** Loads the stored queries of `userId` and stores later changes. Returns the unsubscriber. */
export async function startQueryPersistence(userId: string): Promise<() => void> {
  const optionsByKey = {
    portfolio: createPersistOptions(userId, 'portfolio'),
    queries: createPersistOptions(userId, 'queries'),
  };
  // The library discards an unreadable entry before it rejects, and the app then starts without it.
  await Promise.allSettled(Object.values(optionsByKey).map(persistQueryClientRestore));
  return queryClient.getQueryCache().subscribe((event) => {
    const storageKey = getStorageKey(event.query);
    if (storageKey && isDataChange(event)) void persistQueryClientSave(optionsByKey[storageKey]);
  });
}

function createPersistOptions(userId: string, storageKey: StorageKey): PersistQueryClientOptions {
  return {
    queryClient,
    persister: createAsyncStoragePersister({
      storage: createUserStorage(userId),
      key: storageKey,
      serialize: serializeNewestQueries,
    }),
    maxAge: Infinity,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      // The default would drop a query whose refetch failed, although it still has data.
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && getStorageKey(query) === storageKey,
      shouldDehydrateMutation: () => false,
    },
  };
}

function getStorageKey({ queryKey, meta }: Query): StorageKey | null {
  if (meta?.isMemoryOnly) return null;
  return queryKey[0] === 'portfolio' ? 'portfolio' : 'queries';
}

function isDataChange(event: QueryCacheNotifyEvent): boolean {
  if (event.type !== 'updated') return event.type === 'removed';
  return event.action.type !== 'fetch';
}

function serializeNewestQueries(client: PersistedClient): string {
  const newestFirst = [...client.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let totalByteCount = 0;
  for (const query of newestFirst) {
    const byteCount = new TextEncoder().encode(JSON.stringify(query)).length;
    if (totalByteCount + byteCount > MAX_ENTRY_BYTES) continue;
    totalByteCount += byteCount;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}
