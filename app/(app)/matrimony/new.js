import { useTranslation } from 'react-i18next';

import { Screen } from '../../../src/components/ui/Screen';
import { ScreenHeader } from '../../../src/components/ui/ScreenHeader';
import { MatrimonyForm } from '../../../src/features/matrimony/components/MatrimonyForm';

export default function NewMatrimonyProfileScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader overline={t('matrimony.title')} title={t('matrimony.new')} />}>
      <MatrimonyForm />
    </Screen>
  );
}
