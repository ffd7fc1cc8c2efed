import LandmarkIcon from 'lucide-react-native/icons/landmark';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClusteredMap } from '../../../components/map/ClusteredMap';
import { fitRegion } from '../../../components/map/regions';
import { ListRow, RowGroup } from '../../../components/ui/ListRow';
import { QueryBoundary } from '../../../components/ui/QueryBoundary';
import { useBottomPadding } from '../../../components/ui/Screen';
import { useFacilityPins } from '../api';
import { FACILITY_ICONS } from '../labels';
import { FacilityListSkeleton, openFacility } from './FacilityCard';

function PinMap({ pins }) {
  const { t } = useTranslation();
  const [selectedPins, setSelectedPins] = useState([]);
  const points = useMemo(() => pins.map((pin) => ({ ...pin, count: 1 })), [pins]);
  return (
    <View
      className="mx-4 flex-1 justify-end overflow-hidden rounded-card bg-surfaceMuted"
      style={{ marginBottom: useBottomPadding() }}
    >
      <ClusteredMap
        initialRegion={fitRegion(pins)}
        points={points}
        icon={LandmarkIcon}
        formatLabel={(count) => t('facilities.count', { count })}
        onSelect={setSelectedPins}
      />
      <View className="m-2">
        <RowGroup>
          {selectedPins.map(({ id, type, name, address }) => (
            <ListRow
              key={id}
              icon={FACILITY_ICONS[type]}
              title={name}
              subtitle={address}
              onPress={() => openFacility(id)}
            />
          ))}
        </RowGroup>
      </View>
    </View>
  );
}

export function FacilityMap({ query, emptyState }) {
  return (
    <QueryBoundary query={useFacilityPins(query)} skeleton={<FacilityListSkeleton />}>
      {(pins) =>
        pins.length > 0 ? <PinMap key={pins.map(({ id }) => id).join()} pins={pins} /> : emptyState
      }
    </QueryBoundary>
  );
}
