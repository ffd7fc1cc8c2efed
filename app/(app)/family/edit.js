import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import constraints from '../../../src/api/constraints.json';
import { SubmitButton } from '../../../src/components/form/SubmitButton';
import { NameField } from '../../../src/components/form/TextField';
import { useEditorForm } from '../../../src/components/form/useEditorForm';
import { QueryScreen } from '../../../src/components/ui/QueryScreen';
import { ScrollContent } from '../../../src/components/ui/Screen';
import { useOwnFamily, useSaveFamily } from '../../../src/features/families/api';
import { createNameSchema, createTextSchema } from '../../../src/lib/fieldSchemas';

const limits = constraints.fields.FamilyDetails;
const familySchema = z.object({
  name: createNameSchema(limits.name),
  nativePlace: createTextSchema(limits.nativePlace),
});

function FamilyForm({ family }) {
  const { t } = useTranslation();
  const form = useEditorForm({
    draftName: 'family',
    record: family,
    schema: familySchema,
    defaultValues: { name: family?.name ?? '', nativePlace: family?.nativePlace ?? '' },
    onSubmit: useSaveFamily().mutateAsync,
  });
  return (
    <ScrollContent
      footer={<SubmitButton form={form} label={family ? undefined : t('families.create')} />}
    >
      <NameField control={form.control} name="name" label={t('families.name')} />
      <NameField control={form.control} name="nativePlace" label={t('families.nativePlace')} />
    </ScrollContent>
  );
}

export default function EditFamilyScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen overline={t('families.own')} title={t('common.details')} query={useOwnFamily()}>
      {({ family }) => <FamilyForm family={family} />}
    </QueryScreen>
  );
}
