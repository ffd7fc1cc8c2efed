import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { Hint } from '../../src/components/ui/Notice';
import { Screen, ScrollContent } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { DetailSkeleton } from '../../src/components/ui/Skeleton';
import { StatusMessage } from '../../src/components/ui/StatusMessage';
import { useOwnProfile } from '../../src/features/members/api';
import { NearbyResults } from '../../src/features/nearby/components/NearbyResults';
import { SameCityList } from '../../src/features/nearby/components/SameCityList';
import { useNearbyPosition } from '../../src/features/nearby/useNearbyPosition';

function PermissionExplanation({ onAccept, onDecline }) {
  const { t } = useTranslation();
  return (
    <ScrollContent
      footer={
        <>
          <Button label={t('nearby.useLocation')} onPress={onAccept} />
          <Button tone="muted" label={t('nearby.useCity')} onPress={onDecline} />
        </>
      }
    >
      <StatusMessage
        icon={MapPinIcon}
        title={t('nearby.permissionTitle')}
        message={t('nearby.permissionMessage')}
      />
    </ScrollContent>
  );
}

export default function NearbyScreen() {
  const { t } = useTranslation();
  const { data: profile } = useOwnProfile();
  const { position, failure, needsPermission, requestPosition, declinePermission } =
    useNearbyPosition();
  if (position) return <NearbyResults position={position} />;
  return (
    <Screen header={<ScreenHeader overline={t('directory.members')} title={t('nearby.title')} />}>
      {needsPermission && (
        <PermissionExplanation onAccept={requestPosition} onDecline={declinePermission} />
      )}
      {failure && profile && (
        <SameCityList profile={profile} failure={failure} onRetry={requestPosition} />
      )}
      {!needsPermission && !failure && (
        <ScrollContent>
          <Hint icon={LocateFixedIcon}>{t('permissions.locating')}</Hint>
          <DetailSkeleton hasCover />
        </ScrollContent>
      )}
    </Screen>
  );
}
