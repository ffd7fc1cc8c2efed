import NewspaperIcon from 'lucide-react-native/icons/newspaper';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '../../../src/components/ui/Screen';
import { BrandHeader } from '../../../src/components/ui/ScreenHeader';
import { StatusMessage } from '../../../src/components/ui/StatusMessage';

export default function NewsScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<BrandHeader />}>
      <StatusMessage
        icon={NewspaperIcon}
        title={t('news.emptyTitle')}
        message={t('news.emptyMessage')}
      />
    </ScrollScreen>
  );
}
