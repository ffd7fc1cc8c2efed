import { OptionRow, RowGroup } from './ListRow';
import { ModalSheet } from './ModalSheet';

/** Single choice among `options`, each `{value, label}`. Choosing closes the sheet. */
export function OptionSheet({ title, options, value, onChange, onClose }) {
  function selectValue(selectedValue) {
    onClose();
    onChange(selectedValue);
  }
  return (
    <ModalSheet title={title} onClose={onClose}>
      <RowGroup isInset={false}>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            title={option.label}
            isSelected={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </RowGroup>
    </ModalSheet>
  );
}
