import { router, useLocalSearchParams } from 'expo-router';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import PencilIcon from 'lucide-react-native/icons/pencil';
import UserXIcon from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../../src/components/ui/Button';
import { ListRow, RowGroup } from '../../../../../src/components/ui/ListRow';
import { Notice } from '../../../../../src/components/ui/Notice';
import { QueryScreen } from '../../../../../src/components/ui/QueryScreen';
import { ScrollContent } from '../../../../../src/components/ui/Screen';
import { useConfirmedMutation } from '../../../../../src/components/ui/useConfirmedMutation';
import {
  useMemberProfile,
  useRemoveMember,
  useUpdateMember,
} from '../../../../../src/features/moderation/api';
import { ApplicantActions } from '../../../../../src/features/moderation/components/ApplicantActions';
import { ProfileOverview } from '../../../../../src/features/moderation/components/ProfileOverview';
import { SuspendButton } from '../../../../../src/features/moderation/components/SuspendButton';
import { navigateBack } from '../../../../../src/lib/navigation';

function StatusActions({ profile }) {
  const { t } = useTranslation();
  const updateMember = useUpdateMember(profile.id);
  if (profile.status === 'pending')
    return <ApplicantActions applicant={profile} onDecided={navigateBack} />;
  if (profile.status === 'active')
    return <SuspendButton memberId={profile.id} name={profile.name} />;
  return (
    <Button
      requiresNetwork
      label={t(profile.status === 'suspended' ? 'admin.reinstate' : 'admin.approve')}
      isLoading={updateMember.isPending}
      onPress={() => updateMember.mutate({ status: 'active' })}
    />
  );
}

function ManagedMemberContent({ profile }) {
  const { t } = useTranslation();
  const confirmRemoval = useConfirmedMutation(
    useRemoveMember(profile.id),
    'admin.removal',
    navigateBack,
  );

  return (
    <ScrollContent footer={<StatusActions profile={profile} />}>
      <ProfileOverview profile={profile} subtitle={t(`statuses.${profile.status}`)}>
        {profile.statusReason && <Notice tone="error" message={profile.statusReason} />}
      </ProfileOverview>
      <RowGroup>
        <ListRow
          requiresNetwork
          icon={PencilIcon}
          title={t('admin.correct')}
          onPress={() => router.push(`/admin/members/${profile.id}/edit`)}
        />
        <ListRow
          requiresNetwork
          icon={KeyRoundIcon}
          title={t('roles.title')}
          onPress={() => router.push(`/admin/roles/${profile.id}`)}
        />
        <ListRow
          requiresNetwork
          icon={UserXIcon}
          iconTone="error"
          titleColor="error"
          title={t('admin.remove')}
          trailing={null}
          onPress={() => confirmRemoval({ name: profile.name })}
        />
      </RowGroup>
    </ScrollContent>
  );
}

export default function ManagedMemberScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen
      overline={t('admin.title')}
      title={t('admin.member')}
      query={useMemberProfile(useLocalSearchParams().memberId)}
    >
      {(profile) => <ManagedMemberContent profile={profile} />}
    </QueryScreen>
  );
}
