import * as Linking from 'expo-linking';
import MapPinOffIcon from 'lucide-react-native/icons/map-pin-off';
import UsersIcon from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui/Notice';
import { PagedList } from '../../../components/ui/PagedList';
import { StatusMessage } from '../../../components/ui/StatusMessage';
import { navigateBack } from '../../../lib/navigation';
import { formatCity } from '../../gazetteer/places';
import { renderMemberRow } from '../../members/components/MemberRow';
import { useSameCityMembers } from '../api';

export function SameCityList({ profile, failure, onRetry }) {
  const { t } = useTranslation();
  const members = useSameCityMembers(profile);
  const city = formatCity(profile);
  const action =
    failure === 'denied'
      ? { label: t('permissions.openSettings'), onPress: Linking.openSettings }
      : { label: t('nearby.useLocation'), onPress: onRetry };
  return (
    <PagedList
      query={members}
      renderItem={renderMemberRow}
      header={
        <Notice
          icon={MapPinOffIcon}
          message={`${t(`permissions.locationFailures.${failure}`)} ${t('nearby.sameCity', { city })}`}
          action={action}
        />
      }
      emptyState={
        <StatusMessage
          icon={UsersIcon}
          title={t('nearby.noCityMembers', { city })}
          action={{ label: t('common.goBack'), onPress: navigateBack }}
        />
      }
    />
  );
}
