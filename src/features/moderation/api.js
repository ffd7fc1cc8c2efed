import { useApiMutation, useApiQuery, usePagedQuery } from '../../api/hooks';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

// Responses with hidden fields are not persisted, so they are never stored on the phone.

/** @returns {{data?: Schemas['AdminSummary']}} */
export function useAdminSummary() {
  return useApiQuery('/admin/summary', { isPersisted: true, staleTime: 0 });
}

/** @returns {{data?: Schemas['Profile'][]}} */
export function useApplicants() {
  return usePagedQuery('/admin/applicants', { staleTime: 0 });
}

/** @returns {{data?: Schemas['Profile']}} */
export function useMemberProfile(memberId) {
  return useApiQuery('/admin/members/{member_id}', {
    pathParams: { member_id: memberId },
    staleTime: 0,
  });
}

export function useUpdateMember(memberId) {
  return useApiMutation(
    /** @param {Schemas['AdminMemberUpdate']} body */
    (api, body) =>
      api.patch('/admin/members/{member_id}', { pathParams: { member_id: memberId }, body }),
    { invalidatedPaths: ['/admin', '/me', '/gotras'] },
  );
}
