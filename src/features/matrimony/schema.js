import { randomUUID } from 'expo-crypto';
import * as z from 'zod';

import constraints from '../../api/constraints.json';
import { formatTypedDate } from '../../lib/birthDates';
import {
  albumSchema,
  birthDateSchema,
  createChoiceSchema,
  createNameSchema,
  createPhotoValue,
  createTextSchema,
  selectionSchema,
} from '../../lib/fieldSchemas';
import { extractPlace, extractVisiblePlace, flattenPlace } from '../gazetteer/places';

export const MATRIMONY_LIMITS = constraints.fields.MatrimonyProfileCreate;
export const MAX_PROFILE_COUNT = 5;

// The server checks the minimum age, which depends on the gender.
export const matrimonySchema = z
  .object({
    clientId: z.string(),
    photoUrls: albumSchema,
    createdFor: createChoiceSchema(constraints.enums.CreatedFor),
    name: createNameSchema(MATRIMONY_LIMITS.name),
    gender: createChoiceSchema(constraints.enums.Gender),
    dob: birthDateSchema,
    heightCm: selectionSchema,
    maritalStatus: createChoiceSchema(constraints.enums.MaritalStatus),
    education: createNameSchema(MATRIMONY_LIMITS.education),
    profession: createNameSchema(MATRIMONY_LIMITS.profession),
    gotra: selectionSchema,
    place: selectionSchema,
    familyDetails: createTextSchema(MATRIMONY_LIMITS.familyDetails),
    preferences: createTextSchema(MATRIMONY_LIMITS.preferences),
    visible: z.boolean(),
    hasConsent: z.literal(true, 'terms_required'),
  })
  .transform(flattenPlace);

export function createMatrimonyValues(profile, member) {
  return {
    clientId: randomUUID(),
    createdFor: null,
    name: '',
    gender: null,
    heightCm: null,
    maritalStatus: 'never',
    education: '',
    profession: '',
    gotra: member?.gotra,
    familyDetails: '',
    preferences: '',
    visible: true,
    ...profile,
    dob: profile ? formatTypedDate(profile.dob) : '',
    place: profile ? extractPlace(profile) : extractVisiblePlace(member),
    photoUrls: profile?.photoUrls.map(createPhotoValue) ?? [],
    hasConsent: Boolean(profile),
  };
}

export const EMPTY_MATCH_FILTERS = {
  education: '',
  profession: '',
  minAge: null,
  maxAge: null,
  gender: null,
  maritalStatus: null,
  state: null,
  place: null,
  excludeGotra: false,
};

export const matchFilterSchema = z
  .any()
  .refine(({ minAge, maxAge }) => !maxAge || minAge <= maxAge, {
    path: ['maxAge'],
    error: 'invalid',
  });

export function createMatchQuery({ state, place, ...filters }) {
  return { ...filters, city: place?.city, state: place?.state ?? state?.code };
}
