import { OptionRow, RowGroup } from './ListRow';
import { ModalSheet } from './ModalSheet';

export function OptionList({ options, value, onSelect }) {
  return (
    <RowGroup isInset={false}>
      {options.map((option) => (
        <OptionRow
          key={String(option.value)}
          title={option.label}
          subtitle={option.description}
          isSelected={option.value === value}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </RowGroup>
  );
}

/** Single choice among `options`, each `{value, label, description}`. Choosing closes the sheet. */
export function OptionSheet({ title, options, value, onChange, onClose }) {
  function handleSelect(selectedValue) {
    onClose();
    onChange(selectedValue);
  }
  return (
    <ModalSheet title={title} onClose={onClose}>
      <OptionList options={options} value={value} onSelect={handleSelect} />
    </ModalSheet>
  );
}
