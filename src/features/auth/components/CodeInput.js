import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { getInputClassName } from '../../../components/form/FieldContainer';
import { AppText } from '../../../components/ui/AppText';
import { mergeClassNames } from '../../../lib/classNames';
import { CODE_LENGTH, extractCode } from '../schema';

/** One transparent input lies over the boxes, so paste and autofill fill all of them. */
export function CodeInput({ value, hasError, onChange }) {
  const { t } = useTranslation();
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={mergeClassNames(
              getInputClassName({ hasError, isFocused: index === value.length }),
              'min-h-16 flex-1 justify-center px-0',
            )}
          >
            <AppText variant="title">{value[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={t('auth.codeLabel')}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={value}
        onChangeText={(text) => onChange(extractCode(text))}
        // iOS ignores touches on a view whose opacity is below 0.01.
        className="absolute h-full w-full text-transparent opacity-[0.02]"
      />
    </View>
  );
}
