import { useQueryClient } from '@tanstack/react-query';

import {
  getQueryKey,
  replaceQueryData,
  useApiMutation,
  useApiQuery,
  useDetailQuery,
  usePagedQuery,
} from '../../api/hooks';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const POST_PATH = '/posts/{post_id}';
const WRITE_OPTIONS = { invalidatedPaths: ['/posts', '/notifications'] };

/** @returns {{data?: Schemas['PostSummary'][]}} */
export function usePosts(category) {
  return usePagedQuery('/posts', {
    query: { category },
    isPersisted: true,
    isEssential: !category,
  });
}

/** @returns {{data?: Schemas['UpcomingEvents']}} */
export function useUpcomingEvents() {
  return useApiQuery('/posts/upcoming', { isEssential: true });
}

/** @returns {{data?: Schemas['PostDetail'] | Schemas['PostSummary']}} */
export function usePost(postId) {
  return useDetailQuery(POST_PATH, { post_id: postId }, '/posts');
}

/** Without `postId`, creates a post. */
export function useSavePost(postId) {
  return useApiMutation(
    (api, body) =>
      postId
        ? api.patch(POST_PATH, { pathParams: { post_id: postId }, body })
        : api.post('/posts', { body }),
    WRITE_OPTIONS,
  );
}

export function useDeletePost(postId) {
  return useApiMutation(
    (api) => api.delete(POST_PATH, { pathParams: { post_id: postId } }),
    WRITE_OPTIONS,
  );
}

export function useSetRsvp(postId) {
  const queryClient = useQueryClient();
  const pathParams = { post_id: postId };
  return useApiMutation((api, body) => api.put('/posts/{post_id}/rsvp', { pathParams, body }), {
    scope: { id: 'rsvp' },
    onSuccess: (post) =>
      replaceQueryData(queryClient, getQueryKey(POST_PATH, { pathParams }), post),
    invalidatedPaths: ['/posts/{post_id}/rsvps'],
  });
}

/** @returns {{data?: Schemas['Attendee'][]}} */
export function useAttendees(postId) {
  return usePagedQuery('/posts/{post_id}/rsvps', { pathParams: { post_id: postId } });
}
