import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import constraints from '../../../api/constraints.json';
import { CheckboxField } from '../../../components/form/CheckboxField';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { SelectField } from '../../../components/form/PickerField';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { TextField } from '../../../components/form/TextField';
import { useEditorForm } from '../../../components/form/useEditorForm';
import { translateOptions } from '../../../components/ui/Chip';
import { Hint } from '../../../components/ui/Notice';
import { ScrollContent } from '../../../components/ui/Screen';
import { PlaceField } from '../../gazetteer/components/CitySheet';
import { GotraField } from '../../gotras/components/GotraSheet';
import { useOwnProfile } from '../../members/api';
import { PersonFields } from '../../members/components/IdentityFields';
import { AlbumField } from '../../photos/components/AlbumField';
import { useSaveMatrimonyProfile } from '../api';
import { formatHeight, listHeightsCm } from '../heights';
import { createMatrimonyValues, MATRIMONY_LIMITS, matrimonySchema } from '../schema';
import { CareerFields } from './CareerFields';

export function MatrimonyForm({ profile }) {
  const { t } = useTranslation();
  const form = useEditorForm({
    draftName: `matrimony:${profile?.id}`,
    record: profile,
    schema: matrimonySchema,
    defaultValues: createMatrimonyValues(profile, useOwnProfile().data),
    onSubmit: useSaveMatrimonyProfile(profile?.id).mutateAsync,
  });
  const { control } = form;
  return (
    <ScrollContent
      footer={<SubmitButton form={form} label={profile ? undefined : t('matrimony.create')} />}
    >
      <ChoiceField
        control={control}
        name="createdFor"
        label={t('matrimony.createdFor')}
        options={translateOptions(constraints.enums.CreatedFor, 'matrimony.subjects')}
      />
      <PersonFields control={control} />
      <SelectField
        control={control}
        name="heightCm"
        label={t('matrimony.height')}
        values={listHeightsCm()}
        formatValue={formatHeight}
      />
      <ChoiceField
        control={control}
        name="maritalStatus"
        label={t('matrimony.maritalStatus')}
        options={translateOptions(constraints.enums.MaritalStatus, 'matrimony.maritalStatuses')}
      />
      <CareerFields control={control} />
      <GotraField control={control} />
      <PlaceField control={control} />
      {['familyDetails', 'preferences'].map((name) => (
        <TextField
          key={name}
          multiline
          control={control}
          name={name}
          label={t(`matrimony.${name}`)}
          lengthLimit={MATRIMONY_LIMITS[name].maxLength}
        />
      ))}
      <AlbumField form={form} maxCount={MATRIMONY_LIMITS.photoUrls.maxItems} />
      <Hint icon={ShieldCheckIcon}>{t('matrimony.privacyHint')}</Hint>
      <CheckboxField control={control} name="visible" label={t('matrimony.visible')} />
      {!profile && (
        <CheckboxField control={control} name="hasConsent" label={t('matrimony.consent')} />
      )}
    </ScrollContent>
  );
}
