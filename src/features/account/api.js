import { useApiMutation } from '../../api/hooks';
import { useSession } from '../../api/SessionProvider';
import { i18n } from '../../i18n';
import { showSuccessToast } from '../../lib/toasts';

export function useShareOwnData() {
  return useApiMutation((api) => api.shareFile('/me/export', 'my-aangan-data.json'));
}

export function useChangePhone(onSuccess) {
  return useApiMutation((api, body) => api.put('/me/phone', { body }), {
    invalidatedPaths: ['/me'],
    showsErrorToast: false,
    onSuccess,
  });
}

function useSessionEndingMutation(sendRequest) {
  const { endSession } = useSession();
  return useApiMutation(sendRequest, { onSuccess: () => endSession() });
}

export function useSignOutEverywhere() {
  return useSessionEndingMutation((api) => api.post('/auth/sign-out-all'));
}

export function useDeleteAccount() {
  return useSessionEndingMutation(async (api) => {
    await api.delete('/me');
    showSuccessToast(i18n.t('account.deleted'));
  });
}
