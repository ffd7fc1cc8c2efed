import { router } from 'expo-router';
import HouseIcon from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../../src/components/ui/QueryScreen';
import { ScrollContent } from '../../../src/components/ui/Screen';
import { StatusMessage } from '../../../src/components/ui/StatusMessage';
import { useOwnFamily } from '../../../src/features/families/api';
import { FamilyInvitationCard } from '../../../src/features/families/components/FamilyInvitationCard';
import { OwnFamilyDetails } from '../../../src/features/families/components/OwnFamilyDetails';

export default function OwnFamilyScreen() {
  const { t } = useTranslation();
  const createAction = {
    requiresNetwork: true,
    label: t('families.create'),
    onPress: () => router.push('/family/edit'),
  };
  return (
    <QueryScreen overline={t('account.overline')} title={t('families.own')} query={useOwnFamily()}>
      {({ family, invitations }) => (
        <ScrollContent>
          {invitations.map((invitation) => (
            <FamilyInvitationCard key={invitation.id} invitation={invitation} />
          ))}
          {family ? (
            <OwnFamilyDetails family={family} />
          ) : (
            <StatusMessage
              icon={HouseIcon}
              title={t('families.emptyTitle')}
              message={t('families.emptyMessage')}
              action={createAction}
            />
          )}
        </ScrollContent>
      )}
    </QueryScreen>
  );
}
