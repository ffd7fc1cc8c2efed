import { useQueryClient } from '@tanstack/react-query';
import InboxIcon from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { invalidatePaths } from '../../../api/hooks';
import { Avatar } from '../../../components/ui/Avatar';
import { Section } from '../../../components/ui/Card';
import { ChipGroup } from '../../../components/ui/Chip';
import { ListRow, RowGroup } from '../../../components/ui/ListRow';
import { NextPageButton } from '../../../components/ui/NextPageButton';
import { hasUsableData, QueryBoundary, QueryFallback } from '../../../components/ui/QueryBoundary';
import { ScrollContent } from '../../../components/ui/Screen';
import { ListSkeleton } from '../../../components/ui/Skeleton';
import { Tag } from '../../../components/ui/Tag';
import { useRefreshControl } from '../../../components/ui/useRefreshControl';
import { getGivenName, joinDetails } from '../../../lib/text';
import { formatCity } from '../../gazetteer/places';
import { useInterests } from '../api';
import { InterestActions } from './InterestActions';
import { formatMatchTitle, openMatch } from './MatchCard';

const STATUS_TONES = { sent: 'muted', accepted: 'success', declined: 'muted' };

function InterestCard({ interest }) {
  const { t } = useTranslation();
  const { otherProfile: profile, direction, status } = interest;
  const ownProfileId = direction === 'sent' ? interest.fromProfile : interest.toProfile;
  return (
    <View className="rounded-card bg-surface pt-1">
      <ListRow
        leading={<Avatar name={profile.name} photoUrl={profile.photoUrls[0]} size={60} />}
        title={formatMatchTitle(profile)}
        subtitle={[
          joinDetails(profile.profession, formatCity(profile)),
          t(`matrimony.managers.${profile.createdFor}`),
        ]}
        onPress={() => openMatch(profile.id, ownProfileId)}
      />
      <View className="gap-3 px-4 pb-4">
        <ChipGroup>
          <Tag label={t('matrimony.forName', { name: getGivenName(interest.ownProfileName) })} />
          <Tag tone={STATUS_TONES[status]} label={t(`matrimony.statuses.${status}`)} />
        </ChipGroup>
        <InterestActions interest={interest} />
      </View>
    </View>
  );
}

function InterestSection({ direction, query }) {
  const { t } = useTranslation();
  return (
    <Section title={t(`matrimony.directions.${direction}`)}>
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={2} />} className="">
        {(interests) =>
          interests.length > 0 ? (
            interests.map((interest) => <InterestCard key={interest.id} interest={interest} />)
          ) : (
            <RowGroup>
              <ListRow
                icon={InboxIcon}
                title={t('matrimony.noInterests')}
                subtitle={t(`matrimony.noInterestHints.${direction}`)}
              />
            </RowGroup>
          )
        }
      </QueryBoundary>
      <NextPageButton query={query} />
    </Section>
  );
}

export function InterestInbox() {
  const queryClient = useQueryClient();
  const refreshControl = useRefreshControl((options) =>
    invalidatePaths(queryClient, ['/matrimony'], options),
  );
  const receivedQuery = useInterests({ direction: 'received' });
  const sentQuery = useInterests({ direction: 'sent' });
  // While neither list has loaded, one state stands for both, and its retry reloads both.
  const combinedQuery = {
    ...receivedQuery,
    refetch: () => Promise.all([receivedQuery.refetch(), sentQuery.refetch()]),
  };
  return (
    <ScrollContent refreshControl={refreshControl}>
      {hasUsableData(receivedQuery) || hasUsableData(sentQuery) ? (
        <>
          <InterestSection direction="received" query={receivedQuery} />
          <InterestSection direction="sent" query={sentQuery} />
        </>
      ) : (
        <QueryFallback query={combinedQuery} skeleton={<ListSkeleton />} />
      )}
    </ScrollContent>
  );
}
