import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber } from '../../i18n';
import { maskTypedDate } from '../../lib/birthDates';
import { joinDetails } from '../../lib/text';
import { AppText } from '../ui/AppText';
import { AppTextInput } from '../ui/AppTextInput';
import { FieldContainer, getInputClassName } from './FieldContainer';

/**
 * `lengthLimit` shows a character count; longer text is kept, so that a paste loses nothing.
 * `maskText(text, previousText)` formats each change.
 */
export function TextField({
  control,
  name,
  label,
  hint,
  prefix,
  lengthLimit,
  maskText,
  onEditingEnd,
  ...inputProps
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const lengthError =
    value.trim().length > lengthLimit ? { message: 'string_too_long' } : undefined;
  const lengthHint =
    lengthLimit && `${formatNumber(value.length)}\u00A0/\u00A0${formatNumber(lengthLimit)}`;

  function handleBlur() {
    setIsFocused(false);
    onBlur();
    onEditingEnd?.();
  }

  return (
    <FieldContainer label={label} hint={joinDetails(hint, lengthHint)} error={error ?? lengthError}>
      <View className={getInputClassName({ hasError: error ?? lengthError, isFocused })}>
        {Boolean(prefix) && <AppText weight="bold">{prefix}</AppText>}
        <AppTextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={(text) => onChange(maskText ? maskText(text, value) : text)}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={inputProps.multiline && 'max-h-56 min-h-28 py-3'}
          {...inputProps}
        />
      </View>
    </FieldContainer>
  );
}

export function NameField(fieldProps) {
  return (
    <TextField autoCapitalize="words" autoCorrect={false} autoComplete="off" {...fieldProps} />
  );
}

export function PhoneField(fieldProps) {
  return <TextField prefix="+91" inputMode="tel" autoComplete="off" {...fieldProps} />;
}

export function BirthDateField(fieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      inputMode="numeric"
      placeholder={t('forms.datePlaceholder')}
      maskText={maskTypedDate}
      {...fieldProps}
    />
  );
}
