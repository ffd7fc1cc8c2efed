import { useApiMutation, useApiQuery, useDetailQuery, usePagedQuery } from '../../api/hooks';
import { useHasRole, useOwnProfile } from '../members/api';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const FACILITY_PATH = '/facilities/{facility_id}';
const POSTS_PATH = '/facilities/{facility_id}/posts';
const POST_PATH = '/facilities/{facility_id}/posts/{post_id}';
// Creating a facility also changes the representative's profile.
const WRITE_OPTIONS = { invalidatedPaths: ['/facilities', '/me'] };

/** @returns {{data?: Schemas['FacilitySummary'][]}} */
export function useFacilities(query) {
  return usePagedQuery('/facilities', { query, isPersisted: !query.q });
}

/** @returns {{data?: Schemas['FacilityPin'][]}} */
export function useFacilityPins(query) {
  return usePagedQuery('/facilities/map', { query });
}

/** @returns {{data?: Schemas['FacilityDetail'] | Schemas['FacilitySummary']}} */
export function useFacility(facilityId) {
  return useDetailQuery(FACILITY_PATH, { facility_id: facilityId }, '/facilities');
}

export function useCanEditFacility(facilityId) {
  const facilityIds = useOwnProfile().data?.repFacilityIds ?? [];
  return useHasRole('admin') || facilityIds.includes(facilityId);
}

/** Without `facilityId`, creates a facility. */
export function useSaveFacility(facilityId) {
  return useApiMutation(
    (api, body) =>
      facilityId
        ? api.patch(FACILITY_PATH, { pathParams: { facility_id: facilityId }, body })
        : api.post('/facilities', { body }),
    WRITE_OPTIONS,
  );
}

export function useDeleteFacility(facilityId) {
  return useApiMutation(
    (api) => api.delete(FACILITY_PATH, { pathParams: { facility_id: facilityId } }),
    WRITE_OPTIONS,
  );
}

/** @returns {{data?: Schemas['Location'][]}} */
export function useLocationSearch(searchText) {
  return usePagedQuery('/facilities/locations', {
    query: { q: searchText },
    enabled: Boolean(searchText),
  });
}

/** @returns {{data?: Schemas['FacilityPostItem'][]}} */
export function useFacilityPosts(facilityId) {
  return usePagedQuery(POSTS_PATH, { pathParams: { facility_id: facilityId }, isPersisted: true });
}

export function useFacilityPost(facilityId, postId) {
  return useApiQuery(POST_PATH, {
    pathParams: { facility_id: facilityId, post_id: postId },
    gcTime: 0,
  });
}

/** Without `postId`, creates a post. */
export function useSaveFacilityPost(facilityId, postId) {
  const pathParams = { facility_id: facilityId, post_id: postId };
  return useApiMutation(
    (api, body) =>
      postId
        ? api.patch(POST_PATH, { pathParams, body })
        : api.post(POSTS_PATH, { pathParams, body }),
    {
      invalidatedPaths: [POSTS_PATH],
    },
  );
}

export function useDeleteFacilityPost({ id, facilityId }) {
  return useApiMutation(
    (api) => api.delete(POST_PATH, { pathParams: { facility_id: facilityId, post_id: id } }),
    { invalidatedPaths: [POSTS_PATH] },
  );
}
