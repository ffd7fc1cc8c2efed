import EyeIcon from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import constraints from '../../../src/api/constraints.json';
import { ChoiceField } from '../../../src/components/form/ChoiceField';
import { SubmitButton } from '../../../src/components/form/SubmitButton';
import { NameField } from '../../../src/components/form/TextField';
import { useEditorForm } from '../../../src/components/form/useEditorForm';
import { Hint } from '../../../src/components/ui/Notice';
import { ScrollScreen } from '../../../src/components/ui/Screen';
import { ScreenHeader } from '../../../src/components/ui/ScreenHeader';
import { useAddRelative } from '../../../src/features/families/api';
import { listRelationOptions } from '../../../src/features/families/components/FamilySection';
import { createChoiceSchema, createNameSchema } from '../../../src/lib/fieldSchemas';

const relativeSchema = z.object({
  name: createNameSchema(constraints.fields.RelativeCreate.name),
  relation: createChoiceSchema(constraints.enums.Relation),
});

export default function AddRelativeScreen() {
  const { t } = useTranslation();
  const form = useEditorForm({
    draftName: 'relative',
    schema: relativeSchema,
    defaultValues: { name: '', relation: null },
    onSubmit: useAddRelative().mutateAsync,
  });
  return (
    <ScrollScreen
      header={<ScreenHeader overline={t('families.own')} title={t('families.addRelative')} />}
      footer={<SubmitButton form={form} label={t('families.addRelative')} />}
    >
      <NameField control={form.control} name="name" label={t('common.name')} />
      <ChoiceField
        control={form.control}
        name="relation"
        label={t('families.relation')}
        options={listRelationOptions()}
      />
      <Hint icon={EyeIcon}>{t('families.relativeHint')}</Hint>
    </ScrollScreen>
  );
}
