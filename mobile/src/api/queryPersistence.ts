import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { createUserStorage } from '@/session/userStorage';

import { queryClient } from './queryClient';

// Android cannot read back an AsyncStorage value above 2 MB.
const MAX_PERSISTED_CHARACTERS = 1_800_000;

/** Loads the stored queries of `userId` and stores later changes. Returns the unsubscriber. */
export async function startQueryPersistence(userId: string): Promise<() => void> {
  const options: PersistQueryClientOptions = {
    queryClient,
    persister: createAsyncStoragePersister({
      storage: createUserStorage(userId),
      key: 'queries',
      serialize: serializeNewestQueries,
    }),
    maxAge: Infinity,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      // The default would drop a query whose refetch failed, although it still has data.
      shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isMemoryOnly,
      shouldDehydrateMutation: () => false,
    },
  };
  // The library discards an unreadable cache before it rejects, and the app then starts empty.
  await persistQueryClientRestore(options).catch(() => undefined);
  return persistQueryClientSubscribe(options);
}

function serializeNewestQueries(client: PersistedClient): string {
  const newestFirst = [...client.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let characterCount = 0;
  for (const query of newestFirst) {
    const queryLength = JSON.stringify(query).length;
    if (characterCount + queryLength > MAX_PERSISTED_CHARACTERS) continue;
    characterCount += queryLength;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}
