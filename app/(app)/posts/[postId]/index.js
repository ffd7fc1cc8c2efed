import { router, useLocalSearchParams } from 'expo-router';
import PencilIcon from 'lucide-react-native/icons/pencil';
import Share2Icon from 'lucide-react-native/icons/share-2';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { ActionMenu } from '../../../../src/components/ui/ActionMenu';
import { IconButton } from '../../../../src/components/ui/Button';
import { LinkedText } from '../../../../src/components/ui/LinkedText';
import { Hint } from '../../../../src/components/ui/Notice';
import { hasUsableData, QueryBoundary } from '../../../../src/components/ui/QueryBoundary';
import { Screen, ScrollContent } from '../../../../src/components/ui/Screen';
import { ContentTitle, ScreenHeader } from '../../../../src/components/ui/ScreenHeader';
import { DetailSkeleton } from '../../../../src/components/ui/Skeleton';
import { useConfirmedMutation } from '../../../../src/components/ui/useConfirmedMutation';
import { useHasRole } from '../../../../src/features/members/api';
import { useDeletePost, usePost } from '../../../../src/features/news/api';
import { EventDetails } from '../../../../src/features/news/components/EventDetails';
import { AttendanceCard, RsvpButtons } from '../../../../src/features/news/components/RsvpControls';
import { formatShareText, isRsvpOpen } from '../../../../src/features/news/events';
import { useRsvp } from '../../../../src/features/news/useRsvp';
import { PhotoGallery } from '../../../../src/features/photos/components/PhotoGallery';
import { formatElapsedTime } from '../../../../src/lib/dates';
import { navigateBack } from '../../../../src/lib/navigation';
import { joinDetails } from '../../../../src/lib/text';

function PostActions({ post }) {
  const { t } = useTranslation();
  const isAdministrator = useHasRole('admin');
  const confirmDeletion = useConfirmedMutation(
    useDeletePost(post.id),
    'news.deletion',
    navigateBack,
  );
  return (
    <>
      <IconButton
        label={t('common.share')}
        icon={Share2Icon}
        onPress={() => Share.share({ message: formatShareText(post) })}
      />
      {isAdministrator && (
        <ActionMenu
          actions={[
            {
              label: t('news.edit'),
              icon: PencilIcon,
              onPress: () => router.push(`/posts/${post.id}/edit`),
            },
            {
              label: t('common.delete'),
              icon: Trash2Icon,
              isDestructive: true,
              onPress: () => confirmDeletion({ name: post.title }),
            },
          ]}
        />
      )}
    </>
  );
}

function PostContent({ post }) {
  const { t } = useTranslation();
  const rsvp = useRsvp(post);
  return (
    <ScrollContent footer={isRsvpOpen(post) && <RsvpButtons rsvp={rsvp} />}>
      {post.photoUrl && <PhotoGallery photoUrls={[post.photoUrl]} />}
      <ContentTitle overline={t(`news.categories.${post.category}`)} title={post.title} />
      <EventDetails post={post} />
      <LinkedText>{post.body}</LinkedText>
      {post.eventStart && <AttendanceCard post={post} rsvp={rsvp} />}
      <Hint>
        {joinDetails(
          post.authorName ?? t('common.formerMember'),
          formatElapsedTime(post.createdAt),
        )}
      </Hint>
    </ScrollContent>
  );
}

export default function PostDetailScreen() {
  const post = usePost(useLocalSearchParams().postId);
  return (
    <Screen
      header={
        <ScreenHeader>{hasUsableData(post) && <PostActions post={post.data} />}</ScreenHeader>
      }
    >
      <QueryBoundary query={post} skeleton={<DetailSkeleton hasCover />}>
        {(data) => <PostContent post={data} />}
      </QueryBoundary>
    </Screen>
  );
}
