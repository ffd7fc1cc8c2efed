import { router } from 'expo-router';
import ArrowUpRightIcon from 'lucide-react-native/icons/arrow-up-right';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { IconCircle } from '../../../components/ui/Icon';
import { IconLine } from '../../../components/ui/Notice';
import { Headline } from '../../../components/ui/ScreenHeader';
import { Tag } from '../../../components/ui/Tag';
import { formatTime, formatWeekdayDate } from '../../../lib/dates';
import { getGivenName, joinDetails } from '../../../lib/text';
import { useUpcomingEvents } from '../api';
import { formatUpcomingDay, isRsvpOpen } from '../events';

function NextEventCard({ post }) {
  const { t } = useTranslation();
  return (
    <Card
      className="gap-1 bg-accentMuted p-[18px]"
      onPress={() => router.push(`/posts/${post.id}`)}
    >
      <View className="mb-1 flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-2">
          <Tag tone="surface" label={t('news.nextEvent')} />
          <AppText variant="label" color="textSecondary">
            {joinDetails(formatUpcomingDay(post.eventStart), formatTime(post.eventStart))}
          </AppText>
        </View>
        <IconCircle icon={ArrowUpRightIcon} tone="inverse" size={40} />
      </View>
      <AppText variant="title" numberOfLines={3}>
        {post.title}
      </AppText>
      {Boolean(post.venue) && <IconLine icon={MapPinIcon}>{post.venue}</IconLine>}
    </Card>
  );
}

export function NewsGreeting({ name }) {
  const { t } = useTranslation();
  const { data: upcoming } = useUpcomingEvents();
  // A cached event may have ended since.
  const nextEvent = upcoming?.nextEvent && isRsvpOpen(upcoming.nextEvent) && upcoming.nextEvent;
  const count = nextEvent && upcoming.weekEventCount;
  return (
    <>
      <Headline
        overline={formatWeekdayDate(new Date())}
        title={t('news.greeting', { name: getGivenName(name) })}
        subtitle={count ? t('news.weekEventCount', { count }) : t('news.tagline')}
      />
      {nextEvent && <NextEventCard post={nextEvent} />}
    </>
  );
}
