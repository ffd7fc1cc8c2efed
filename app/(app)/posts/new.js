import { useTranslation } from 'react-i18next';

import { Screen } from '../../../src/components/ui/Screen';
import { ScreenHeader } from '../../../src/components/ui/ScreenHeader';
import { PostForm } from '../../../src/features/news/components/PostForm';

export default function NewPostScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader overline={t('tabs.news')} title={t('news.add')} />}>
      <PostForm />
    </Screen>
  );
}
