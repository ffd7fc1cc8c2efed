import { parseISO } from 'date-fns/parseISO';

import { TextPromptSheet } from '../../src/components/form/TextPromptSheet';

/** Stands in for `DeviceDateTimePicker`. */
export function TextDateTimePicker({ title, onChange, onClose }) {
  return (
    <TextPromptSheet
      title={title}
      label="YYYY-MM-DD HH:MM"
      limits={{ minLength: 16, maxLength: 16 }}
      submitLabel="Set date"
      onSubmit={(text) => onChange(parseISO(text))}
      onClose={onClose}
    />
  );
}
