import { useTranslation } from 'react-i18next';

import constraints from '../../../api/constraints.json';
import { TextPromptSheet } from '../../../components/form/TextPromptSheet';
import { Button, ButtonRow } from '../../../components/ui/Button';
import { showSuccessToast } from '../../../lib/toasts';
import { useDisclosure } from '../../../lib/useDisclosure';
import { useUpdateMember } from '../api';

export function ApplicantActions({ applicant, onDecided }) {
  const { t } = useTranslation();
  const updateMember = useUpdateMember(applicant.id);
  const reasonSheet = useDisclosure();

  function createDecisionOptions(messageKey) {
    return {
      onSuccess() {
        showSuccessToast(t(messageKey, { name: applicant.name }));
        onDecided();
      },
    };
  }

  return (
    <>
      <ButtonRow>
        <Button requiresNetwork tone="muted" label={t('admin.reject')} onPress={reasonSheet.open} />
        <Button
          requiresNetwork
          label={t('admin.approve')}
          isLoading={updateMember.isPending}
          onPress={() =>
            updateMember.mutate({ status: 'active' }, createDecisionOptions('admin.approved'))
          }
        />
      </ButtonRow>
      {reasonSheet.isOpen && (
        <TextPromptSheet
          title={t('admin.rejectTitle', { name: applicant.name })}
          label={t('admin.reason')}
          hint={t('admin.rejectHint')}
          limits={{ ...constraints.fields.AdminMemberUpdate.reason, minLength: 1 }}
          submitLabel={t('admin.rejectConfirm')}
          submitTone="error"
          onSubmit={(reason) =>
            updateMember.mutateAsync(
              { status: 'rejected', reason },
              createDecisionOptions('admin.rejected'),
            )
          }
          onClose={reasonSheet.close}
        />
      )}
    </>
  );
}
