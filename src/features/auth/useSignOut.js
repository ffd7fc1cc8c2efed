import { useTranslation } from 'react-i18next';

import { useSession } from '../../api/SessionProvider';
import { useConfirmation } from '../../components/ui/ConfirmationProvider';

export function useSignOut() {
  const { t } = useTranslation();
  const { api, endSession } = useSession();
  const requestConfirmation = useConfirmation();

  return async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('auth.signOutTitle'),
      message: t('auth.signOutMessage'),
      confirmLabel: t('auth.signOutConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Signing out must work offline. A token that was not revoked is erased here and times out.
    api.post('/auth/sign-out').catch(() => {});
    await endSession();
  };
}
