import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTile } from '../../../components/ui/DateTile';
import { ListRow } from '../../../components/ui/ListRow';
import { formatElapsedTime } from '../../../lib/dates';
import { joinDetails } from '../../../lib/text';

export const PostRow = memo(function PostRow({ post }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<DateTile timestamp={post.eventStart} />}
      title={post.title}
      subtitle={joinDetails(
        t(`news.categories.${post.category}`),
        formatElapsedTime(post.createdAt),
      )}
      onPress={() => router.push(`/posts/${post.id}`)}
    />
  );
});
