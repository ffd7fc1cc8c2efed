import { useApiMutation, useApiQuery, usePagedQuery } from '../../api/hooks';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const WRITE_OPTIONS = { invalidatedPaths: ['/professionals'] };

/** @returns {{data?: Schemas['Professional'][]}} */
export function useProfessionals(query) {
  return usePagedQuery('/professionals', { query, isPersisted: !query.q });
}

/** @returns {{data?: Schemas['Professional'] | null}} */
export function useProfessional(memberId) {
  return useApiQuery('/professionals/{member_id}', {
    pathParams: { member_id: memberId },
    missingCode: 'not_found',
    isPersisted: true,
  });
}

export function useSaveProfessionalProfile() {
  return useApiMutation(
    /** @param {Schemas['ProfessionalDetails']} body */
    (api, body) => api.put('/me/professional-profile', { body }),
    WRITE_OPTIONS,
  );
}

export function useDeleteProfessionalProfile() {
  return useApiMutation((api) => api.delete('/me/professional-profile'), WRITE_OPTIONS);
}
