import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { storageKeys } from '@/constants/storage';
import { getSession, type Session } from '@/store/session';

/** Raise it when a stored response changes shape. A copy in another format is discarded. */
const FORMAT_VERSION = 1;
/** At three bytes for a Japanese character, this stays under Android's 2 MB for one entry. */
export const MAX_COPY_LENGTH = 600_000;
const MAX_STORED_PAGES = 3;

type StoredQuery = PersistedClient['clientState']['queries'][number];

function compareByRetention(first: StoredQuery, second: StoredQuery): number {
  const getRank = (query: StoredQuery) => (query.meta?.offlineCopy === 'required' ? 0 : 1);
  return getRank(first) - getRank(second) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

function keepFirstPages(data: unknown): unknown {
  const { pages, pageParams } = data as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return data;
  return {
    pages: pages.slice(0, MAX_STORED_PAGES),
    pageParams: pageParams.slice(0, MAX_STORED_PAGES),
  };
}

/** Keeps the required queries, then the newest optional ones, up to `MAX_COPY_LENGTH`. */
export function serializeOfflineCopy(client: PersistedClient): string {
  const queries: StoredQuery[] = [];
  let totalLength = 0;
  for (const query of [...client.clientState.queries].sort(compareByRetention)) {
    const data = keepFirstPages(query.state.data);
    // A failed refresh leaves the earlier data valid.
    const storedQuery: StoredQuery = {
      ...query,
      state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
    };
    const length = JSON.stringify(storedQuery).length;
    if (totalLength + length > MAX_COPY_LENGTH) continue;
    totalLength += length;
    queries.push(storedQuery);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createPersistOptions(
  session: Session,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  const persister = createAsyncStoragePersister({
    key: storageKeys.offlineCopy,
    serialize: serializeOfflineCopy,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Writes are throttled, so one can still be due after sign-out.
      setItem: (key, value) =>
        getSession() === session ? AsyncStorage.setItem(key, value) : undefined,
    },
  });
  return {
    persister,
    maxAge: Infinity,
    buster: `${FORMAT_VERSION}:${session.userId}`,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.meta?.offlineCopy !== undefined && query.state.data !== undefined,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };
}
