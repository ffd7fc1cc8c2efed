import BriefcaseIcon from 'lucide-react-native/icons/briefcase';
import PencilIcon from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import constraints from '../../../src/api/constraints.json';
import { useSession } from '../../../src/api/SessionProvider';
import { IconButton } from '../../../src/components/ui/Button';
import { translateOptions } from '../../../src/components/ui/Chip';
import { OptionFilterChip } from '../../../src/components/ui/FilterChip';
import { Notice } from '../../../src/components/ui/Notice';
import { PagedList } from '../../../src/components/ui/PagedList';
import { Screen } from '../../../src/components/ui/Screen';
import { ScreenHeader } from '../../../src/components/ui/ScreenHeader';
import { SearchToolbar } from '../../../src/components/ui/SearchToolbar';
import { NoResultsMessage, StatusMessage } from '../../../src/components/ui/StatusMessage';
import { CityFilterChip } from '../../../src/features/gazetteer/components/CitySheet';
import { useProfessional, useProfessionals } from '../../../src/features/professionals/api';
import {
  openProfessionalEditor,
  ProfessionalCard,
} from '../../../src/features/professionals/components/ProfessionalCards';
import { useListFilters } from '../../../src/lib/useListFilters';

function renderProfessional(professional) {
  return <ProfessionalCard professional={professional} />;
}

export default function ProfessionalsScreen() {
  const { t } = useTranslation();
  const {
    search,
    values: { place, ...choices },
    isFiltered,
    bindFilter,
    clearFilters,
  } = useListFilters();
  const professionals = useProfessionals({
    q: search.query,
    city: place?.city,
    state: place?.state,
    ...choices,
  });
  const { data: ownEntry } = useProfessional(useSession().accountId);
  const createAction = {
    requiresNetwork: true,
    label: t('professionals.create'),
    onPress: openProfessionalEditor,
  };
  const showsInvitation = ownEntry === null && !isFiltered && professionals.data?.length > 0;
  return (
    <Screen
      header={
        <ScreenHeader overline={t('professionals.tagline')} title={t('professionals.title')}>
          {ownEntry && (
            <IconButton
              requiresNetwork
              label={t('professionals.own')}
              icon={PencilIcon}
              onPress={openProfessionalEditor}
            />
          )}
        </ScreenHeader>
      }
      toolbar={
        <SearchToolbar search={search} placeholder={t('professionals.searchPlaceholder')}>
          <OptionFilterChip
            label={t('professionals.category')}
            options={translateOptions(
              constraints.enums.ProfessionalCategory,
              'professionals.categories',
            )}
            {...bindFilter('category')}
          />
          <CityFilterChip {...bindFilter('place')} />
          <OptionFilterChip
            label={t('professionals.offer')}
            options={translateOptions(constraints.enums.Offer, 'professionals.offers')}
            {...bindFilter('offer')}
          />
        </SearchToolbar>
      }
    >
      <PagedList
        isGrouped={false}
        query={professionals}
        renderItem={renderProfessional}
        header={
          showsInvitation && (
            <Notice
              icon={BriefcaseIcon}
              message={t('professionals.invitation')}
              action={createAction}
            />
          )
        }
        emptyState={
          isFiltered ? (
            <NoResultsMessage onClear={clearFilters} />
          ) : (
            <StatusMessage
              icon={BriefcaseIcon}
              title={t('professionals.emptyTitle')}
              message={t('professionals.invitation')}
              action={createAction}
            />
          )
        }
      />
    </Screen>
  );
}
