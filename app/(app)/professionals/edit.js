import { useTranslation } from 'react-i18next';

import constraints from '../../../src/api/constraints.json';
import { useSession } from '../../../src/api/SessionProvider';
import { ChoiceField, MultipleChoiceField } from '../../../src/components/form/ChoiceField';
import { SubmitButton } from '../../../src/components/form/SubmitButton';
import { NameField, TextField } from '../../../src/components/form/TextField';
import { useEditorForm } from '../../../src/components/form/useEditorForm';
import { Button } from '../../../src/components/ui/Button';
import { translateOptions } from '../../../src/components/ui/Chip';
import { QueryScreen } from '../../../src/components/ui/QueryScreen';
import { ScrollContent } from '../../../src/components/ui/Screen';
import { useConfirmedMutation } from '../../../src/components/ui/useConfirmedMutation';
import { PlaceField } from '../../../src/features/gazetteer/components/CitySheet';
import { useOwnProfile } from '../../../src/features/members/api';
import {
  useDeleteProfessionalProfile,
  useProfessional,
  useSaveProfessionalProfile,
} from '../../../src/features/professionals/api';
import {
  createProfessionalValues,
  PROFESSIONAL_LIMITS,
  professionalSchema,
} from '../../../src/features/professionals/schema';
import { navigateBack } from '../../../src/lib/navigation';

function ProfessionalForm({ professional }) {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmedMutation(
    useDeleteProfessionalProfile(),
    'professionals.deletion',
    navigateBack,
  );
  const form = useEditorForm({
    draftName: 'professional',
    record: professional,
    schema: professionalSchema,
    defaultValues: createProfessionalValues(professional, useOwnProfile().data),
    onSubmit: useSaveProfessionalProfile().mutateAsync,
  });
  const { control } = form;
  return (
    <ScrollContent
      footer={<SubmitButton form={form} label={professional ? undefined : t('forms.publish')} />}
    >
      <ChoiceField
        control={control}
        name="category"
        label={t('professionals.category')}
        options={translateOptions(
          constraints.enums.ProfessionalCategory,
          'professionals.categories',
        )}
      />
      <TextField
        control={control}
        name="title"
        label={t('professionals.jobTitle')}
        placeholder={t('professionals.titleExample')}
      />
      <NameField control={control} name="organisation" label={t('professionals.organisation')} />
      <PlaceField control={control} hint={t('professionals.cityHint')} />
      <TextField
        multiline
        control={control}
        name="description"
        label={t('common.description')}
        lengthLimit={PROFESSIONAL_LIMITS.description.maxLength}
      />
      <MultipleChoiceField
        control={control}
        name="offers"
        label={t('professionals.offerQuestion')}
        options={translateOptions(constraints.enums.Offer, 'professionals.offers')}
      />
      {professional && (
        <Button
          requiresNetwork
          tone="error"
          className="mt-4"
          label={t('common.delete')}
          onPress={confirmDeletion}
        />
      )}
    </ScrollContent>
  );
}

export default function EditProfessionalScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen
      overline={t('professionals.title')}
      title={t('professionals.own')}
      query={useProfessional(useSession().accountId)}
    >
      {(professional) => <ProfessionalForm professional={professional} />}
    </QueryScreen>
  );
}
