import { randomUUID } from 'expo-crypto';
import * as z from 'zod';

import constraints from '../../api/constraints.json';
import {
  albumSchema,
  contactPhoneSchema,
  createChoiceSchema,
  createNameSchema,
  createPhotoValue,
  createTextSchema,
  selectionSchema,
} from '../../lib/fieldSchemas';
import { parsePhone } from '../../lib/phoneNumbers';
import { extractPlace, flattenPlace } from '../gazetteer/places';

export const FACILITY_LIMITS = constraints.fields.FacilityCreate;

const committeeEntrySchema = z.object({
  role: createChoiceSchema(constraints.enums.CommitteeRole),
  name: createNameSchema(constraints.fields.CommitteeEntry.name),
  phone: z
    .string()
    .trim()
    .refine((text) => text === '' || parsePhone(text), 'phone_invalid')
    .transform(parsePhone),
});

export const facilitySchema = z
  .object({
    clientId: z.string(),
    updatedAt: z.string().nullable(),
    photoUrls: albumSchema,
    name: createNameSchema(FACILITY_LIMITS.name),
    type: createChoiceSchema(constraints.enums.FacilityType),
    contactPhone: contactPhoneSchema,
    description: createTextSchema(FACILITY_LIMITS.description),
    amenities: z.array(z.string()),
    address: createTextSchema(FACILITY_LIMITS.address),
    place: selectionSchema,
    position: selectionSchema,
    committee: z.array(committeeEntrySchema),
  })
  .transform(({ position, ...values }) => ({ ...flattenPlace(values), ...position }));

export function createFacilityValues(facility = {}) {
  return {
    clientId: randomUUID(),
    updatedAt: facility.updatedAt ?? null,
    photoUrls: facility.photoUrls?.map(createPhotoValue) ?? [],
    name: facility.name ?? '',
    type: facility.type ?? null,
    contactPhone: facility.contactPhone ?? '',
    description: facility.description ?? '',
    amenities: facility.amenities ?? [],
    address: facility.address ?? '',
    place: extractPlace(facility),
    position: facility.id ? { lat: facility.lat, lng: facility.lng } : null,
    committee:
      facility.committee?.map(({ role, name, phone }) => ({ role, name, phone: phone ?? '' })) ??
      [],
  };
}

export const facilityPostSchema = z
  .object({
    clientId: z.string(),
    kind: createChoiceSchema(constraints.enums.FacilityPostKind),
    title: createTextSchema(constraints.fields.FacilityPostCreate.title),
    body: createTextSchema(constraints.fields.FacilityPostCreate.body),
    eventDate: z.string().nullable(),
  })
  .refine(({ kind, eventDate }) => kind !== 'event' || eventDate, {
    path: ['eventDate'],
    error: 'missing',
  });
