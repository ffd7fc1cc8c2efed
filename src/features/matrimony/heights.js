import { i18n } from '../../i18n';
import { createRange } from '../../lib/arrays';

const CM_PER_INCH = 2.54;
const MIN_INCHES = 48;
const MAX_INCHES = 84;

export function formatHeight(heightCm) {
  const totalInches = Math.round(heightCm / CM_PER_INCH);
  return i18n.t('matrimony.heightValue', {
    feet: Math.floor(totalInches / 12),
    inches: totalInches % 12,
  });
}

export function listHeightsCm() {
  return createRange(MIN_INCHES, MAX_INCHES).map((inches) => Math.round(inches * CM_PER_INCH));
}
