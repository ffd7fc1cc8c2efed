import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../../../src/components/ui/Screen';
import { ScreenHeader } from '../../../../../src/components/ui/ScreenHeader';
import { useFacility } from '../../../../../src/features/facilities/api';
import { FacilityPostForm } from '../../../../../src/features/facilities/components/FacilityPostForm';

export default function NewFacilityPostScreen() {
  const { t } = useTranslation();
  const { facilityId } = useLocalSearchParams();
  return (
    <Screen
      header={<ScreenHeader overline={useFacility(facilityId).data?.name} title={t('news.add')} />}
    >
      <FacilityPostForm facilityId={facilityId} />
    </Screen>
  );
}
