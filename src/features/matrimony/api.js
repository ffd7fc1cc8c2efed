import { useApiMutation, useApiQuery, useDetailQuery, usePagedQuery } from '../../api/hooks';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const PROFILE_PATH = '/matrimony/profiles/{profile_id}';
const WRITE_OPTIONS = { invalidatedPaths: ['/matrimony', '/conversations', '/notifications'] };

/** @returns {{data?: Schemas['MatchProfile'][]}} */
export function useOwnMatrimonyProfiles() {
  return usePagedQuery('/matrimony/profiles', { isPersisted: true });
}

/** @returns {{data?: Schemas['MatchProfile']}} */
export function useMatchProfile(profileId) {
  return useDetailQuery(PROFILE_PATH, { profile_id: profileId }, '/matrimony/search');
}

/** @returns {{data?: Schemas['MatchProfile'][]}} */
export function useMatches(query, isEnabled) {
  return usePagedQuery('/matrimony/search', { query, enabled: isEnabled, isPersisted: !query.q });
}

/** Without `profileId`, creates a profile. */
export function useSaveMatrimonyProfile(profileId) {
  return useApiMutation(
    (api, body) =>
      profileId
        ? api.patch(PROFILE_PATH, { pathParams: { profile_id: profileId }, body })
        : api.post('/matrimony/profiles', { body }),
    WRITE_OPTIONS,
  );
}

export function useDeleteMatrimonyProfile(profileId) {
  return useApiMutation(
    (api) => api.delete(PROFILE_PATH, { pathParams: { profile_id: profileId } }),
    WRITE_OPTIONS,
  );
}

/** @returns {{data?: Schemas['InterestItem'][]}} */
export function useInterests(query) {
  return usePagedQuery('/matrimony/interests', { query, isPersisted: true, staleTime: 0 });
}

export function usePendingInterestCount() {
  return useApiQuery('/matrimony/summary', { isPersisted: true, staleTime: 0 }).data
    ?.pendingInterestCount;
}

export function useSendInterest() {
  return useApiMutation((api, body) => api.post('/matrimony/interests', { body }), WRITE_OPTIONS);
}

export function useAnswerInterest(interestId) {
  return useApiMutation(
    (api, status) =>
      api.patch('/matrimony/interests/{interest_id}', {
        pathParams: { interest_id: interestId },
        body: { status },
      }),
    WRITE_OPTIONS,
  );
}
