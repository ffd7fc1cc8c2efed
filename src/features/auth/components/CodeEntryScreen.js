import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { translateError } from '../../../api/errors';
import { FieldError } from '../../../components/form/FieldContainer';
import { Button, TextButton } from '../../../components/ui/Button';
import { ScrollScreen } from '../../../components/ui/Screen';
import { Headline, ScreenHeader } from '../../../components/ui/ScreenHeader';
import { formatPhone } from '../../../lib/phoneNumbers';
import { CallCommitteeButton } from '../../association/components/CallCommitteeButton';
import { useSendCode } from '../api';
import { CODE_LENGTH } from '../schema';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';

/** `verification` is a mutation that takes `{phone, code}` and shows no error toast. */
export function CodeEntryScreen({ phone, verification, onBack }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(Date.now);
  const sendCode = useSendCode();
  const error = sendCode.error ?? verification.error;
  // A refused code is not sent again, since each attempt counts.
  const isCodeRefused = verification.error?.status === 400;

  function handleCodeChange(nextCode) {
    if (nextCode === code || verification.isPending) return;
    setCode(nextCode);
    verification.reset();
    sendCode.reset();
    if (nextCode.length === CODE_LENGTH) verification.mutate({ phone, code: nextCode });
  }

  function handleCodeSent() {
    setSentAt(Date.now());
    setCode('');
    verification.reset();
  }

  return (
    <ScrollScreen
      header={<ScreenHeader onBack={onBack} />}
      footer={
        <Button
          requiresNetwork
          label={t('common.continue')}
          disabled={code.length < CODE_LENGTH || isCodeRefused}
          isLoading={verification.isPending}
          onPress={() => verification.mutate({ phone, code })}
        />
      }
    >
      <View className="py-4">
        <Headline
          title={t('auth.codeTitle')}
          subtitle={t('auth.codeSubtitle', { phone: formatPhone(phone) })}
        />
      </View>
      <CodeInput value={code} hasError={isCodeRefused} onChange={handleCodeChange} />
      <FieldError message={error && translateError(error)} />
      <View>
        <ResendButton
          sentAt={sentAt}
          disabled={sendCode.isPending}
          onPress={() => sendCode.mutate(phone, { onSuccess: handleCodeSent })}
        />
        <CallCommitteeButton component={TextButton} label={t('auth.noCode')} />
      </View>
    </ScrollScreen>
  );
}
