import { useTranslation } from 'react-i18next';

import constraints from '../../../api/constraints.json';
import { TextPromptButton } from '../../../components/form/TextPromptButton';
import { useUpdateMember } from '../api';

export function SuspendButton({ memberId, name }) {
  const { t } = useTranslation();
  const updateMember = useUpdateMember(memberId);
  return (
    <TextPromptButton
      tone="error"
      label={t('admin.suspend')}
      prompt={{
        title: t('admin.suspendTitle', { name }),
        label: t('admin.reason'),
        hint: t('admin.suspendHint'),
        limits: constraints.fields.AdminMemberUpdate.reason,
        submitLabel: t('admin.suspendConfirm'),
        submitTone: 'error',
        onSubmit: (reason) => updateMember.mutateAsync({ status: 'suspended', reason }),
      }}
    />
  );
}
