import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../../../src/components/ui/QueryBoundary';
import { Screen } from '../../../../src/components/ui/Screen';
import { ScreenHeader } from '../../../../src/components/ui/ScreenHeader';
import { usePost } from '../../../../src/features/news/api';
import { PostForm } from '../../../../src/features/news/components/PostForm';

export default function EditPostScreen() {
  const { t } = useTranslation();
  const post = usePost(useLocalSearchParams().postId);
  return (
    <Screen header={<ScreenHeader overline={t('tabs.news')} title={t('news.edit')} />}>
      <QueryBoundary query={post}>{(data) => <PostForm post={data} />}</QueryBoundary>
    </Screen>
  );
}
