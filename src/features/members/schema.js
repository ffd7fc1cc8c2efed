import * as z from 'zod';

import constraints from '../../api/constraints.json';
import { calculateAge, formatTypedDate } from '../../lib/birthDates';
import {
  birthDateSchema,
  createChoiceSchema,
  createNameSchema,
  createPhotoValue,
  photoSchema,
  selectionSchema,
} from '../../lib/fieldSchemas';
import { extractPlace, flattenPlace } from '../gazetteer/places';

const limits = constraints.fields.ProfileCreate;

export const identityShape = {
  name: createNameSchema(limits.name),
  gender: createChoiceSchema(constraints.enums.Gender),
  dob: birthDateSchema.refine((dob) => calculateAge(dob) >= limits.dob.minAge, 'dob_under_age'),
  fatherName: createNameSchema(limits.fatherName),
  gotra: selectionSchema,
  place: selectionSchema,
};

function createProfileBody({ photo, preferences, ...values }) {
  return { ...flattenPlace(values), ...preferences, photoUrl: photo };
}

const profileShape = { ...identityShape, photo: photoSchema };

export const PROFILE_FIELD_NAMES = Object.keys(profileShape);

export const profileSchema = z.object(profileShape).transform(createProfileBody);

export const setupSchema = z
  .object({
    ...profileShape,
    preferences: z.any(),
    hasAcceptedTerms: z.literal(true, 'terms_required'),
  })
  .transform(createProfileBody);

export function createProfileValues(profile) {
  return {
    name: profile.name ?? '',
    gender: profile.gender ?? null,
    dob: profile.dob ? formatTypedDate(profile.dob) : '',
    fatherName: profile.fatherName ?? '',
    gotra: profile.gotra ?? '',
    place: extractPlace(profile),
    photo: createPhotoValue(profile.photoUrl),
  };
}

export const SETUP_DEFAULT_VALUES = {
  ...createProfileValues({}),
  preferences: {
    privacy: {
      phone: 'none',
      dob: 'none',
      city: 'everyone',
      photo: 'everyone',
      fatherName: 'everyone',
      gender: 'everyone',
      family: 'everyone',
    },
    shareLocation: false,
    allowChat: true,
  },
  hasAcceptedTerms: false,
};

/** Applies a partial update in the way that `PATCH /me` does. */
export function mergePreferences(preferences, update) {
  const privacy = { ...preferences.privacy, ...update.privacy };
  const shareLocation =
    privacy.city === 'everyone' && (update.shareLocation ?? preferences.shareLocation);
  return {
    ...preferences,
    ...update,
    privacy,
    shareLocation,
    ...(!shareLocation && { lat: null, lng: null }),
  };
}
