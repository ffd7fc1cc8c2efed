import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { QueryFallback } from '../../../components/ui/QueryBoundary';
import { ScrollScreen } from '../../../components/ui/Screen';
import { BrandHeader } from '../../../components/ui/ScreenHeader';
import { ListSkeleton } from '../../../components/ui/Skeleton';
import { useSignOut } from '../../auth/useSignOut';
import { useOwnProfile } from '../../members/api';

export function ProfileLoadingScreen() {
  const { t } = useTranslation();
  const profile = useOwnProfile();
  const confirmSignOut = useSignOut();
  return (
    <ScrollScreen
      header={<BrandHeader />}
      footer={
        !profile.isFetching && (
          <Button tone="muted" label={t('auth.signOut')} onPress={confirmSignOut} />
        )
      }
    >
      <QueryFallback query={profile} skeleton={<ListSkeleton />} />
    </ScrollScreen>
  );
}
