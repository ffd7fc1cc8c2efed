import { randomUUID } from 'expo-crypto';
import * as z from 'zod';

import constraints from '../../api/constraints.json';
import {
  createChoiceSchema,
  createPhotoValue,
  createTextSchema,
  photoSchema,
} from '../../lib/fieldSchemas';

export const POST_LIMITS = constraints.fields.PostCreate;

export const postSchema = z
  .object({
    clientId: z.string(),
    title: createTextSchema(POST_LIMITS.title),
    body: createTextSchema(POST_LIMITS.body),
    category: createChoiceSchema(constraints.enums.PostCategory),
    eventStart: z.string().nullable(),
    eventEnd: z.string().nullable(),
    venue: createTextSchema(POST_LIMITS.venue),
    photo: photoSchema,
  })
  .refine(({ eventStart, eventEnd }) => !(Date.parse(eventEnd) < Date.parse(eventStart)), {
    path: ['eventEnd'],
    error: 'end_before_start',
  })
  .transform(({ photo, ...values }) => ({
    ...values,
    // The form hides the end of a post that has no start.
    eventEnd: values.eventStart && values.eventEnd,
    venue: values.venue || null,
    photoUrl: photo,
  }));

export function createPostValues(post = {}) {
  return {
    clientId: randomUUID(),
    title: post.title ?? '',
    body: post.body ?? '',
    category: post.category ?? null,
    eventStart: post.eventStart ?? null,
    eventEnd: post.eventEnd ?? null,
    venue: post.venue ?? '',
    photo: createPhotoValue(post.photoUrl),
  };
}
