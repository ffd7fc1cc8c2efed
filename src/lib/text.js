const DEVANAGARI_PATTERN = /[\u0900-\u097F]/;
const DEVANAGARI_ZERO = 0x0966;
const TITLE_OR_INITIAL_PATTERN = /^(.|.*[.॰]|shri|smt|dr|mr|mrs|ms|श्री|श्रीमती|सुश्री|डॉ)$/i;
// Consonants joined by viramas, then their marks. Hermes has no Intl.Segmenter.
const FIRST_GRAPHEME_PATTERN = /(?:\p{L}\u093C?\u094D)*\p{L}\p{M}*/u;

export function hasDevanagari(text) {
  return DEVANAGARI_PATTERN.test(text);
}

export function convertToAsciiDigits(text) {
  return text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

export function extractDigits(text) {
  return convertToAsciiDigits(text).replace(/\D/g, '');
}

/** Returns two Latin initials, or one whole Devanagari grapheme. */
export function getInitials(name) {
  const [firstInitial = '', ...otherInitials] = name
    .split(/\s+/)
    .flatMap((word) => word.match(FIRST_GRAPHEME_PATTERN) ?? []);
  if (hasDevanagari(name)) return firstInitial.toUpperCase();
  return (firstInitial + (otherInitials.at(-1) ?? '')).toUpperCase();
}

/** Joins the values that are present with a middle dot. */
export function joinDetails(...values) {
  return values.filter(Boolean).join(' · ');
}

/** Returns the first word that is not a title or an initial. */
export function getGivenName(name) {
  return name.split(/\s+/).find((word) => !TITLE_OR_INITIAL_PATTERN.test(word)) ?? name;
}
