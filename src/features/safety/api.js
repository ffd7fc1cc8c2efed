import { useApiMutation, usePagedQuery } from '../../api/hooks';

// A block changes which members every list may show.
const BLOCK_OPTIONS = { invalidatedPaths: ['/'] };

export function useBlockMember() {
  return useApiMutation(
    (api, memberId) => api.put('/me/blocks/{member_id}', { pathParams: { member_id: memberId } }),
    BLOCK_OPTIONS,
  );
}

export function useUnblockMember() {
  return useApiMutation(
    (api, memberId) =>
      api.delete('/me/blocks/{member_id}', { pathParams: { member_id: memberId } }),
    BLOCK_OPTIONS,
  );
}

/** @returns {{data?: import('../../api/schema').components['schemas']['MemberReference'][]}} */
export function useBlockedMembers() {
  return usePagedQuery('/me/blocks', { isPersisted: true });
}

export function useSendReport() {
  return useApiMutation(
    /** @param {import('../../api/schema').components['schemas']['ReportCreate']} body */
    (api, body) => api.post('/reports', { body }),
    { invalidatedPaths: ['/admin'] },
  );
}
