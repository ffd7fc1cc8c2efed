import * as Linking from 'expo-linking';

import { i18n } from '../i18n';
import { showErrorToast } from './toasts';

export async function openExternalUrl(url) {
  try {
    await Linking.openURL(url);
  } catch {
    showErrorToast(i18n.t('errors.no_external_app'));
  }
}

export function callPhone(phone) {
  return openExternalUrl(`tel:+91${phone}`);
}
