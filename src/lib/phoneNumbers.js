import { convertToAsciiDigits } from './text';

const SEPARATOR_PATTERN = /[\s.\p{Pd}\p{Ps}\p{Pe}\p{Cf}]/gu;
const NATIONAL_NUMBER_PATTERN = /^(?:(?:\+|00|0)?91)?0?([1-9]\d{9})$/;

/** Returns the 10-digit form of a mobile or landline number, or null. */
export function parsePhone(text) {
  const compactText = convertToAsciiDigits(text).replace(SEPARATOR_PATTERN, '');
  return compactText.match(NATIONAL_NUMBER_PATTERN)?.[1] ?? null;
}

export function isMobilePhone(phone) {
  return /^[6-9]/.test(phone);
}

export function formatPhone(phone) {
  return isMobilePhone(phone) ? `${phone.slice(0, 5)}\u00A0${phone.slice(5)}` : `0${phone}`;
}
