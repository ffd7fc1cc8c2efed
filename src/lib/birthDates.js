import { isExists } from 'date-fns/isExists';

import { convertToAsciiDigits } from './text';

const INDIA_UTC_OFFSET_MS = 330 * 60_000;
const TYPED_DATE_PATTERN = /^(\d{1,2})\D+(\d{1,2})\D+(\d{4})$/;
const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const SEPARATOR = ' / ';

/** Returns today's date in India as YYYY-MM-DD. */
export function getDateInIndia() {
  return new Date(Date.now() + INDIA_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

export function calculateAge(isoDate) {
  const today = getDateInIndia();
  const isBeforeBirthday = today.slice(5) < isoDate.slice(5);
  return Number(today.slice(0, 4)) - Number(isoDate.slice(0, 4)) - (isBeforeBirthday ? 1 : 0);
}

/** Converts day, month and year to YYYY-MM-DD. Returns null if the date does not exist. */
export function parseTypedDate(text) {
  const [, day, month, year] = convertToAsciiDigits(text).trim().match(TYPED_DATE_PATTERN) ?? [];
  if (!isExists(Number(year), Number(month) - 1, Number(day))) return null;
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

export function formatTypedDate(isoDate) {
  return isoDate.split('-').reverse().join(SEPARATOR);
}

/** Inserts separators while a date is typed. A pasted date keeps its own grouping. */
export function maskTypedDate(text, previousText = '') {
  const asciiText = convertToAsciiDigits(text);
  if (ISO_DATE_PATTERN.test(asciiText.trim())) return formatTypedDate(asciiText.trim());
  const [, day, month, year] = asciiText.trim().match(/^(\d{0,2})\D*(\d{0,2})\D*(\d{0,4})/);
  // Once all three parts exist, regrouping would move digits between them during a correction.
  if (/\/.*\/\s*\d{1,4}$/.test(asciiText)) return asciiText;
  if (year) return [day, month, year].join(SEPARATOR);
  const maskedText = month ? [day, month].join(SEPARATOR) : day;
  const hasTypedSeparator = text.length > previousText.length && /\d\D+$/.test(asciiText);
  return hasTypedSeparator ? maskedText + SEPARATOR : maskedText;
}
