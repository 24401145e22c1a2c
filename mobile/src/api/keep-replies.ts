import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryCacheNotifyEvent } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { z } from 'zod';
import { vault } from '@/stores/vault';
import { isLong, queryClient, REPLIES, shortened } from './query-client';

/** Android cannot read back a stored value over 2 MB. This stays under it once encrypted. */
const MAX_CHARACTERS = 700_000;
const SAVE_EVERY_MS = 300;

/** Restores the saved replies, and saves new ones until the returned function is called. */
export async function keepReplies(): Promise<() => void> {
  let stopped = false;
  const options: PersistQueryClientOptions = {
    queryClient,
    maxAge: Infinity,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      // All of a long list would crowd out the other replies, and come back too long to be reread.
      serializeData: shortened,
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ queryKey, state, meta }) =>
        queryKey[0] === REPLIES && state.data !== undefined && meta?.persist !== false,
    },
    persister: createAsyncStoragePersister({
      key: 'replies',
      throttleTime: SAVE_EVERY_MS,
      serialize: newestThatFit,
      storage: {
        getItem: name => vault.readJson(name, z.string()),
        setItem: async (name, text) => (stopped ? undefined : vault.writeJson(name, text)),
        removeItem: vault.remove,
      },
    }),
  };
  await persistQueryClientRestore(options);
  const unsubscribe = queryClient
    .getQueryCache()
    .subscribe(event => changesReplies(event) && void persistQueryClientSave(options));
  return () => {
    stopped = true;
    unsubscribe();
  };
}

/** Each save encrypts all the replies, so none is made for a picture, a request's start or a far page. */
function changesReplies(event: QueryCacheNotifyEvent): boolean {
  const { queryKey }: { queryKey: readonly unknown[] } = event.query;
  if (queryKey[0] !== REPLIES) return false;
  if (event.type !== 'updated') return event.type === 'removed';
  return event.action.type !== 'fetch' && !isLong(event.query.state.data);
}

function newestThatFit(client: PersistedClient): string {
  let room = MAX_CHARACTERS;
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    // A reread that failed offline leaves the last good reply, and that is what is kept.
    .map(({ state, ...query }) => ({
      ...query,
      state: { ...state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .filter(query => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
