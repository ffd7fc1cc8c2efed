import * as z from 'zod';

import { getDateInIndia, parseTypedDate } from './birthDates';
import { isMobilePhone, parsePhone } from './phoneNumbers';

// Error messages are keys of `fieldErrors` in the locale files, as are the server's field errors.

/** `limits` is an entry of `constraints.fields`, which is generated from the server's schemas. */
export function createTextSchema({ minLength = 0, maxLength }) {
  return z.string().trim().min(minLength, 'missing').max(maxLength, 'string_too_long');
}

export function createNameSchema(limits) {
  return createTextSchema(limits).regex(/\p{L}/u, 'letter_required');
}

export function createChoiceSchema(values) {
  return z.enum(values, 'choice_missing');
}

export const selectionSchema = z.any().refine(Boolean, 'choice_missing');

export const contactPhoneSchema = z.string().transform(parsePhone).pipe(z.string('phone_invalid'));

export const mobilePhoneSchema = contactPhoneSchema.refine(isMobilePhone, 'phone_not_mobile');

export const birthDateSchema = z
  .string()
  .transform(parseTypedDate)
  .pipe(
    z
      .string('date_invalid')
      .refine((isoDate) => isoDate >= '1900', 'date_invalid')
      .refine((isoDate) => isoDate <= getDateInIndia(), 'dob_in_future'),
  );

/** A form holds a photo as `{uri, url}`; `url` is set once the upload has finished. */
export const photoSchema = z
  .any()
  .refine((photo) => !photo || photo.url, 'photo_pending')
  .transform((photo) => photo?.url ?? null);

export function createPhotoValue(url) {
  return url ? { url } : null;
}

export const albumSchema = z
  .array(z.any())
  .refine((photos) => photos.every(({ url }) => url), 'photo_pending')
  .transform((photos) => photos.map(({ url }) => url));
