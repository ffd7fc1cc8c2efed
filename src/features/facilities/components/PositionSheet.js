import HandIcon from 'lucide-react-native/icons/hand';
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import { useAdapters } from '../../../adapters/AdaptersContext';
import { IconMarker } from '../../../components/map/MapMarkers';
import { createRegion } from '../../../components/map/regions';
import { Button } from '../../../components/ui/Button';
import { ModalSheet } from '../../../components/ui/ModalSheet';
import { Hint } from '../../../components/ui/Notice';
import { SearchField } from '../../../components/ui/SearchField';
import { SuggestionList } from '../../../components/ui/SuggestionList';
import { localizeName } from '../../../i18n/language';
import { joinDetails } from '../../../lib/text';
import { useSearchText } from '../../../lib/useSearchText';
import { useLocationRequest } from '../../members/useLocationRequest';
import { useLocationSearch } from '../api';

const INDIA_REGION = createRegion({ lat: 22.5, lng: 79 }, 1300);
const TOWN_RADIUS_KM = 4;
const STREET_RADIUS_KM = 0.3;

export function formatPosition({ lat, lng }) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** A search only centers the map, since gazetteer positions can be kilometres off. */
export function PositionSheet({ value, onChange, onClose }) {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const { height } = useWindowDimensions();
  const search = useSearchText();
  const locations = useLocationSearch(search.query);
  const { isLocating, requestPosition } = useLocationRequest();
  const [pin, setPin] = useState(value);
  const [region, setRegion] = useState(
    value ? createRegion(value, STREET_RADIUS_KM) : INDIA_REGION,
  );
  const markers = pin
    ? [
        {
          key: 'pin',
          ...pin,
          label: formatPosition(pin),
          view: <IconMarker icon={MapPinIcon} />,
          onDragEnd: setPin,
        },
      ]
    : [];

  function centerOnLocation(location) {
    Keyboard.dismiss();
    search.setText('');
    setRegion(createRegion(location, TOWN_RADIUS_KM));
  }

  async function pinOwnPosition() {
    const position = await requestPosition();
    if (!position) return;
    setPin(position);
    setRegion(createRegion(position, STREET_RADIUS_KM));
  }

  function confirmPin() {
    onChange(pin);
    onClose();
  }

  return (
    <ModalSheet
      isFullHeight
      isContentDraggable={false}
      title={t('facilities.position')}
      onClose={onClose}
    >
      <SearchField search={search} placeholder={t('facilities.locationSearch')} />
      {search.text ? (
        <SuggestionList
          query={locations}
          search={search}
          getRowProps={({ names, postalArea, stateNames }) => ({
            title: localizeName(names),
            subtitle: joinDetails(postalArea, localizeName(stateNames)),
          })}
          onSelect={centerOnLocation}
        />
      ) : (
        <>
          <View className="overflow-hidden rounded-card" style={{ height: height * 0.42 }}>
            <MapView region={region} markers={markers} onPress={setPin} />
          </View>
          <Hint icon={HandIcon}>{t('facilities.pinHint')}</Hint>
          <Button
            tone="muted"
            icon={LocateFixedIcon}
            label={t('nearby.useLocation')}
            isLoading={isLocating}
            onPress={pinOwnPosition}
          />
          <Button label={t('common.done')} disabled={!pin} onPress={confirmPin} />
        </>
      )}
    </ModalSheet>
  );
}
