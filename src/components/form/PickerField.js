import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../lib/useDisclosure';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { OptionSheet } from '../ui/OptionSheet';
import { Touchable } from '../ui/Touchable';
import { FieldContainer, getInputClassName } from './FieldContainer';

/** A field whose value is chosen in the picker from `renderPicker({value, onChange, onClose})`. */
export function PickerField({
  control,
  name,
  label,
  hint,
  placeholder,
  icon = ChevronDownIcon,
  formatValue,
  renderPicker,
}) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const picker = useDisclosure();
  const text = value ? formatValue(value) : (placeholder ?? t('forms.choose'));
  return (
    <FieldContainer ref={ref} label={label} hint={hint} error={error}>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        className={getInputClassName({ hasError: error })}
        onPress={picker.open}
      >
        <AppText color={value ? 'textPrimary' : 'textSecondary'} className="flex-1 py-2">
          {text}
        </AppText>
        <Icon icon={icon} />
      </Touchable>
      {picker.isOpen && renderPicker({ value, onChange, onClose: picker.close })}
    </FieldContainer>
  );
}

/** Chooses one of `values` in a sheet. With a `placeholder`, that text is also an option for null. */
export function SelectField({ values, formatValue = String, ...fieldProps }) {
  const { label, placeholder } = fieldProps;
  const options = values.map((value) => ({ value, label: formatValue(value) }));
  const nullOptions = placeholder ? [{ value: null, label: placeholder }] : [];
  return (
    <PickerField
      formatValue={formatValue}
      renderPicker={(pickerProps) => (
        <OptionSheet title={label} options={[...nullOptions, ...options]} {...pickerProps} />
      )}
      {...fieldProps}
    />
  );
}
