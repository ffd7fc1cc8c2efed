import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../adapters/AdaptersContext';
import { useSession } from '../../api/SessionProvider';
import { useConfirmation } from '../../components/ui/ConfirmationProvider';
import { queueTokenRevocation } from './tokenRevocation';

export function useSignOut() {
  const { t } = useTranslation();
  const { token, endSession } = useSession();
  const adapters = useAdapters();
  const requestConfirmation = useConfirmation();

  return async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('auth.signOutTitle'),
      message: t('auth.signOutMessage'),
      confirmLabel: t('auth.signOutConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await queueTokenRevocation(adapters, token);
    await endSession();
  };
}
