import * as z from 'zod';

import { mobilePhoneSchema } from '../../lib/fieldSchemas';
import { convertToAsciiDigits, extractDigits } from '../../lib/text';

export const CODE_LENGTH = 6;
export const RESEND_DELAY_MS = 30_000;

export const phoneFormSchema = z.object({ phone: mobilePhoneSchema });

/** Accepts typed digits, a spaced code or a whole pasted SMS. */
export function extractCode(text) {
  const embeddedCode = convertToAsciiDigits(text).match(/(?:^|\D)(\d{6})(?!\d)/)?.[1];
  return embeddedCode ?? extractDigits(text).slice(0, CODE_LENGTH);
}
