import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '../../adapters/AdaptersContext';
import { formatTime, formatWeekdayDate } from '../../lib/dates';
import { TextButton } from '../ui/Button';
import { PickerField } from './PickerField';

/** The form value is an ISO timestamp or null. */
export function DateTimeField({ isOptional, ...fieldProps }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const {
    field: { value, onChange },
  } = useController(fieldProps);
  return (
    <View>
      <PickerField
        icon={CalendarIcon}
        formatValue={(timestamp) => `${formatWeekdayDate(timestamp)}, ${formatTime(timestamp)}`}
        renderPicker={({ onClose }) => (
          <DateTimePicker
            title={fieldProps.label}
            value={
              value
                ? new Date(value)
                : startOfHour(addHours(fieldProps.earliestTime ?? new Date(), 1))
            }
            onChange={(date) => onChange(date.toISOString())}
            onClose={onClose}
          />
        )}
        {...fieldProps}
      />
      {isOptional && value && (
        <TextButton
          variant="label"
          label={t('forms.clearField', { label: fieldProps.label })}
          onPress={() => onChange(null)}
        />
      )}
    </View>
  );
}
