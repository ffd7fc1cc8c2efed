import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';

export function SubmitButton({ form, label, ...buttonProps }) {
  const { t } = useTranslation();
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <Button
      requiresNetwork
      label={label ?? t('forms.save')}
      isLoading={isSubmitting}
      onPress={form.submitForm}
      {...buttonProps}
    />
  );
}
