import { router, useLocalSearchParams } from 'expo-router';
import HouseIcon from 'lucide-react-native/icons/house';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PhoneIcon from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../../src/api/SessionProvider';
import { Button, ButtonRow } from '../../../src/components/ui/Button';
import { Section } from '../../../src/components/ui/Card';
import { hasUsableData, QueryBoundary } from '../../../src/components/ui/QueryBoundary';
import { Screen, ScrollContent } from '../../../src/components/ui/Screen';
import { ScreenHeader } from '../../../src/components/ui/ScreenHeader';
import { useStartConversation } from '../../../src/features/chat/api';
import { useMemberFamily } from '../../../src/features/families/api';
import { FamilySection } from '../../../src/features/families/components/FamilySection';
import { useMember } from '../../../src/features/members/api';
import {
  MemberDetailRows,
  MemberHeading,
} from '../../../src/features/members/components/MemberDetails';
import { useProfessional } from '../../../src/features/professionals/api';
import { WorkSection } from '../../../src/features/professionals/components/ProfessionalCards';
import { SafetyMenu } from '../../../src/features/safety/components/SafetyMenu';
import { callPhone } from '../../../src/lib/externalApps';

function ContactButtons({ member }) {
  const { t } = useTranslation();
  const { startConversation, isStarting } = useStartConversation();
  return (
    <ButtonRow>
      {member.allowChat && (
        <Button
          icon={MessageCircleIcon}
          label={t('chat.message')}
          isLoading={isStarting}
          onPress={() => startConversation(member.id)}
        />
      )}
      {member.phone && (
        <Button
          tone="muted"
          icon={PhoneIcon}
          label={t('common.call')}
          onPress={() => callPhone(member.phone)}
        />
      )}
    </ButtonRow>
  );
}

export default function MemberDetailScreen() {
  const { t } = useTranslation();
  const { memberId } = useLocalSearchParams();
  const memberQuery = useMember(memberId);
  const { data: professional } = useProfessional(memberId);
  const { data: family } = useMemberFamily(memberId);
  const isOwnProfile = useSession().accountId === memberId;
  return (
    <Screen
      header={
        <ScreenHeader>
          {hasUsableData(memberQuery) && !isOwnProfile && <SafetyMenu member={memberQuery.data} />}
        </ScreenHeader>
      }
    >
      <QueryBoundary query={memberQuery}>
        {(member) => (
          <ScrollContent>
            <MemberHeading member={member} />
            {isOwnProfile ? (
              <ButtonRow>
                <Button
                  icon={PencilIcon}
                  label={t('profile.edit')}
                  onPress={() => router.push('/edit-profile')}
                />
                <Button
                  tone="muted"
                  icon={HouseIcon}
                  label={t('families.own')}
                  onPress={() => router.push('/family')}
                />
              </ButtonRow>
            ) : (
              <ContactButtons member={member} />
            )}
            <WorkSection professional={professional} />
            <FamilySection family={family} memberId={memberId} />
            <Section title={t(isOwnProfile ? 'privacy.preview' : 'common.details')}>
              <MemberDetailRows member={member} />
            </Section>
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
