import { router } from 'expo-router';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import UsersIcon from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipScroller } from '../../../src/components/ui/Chip';
import { PagedList } from '../../../src/components/ui/PagedList';
import { Screen } from '../../../src/components/ui/Screen';
import { ScreenHeader } from '../../../src/components/ui/ScreenHeader';
import { SearchField } from '../../../src/components/ui/SearchField';
import { NoResultsMessage } from '../../../src/components/ui/StatusMessage';
import { StateFilterChip } from '../../../src/features/gazetteer/components/StateSheet';
import { GotraFilterChip } from '../../../src/features/gotras/components/GotraSheet';
import { useMemberCount, useMembers } from '../../../src/features/members/api';
import { renderMemberRow } from '../../../src/features/members/components/MemberRow';
import { useSearchText } from '../../../src/lib/useSearchText';

export default function DirectoryScreen() {
  const { t } = useTranslation();
  const search = useSearchText();
  const [state, setState] = useState(null);
  const [gotra, setGotra] = useState(null);
  const members = useMembers({ q: search.query, state: state?.code, gotra });
  const memberCount = useMemberCount();

  function clearFilters() {
    search.setText('');
    setState(null);
    setGotra(null);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          icon={UsersIcon}
          overline={
            memberCount
              ? t('directory.memberCount', { count: memberCount })
              : t('directory.members')
          }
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
        <>
          <SearchField search={search} placeholder={t('directory.searchPlaceholder')} />
          <ChipScroller>
            <StateFilterChip value={state} onChange={setState} />
            <GotraFilterChip value={gotra} onChange={setGotra} />
          </ChipScroller>
        </>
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
