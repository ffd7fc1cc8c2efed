import HeartHandshakeIcon from 'lucide-react-native/icons/heart-handshake';
import SlidersHorizontalIcon from 'lucide-react-native/icons/sliders-horizontal';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStoredState } from '../../../api/useStoredState';
import { Chip } from '../../../components/ui/Chip';
import { Notice } from '../../../components/ui/Notice';
import { PagedList } from '../../../components/ui/PagedList';
import { SearchField } from '../../../components/ui/SearchField';
import { NoResultsMessage, StatusMessage } from '../../../components/ui/StatusMessage';
import { useDisclosure } from '../../../lib/useDisclosure';
import { useSearchText } from '../../../lib/useSearchText';
import { useOwnProfile } from '../../members/api';
import { useMatches } from '../api';
import { createMatchQuery, EMPTY_MATCH_FILTERS } from '../schema';
import { MatchCard } from './MatchCard';
import { MatchFilterSheet } from './MatchFilterSheet';
import { getCreateProfileAction } from './OwnProfileList';

/** Filters are remembered for each of the member's profiles. */
export function MatchList({ ownProfile }) {
  const { t } = useTranslation();
  const { data: member } = useOwnProfile();
  const profileId = ownProfile?.id;
  const filterSheet = useDisclosure();
  const search = useSearchText();
  const [filters, setFilters, areFiltersLoaded] = useStoredState(
    `matchFilters:${profileId}`,
    EMPTY_MATCH_FILTERS,
  );
  const matches = useMatches(
    { ...createMatchQuery(filters), q: search.query, profileId },
    areFiltersLoaded,
  );
  const filterCount = Object.values(filters).filter(Boolean).length;
  const renderMatch = useCallback(
    (profile) => <MatchCard profile={profile} fromId={profileId} />,
    [profileId],
  );

  function clearFilters() {
    search.setText('');
    setFilters(EMPTY_MATCH_FILTERS);
  }

  return (
    <>
      <View className="flex-row items-center gap-2 px-4 pb-3">
        <View className="flex-1">
          <SearchField search={search} placeholder={t('matrimony.keyword')} />
        </View>
        <Chip
          tone="surface"
          icon={SlidersHorizontalIcon}
          label={t('matrimony.filters')}
          badgeCount={filterCount}
          onPress={filterSheet.open}
        />
      </View>
      <PagedList
        isGrouped={false}
        query={matches}
        renderItem={renderMatch}
        header={
          !ownProfile && (
            <Notice
              icon={HeartHandshakeIcon}
              message={t('matrimony.invitation')}
              action={getCreateProfileAction()}
            />
          )
        }
        emptyState={
          filterCount || search.query ? (
            <NoResultsMessage onClear={clearFilters} />
          ) : (
            <StatusMessage
              icon={HeartHandshakeIcon}
              title={t('matrimony.noMatchesTitle')}
              message={t('matrimony.noMatchesMessage')}
            />
          )
        }
      />
      {filterSheet.isOpen && (
        <MatchFilterSheet
          searcher={ownProfile ?? member}
          filters={filters}
          onChange={setFilters}
          onClose={filterSheet.close}
        />
      )}
    </>
  );
}
