import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import NewspaperIcon from 'lucide-react-native/icons/newspaper';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import constraints from '../../../src/api/constraints.json';
import { invalidatePaths } from '../../../src/api/hooks';
import { Avatar } from '../../../src/components/ui/Avatar';
import { ChipScroller, ChoiceChips, translateFilterOptions } from '../../../src/components/ui/Chip';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
} from '../../../src/components/ui/FloatingButton';
import { PagedList } from '../../../src/components/ui/PagedList';
import { Screen } from '../../../src/components/ui/Screen';
import { BrandHeader } from '../../../src/components/ui/ScreenHeader';
import { StatusMessage } from '../../../src/components/ui/StatusMessage';
import { Touchable } from '../../../src/components/ui/Touchable';
import { useHasRole, useOwnProfile } from '../../../src/features/members/api';
import { openMember } from '../../../src/features/members/components/MemberRow';
import { usePosts } from '../../../src/features/news/api';
import { NewsGreeting } from '../../../src/features/news/components/NewsGreeting';
import { PostRow } from '../../../src/features/news/components/PostRow';
import { NotificationBell } from '../../../src/features/notifications/components/NotificationBell';

function renderPost(post) {
  return <PostRow post={post} />;
}

export default function NewsScreen() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { data: profile } = useOwnProfile();
  const isAdministrator = useHasRole('admin');
  const [category, setCategory] = useState();
  const posts = usePosts(category);
  const addAction = {
    label: t('news.add'),
    requiresNetwork: true,
    onPress: () => router.push('/posts/new'),
  };
  const showAllAction = { label: t('news.showAll'), onPress: () => setCategory(undefined) };
  if (!profile) return null;

  return (
    <Screen
      header={
        <BrandHeader>
          <NotificationBell />
          <Touchable
            aria-label={t('account.profileAndFamily')}
            onPress={() => openMember(profile.id)}
          >
            <Avatar name={profile.name} photoUrl={profile.photoUrl} tone="inverse" />
          </Touchable>
        </BrandHeader>
      }
    >
      <PagedList
        query={posts}
        renderItem={renderPost}
        onRefresh={(options) => invalidatePaths(queryClient, ['/posts', '/notifications'], options)}
        extraBottomPadding={isAdministrator ? FLOATING_BUTTON_CLEARANCE : 0}
        header={
          <>
            <NewsGreeting name={profile.name} />
            <ChipScroller>
              <ChoiceChips
                options={translateFilterOptions(constraints.enums.PostCategory, 'news.categories')}
                value={category}
                onChange={setCategory}
              />
            </ChipScroller>
          </>
        }
        emptyState={
          <StatusMessage
            isCompact
            icon={NewspaperIcon}
            title={t('news.emptyTitle')}
            message={t('news.emptyMessage')}
            action={
              category
                ? showAllAction
                : isAdministrator && { ...addAction, label: t('news.addFirst') }
            }
          />
        }
      />
      {isAdministrator && <FloatingButton {...addAction} />}
    </Screen>
  );
}
