import { useTranslation } from 'react-i18next';

import constraints from '../../../../src/api/constraints.json';
import { ChoiceChips, translateFilterOptions } from '../../../../src/components/ui/Chip';
import { PagedList } from '../../../../src/components/ui/PagedList';
import { Screen } from '../../../../src/components/ui/Screen';
import { ScreenHeader } from '../../../../src/components/ui/ScreenHeader';
import { SearchToolbar } from '../../../../src/components/ui/SearchToolbar';
import { NoResultsMessage } from '../../../../src/components/ui/StatusMessage';
import { useMemberProfiles } from '../../../../src/features/moderation/api';
import { renderProfileRow } from '../../../../src/features/moderation/components/ProfileRow';
import { useListFilters } from '../../../../src/lib/useListFilters';

export default function MemberSearchScreen() {
  const { t } = useTranslation();
  const { search, values, bindFilter, clearFilters } = useListFilters();
  const profiles = useMemberProfiles({ q: search.query, ...values });
  return (
    <Screen
      header={<ScreenHeader overline={t('admin.title')} title={t('directory.find')} />}
      toolbar={
        <SearchToolbar search={search} placeholder={t('admin.searchPlaceholder')}>
          <ChoiceChips
            options={translateFilterOptions(constraints.enums.MemberStatus, 'statuses')}
            {...bindFilter('status')}
          />
        </SearchToolbar>
      }
    >
      <PagedList
        query={profiles}
        renderItem={renderProfileRow}
        emptyState={<NoResultsMessage onClear={clearFilters} />}
      />
    </Screen>
  );
}
