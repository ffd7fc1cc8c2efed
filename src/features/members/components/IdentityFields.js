import { useTranslation } from 'react-i18next';

import constraints from '../../../api/constraints.json';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { BirthDateField, NameField } from '../../../components/form/TextField';
import { translateOptions } from '../../../components/ui/Chip';
import { PlaceField } from '../../gazetteer/components/CitySheet';
import { GotraField } from '../../gotras/components/GotraSheet';

export function PersonFields({ control, onNameEntered }) {
  const { t } = useTranslation();
  return (
    <>
      <NameField
        control={control}
        name="name"
        label={t('profile.name')}
        onEditingEnd={onNameEntered}
      />
      <ChoiceField
        control={control}
        name="gender"
        label={t('profile.gender')}
        options={translateOptions(constraints.enums.Gender, 'genders')}
      />
      <BirthDateField control={control} name="dob" label={t('profile.dob')} />
    </>
  );
}

export function IdentityFields({ control, onNameEntered }) {
  const { t } = useTranslation();
  return (
    <>
      <PersonFields control={control} onNameEntered={onNameEntered} />
      <NameField control={control} name="fatherName" label={t('profile.fatherName')} />
      <GotraField control={control} />
      <PlaceField control={control} />
    </>
  );
}
