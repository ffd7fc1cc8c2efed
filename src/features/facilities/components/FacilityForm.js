import { router } from 'expo-router';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import constraints from '../../../api/constraints.json';
import { ChoiceField, MultipleChoiceField } from '../../../components/form/ChoiceField';
import { PickerField } from '../../../components/form/PickerField';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { NameField, PhoneField, TextField } from '../../../components/form/TextField';
import { TextPromptButton } from '../../../components/form/TextPromptButton';
import { useEditorForm } from '../../../components/form/useEditorForm';
import { Button, ButtonRow } from '../../../components/ui/Button';
import { Section } from '../../../components/ui/Card';
import { translateOptions } from '../../../components/ui/Chip';
import { Notice } from '../../../components/ui/Notice';
import { ScrollContent } from '../../../components/ui/Screen';
import { PlaceField } from '../../gazetteer/components/CitySheet';
import { AlbumField } from '../../photos/components/AlbumField';
import { useSaveFacility } from '../api';
import { COMMON_AMENITIES, describeAmenity } from '../labels';
import { createFacilityValues, FACILITY_LIMITS, facilitySchema } from '../schema';
import { CommitteeField } from './CommitteeField';
import { formatPosition, PositionSheet } from './PositionSheet';

function AmenityField({ control }) {
  const { t } = useTranslation();
  const {
    field: { value: amenities, onChange },
  } = useController({ control, name: 'amenities' });
  return (
    <MultipleChoiceField
      control={control}
      name="amenities"
      label={t('facilities.amenities')}
      options={[...new Set([...COMMON_AMENITIES, ...amenities])].map(describeAmenity)}
    >
      <TextPromptButton
        tone="surface"
        icon={PlusIcon}
        className="min-h-touch"
        label={t('facilities.otherAmenity')}
        prompt={{
          title: t('facilities.amenities'),
          label: t('facilities.amenityName'),
          limits: FACILITY_LIMITS.amenities,
          submitLabel: t('common.done'),
          onSubmit: (text) => onChange([...new Set([...amenities, text])]),
        }}
      />
    </MultipleChoiceField>
  );
}

/** Shown while the server has a newer version than the one that the form started from. */
function ConflictResolution({ form, facility }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        tone="error"
        icon={CircleAlertIcon}
        message={t('facilities.conflict', {
          name: facility.updatedByName ?? t('common.formerMember'),
        })}
      />
      <ButtonRow>
        <Button
          tone="muted"
          label={t('facilities.loadTheirs')}
          onPress={() => form.reset(createFacilityValues(facility))}
        />
        <Button
          tone="muted"
          label={t('facilities.keepMine')}
          onPress={() => form.setValue('updatedAt', facility.updatedAt)}
        />
      </ButtonRow>
    </>
  );
}

export function FacilityForm({ facility, children }) {
  const { t } = useTranslation();
  const saveFacility = useSaveFacility(facility?.id);
  const form = useEditorForm({
    draftName: `facility:${facility?.id}`,
    schema: facilitySchema,
    record: facility,
    detectsConflicts: true,
    defaultValues: createFacilityValues(facility),
    onSubmit: saveFacility.mutateAsync,
    // A new facility opens, because the list is in name order and may not show it.
    onSaved: facility ? undefined : () => router.replace(`/facilities/${saveFacility.data.id}`),
  });
  const { control } = form;
  const loadedVersion = useWatch({ control, name: 'updatedAt' });
  const hasConflict = facility && facility.updatedAt !== loadedVersion && !saveFacility.isSuccess;

  return (
    <ScrollContent
      footer={
        hasConflict ? (
          <ConflictResolution form={form} facility={facility} />
        ) : (
          <SubmitButton form={form} label={facility ? undefined : t('facilities.add')} />
        )
      }
    >
      <AlbumField form={form} maxCount={FACILITY_LIMITS.photoUrls.maxItems} />
      <Section title={t('common.details')}>
        <NameField control={control} name="name" label={t('common.name')} />
        <ChoiceField
          control={control}
          name="type"
          options={translateOptions(constraints.enums.FacilityType, 'facilities.types')}
        />
        <PhoneField
          control={control}
          name="contactPhone"
          label={t('facilities.contactPhone')}
          hint={t('facilities.phoneHint')}
        />
        <TextField
          multiline
          control={control}
          name="description"
          label={t('common.description')}
          lengthLimit={FACILITY_LIMITS.description.maxLength}
        />
        <AmenityField control={control} />
      </Section>
      <Section title={t('facilities.location')}>
        <TextField control={control} name="address" label={t('facilities.address')} />
        <PlaceField control={control} />
        <PickerField
          control={control}
          name="position"
          label={t('facilities.position')}
          icon={MapPinIcon}
          formatValue={formatPosition}
          renderPicker={(pickerProps) => <PositionSheet {...pickerProps} />}
        />
      </Section>
      <CommitteeField control={control} />
      {children}
    </ScrollContent>
  );
}
