import { router, useLocalSearchParams } from 'expo-router';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PhoneIcon from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../../src/api/SessionProvider';
import { Button, ButtonRow } from '../../../src/components/ui/Button';
import { Section } from '../../../src/components/ui/Card';
import { QueryBoundary } from '../../../src/components/ui/QueryBoundary';
import { Screen, ScrollContent } from '../../../src/components/ui/Screen';
import { ScreenHeader } from '../../../src/components/ui/ScreenHeader';
import { useMember } from '../../../src/features/members/api';
import {
  MemberDetailRows,
  MemberHeading,
} from '../../../src/features/members/components/MemberDetails';
import { callPhone } from '../../../src/lib/externalApps';

function MemberContent({ member }) {
  const { t } = useTranslation();
  const isOwnProfile = useSession().accountId === member.id;
  return (
    <ScrollContent>
      <MemberHeading member={member} />
      <ButtonRow>
        {isOwnProfile && (
          <Button
            icon={PencilIcon}
            label={t('profile.edit')}
            onPress={() => router.push('/edit-profile')}
          />
        )}
        {!isOwnProfile && member.phone && (
          <Button
            tone="muted"
            icon={PhoneIcon}
            label={t('common.call')}
            onPress={() => callPhone(member.phone)}
          />
        )}
      </ButtonRow>
      <Section title={t(isOwnProfile ? 'privacy.preview' : 'common.details')}>
        <MemberDetailRows member={member} />
      </Section>
    </ScrollContent>
  );
}

export default function MemberDetailScreen() {
  const { memberId } = useLocalSearchParams();
  const member = useMember(memberId);
  return (
    <Screen header={<ScreenHeader />}>
      <QueryBoundary query={member}>{(data) => <MemberContent member={data} />}</QueryBoundary>
    </Screen>
  );
}
