import * as z from 'zod';

import constraints from '../../api/constraints.json';
import {
  createChoiceSchema,
  createNameSchema,
  createTextSchema,
  selectionSchema,
} from '../../lib/fieldSchemas';
import { extractPlace, extractVisiblePlace, flattenPlace } from '../gazetteer/places';

export const PROFESSIONAL_LIMITS = constraints.fields.ProfessionalDetails;

export const professionalSchema = z
  .object({
    category: createChoiceSchema(constraints.enums.ProfessionalCategory),
    title: createNameSchema(PROFESSIONAL_LIMITS.title),
    organisation: createTextSchema(PROFESSIONAL_LIMITS.organisation),
    place: selectionSchema,
    description: createTextSchema(PROFESSIONAL_LIMITS.description),
    offers: z.array(z.string()),
  })
  .transform(flattenPlace);

export function createProfessionalValues(professional, member) {
  return {
    category: professional?.category ?? null,
    title: professional?.title ?? '',
    organisation: professional?.organisation ?? '',
    place: professional ? extractPlace(professional) : extractVisiblePlace(member),
    description: professional?.description ?? '',
    offers: professional?.offers ?? [],
  };
}
