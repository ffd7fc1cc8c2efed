import { useState } from 'react';

import { translateError } from '../../api/errors';
import { useValidatedForm } from '../../components/form/useValidatedForm';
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
  return { form, errorMessage: sendCode.error && translateError(sendCode.error) };
}
