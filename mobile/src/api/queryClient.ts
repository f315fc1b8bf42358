import { DAY, SECOND } from '@service-tracking/domain/common/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { useSessionStore, type SessionState } from '../store/sessionStore';
import { textStore } from '../store/storage';
import { ApiError } from './apiError';

declare module '@tanstack/react-query' {
  interface Register {
    /** `meta: { persist: false }` keeps a query off the disk. */
    queryMeta: { persist?: boolean };
  }
}

const CACHE_KEY = 'queryCache';
export const MAX_AGE_MS = 7 * DAY;
const MAX_RETRIES = 2;

/** Android reads at most 2 MB as one value, and a character takes up to 3 bytes. */
export const MAX_CACHE_CHARACTERS = 500_000;

/** Whose answers a cache holds. Another role may see other things, so it starts afresh. */
export function cacheOwner({ identity }: SessionState): string | null {
  return identity && `${identity.staff.id}/${identity.staff.role}`;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: MAX_AGE_MS,
        retry: (retries, error) =>
          retries < MAX_RETRIES && error instanceof ApiError && error.temporary,
      },
      // A save without a connection fails at once and says so. What may wait has its own queue.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Keeps the newest answers that fit, each without the failure of a later refresh. */
function serializeNewest(client: PersistedClient): string {
  let room = MAX_CACHE_CHARACTERS;
  const queries = client.clientState.queries
    .filter(({ state }) => client.timestamp - state.dataUpdatedAt < MAX_AGE_MS)
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function persistenceFor(
  owner: string | null,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  const persister = createAsyncStoragePersister({
    key: CACHE_KEY,
    throttleTime: 2 * SECOND,
    serialize: serializeNewest,
    storage: {
      getItem: (key) => textStore.getItem(key),
      removeItem: (key) => textStore.removeItem(key),
      // Writes are throttled, so one can fall due after its owner has signed out.
      async setItem(key, text) {
        if (owner && owner === cacheOwner(useSessionStore.getState())) {
          await textStore.setItem(key, text);
        }
      },
    },
  });
  return {
    persister,
    buster: owner ?? '',
    maxAge: MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.persist !== false,
    },
  };
}

// A session can also end in the background task, with no screen mounted.
useSessionStore.subscribe(({ status }, before) => {
  if (status === 'signedOut' && before.status === 'signedIn') void textStore.removeItem(CACHE_KEY);
});
