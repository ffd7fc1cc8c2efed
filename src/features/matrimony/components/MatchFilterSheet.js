import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import constraints from '../../../api/constraints.json';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { FieldContainer } from '../../../components/form/FieldContainer';
import { SelectField } from '../../../components/form/PickerField';
import { useValidatedForm } from '../../../components/form/useValidatedForm';
import { Button, TextButton } from '../../../components/ui/Button';
import { ChipGroup, ChoiceChips, translateOptions } from '../../../components/ui/Chip';
import { RowGroup, SwitchRow } from '../../../components/ui/ListRow';
import { ModalSheet } from '../../../components/ui/ModalSheet';
import { createRange } from '../../../lib/arrays';
import { CityFilterChip } from '../../gazetteer/components/CitySheet';
import { StateFilterChip } from '../../gazetteer/components/StateSheet';
import { formatGotra } from '../../gotras/gotraNames';
import { EMPTY_MATCH_FILTERS, matchFilterSchema } from '../schema';
import { CareerFields } from './CareerFields';

const AGES = createRange(18, 70);
const OTHER_GENDERS = { female: 'male', male: 'female', other: 'any' };

/** `searcher` is the profile, or the member, on whose behalf the search runs. */
export function MatchFilterSheet({ searcher, filters, onChange, onClose }) {
  const { t } = useTranslation();
  const form = useValidatedForm({
    schema: matchFilterSchema,
    defaultValues: filters,
    onSubmit(nextFilters) {
      onChange(nextFilters);
      onClose();
    },
  });
  const { control } = form;
  const values = useWatch({ control });
  const bindValue = (name) => ({
    value: values[name],
    onChange: (value) => form.setValue(name, value),
  });
  const anyLabel = t('matrimony.any');

  return (
    <ModalSheet
      isFullHeight
      isContentDraggable={false}
      title={t('matrimony.filters')}
      action={
        <TextButton label={t('matrimony.reset')} onPress={() => form.reset(EMPTY_MATCH_FILTERS)} />
      }
      footer={<Button label={t('matrimony.showMatches')} onPress={form.submitForm} />}
      onClose={onClose}
    >
      <CareerFields control={control} />
      <View className="flex-row gap-2">
        {['minAge', 'maxAge'].map((name) => (
          <View key={name} className="flex-1">
            <SelectField
              control={control}
              name={name}
              label={t(`matrimony.${name}`)}
              placeholder={anyLabel}
              values={AGES}
            />
          </View>
        ))}
      </View>
      <RowGroup>
        <SwitchRow
          title={t('matrimony.excludeGotra')}
          subtitle={formatGotra(searcher)}
          isOn={values.excludeGotra}
          onChange={bindValue('excludeGotra').onChange}
        />
      </RowGroup>
      <FieldContainer label={t('profile.gender')}>
        <ChipGroup>
          <ChoiceChips
            options={[
              ...translateOptions(constraints.enums.Gender, 'genders'),
              { value: 'any', label: anyLabel },
            ]}
            {...bindValue('gender')}
            value={values.gender ?? OTHER_GENDERS[searcher.gender]}
          />
        </ChipGroup>
      </FieldContainer>
      <ChoiceField
        control={control}
        name="maritalStatus"
        label={t('matrimony.maritalStatus')}
        options={[
          { value: null, label: anyLabel },
          ...translateOptions(constraints.enums.MaritalStatus, 'matrimony.maritalStatuses'),
        ]}
      />
      <FieldContainer label={t('matrimony.stateOrCity')}>
        <ChipGroup>
          {!values.place && <StateFilterChip {...bindValue('state')} />}
          <CityFilterChip {...bindValue('place')} />
        </ChipGroup>
      </FieldContainer>
    </ModalSheet>
  );
}
