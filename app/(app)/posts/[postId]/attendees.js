import { useLocalSearchParams } from 'expo-router';
import UsersIcon from 'lucide-react-native/icons/users';
import UtensilsIcon from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../../src/components/ui/Avatar';
import { ListRow } from '../../../../src/components/ui/ListRow';
import { Notice } from '../../../../src/components/ui/Notice';
import { PagedList } from '../../../../src/components/ui/PagedList';
import { Screen } from '../../../../src/components/ui/Screen';
import { ScreenHeader } from '../../../../src/components/ui/ScreenHeader';
import { StatusMessage } from '../../../../src/components/ui/StatusMessage';
import { Tag } from '../../../../src/components/ui/Tag';
import { openMember } from '../../../../src/features/members/components/MemberRow';
import { useAttendees, usePost } from '../../../../src/features/news/api';
import { i18n } from '../../../../src/i18n';

function renderAttendee({ id, name, attendeeCount }) {
  const tag = attendeeCount ? (
    <Tag label={i18n.t('news.personCount', { count: attendeeCount })} />
  ) : (
    <Tag tone="muted" label={i18n.t('news.notComing')} />
  );
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      trailing={tag}
      onPress={() => openMember(id)}
    />
  );
}

export default function AttendeesScreen() {
  const { t } = useTranslation();
  const { postId } = useLocalSearchParams();
  const { data: post } = usePost(postId);
  return (
    <Screen header={<ScreenHeader overline={post?.title} title={t('news.attendees')} />}>
      <PagedList
        query={useAttendees(postId)}
        renderItem={renderAttendee}
        header={
          post?.attendeeCount > 0 && (
            <Notice
              icon={UtensilsIcon}
              message={t('news.headcount', { count: post.attendeeCount })}
            />
          )
        }
        emptyState={
          <StatusMessage
            icon={UsersIcon}
            title={t('news.noAnswersTitle')}
            message={t('news.noAnswersMessage')}
          />
        }
      />
    </Screen>
  );
}
