import SearchIcon from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '../../../components/form/PickerField';
import { FilterChip } from '../../../components/ui/FilterChip';
import { ModalSheet } from '../../../components/ui/ModalSheet';
import { SearchField } from '../../../components/ui/SearchField';
import { SuggestionList } from '../../../components/ui/SuggestionList';
import { localizeName } from '../../../i18n/language';
import { useSearchText } from '../../../lib/useSearchText';
import { useCitySuggestions } from '../api';
import { formatCity, formatPlace } from '../places';
import { StateList } from './StateSheet';

/** Chooses a listed city, or takes a typed village and then its state. */
function CitySheet({ requiresState = true, onChange, onClose }) {
  const { t } = useTranslation();
  const search = useSearchText();
  const suggestions = useCitySuggestions(search.query);
  const [unlistedCity, setUnlistedCity] = useState(null);

  function selectPlace(place) {
    onChange(place);
    onClose();
  }

  return (
    <ModalSheet
      isFullHeight
      title={unlistedCity ? t('places.stateOf', { city: unlistedCity }) : t('places.cityOrVillage')}
      onClose={onClose}
    >
      {unlistedCity ? (
        <StateList
          onSelect={({ code, names }) =>
            selectPlace({ city: unlistedCity, state: code, stateNames: names })
          }
        />
      ) : (
        <>
          <SearchField
            search={search}
            placeholder={t('places.searchPlaceholder')}
            autoCapitalize="words"
          />
          <SuggestionList
            query={suggestions}
            search={search}
            getRowProps={(place) => ({
              title: formatCity(place),
              subtitle: localizeName(place.stateNames),
            })}
            onSelect={selectPlace}
            onSelectText={requiresState ? setUnlistedCity : (city) => selectPlace({ city })}
          />
        </>
      )}
    </ModalSheet>
  );
}

/** Edits the form value `place`. */
export function PlaceField({ control, hint }) {
  const { t } = useTranslation();
  return (
    <PickerField
      control={control}
      name="place"
      label={t('places.cityAndState')}
      hint={hint}
      icon={SearchIcon}
      formatValue={formatPlace}
      renderPicker={(pickerProps) => <CitySheet {...pickerProps} />}
    />
  );
}

export function CityFilterChip({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <FilterChip
      label={t('profile.city')}
      selectedLabel={value && formatCity(value)}
      onClear={() => onChange(null)}
      renderSheet={(onClose) => (
        <CitySheet requiresState={false} onChange={onChange} onClose={onClose} />
      )}
    />
  );
}
