import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextField } from '../../../components/form/TextField';
import { Chip, ChipScroller } from '../../../components/ui/Chip';
import { MATRIMONY_LIMITS } from '../schema';

function compactText(text) {
  return text.toLowerCase().replace(/[\s.]/g, '');
}

function SuggestedTextField({ control, name }) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
  } = useController({ control, name });
  const suggestions = t(`matrimony.suggestions.${name}`)
    .split(', ')
    .filter(
      (suggestion) =>
        suggestion !== value && compactText(suggestion).startsWith(compactText(value)),
    );
  return (
    <View className="gap-2">
      <TextField
        control={control}
        name={name}
        label={t(`matrimony.${name}`)}
        autoCorrect={false}
        maxLength={MATRIMONY_LIMITS[name].maxLength}
      />
      {suggestions.length > 0 && (
        <ChipScroller>
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => onChange(suggestion)} />
          ))}
        </ChipScroller>
      )}
    </View>
  );
}

export function CareerFields({ control }) {
  return (
    <>
      <SuggestedTextField control={control} name="education" />
      <SuggestedTextField control={control} name="profession" />
    </>
  );
}
