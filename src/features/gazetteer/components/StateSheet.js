import { useTranslation } from 'react-i18next';

import { FilterChip } from '../../../components/ui/FilterChip';
import { ListRow, RowGroup } from '../../../components/ui/ListRow';
import { ModalSheet } from '../../../components/ui/ModalSheet';
import { QueryBoundary } from '../../../components/ui/QueryBoundary';
import { ListSkeleton } from '../../../components/ui/Skeleton';
import { localizeName } from '../../../i18n/language';
import { useStates } from '../api';

export function StateList({ onSelect }) {
  const { i18n } = useTranslation();
  const states = useStates();

  function createOptions(items) {
    return items
      .map((state) => ({ label: localizeName(state.names), state }))
      .sort((first, second) => first.label.localeCompare(second.label, i18n.language));
  }

  return (
    <QueryBoundary query={states} skeleton={<ListSkeleton />} className="">
      {(items) => (
        <RowGroup isInset={false}>
          {createOptions(items).map(({ label, state }) => (
            <ListRow
              key={state.code}
              title={label}
              trailing={null}
              onPress={() => onSelect(state)}
            />
          ))}
        </RowGroup>
      )}
    </QueryBoundary>
  );
}

function StateSheet({ onChange, onClose }) {
  const { t } = useTranslation();
  function handleSelect(state) {
    onChange(state);
    onClose();
  }
  return (
    <ModalSheet isFullHeight title={t('places.state')} onClose={onClose}>
      <StateList onSelect={handleSelect} />
    </ModalSheet>
  );
}

export function StateFilterChip({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <FilterChip
      label={t('places.state')}
      selectedLabel={localizeName(value?.names)}
      onClear={() => onChange(null)}
      renderSheet={(onClose) => <StateSheet onChange={onChange} onClose={onClose} />}
    />
  );
}
