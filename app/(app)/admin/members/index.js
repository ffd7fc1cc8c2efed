import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import constraints from '../../../../src/api/constraints.json';
import {
  ChipScroller,
  ChoiceChips,
  translateFilterOptions,
} from '../../../../src/components/ui/Chip';
import { PagedList } from '../../../../src/components/ui/PagedList';
import { Screen } from '../../../../src/components/ui/Screen';
import { ScreenHeader } from '../../../../src/components/ui/ScreenHeader';
import { SearchField } from '../../../../src/components/ui/SearchField';
import { NoResultsMessage } from '../../../../src/components/ui/StatusMessage';
import { useMemberProfiles } from '../../../../src/features/moderation/api';
import { renderProfileRow } from '../../../../src/features/moderation/components/ProfileRow';
import { useSearchText } from '../../../../src/lib/useSearchText';

export default function MemberSearchScreen() {
  const { t } = useTranslation();
  const search = useSearchText();
  const [status, setStatus] = useState();
  const profiles = useMemberProfiles({ q: search.query, status });

  function clearFilters() {
    search.setText('');
    setStatus(undefined);
  }

  return (
    <Screen
      header={<ScreenHeader overline={t('admin.title')} title={t('directory.find')} />}
      toolbar={
        <>
          <SearchField search={search} placeholder={t('admin.searchPlaceholder')} />
          <ChipScroller>
            <ChoiceChips
              options={translateFilterOptions(constraints.enums.MemberStatus, 'statuses')}
              value={status}
              onChange={setStatus}
            />
          </ChipScroller>
        </>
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
