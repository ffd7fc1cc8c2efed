import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../lib/useDisclosure';
import { Chip } from './Chip';
import { OptionSheet } from './OptionSheet';

/**
 * A chip that opens the sheet from `renderSheet(onClose)`. With a `selectedLabel`, it shows that
 * label, and a press clears the filter.
 */
export function FilterChip({ label, selectedLabel, onClear, renderSheet }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      {selectedLabel ? (
        <Chip
          isSelected
          label={selectedLabel}
          aria-label={t('common.removeFilter', { value: selectedLabel })}
          trailingIcon={XIcon}
          onPress={onClear}
        />
      ) : (
        <Chip label={label} trailingIcon={ChevronDownIcon} onPress={sheet.open} />
      )}
      {sheet.isOpen && renderSheet(sheet.close)}
    </>
  );
}

export function OptionFilterChip({ label, options, value, onChange }) {
  return (
    <FilterChip
      label={label}
      selectedLabel={options.find((option) => option.value === value)?.label}
      onClear={() => onChange(null)}
      renderSheet={(onClose) => (
        <OptionSheet title={label} options={options} onChange={onChange} onClose={onClose} />
      )}
    />
  );
}
