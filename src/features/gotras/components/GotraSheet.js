import { useTranslation } from 'react-i18next';

import { PickerField } from '../../../components/form/PickerField';
import { FilterChip } from '../../../components/ui/FilterChip';
import { ModalSheet } from '../../../components/ui/ModalSheet';
import { SearchField } from '../../../components/ui/SearchField';
import { SuggestionList } from '../../../components/ui/SuggestionList';
import { localizeName } from '../../../i18n/language';
import { useSearchText } from '../../../lib/useSearchText';
import { useGotras } from '../api';

function GotraSheet({ acceptsNewGotra, onChange, onClose }) {
  const { t } = useTranslation();
  const search = useSearchText();
  const gotras = useGotras(search.query);

  function selectGotra(text) {
    onChange(text);
    onClose();
  }

  return (
    <ModalSheet isFullHeight title={t('gotras.gotra')} onClose={onClose}>
      <SearchField
        search={search}
        placeholder={t('gotras.searchPlaceholder')}
        autoCapitalize="words"
      />
      <SuggestionList
        query={gotras}
        search={search}
        getRowProps={({ names }) => ({ title: localizeName(names) })}
        onSelect={({ names }) => selectGotra(localizeName(names))}
        onSelectText={acceptsNewGotra ? selectGotra : undefined}
      />
    </ModalSheet>
  );
}

export function GotraField({ control }) {
  const { t } = useTranslation();
  return (
    <PickerField
      control={control}
      name="gotra"
      label={t('gotras.gotra')}
      formatValue={String}
      renderPicker={(pickerProps) => <GotraSheet acceptsNewGotra {...pickerProps} />}
    />
  );
}

export function GotraFilterChip({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <FilterChip
      label={t('gotras.gotra')}
      selectedLabel={value}
      onClear={() => onChange(null)}
      renderSheet={(onClose) => <GotraSheet onChange={onChange} onClose={onClose} />}
    />
  );
}
