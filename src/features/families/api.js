import { useApiMutation, useApiQuery } from '../../api/hooks';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const MEMBER_FAMILY_PATH = '/members/{member_id}/family';
const PERSON_PATH = '/me/family/people/{person_id}';

function useFamilyMutation(sendRequest) {
  return useApiMutation(sendRequest, { invalidatedPaths: ['/me/family', MEMBER_FAMILY_PATH] });
}

/** @returns {{data?: Schemas['FamilyListing'] | null}} */
export function useMemberFamily(memberId) {
  return useApiQuery(MEMBER_FAMILY_PATH, {
    pathParams: { member_id: memberId },
    missingCode: 'not_found',
    isPersisted: true,
  });
}

/** @returns {{data?: Schemas['OwnFamily']}} */
export function useOwnFamily() {
  return useApiQuery('/me/family', { isPersisted: true, staleTime: 0 });
}

export function useSaveFamily() {
  return useFamilyMutation((api, body) => api.put('/me/family', { body }));
}

export function useLeaveFamily() {
  return useFamilyMutation((api) => api.delete('/me/family'));
}

export function useAddRelative() {
  return useFamilyMutation((api, body) => api.post('/me/family/relatives', { body }));
}

export function useInviteToFamily() {
  return useFamilyMutation((api, body) => api.post('/family-invitations', { body }));
}

export function useUpdateRelation(personId) {
  return useFamilyMutation((api, relation) =>
    api.patch(PERSON_PATH, { pathParams: { person_id: personId }, body: { relation } }),
  );
}

export function useRemoveFamilyPerson(personId) {
  return useFamilyMutation((api) =>
    api.delete(PERSON_PATH, { pathParams: { person_id: personId } }),
  );
}

export function useAnswerFamilyInvitation(invitationId) {
  const options = { pathParams: { invitation_id: invitationId } };
  return useFamilyMutation((api, isAccepted) =>
    isAccepted
      ? api.post('/family-invitations/{invitation_id}/accept', options)
      : api.delete('/family-invitations/{invitation_id}', options),
  );
}
