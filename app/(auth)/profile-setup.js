import { useIsFocused } from 'expo-router';
import BadgeCheckIcon from 'lucide-react-native/icons/badge-check';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CheckboxField } from '../../src/components/form/CheckboxField';
import { SubmitButton } from '../../src/components/form/SubmitButton';
import { useFormDraft } from '../../src/components/form/useFormDraft';
import { useValidatedForm } from '../../src/components/form/useValidatedForm';
import { Button } from '../../src/components/ui/Button';
import { Notice } from '../../src/components/ui/Notice';
import { ScrollScreen } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { DocumentLinks } from '../../src/features/association/components/DocumentLinks';
import { useSignOut } from '../../src/features/auth/useSignOut';
import { usePrefill } from '../../src/features/memberImports/usePrefill';
import { useCreateProfile } from '../../src/features/members/api';
import { IdentityFields } from '../../src/features/members/components/IdentityFields';
import { PrivacyChoices } from '../../src/features/members/components/PrivacyChoices';
import {
  mergePreferences,
  PROFILE_FIELD_NAMES,
  SETUP_DEFAULT_VALUES,
  setupSchema,
} from '../../src/features/members/schema';
import { PhotoField } from '../../src/features/photos/components/PhotoField';
import { useHardwareBack } from '../../src/lib/navigation';

export default function ProfileSetupScreen() {
  const { t } = useTranslation();
  const [stepNumber, setStepNumber] = useState(1);
  const confirmSignOut = useSignOut();
  const createProfile = useCreateProfile();
  const form = useValidatedForm({
    schema: setupSchema,
    defaultValues: SETUP_DEFAULT_VALUES,
    onSubmit: (body) =>
      createProfile.mutateAsync(body, {
        onError: (error) => error.body.fieldErrors && setStepNumber(1),
      }),
  });
  const { control } = form;
  const preferences = useWatch({ control, name: 'preferences' });
  const { isPrefilled, requestPrefill } = usePrefill(form);
  const showFirstStep = () => setStepNumber(1);
  useFormDraft(form, 'profileSetup');
  useHardwareBack(useIsFocused() && stepNumber === 2, showFirstStep);

  // Submitting makes react-hook-form revalidate on each change, which `trigger` would not.
  const submitFirstStep = form.handleSubmit(
    () => setStepNumber(2),
    (errors) => {
      if (!PROFILE_FIELD_NAMES.some((name) => errors[name])) setStepNumber(2);
    },
  );

  async function handleContinue() {
    await submitFirstStep();
    form.clearErrors('hasAcceptedTerms');
  }

  function updatePreferences(update) {
    form.setValue('preferences', mergePreferences(form.getValues('preferences'), update));
  }

  const overline = t('setup.step', { stepNumber });
  if (stepNumber === 1) {
    return (
      <ScrollScreen
        key={stepNumber}
        header={
          <ScreenHeader
            overline={overline}
            title={t('setup.identityTitle')}
            onBack={confirmSignOut}
          />
        }
        footer={<Button label={t('common.continue')} onPress={handleContinue} />}
      >
        <PhotoField control={control} />
        {isPrefilled && (
          <Notice tone="success" icon={BadgeCheckIcon} message={t('memberList.prefilled')} />
        )}
        <IdentityFields control={control} onNameEntered={requestPrefill} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      key={stepNumber}
      header={
        <ScreenHeader overline={overline} title={t('setup.privacyTitle')} onBack={showFirstStep} />
      }
      footer={
        <>
          <CheckboxField control={control} name="hasAcceptedTerms" label={t('setup.acceptTerms')} />
          <SubmitButton form={form} label={t('setup.submit')} />
        </>
      }
    >
      <PrivacyChoices preferences={preferences} onChange={updatePreferences} />
      <DocumentLinks />
    </ScrollScreen>
  );
}
