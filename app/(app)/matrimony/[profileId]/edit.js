import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../../../src/components/ui/QueryScreen';
import { useMatchProfile } from '../../../../src/features/matrimony/api';
import { MatrimonyForm } from '../../../../src/features/matrimony/components/MatrimonyForm';

export default function EditMatrimonyProfileScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen
      overline={t('matrimony.title')}
      title={t('profile.edit')}
      query={useMatchProfile(useLocalSearchParams().profileId)}
    >
      {(profile) =>
        profile.userId ? <MatrimonyForm profile={profile} /> : <Redirect href="/matrimony" />
      }
    </QueryScreen>
  );
}
