import { router, useLocalSearchParams } from 'expo-router';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import constraints from '../../src/api/constraints.json';
import { CheckboxField } from '../../src/components/form/CheckboxField';
import { ChoiceField } from '../../src/components/form/ChoiceField';
import { SubmitButton } from '../../src/components/form/SubmitButton';
import { TextField } from '../../src/components/form/TextField';
import { useEditorForm } from '../../src/components/form/useEditorForm';
import { translateOptions } from '../../src/components/ui/Chip';
import { Hint } from '../../src/components/ui/Notice';
import { ScrollScreen } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { useBlockMember, useSendReport } from '../../src/features/safety/api';
import { createChoiceSchema, createTextSchema } from '../../src/lib/fieldSchemas';
import { navigateBack } from '../../src/lib/navigation';

const REASON_LIMITS = constraints.fields.ReportCreate.reason;
const reportSchema = z.object({
  category: createChoiceSchema(constraints.enums.ReportCategory),
  reason: createTextSchema(REASON_LIMITS),
  shouldBlock: z.boolean(),
});

export default function ReportScreen() {
  const { t } = useTranslation();
  const { targetType, targetId, memberId } = useLocalSearchParams();
  const sendReport = useSendReport();
  const blockMember = useBlockMember();
  const form = useEditorForm({
    draftName: `report:${targetType}:${targetId}`,
    schema: reportSchema,
    defaultValues: { category: null, reason: '', shouldBlock: false },
    successMessage: t('safety.reportSent'),
    async onSubmit({ shouldBlock, ...values }) {
      await sendReport.mutateAsync({ targetType, targetId, ...values });
      if (shouldBlock) await blockMember.mutateAsync(memberId);
    },
    // The screens below show the member who is now blocked.
    onSaved: () => (form.getValues('shouldBlock') ? router.dismissAll() : navigateBack()),
  });
  const { control } = form;
  return (
    <ScrollScreen
      header={<ScreenHeader overline={t('safety.toCommittee')} title={t('safety.report')} />}
      footer={<SubmitButton form={form} label={t('safety.sendReport')} />}
    >
      <ChoiceField
        control={control}
        name="category"
        label={t('safety.category')}
        options={translateOptions(constraints.enums.ReportCategory, 'safety.categories')}
      />
      <TextField
        multiline
        control={control}
        name="reason"
        label={t('safety.reason')}
        lengthLimit={REASON_LIMITS.maxLength}
      />
      {memberId && (
        <CheckboxField control={control} name="shouldBlock" label={t('safety.alsoBlock')} />
      )}
      <Hint icon={ShieldCheckIcon}>{t('safety.reportHint')}</Hint>
    </ScrollScreen>
  );
}
