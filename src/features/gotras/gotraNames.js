import { i18n } from '../../i18n';
import { localizeName } from '../../i18n/language';

export function formatGotra({ gotra, gotraNames }) {
  return localizeName(gotraNames, gotra);
}

export function formatLabelledGotra(record) {
  return i18n.t('gotras.labelled', { gotra: formatGotra(record) });
}
