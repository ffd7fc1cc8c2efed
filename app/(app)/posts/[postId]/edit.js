import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../../../src/components/ui/QueryScreen';
import { usePost } from '../../../../src/features/news/api';
import { PostForm } from '../../../../src/features/news/components/PostForm';

export default function EditPostScreen() {
  const { t } = useTranslation();
  const post = usePost(useLocalSearchParams().postId);
  return (
    <QueryScreen overline={t('tabs.news')} title={t('news.edit')} query={post}>
      {(data) => <PostForm post={data} />}
    </QueryScreen>
  );
}
