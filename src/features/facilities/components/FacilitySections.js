import MapPinIcon from 'lucide-react-native/icons/map-pin';
import NavigationIcon from 'lucide-react-native/icons/navigation';
import PhoneIcon from 'lucide-react-native/icons/phone';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '../../../adapters/AdaptersContext';
import { IconMarker } from '../../../components/map/MapMarkers';
import { createRegion } from '../../../components/map/regions';
import { AppText } from '../../../components/ui/AppText';
import { Avatar } from '../../../components/ui/Avatar';
import { Button, ButtonRow, IconButton } from '../../../components/ui/Button';
import { Section } from '../../../components/ui/Card';
import { ChipGroup } from '../../../components/ui/Chip';
import { Icon } from '../../../components/ui/Icon';
import { ListRow, RowGroup } from '../../../components/ui/ListRow';
import { IconLine } from '../../../components/ui/Notice';
import { callPhone, openExternalUrl } from '../../../lib/externalApps';
import { formatPhone } from '../../../lib/phoneNumbers';
import { joinDetails } from '../../../lib/text';
import { formatPlace } from '../../gazetteer/places';
import { getDirectionsUrl } from '../directions';
import { describeAmenity, FACILITY_ICONS } from '../labels';

const MAP_RADIUS_KM = 0.4;

export function AmenityList({ amenities }) {
  if (amenities.length === 0) return null;
  return (
    <ChipGroup>
      {amenities.map(describeAmenity).map(({ label, icon }, index) => (
        <View
          key={index}
          className="max-w-full flex-row items-center gap-1.5 rounded-full bg-surfaceMuted px-3.5 py-2"
        >
          <Icon icon={icon} size={17} />
          <AppText variant="label" className="shrink">
            {label}
          </AppText>
        </View>
      ))}
    </ChipGroup>
  );
}

export function FacilityLocation({ facility }) {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const { name, type, lat, lng, contactPhone } = facility;
  const region = useMemo(() => createRegion({ lat, lng }, MAP_RADIUS_KM), [lat, lng]);
  const marker = {
    key: 'facility',
    lat,
    lng,
    label: t('facilities.pinLabel', { name }),
    view: <IconMarker icon={FACILITY_ICONS[type]} />,
  };
  return (
    <>
      <View className="overflow-hidden rounded-card bg-surface">
        <View className="pointer-events-none h-28">
          <MapView isInteractive={false} region={region} markers={[marker]} />
        </View>
        <View className="gap-1 px-4 py-3">
          <IconLine icon={MapPinIcon}>{`${facility.address}, ${formatPlace(facility)}`}</IconLine>
          <IconLine icon={PhoneIcon}>{formatPhone(contactPhone)}</IconLine>
        </View>
      </View>
      <ButtonRow>
        <Button
          icon={NavigationIcon}
          label={t('facilities.directions')}
          onPress={() => openExternalUrl(getDirectionsUrl(facility))}
        />
        <Button
          tone="muted"
          icon={PhoneIcon}
          label={t('common.call')}
          onPress={() => callPhone(contactPhone)}
        />
      </ButtonRow>
    </>
  );
}

export function CommitteeSection({ committee }) {
  const { t } = useTranslation();
  if (!committee?.length) return null;
  return (
    <Section title={t('facilities.committee')}>
      <RowGroup>
        {committee.map(({ order, role, name, phone }) => (
          <ListRow
            key={order}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={joinDetails(t(`facilities.roles.${role}`), phone && formatPhone(phone))}
            action={
              phone && (
                <IconButton
                  label={`${t('common.call')}: ${name}`}
                  icon={PhoneIcon}
                  onPress={() => callPhone(phone)}
                />
              )
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
