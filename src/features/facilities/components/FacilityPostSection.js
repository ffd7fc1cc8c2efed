import { router } from 'expo-router';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../../../components/ui/Button';
import { Section } from '../../../components/ui/Card';
import { DateTile } from '../../../components/ui/DateTile';
import { LinkedText } from '../../../components/ui/LinkedText';
import { ListRow, RowGroup } from '../../../components/ui/ListRow';
import { ModalSheet } from '../../../components/ui/ModalSheet';
import { NextPageButton } from '../../../components/ui/NextPageButton';
import { Hint } from '../../../components/ui/Notice';
import { QueryBoundary } from '../../../components/ui/QueryBoundary';
import { ListSkeleton } from '../../../components/ui/Skeleton';
import { useConfirmedMutation } from '../../../components/ui/useConfirmedMutation';
import { formatElapsedTime, formatTime, formatWeekdayDate } from '../../../lib/dates';
import { joinDetails } from '../../../lib/text';
import { useDeleteFacilityPost } from '../api';

function formatPostTime({ eventDate, createdAt }) {
  return eventDate
    ? joinDetails(formatWeekdayDate(eventDate), formatTime(eventDate))
    : formatElapsedTime(createdAt);
}

function FacilityPostSheet({ post, canEdit, onClose }) {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmedMutation(
    useDeleteFacilityPost(post),
    'facilities.postDeletion',
    onClose,
  );

  function openEditor() {
    onClose();
    router.push(`/facilities/${post.facilityId}/posts/${post.id}`);
  }

  return (
    <ModalSheet title={post.title} onClose={onClose}>
      <Hint icon={post.eventDate ? CalendarIcon : MegaphoneIcon}>{formatPostTime(post)}</Hint>
      <LinkedText>{post.body}</LinkedText>
      {canEdit && (
        <ButtonRow>
          <Button
            requiresNetwork
            tone="error"
            label={t('common.delete')}
            onPress={() => confirmDeletion({ name: post.title })}
          />
          <Button requiresNetwork tone="muted" label={t('common.edit')} onPress={openEditor} />
        </ButtonRow>
      )}
    </ModalSheet>
  );
}

export function FacilityPostSection({ facilityId, query, canEdit }) {
  const { t } = useTranslation();
  const [selectedPost, setSelectedPost] = useState(null);
  return (
    <Section title={t('facilities.posts')}>
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={1} />} className="">
        {(posts) => (
          <RowGroup>
            {posts.length === 0 && <ListRow icon={CalendarIcon} title={t('facilities.noPosts')} />}
            {posts.map((post) => (
              <ListRow
                key={post.id}
                leading={<DateTile timestamp={post.eventDate} />}
                title={post.title}
                subtitle={formatPostTime(post)}
                onPress={() => setSelectedPost(post)}
              />
            ))}
          </RowGroup>
        )}
      </QueryBoundary>
      <NextPageButton query={query} />
      {canEdit && (
        <Button
          requiresNetwork
          tone="muted"
          icon={PlusIcon}
          label={t('facilities.addPost')}
          onPress={() => router.push(`/facilities/${facilityId}/posts/new`)}
        />
      )}
      {selectedPost && (
        <FacilityPostSheet
          post={selectedPost}
          canEdit={canEdit}
          onClose={() => setSelectedPost(null)}
        />
      )}
    </Section>
  );
}
