import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '../../src/components/form/SubmitButton';
import { PhoneField } from '../../src/components/form/TextField';
import { Hint } from '../../src/components/ui/Notice';
import { ScrollScreen } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { useChangePhone } from '../../src/features/account/api';
import { CodeEntryScreen } from '../../src/features/auth/components/CodeEntryScreen';
import { usePhoneForm } from '../../src/features/auth/usePhoneForm';
import { useOwnProfile } from '../../src/features/members/api';
import { navigateBack, useHardwareBack } from '../../src/lib/navigation';
import { formatPhone } from '../../src/lib/phoneNumbers';
import { showSuccessToast } from '../../src/lib/toasts';

export default function ChangePhoneScreen() {
  const { t } = useTranslation();
  const currentPhone = useOwnProfile().data?.phone ?? '';
  const [newPhone, setNewPhone] = useState(null);
  const { form, errorNotice } = usePhoneForm(setNewPhone);
  const changePhone = useChangePhone(() => {
    showSuccessToast(t('account.phoneChanged'));
    navigateBack();
  });
  const showPhoneForm = () => setNewPhone(null);
  useHardwareBack(Boolean(newPhone), showPhoneForm);

  if (newPhone)
    return <CodeEntryScreen phone={newPhone} verification={changePhone} onBack={showPhoneForm} />;
  return (
    <ScrollScreen
      header={<ScreenHeader overline={t('account.overline')} title={t('account.changePhone')} />}
      footer={<SubmitButton form={form} label={t('auth.sendCode')} />}
    >
      <Hint>{t('account.changePhoneHint', { phone: formatPhone(currentPhone) })}</Hint>
      <PhoneField
        control={form.control}
        name="phone"
        label={t('account.newPhone')}
        hint={t('auth.smsHint')}
      />
      {errorNotice}
    </ScrollScreen>
  );
}
