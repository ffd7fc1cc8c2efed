import { useTranslation } from 'react-i18next';

import constraints from '../../../api/constraints.json';
import { TextPromptButton } from '../../../components/form/TextPromptButton';
import { Button, ButtonRow } from '../../../components/ui/Button';
import { showSuccessToast } from '../../../lib/toasts';
import { useUpdateMember } from '../api';

export function ApplicantActions({ applicant, onDecided }) {
  const { t } = useTranslation();
  const updateMember = useUpdateMember(applicant.id);

  function createDecisionOptions(messageKey) {
    return {
      onSuccess() {
        showSuccessToast(t(messageKey, { name: applicant.name }));
        onDecided();
      },
    };
  }

  return (
    <ButtonRow>
      <TextPromptButton
        tone="muted"
        label={t('admin.reject')}
        prompt={{
          title: t('admin.rejectTitle', { name: applicant.name }),
          label: t('admin.reason'),
          hint: t('admin.rejectHint'),
          limits: { ...constraints.fields.AdminMemberUpdate.reason, minLength: 1 },
          submitLabel: t('admin.rejectConfirm'),
          submitTone: 'error',
          onSubmit: (reason) =>
            updateMember.mutateAsync(
              { status: 'rejected', reason },
              createDecisionOptions('admin.rejected'),
            ),
        }}
      />
      <Button
        requiresNetwork
        label={t('admin.approve')}
        isLoading={updateMember.isPending}
        onPress={() =>
          updateMember.mutate({ status: 'active' }, createDecisionOptions('admin.approved'))
        }
      />
    </ButtonRow>
  );
}
