import { useQueryClient } from '@tanstack/react-query';

import {
  getQueryKey,
  replaceQueryData,
  useApiMutation,
  useApiQuery,
  useDetailQuery,
  usePagedQuery,
} from '../../api/hooks';
import { useSession } from '../../api/SessionProvider';
import { i18n } from '../../i18n';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const APPROVAL_POLL_INTERVAL_MS = 10_000;

/**
 * `data` is null until the account has a profile.
 * @returns {{data?: Schemas['OwnProfile'] | null}}
 */
export function useOwnProfile({ isPolling = false } = {}) {
  const { accountId } = useSession();
  return useApiQuery('/me', {
    missingCode: 'profile_not_found',
    enabled: Boolean(accountId),
    isEssential: true,
    refetchInterval: isPolling && APPROVAL_POLL_INTERVAL_MS,
  });
}

/** True if the member has any of `roles`. */
export function useHasRole(...roles) {
  return useOwnProfile().data?.roles.some((role) => roles.includes(role)) ?? false;
}

function useProfileMutation(sendRequest, options) {
  const queryClient = useQueryClient();
  return useApiMutation(sendRequest, {
    // Writes in one scope run in order, so the last response is the current profile.
    scope: { id: 'profile' },
    onSuccess: (profile) => replaceQueryData(queryClient, getQueryKey('/me'), profile),
    invalidatedPaths: ['/members', '/gotras'],
    ...options,
  });
}

export function useCreateProfile() {
  return useProfileMutation(
    /** @param {Schemas['ProfileCreate']} body */
    (api, body) => api.post('/me', { body: { ...body, language: i18n.language } }),
  );
}

export function useUpdateProfile(options) {
  return useProfileMutation(
    /** @param {Schemas['ProfileUpdate']} body */
    (api, body) => api.patch('/me', { body }),
    options,
  );
}

/** @returns {{data?: Schemas['PublicMember'][]}} */
export function useMembers(query) {
  return usePagedQuery('/members', { query, isPersisted: !query.q });
}

export function useMemberCount() {
  return useApiQuery('/members/summary', { isPersisted: true }).data?.memberCount;
}

/** @returns {{data?: Schemas['PublicMember']}} */
export function useMember(memberId) {
  return useDetailQuery('/members/{member_id}', { member_id: memberId }, '/members');
}
