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
 * Its unedited fields follow `record`, which may start as an outdated cached copy. A form that
 * `detectsConflicts` itself stops following at the first edit.
 */
export function useEditorForm({
  record,
  detectsConflicts,
  draftName,
  successMessage,
  onSaved = navigateBack,
  ...formOptions
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const form = useValidatedForm(formOptions);
  const { dirtyFields, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  useFormDraft(form, draftName);

  const initialRecordRef = useRef(record);
  const followRecord = useEffectEvent(() => {
    if (isSubmitting || isSubmitSuccessful || (isDirty && detectsConflicts)) return;
    const editedValues = Object.fromEntries(
      Object.keys(dirtyFields).map((name) => [name, form.getValues(name)]),
    );
    form.reset(formOptions.defaultValues);
    form.reset({ ...formOptions.defaultValues, ...editedValues }, { keepDefaultValues: true });
  });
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
