import { useController } from 'react-hook-form';

import { toggleItem } from '../../lib/arrays';
import { Chip, ChipGroup, ChoiceChips } from '../ui/Chip';
import { FieldContainer } from './FieldContainer';

export function ChoiceField({ control, name, label, options }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <FieldContainer ref={ref} label={label} error={error}>
      <ChipGroup>
        <ChoiceChips options={options} value={value} onChange={onChange} />
      </ChipGroup>
    </FieldContainer>
  );
}

/** The form value is an array. Children follow the options. */
export function MultipleChoiceField({ control, name, label, options, children }) {
  const {
    field: { value: values, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <FieldContainer label={label} error={error}>
      <ChipGroup>
        {options.map(({ value, ...chipProps }) => (
          <Chip
            key={value}
            role="checkbox"
            isSelected={values.includes(value)}
            onPress={() => onChange(toggleItem(values, value))}
            {...chipProps}
          />
        ))}
        {children}
      </ChipGroup>
    </FieldContainer>
  );
}
