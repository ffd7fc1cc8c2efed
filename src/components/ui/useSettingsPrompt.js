import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from './ConfirmationProvider';

/** Returns a function that explains a denied `permission` and offers the system settings. */
export function useSettingsPrompt() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return async function promptForSettings(permission) {
    const isConfirmed = await requestConfirmation({
      title: t(`permissions.${permission}.title`),
      message: t(`permissions.${permission}.message`),
      confirmLabel: t('permissions.openSettings'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) await Linking.openSettings();
  };
}
