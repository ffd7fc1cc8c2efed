import LandmarkIcon from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '../../../src/components/ui/Screen';
import { ScreenHeader } from '../../../src/components/ui/ScreenHeader';
import { StatusMessage } from '../../../src/components/ui/StatusMessage';

export default function FacilitiesScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<ScreenHeader icon={LandmarkIcon} title={t('tabs.facilities')} />}>
      <StatusMessage
        icon={LandmarkIcon}
        title={t('facilities.emptyTitle')}
        message={t('facilities.emptyMessage')}
      />
    </ScrollScreen>
  );
}
