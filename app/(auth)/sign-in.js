import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubmitButton } from '../../src/components/form/SubmitButton';
import { PhoneField } from '../../src/components/form/TextField';
import { Logo } from '../../src/components/ui/Logo';
import { ScrollScreen } from '../../src/components/ui/Screen';
import { Headline } from '../../src/components/ui/ScreenHeader';
import { LanguageCards } from '../../src/features/account/components/LanguageControls';
import { DocumentLinks } from '../../src/features/association/components/DocumentLinks';
import { usePhoneForm } from '../../src/features/auth/usePhoneForm';

export default function SignInScreen() {
  const { t } = useTranslation();
  const { form, errorNotice } = usePhoneForm((phone) =>
    router.push({ pathname: '/code', params: { phone } }),
  );
  return (
    <ScrollScreen footer={<SubmitButton form={form} label={t('auth.sendCode')} />}>
      <View className="px-1 pb-1 pt-8">
        <Logo size={72} />
      </View>
      <Headline title={t('auth.welcome')} subtitle={t('auth.tagline')} />
      <View className="py-3">
        <LanguageCards />
      </View>
      <PhoneField
        control={form.control}
        name="phone"
        label={t('auth.mobileNumber')}
        hint={t('auth.smsHint')}
        autoComplete="tel"
        onSubmitEditing={form.submitForm}
      />
      {errorNotice}
      <View className="grow justify-end">
        <DocumentLinks />
      </View>
    </ScrollScreen>
  );
}
