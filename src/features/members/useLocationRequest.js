import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../adapters/AdaptersContext';
import { useSettingsPrompt } from '../../components/ui/useSettingsPrompt';
import { locateDevice } from '../../lib/positions';
import { showErrorToast } from '../../lib/toasts';

/** `requestPosition` resolves to the device's position, or explains the failure and resolves to null. */
export function useLocationRequest() {
  const { t } = useTranslation();
  const { location } = useAdapters();
  const promptForSettings = useSettingsPrompt();
  const [isLocating, setIsLocating] = useState(false);

  async function requestPosition() {
    setIsLocating(true);
    const { position = null, failure } = await locateDevice(location);
    setIsLocating(false);
    if (failure === 'denied') await promptForSettings('location');
    else if (failure) showErrorToast(t(`permissions.locationFailures.${failure}`));
    return position;
  }

  return { isLocating, requestPosition };
}
