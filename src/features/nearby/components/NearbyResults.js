import { router } from 'expo-router';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import MapPinOffIcon from 'lucide-react-native/icons/map-pin-off';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ClusteredMap } from '../../../components/map/ClusteredMap';
import { OwnPositionMarker } from '../../../components/map/MapMarkers';
import { createRegion } from '../../../components/map/regions';
import { ChipGroup, ChipScroller, ChoiceChips } from '../../../components/ui/Chip';
import { FilterChip } from '../../../components/ui/FilterChip';
import { Hint, Notice } from '../../../components/ui/Notice';
import { PagedList } from '../../../components/ui/PagedList';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { StatusMessage } from '../../../components/ui/StatusMessage';
import { Tag } from '../../../components/ui/Tag';
import { i18n } from '../../../i18n';
import { formatGotra } from '../../gotras/gotraNames';
import { useOwnProfile, useUpdateProfile } from '../../members/api';
import { MemberRow } from '../../members/components/MemberRow';
import { useNearbyMap, useNearbyMembers } from '../api';

const RADII_KM = [5, 10, 25, 50];
const MAP_TO_WINDOW_HEIGHT_RATIO = 0.28;

function SharingInvitation({ position }) {
  const { t } = useTranslation();
  const { data: profile } = useOwnProfile();
  const updateProfile = useUpdateProfile();
  if (!profile || profile.shareLocation) return null;
  const action =
    profile.privacy.city === 'everyone'
      ? {
          label: t('nearby.share'),
          requiresNetwork: true,
          onPress: () => updateProfile.mutate({ shareLocation: true, ...position }),
        }
      : { label: t('nearby.openPrivacy'), onPress: () => router.push('/privacy') };
  return <Notice icon={MapPinIcon} message={t('nearby.invitation')} action={action} />;
}

function renderNearbyRow(member) {
  const label = i18n.t(member.distanceKm === 0 ? 'nearby.underOneKm' : 'nearby.km', {
    distance: member.distanceKm,
  });
  return (
    <MemberRow member={member} subtitle={formatGotra(member)} trailing={<Tag label={label} />} />
  );
}

export function NearbyResults({ position }) {
  const { t } = useTranslation();
  const mapHeight = useWindowDimensions().height * MAP_TO_WINDOW_HEIGHT_RATIO;
  const [{ radius, selectedPoint }, setArea] = useState({ radius: 10 });
  const { data: map } = useNearbyMap({ ...position, radius });
  const members = useNearbyMembers({ ...position, radius, geohash: selectedPoint?.geohash });
  const points = useMemo(
    () => map?.positions.map((point) => ({ ...point, count: point.memberCount })) ?? [],
    [map],
  );
  const formatMemberCount = (count) => t('directory.memberCount', { count });
  const selectRadius = (nextRadius) => setArea({ radius: nextRadius });
  const widerRadius = RADII_KM.find((otherRadius) => otherRadius > radius);

  const header = (
    <>
      <View className="overflow-hidden rounded-card bg-surfaceMuted" style={{ height: mapHeight }}>
        <ClusteredMap
          key={radius}
          initialRegion={createRegion(position, radius)}
          points={points}
          icon={UserRoundIcon}
          extraMarkers={[
            { key: 'own', ...position, label: t('nearby.you'), view: <OwnPositionMarker /> },
          ]}
          formatLabel={formatMemberCount}
          onSelect={([point]) => setArea({ radius, selectedPoint: point })}
        />
      </View>
      <Hint icon={ShieldCheckIcon}>{t('nearby.pinHint')}</Hint>
      {selectedPoint ? (
        <ChipGroup>
          <FilterChip
            selectedLabel={t('nearby.atPin', { count: selectedPoint.count })}
            onClear={() => selectRadius(radius)}
          />
        </ChipGroup>
      ) : (
        members.data?.length > 0 && <SharingInvitation position={position} />
      )}
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          overline={map && formatMemberCount(map.memberCount)}
          title={t('nearby.title')}
        />
      }
      toolbar={
        <ChipScroller>
          <ChoiceChips
            options={RADII_KM.map((value) => ({
              value,
              label: t('nearby.km', { distance: value }),
            }))}
            value={radius}
            onChange={selectRadius}
          />
        </ChipScroller>
      }
    >
      <PagedList
        query={members}
        header={header}
        renderItem={renderNearbyRow}
        emptyState={
          <>
            <StatusMessage
              isCompact
              icon={MapPinOffIcon}
              title={t('nearby.emptyTitle', { distance: radius })}
              message={t('nearby.emptyMessage')}
              action={
                widerRadius && {
                  label: t('nearby.widen', { distance: widerRadius }),
                  onPress: () => selectRadius(widerRadius),
                }
              }
            />
            <SharingInvitation position={position} />
          </>
        }
      />
    </Screen>
  );
}
