import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { limitJsonLength } from '../lib/jsonLength';
import { isTransientError } from './errors';

const CACHE_MAX_AGE_MS = 30 * 24 * 60 * 60_000;
const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;
const MAX_PERSISTED_PAGE_COUNT = 3;
// Android's AsyncStorage cannot read a row over 2 MB, and a character takes up to 3 bytes.
const MAX_PERSISTED_CHARACTER_COUNT = 340_000;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (retryCount, error) => isTransientError(error) && retryCount < MAX_RETRY_COUNT,
      },
      // An offline write fails at once. The default would send it later, without the member.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** True if the server has withdrawn the data that is still in the cache. */
export function isAccessError(error) {
  return error?.status === 403 || error?.status === 404;
}

function shouldDehydrateQuery({ meta, state }) {
  return Boolean(meta?.isPersisted) && state.data !== undefined && !isAccessError(state.error);
}

function truncateQuery(query) {
  const { pages, pageParams } = query.state.data ?? {};
  const data = pages
    ? {
        pages: pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
        pageParams: pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
      }
    : query.state.data;
  // Data survives a failed refetch, the error does not, and each app start revalidates.
  const state = {
    ...query.state,
    data,
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  };
  return { ...query, state };
}

/** Essential queries come first, then the most recently updated. */
function compareByPriority(first, second) {
  const getRank = (query) => (query.meta.isEssential ? 1 : 0);
  return getRank(second) - getRank(first) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

function serializeCache({ clientState, ...header }) {
  const rankedQueries = clientState.queries.map(truncateQuery).sort(compareByPriority);
  const queries = limitJsonLength(rankedQueries, MAX_PERSISTED_CHARACTER_COUNT);
  return JSON.stringify({ ...header, clientState: { mutations: [], queries } });
}

/** Restores the cache from `storage` and keeps saving it. Resolves to a function that stops. */
export async function persistQueryCache(queryClient, storage) {
  const options = {
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: 'queries', serialize: serializeCache }),
    maxAge: CACHE_MAX_AGE_MS,
    buster: Constants.expoConfig?.version ?? '',
    dehydrateOptions: { shouldDehydrateQuery },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };
  // The library deletes an unreadable cache before it rejects, so the app starts without one.
  await persistQueryClientRestore(options).catch(() => {});
  return persistQueryClientSubscribe(options);
}
