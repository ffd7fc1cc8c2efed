import { useApiMutation } from '../../api/hooks';
import { useSession } from '../../api/SessionProvider';
import { i18n } from '../../i18n';

export function useSendCode() {
  return useApiMutation(
    (api, phone) => api.post('/auth/otp', { body: { phone, language: i18n.language } }),
    { showsErrorToast: false },
  );
}

export function useSignIn() {
  const { startSession } = useSession();
  return useApiMutation(
    /** @param {import('../../api/schema').components['schemas']['CodeVerification']} body */
    (api, body) => api.post('/auth/verify', { body }),
    { showsErrorToast: false, onSuccess: startSession },
  );
}
