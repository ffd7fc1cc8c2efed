import { useTranslation } from 'react-i18next';

import { Screen } from '../../../src/components/ui/Screen';
import { ScreenHeader } from '../../../src/components/ui/ScreenHeader';
import { FacilityForm } from '../../../src/features/facilities/components/FacilityForm';

export default function NewFacilityScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader overline={t('tabs.facilities')} title={t('facilities.add')} />}>
      <FacilityForm />
    </Screen>
  );
}
