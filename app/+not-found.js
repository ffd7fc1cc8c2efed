import CircleOffIcon from 'lucide-react-native/icons/circle-off';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '../src/components/ui/Screen';
import { BrandHeader } from '../src/components/ui/ScreenHeader';
import { StatusMessage } from '../src/components/ui/StatusMessage';
import { navigateBack } from '../src/lib/navigation';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<BrandHeader />}>
      <StatusMessage
        icon={CircleOffIcon}
        title={t('states.goneTitle')}
        message={t('errors.not_found')}
        action={{ label: t('common.goBack'), onPress: navigateBack }}
      />
    </ScrollScreen>
  );
}
