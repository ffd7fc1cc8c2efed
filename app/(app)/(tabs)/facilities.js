import { router } from 'expo-router';
import LandmarkIcon from 'lucide-react-native/icons/landmark';
import ListIcon from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import constraints from '../../../src/api/constraints.json';
import { IconButton } from '../../../src/components/ui/Button';
import { ChoiceChips, translateFilterOptions } from '../../../src/components/ui/Chip';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
} from '../../../src/components/ui/FloatingButton';
import { PagedList } from '../../../src/components/ui/PagedList';
import { Screen } from '../../../src/components/ui/Screen';
import { ScreenHeader } from '../../../src/components/ui/ScreenHeader';
import { SearchToolbar } from '../../../src/components/ui/SearchToolbar';
import { NoResultsMessage, StatusMessage } from '../../../src/components/ui/StatusMessage';
import { useFacilities } from '../../../src/features/facilities/api';
import {
  FacilityCard,
  FacilityListSkeleton,
} from '../../../src/features/facilities/components/FacilityCard';
import { FacilityMap } from '../../../src/features/facilities/components/FacilityMap';
import { CityFilterChip } from '../../../src/features/gazetteer/components/CitySheet';
import { useHasRole } from '../../../src/features/members/api';
import { useListFilters } from '../../../src/lib/useListFilters';

function renderFacility(facility) {
  return <FacilityCard facility={facility} />;
}

function ViewToggle({ showsMap, onChange }) {
  const { t } = useTranslation();
  const getButtonProps = (value) => ({
    role: 'radio',
    'aria-checked': showsMap === value,
    tone: showsMap === value ? 'inverse' : 'surface',
    onPress: () => onChange(value),
  });
  return (
    <View className="flex-row rounded-full bg-surface">
      <IconButton label={t('facilities.list')} icon={ListIcon} {...getButtonProps(false)} />
      <IconButton label={t('facilities.map')} icon={MapIcon} {...getButtonProps(true)} />
    </View>
  );
}

export default function FacilitiesScreen() {
  const { t } = useTranslation();
  const [showsMap, setShowsMap] = useState(false);
  const { search, values, isFiltered, bindFilter, clearFilters } = useListFilters();
  const query = {
    q: search.query,
    type: values.type,
    city: values.place?.city,
    state: values.place?.state,
  };
  const facilities = useFacilities(query);
  const canCreate = useHasRole('admin', 'rep');
  const addAction = {
    requiresNetwork: true,
    label: t('facilities.add'),
    onPress: () => router.push('/facilities/new'),
  };
  const emptyState = isFiltered ? (
    <NoResultsMessage onClear={clearFilters} />
  ) : (
    <StatusMessage
      icon={LandmarkIcon}
      title={t('facilities.emptyTitle')}
      message={t('facilities.emptyMessage')}
      action={canCreate && { ...addAction, label: t('facilities.addFirst') }}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          icon={LandmarkIcon}
          overline={t('facilities.overline')}
          title={t('tabs.facilities')}
        >
          <ViewToggle showsMap={showsMap} onChange={setShowsMap} />
        </ScreenHeader>
      }
      toolbar={
        <SearchToolbar search={search} placeholder={t('directory.searchPlaceholder')}>
          <CityFilterChip {...bindFilter('place')} />
          <ChoiceChips
            options={translateFilterOptions(constraints.enums.FacilityType, 'facilities.types')}
            {...bindFilter('type')}
          />
        </SearchToolbar>
      }
    >
      {showsMap ? (
        <FacilityMap query={query} emptyState={emptyState} />
      ) : (
        <PagedList
          isGrouped={false}
          query={facilities}
          renderItem={renderFacility}
          skeleton={<FacilityListSkeleton />}
          emptyState={emptyState}
          extraBottomPadding={canCreate ? FLOATING_BUTTON_CLEARANCE : 0}
        />
      )}
      {canCreate && !showsMap && <FloatingButton {...addAction} />}
    </Screen>
  );
}
