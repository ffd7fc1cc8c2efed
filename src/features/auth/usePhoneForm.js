import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';

import { translateError } from '../../api/errors';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { Notice } from '../../components/ui/Notice';
import { i18n } from '../../i18n';
import { useSendCode } from './api';
import { phoneFormSchema, RESEND_DELAY_MS } from './schema';

/** A form with a `phone` field whose submission sends a one-time code. */
export function usePhoneForm(onCodeSent) {
  const sendCode = useSendCode();
  const [lastDelivery, setLastDelivery] = useState(null);
  const form = useValidatedForm({
    schema: phoneFormSchema,
    defaultValues: { phone: '' },
    async onSubmit({ phone }) {
      // The server would refuse another code so soon, and the sent one is still valid.
      const hasRecentCode =
        lastDelivery?.phone === phone && Date.now() - lastDelivery.sentAt < RESEND_DELAY_MS;
      if (!hasRecentCode) {
        await sendCode.mutateAsync(phone);
        setLastDelivery({ phone, sentAt: Date.now() });
      }
      onCodeSent(phone);
    },
  });
  // After the limit on new codes, an earlier one may still arrive.
  const action = sendCode.error?.code === 'rate_limited' && {
    label: i18n.t('auth.haveCode'),
    onPress: () => onCodeSent(sendCode.variables),
  };
  const errorNotice = sendCode.error && (
    <Notice
      tone="error"
      icon={CircleAlertIcon}
      message={translateError(sendCode.error)}
      action={action}
    />
  );
  return { form, errorNotice };
}
