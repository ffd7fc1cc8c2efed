import { router } from 'expo-router';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { IconLine } from '../../../components/ui/Notice';
import { Photo } from '../../../components/ui/Photo';
import { SkeletonBlock, SkeletonContainer } from '../../../components/ui/Skeleton';
import { Tag } from '../../../components/ui/Tag';
import { formatCity } from '../../gazetteer/places';
import { FACILITY_ICONS } from '../labels';

export function openFacility(facilityId) {
  router.push(`/facilities/${facilityId}`);
}

export function FacilityCover({ facility }) {
  return (
    <View className="h-40 items-center justify-center bg-accentMuted">
      <Icon icon={FACILITY_ICONS[facility.type]} color="accentText" size={48} />
      {facility.photoUrls.length > 0 && <Photo url={facility.photoUrls[0]} size="preview" />}
    </View>
  );
}

export const FacilityCard = memo(function FacilityCard({ facility }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-0 overflow-hidden p-0" onPress={() => openFacility(facility.id)}>
      <FacilityCover facility={facility} />
      <View className="flex-row items-center gap-3 px-4 py-3">
        <View className="flex-1">
          <AppText variant="heading">{facility.name}</AppText>
          <IconLine icon={MapPinIcon}>{`${facility.address}, ${formatCity(facility)}`}</IconLine>
        </View>
        <Tag label={t(`facilities.types.${facility.type}`)} />
      </View>
    </Card>
  );
});

export function FacilityListSkeleton() {
  return (
    <SkeletonContainer>
      <SkeletonBlock className="h-56 rounded-card" />
      <SkeletonBlock className="h-56 rounded-card" />
    </SkeletonContainer>
  );
}
