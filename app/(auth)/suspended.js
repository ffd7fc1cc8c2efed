import ShieldAlertIcon from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../src/api/SessionProvider';
import { Button } from '../../src/components/ui/Button';
import { ScrollScreen } from '../../src/components/ui/Screen';
import { BrandHeader } from '../../src/components/ui/ScreenHeader';
import { StatusMessage } from '../../src/components/ui/StatusMessage';
import { LanguageToggle } from '../../src/features/account/components/LanguageControls';
import { CallCommitteeButton } from '../../src/features/association/components/CallCommitteeButton';

export default function SuspendedScreen() {
  const { t } = useTranslation();
  const { endSession } = useSession();
  return (
    <ScrollScreen
      header={
        <BrandHeader>
          <LanguageToggle />
        </BrandHeader>
      }
      footer={
        <>
          <CallCommitteeButton />
          <Button tone="muted" label={t('auth.backToSignIn')} onPress={endSession} />
        </>
      }
    >
      <StatusMessage
        icon={ShieldAlertIcon}
        tone="error"
        title={t('auth.suspendedTitle')}
        message={t('auth.suspendedMessage')}
      />
    </ScrollScreen>
  );
}
