import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '../../lib/navigation';
import { showSuccessToast } from '../../lib/toasts';
import { useConfirmation } from '../ui/ConfirmationProvider';
import { useFormDraft } from './useFormDraft';
import { useValidatedForm } from './useValidatedForm';

/**
 * The form of an editor screen: it keeps a draft, confirms discarding and leaves after a save.
 * Until it is edited, it follows changes of `record`, which may start as an outdated cached copy.
 */
export function useEditorForm({
  record,
  draftName,
  successMessage,
  onSaved = navigateBack,
  ...formOptions
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const form = useValidatedForm(formOptions);
  const { isDirty, isSubmitSuccessful } = form.formState;
  useFormDraft(form, draftName);

  const initialRecordRef = useRef(record);
  const followRecord = useEffectEvent(() => isDirty || form.reset(formOptions.defaultValues));
  useEffect(() => {
    if (record !== initialRecordRef.current) followRecord();
  }, [record]);

  usePreventRemove(isDirty && !isSubmitSuccessful, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('forms.discardTitle'),
      message: t('forms.discardMessage'),
      confirmLabel: t('forms.discard'),
      cancelLabel: t('forms.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  const handleSaved = useEffectEvent(() => {
    showSuccessToast(successMessage ?? t('forms.saved'));
    onSaved();
  });
  // Runs after the render that disables the discard confirmation.
  useEffect(() => {
    if (isSubmitSuccessful) handleSaved();
  }, [isSubmitSuccessful]);

  return form;
}
