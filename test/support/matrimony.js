/** Creates a member who manages one matrimony profile. */
export async function createProfileOwner(server, fields) {
  const caller = await server.createMember();
  const { id: profileId } = await caller.sendRequest('POST', '/matrimony/profiles', {
    createdFor: 'relative',
    name: 'Priya',
    gender: 'female',
    dob: '2000-05-17',
    heightCm: 163,
    education: 'MBA',
    profession: 'Bank officer',
    city: 'Indore',
    state: 'IN-MP',
    gotra: 'Mittal',
    maritalStatus: 'never',
    hasConsent: true,
    ...fields,
  });
  return { ...caller, profileId };
}
