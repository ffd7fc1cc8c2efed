import { router } from 'expo-router';
import DownloadIcon from 'lucide-react-native/icons/download';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import TabletSmartphoneIcon from 'lucide-react-native/icons/tablet-smartphone';
import { useTranslation } from 'react-i18next';

import { Section } from '../../../components/ui/Card';
import { ListRow, RowGroup } from '../../../components/ui/ListRow';
import { useConfirmedMutation } from '../../../components/ui/useConfirmedMutation';
import { useSignOut } from '../../auth/useSignOut';
import { useShareOwnData, useSignOutEverywhere } from '../api';
import { DeleteAccountRow } from './DeleteAccountRow';

export function AccountSection() {
  const { t } = useTranslation();
  const shareData = useShareOwnData();
  const confirmSignOut = useSignOut();
  const confirmSignOutEverywhere = useConfirmedMutation(
    useSignOutEverywhere(),
    'account.signOutEverywhere',
  );
  return (
    <Section title={t('account.overline')}>
      <RowGroup>
        <ListRow
          requiresNetwork
          icon={SmartphoneIcon}
          title={t('account.changePhone')}
          onPress={() => router.push('/change-phone')}
        />
        <ListRow
          requiresNetwork
          icon={DownloadIcon}
          title={t('account.download')}
          subtitle={shareData.isPending && t('common.loading')}
          disabled={shareData.isPending}
          trailing={null}
          onPress={shareData.mutate}
        />
        <ListRow
          icon={LogOutIcon}
          title={t('auth.signOut')}
          trailing={null}
          onPress={confirmSignOut}
        />
        <ListRow
          requiresNetwork
          icon={TabletSmartphoneIcon}
          title={t('account.signOutEverywhere.label')}
          trailing={null}
          onPress={confirmSignOutEverywhere}
        />
        <DeleteAccountRow />
      </RowGroup>
    </Section>
  );
}
