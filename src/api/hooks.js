import {
  keepPreviousData,
  onlineManager,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { showErrorToast } from '../lib/toasts';
import { ApiError, translateError } from './errors';
import { isAccessError } from './queryCache';
import { useSession } from './SessionProvider';

/** @typedef {keyof import('./schema').paths} ApiPath */

export function getQueryKey(path, { pathParams = {}, query = {} } = {}) {
  return [path, pathParams, query];
}

/** Stores a write's response. A read that started earlier is cancelled, or it would overwrite it. */
export async function replaceQueryData(queryClient, queryKey, data) {
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, data);
}

/** Marks as stale every query whose path starts with one of `pathPrefixes`. */
export async function invalidatePaths(queryClient, pathPrefixes, options) {
  const predicate = ({ queryKey: [path] }) =>
    pathPrefixes.some((prefix) => path.startsWith(prefix));
  // invalidateQueries restarts a read in flight only if the query already has data.
  await queryClient.cancelQueries({
    predicate: (query) => predicate(query) && query.state.data === undefined,
  });
  return queryClient.invalidateQueries({ predicate }, options);
}

/**
 * `isPersisted` keeps the result for offline use. `isEssential` also exempts it from eviction when
 * the persisted cache is full. Other options go to react-query.
 */
function createQueryOptions(
  path,
  { pathParams, query, isEssential, isPersisted = isEssential, ...options },
) {
  return {
    queryKey: getQueryKey(path, { pathParams, query }),
    meta: { isPersisted, isEssential },
    // Garbage collection would also remove the query from storage.
    ...(isPersisted && { gcTime: Infinity }),
    ...options,
  };
}

/**
 * `missingCode` is an error code that means "none yet"; `data` is then null.
 * @param {ApiPath} path
 */
export function useApiQuery(path, { missingCode, ...options } = {}) {
  const { api } = useSession();
  const { pathParams, query } = options;
  return useQuery({
    queryFn: ({ signal }) =>
      api.get(path, { pathParams, query, signal }).catch((error) => {
        if (missingCode && error.code === missingCode) return null;
        throw error;
      }),
    ...createQueryOptions(path, options),
  });
}

export function flattenPages({ pages }) {
  return pages.flatMap((page) => page.items);
}

/**
 * Reads a `{items, nextCursor}` list. `data` holds the items of all loaded pages.
 * @param {ApiPath} path
 */
export function usePagedQuery(path, options = {}) {
  const { api } = useSession();
  const { pathParams, query } = options;
  return useInfiniteQuery({
    queryFn: ({ pageParam, signal }) =>
      api.get(path, { pathParams, query: { ...query, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
    ...createQueryOptions(path, options),
  });
}

/** `sendRequest(api, variables)` performs the write. Offline, it fails without being called. */
export function useApiMutation(
  sendRequest,
  { invalidatedPaths = [], showsErrorToast = true, onSuccess, ...options } = {},
) {
  const { api } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn(variables) {
      if (!onlineManager.isOnline()) throw new ApiError(0, { code: 'offline' });
      return sendRequest(api, variables);
    },
    async onSuccess(data, variables) {
      await onSuccess?.(data, variables);
      invalidatePaths(queryClient, invalidatedPaths);
    },
    onError(error) {
      if (showsErrorToast) showErrorToast(translateError(error));
      // These statuses mean that the screen shows outdated data or roles.
      if (error.status === 409 || isAccessError(error)) {
        invalidatePaths(queryClient, invalidatedPaths);
        queryClient.invalidateQueries({ queryKey: getQueryKey('/me') });
      }
    },
    ...options,
  });
}

/**
 * Reads one item, whose id is the only path parameter. Until it has loaded, and offline, the copy
 * in a cached page of `listPath` is shown.
 */
export function useDetailQuery(path, pathParams, listPath) {
  const queryClient = useQueryClient();
  const [itemId] = Object.values(pathParams);
  const findListedItem = () =>
    queryClient
      .getQueriesData({ queryKey: [listPath] })
      .flatMap(([, data]) => (data ? flattenPages(data) : []))
      .find((item) => item.id === itemId);
  return useApiQuery(path, {
    pathParams,
    isPersisted: true,
    initialData: findListedItem,
    initialDataUpdatedAt: 0,
  });
}
