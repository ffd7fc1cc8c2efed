import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { getQueryKey, invalidatePaths } from './hooks';

test('invalidation discards the response of an initial read that is in flight', async () => {
  const queryClient = new QueryClient();
  const queryKey = getQueryKey('/posts');
  const queryFn = jest.fn().mockResolvedValueOnce('stale').mockResolvedValue('current');
  new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(jest.fn());
  await invalidatePaths(queryClient, ['/posts']);
  expect(queryClient.getQueryData(queryKey)).toBe('current');
});
