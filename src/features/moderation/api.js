import { useApiMutation, useApiQuery, usePagedQuery } from '../../api/hooks';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

// Responses with hidden fields are not persisted, so they are never stored on the phone.

/** @returns {{data?: Schemas['AdminSummary']}} */
export function useAdminSummary() {
  return useApiQuery('/admin/summary', { isPersisted: true, staleTime: 0 });
}

/** @returns {{data?: Schemas['AdminProfile'][]}} */
export function useApplicants() {
  return usePagedQuery('/admin/applicants', { staleTime: 0 });
}

/** @returns {{data?: Schemas['AdminProfile']}} */
export function useMemberProfile(memberId) {
  return useApiQuery('/admin/members/{member_id}', {
    pathParams: { member_id: memberId },
    // Editors start from this data, so an outdated copy must not be kept.
    gcTime: 0,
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

/** @returns {{data?: Schemas['AdminProfile'][]}} */
export function useMemberProfiles(query) {
  return usePagedQuery('/admin/members', { query });
}

export function useRemoveMember(memberId) {
  return useApiMutation(
    (api) => api.delete('/admin/members/{member_id}', { pathParams: { member_id: memberId } }),
    { invalidatedPaths: ['/'] },
  );
}

/** @returns {{data?: Schemas['ReportItem'][]}} */
export function useReports(status) {
  return usePagedQuery('/admin/reports', { query: { status }, staleTime: 0 });
}

export function useCloseReport(reportId) {
  return useApiMutation(
    (api, note) =>
      api.patch('/admin/reports/{report_id}', {
        pathParams: { report_id: reportId },
        body: { status: 'closed', note },
      }),
    { invalidatedPaths: ['/admin'] },
  );
}

/** @returns {{data?: Schemas['AuditItem'][]}} */
export function useAuditEntries() {
  return usePagedQuery('/admin/audit-entries', { staleTime: 0 });
}

export function useSetProfileTakedown(profileId) {
  return useApiMutation(
    (api, isTakenDown) =>
      api.patch('/admin/matrimony-profiles/{profile_id}', {
        pathParams: { profile_id: profileId },
        body: { isTakenDown },
      }),
    { invalidatedPaths: ['/admin', '/matrimony'] },
  );
}
