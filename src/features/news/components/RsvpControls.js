import { router } from 'expo-router';
import CheckIcon from 'lucide-react-native/icons/check';
import MinusIcon from 'lucide-react-native/icons/minus';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../../api/connectivity';
import constraints from '../../../api/constraints.json';
import { AppText } from '../../../components/ui/AppText';
import { Button, ButtonRow, IconButton } from '../../../components/ui/Button';
import { ListRow, RowGroup } from '../../../components/ui/ListRow';
import { useHasRole } from '../../members/api';
import { isRsvpOpen } from '../events';

const MAX_ATTENDEE_COUNT = constraints.fields.RsvpUpdate.attendeeCount.maximum;

function AttendeeStepper({ count, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        label={t('news.fewerPeople')}
        icon={MinusIcon}
        tone="muted"
        disabled={count <= 1}
        onPress={() => onChange(count - 1)}
      />
      <AppText weight="bold" aria-live="polite" className="min-w-6 text-center">
        {count}
      </AppText>
      <IconButton
        label={t('news.morePeople')}
        icon={PlusIcon}
        tone="muted"
        disabled={count >= MAX_ATTENDEE_COUNT}
        onPress={() => onChange(count + 1)}
      />
    </>
  );
}

export function AttendanceCard({ post, rsvp }) {
  const { t } = useTranslation();
  const isAdministrator = useHasRole('admin');
  const isOpen = isRsvpOpen(post);
  const headcount =
    post.attendeeCount > 0 &&
    t(isOpen ? 'news.headcount' : 'news.pastHeadcount', { count: post.attendeeCount });
  return (
    <RowGroup isInset={false}>
      <ListRow
        title={t(isOpen ? 'news.partySize' : 'news.ended')}
        subtitle={headcount}
        action={
          isOpen && <AttendeeStepper count={rsvp.attendeeCount} onChange={rsvp.setAttendeeCount} />
        }
      />
      {isAdministrator && (
        <ListRow
          title={t('news.attendees')}
          onPress={() => router.push(`/posts/${post.id}/attendees`)}
        />
      )}
    </RowGroup>
  );
}

export function RsvpButtons({ rsvp }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  function getButtonProps(status, unansweredTone) {
    const isChosen = rsvp.status === status;
    return {
      label: t(`news.answers.${status}`),
      disabled: isOnline && !rsvp.isLoaded,
      tone: rsvp.status ? 'muted' : unansweredTone,
      ...(isChosen && { tone: 'inverse', icon: CheckIcon, isLoading: rsvp.isSaving }),
      onPress: () => rsvp.setStatus(status),
    };
  }

  return (
    <>
      {rsvp.status && (
        <AppText variant="label" aria-live="polite" className="text-center">
          {t(`news.answered.${rsvp.status}`, { count: rsvp.attendeeCount })}
        </AppText>
      )}
      <ButtonRow>
        <Button requiresNetwork {...getButtonProps('declined', 'muted')} />
        <Button requiresNetwork {...getButtonProps('attending', 'accent')} />
      </ButtonRow>
    </>
  );
}
