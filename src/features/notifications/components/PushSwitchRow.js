import BellIcon from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../../components/ui/ListRow';
import { useSettingsPrompt } from '../../../components/ui/useSettingsPrompt';
import { useOwnProfile, useUpdateProfile } from '../../members/api';
import { usePushPermission } from '../push';

export function PushSwitchRow() {
  const { t } = useTranslation();
  const allowPush = useOwnProfile().data?.allowPush ?? false;
  const updateProfile = useUpdateProfile({ invalidatedPaths: [] });
  const { permission, requestPermission } = usePushPermission();
  const promptForSettings = useSettingsPrompt();
  const isAllowed = updateProfile.isPending ? updateProfile.variables.allowPush : allowPush;

  async function handleChange(isOn) {
    updateProfile.mutate({ allowPush: isOn });
    if (isOn && (await requestPermission()) !== 'granted') await promptForSettings('notifications');
  }

  return (
    <SwitchRow
      requiresNetwork
      icon={BellIcon}
      title={t('notifications.title')}
      subtitle={permission === 'denied' && t('notifications.deniedHint')}
      isOn={isAllowed && permission === 'granted'}
      onChange={handleChange}
    />
  );
}
