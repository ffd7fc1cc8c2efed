import { router } from 'expo-router';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import UsersIcon from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../src/components/ui/Chip';
import { PagedList } from '../../../src/components/ui/PagedList';
import { Screen } from '../../../src/components/ui/Screen';
import { ScreenHeader } from '../../../src/components/ui/ScreenHeader';
import { SearchToolbar } from '../../../src/components/ui/SearchToolbar';
import { NoResultsMessage } from '../../../src/components/ui/StatusMessage';
import { StateFilterChip } from '../../../src/features/gazetteer/components/StateSheet';
import { GotraFilterChip } from '../../../src/features/gotras/components/GotraSheet';
import { useMemberCount, useMembers } from '../../../src/features/members/api';
import { renderMemberRow } from '../../../src/features/members/components/MemberRow';
import { useListFilters } from '../../../src/lib/useListFilters';

export default function DirectoryScreen() {
  const { t } = useTranslation();
  const { search, values, bindFilter, clearFilters } = useListFilters();
  const members = useMembers({ q: search.query, state: values.state?.code, gotra: values.gotra });
  const count = useMemberCount();
  return (
    <Screen
      header={
        <ScreenHeader
          icon={UsersIcon}
          overline={t(count ? 'directory.memberCount' : 'directory.members', { count })}
          title={t('directory.title')}
        >
          <Chip
            tone="surface"
            icon={MapPinIcon}
            label={t('nearby.title')}
            onPress={() => router.push('/nearby')}
          />
        </ScreenHeader>
      }
      toolbar={
        <SearchToolbar search={search} placeholder={t('directory.searchPlaceholder')}>
          <StateFilterChip {...bindFilter('state')} />
          <GotraFilterChip {...bindFilter('gotra')} />
        </SearchToolbar>
      }
    >
      <PagedList
        query={members}
        renderItem={renderMemberRow}
        emptyState={<NoResultsMessage onClear={clearFilters} />}
      />
    </Screen>
  );
}
