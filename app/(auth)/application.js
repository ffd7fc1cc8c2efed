import { router } from 'expo-router';
import CheckIcon from 'lucide-react-native/icons/check';
import ClockIcon from 'lucide-react-native/icons/clock';
import FilePenIcon from 'lucide-react-native/icons/file-pen';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../src/components/ui/AppText';
import { Button, ButtonRow } from '../../src/components/ui/Button';
import { Card, Section } from '../../src/components/ui/Card';
import { ListRow, RowGroup } from '../../src/components/ui/ListRow';
import { ScrollScreen } from '../../src/components/ui/Screen';
import { BrandHeader } from '../../src/components/ui/ScreenHeader';
import { StatusMessage } from '../../src/components/ui/StatusMessage';
import { DeleteAccountRow } from '../../src/features/account/components/DeleteAccountRow';
import { LanguageToggle } from '../../src/features/account/components/LanguageControls';
import { CallCommitteeButton } from '../../src/features/association/components/CallCommitteeButton';
import { useSignOut } from '../../src/features/auth/useSignOut';
import { useOwnProfile } from '../../src/features/members/api';
import { formatDayAndTime } from '../../src/lib/dates';
import { formatPhone } from '../../src/lib/phoneNumbers';

function PendingStatus({ profile }) {
  const { t } = useTranslation();
  return (
    <>
      <StatusMessage
        isCompact
        icon={HourglassIcon}
        title={t('application.pendingTitle')}
        message={t('application.pendingMessage')}
      />
      <RowGroup>
        <ListRow
          icon={CheckIcon}
          iconTone="accent"
          title={t('application.phoneVerified')}
          subtitle={formatPhone(profile.phone)}
        />
        <ListRow
          icon={CheckIcon}
          iconTone="accent"
          title={t('application.profileSent')}
          subtitle={formatDayAndTime(profile.submittedAt)}
        />
        <ListRow
          icon={ClockIcon}
          title={t('application.approval')}
          subtitle={t('application.waiting')}
        />
      </RowGroup>
    </>
  );
}

function RejectedStatus({ profile }) {
  const { t } = useTranslation();
  return (
    <>
      <StatusMessage
        isCompact
        icon={FilePenIcon}
        tone="error"
        title={t('application.rejectedTitle')}
        message={t('application.rejectedMessage')}
      />
      {profile.statusReason && (
        <Section title={t('application.reason')}>
          <Card>
            <AppText>{profile.statusReason}</AppText>
          </Card>
        </Section>
      )}
    </>
  );
}

export default function ApplicationScreen() {
  const { t } = useTranslation();
  const { data: profile } = useOwnProfile({ isPolling: true });
  const confirmSignOut = useSignOut();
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
          <ButtonRow>
            <Button
              tone="muted"
              label={t('application.edit')}
              onPress={() => router.push('/edit-profile')}
            />
            <Button tone="muted" label={t('auth.signOut')} onPress={confirmSignOut} />
          </ButtonRow>
        </>
      }
    >
      <View className="grow justify-center gap-3">
        {profile?.status === 'pending' && <PendingStatus profile={profile} />}
        {profile?.status === 'rejected' && <RejectedStatus profile={profile} />}
        <RowGroup>
          <DeleteAccountRow />
        </RowGroup>
      </View>
    </ScrollScreen>
  );
}
