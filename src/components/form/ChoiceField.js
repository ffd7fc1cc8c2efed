import { useController } from 'react-hook-form';

import { ChipGroup, ChoiceChips } from '../ui/Chip';
import { FieldContainer } from './FieldContainer';

export function ChoiceField({ control, name, label, options }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldContainer label={label} error={fieldState.error}>
      <ChipGroup>
        <ChoiceChips options={options} value={field.value} onChange={field.onChange} />
      </ChipGroup>
    </FieldContainer>
  );
}
