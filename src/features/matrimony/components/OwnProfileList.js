import { router } from 'expo-router';
import HeartHandshakeIcon from 'lucide-react-native/icons/heart-handshake';
import PencilIcon from 'lucide-react-native/icons/pencil';
import ShieldAlertIcon from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../../components/ui/Avatar';
import { Button, ButtonRow } from '../../../components/ui/Button';
import { ListRow, RowGroup, SwitchRow } from '../../../components/ui/ListRow';
import { ScrollContent } from '../../../components/ui/Screen';
import { StatusMessage } from '../../../components/ui/StatusMessage';
import { useConfirmedMutation } from '../../../components/ui/useConfirmedMutation';
import { i18n } from '../../../i18n';
import { useDeleteMatrimonyProfile, useSaveMatrimonyProfile } from '../api';
import { MAX_PROFILE_COUNT } from '../schema';
import { formatMatchTitle, openMatch } from './MatchCard';

export function getCreateProfileAction() {
  return {
    requiresNetwork: true,
    label: i18n.t('matrimony.create'),
    onPress: () => router.push('/matrimony/new'),
  };
}

export function EditMatrimonyButton({ profile }) {
  const { t } = useTranslation();
  return (
    <Button
      requiresNetwork
      tone="muted"
      icon={PencilIcon}
      label={t('common.edit')}
      onPress={() => router.push(`/matrimony/${profile.id}/edit`)}
    />
  );
}

function OwnProfileCard({ profile }) {
  const { t } = useTranslation();
  const saveProfile = useSaveMatrimonyProfile(profile.id);
  const confirmDeletion = useConfirmedMutation(
    useDeleteMatrimonyProfile(profile.id),
    'matrimony.deletion',
  );
  return (
    <RowGroup isInset={false}>
      <ListRow
        leading={<Avatar name={profile.name} photoUrl={profile.photoUrls[0]} />}
        title={formatMatchTitle(profile)}
        subtitle={t(`matrimony.subjects.${profile.createdFor}`)}
        value={t('matrimony.preview')}
        onPress={() => openMatch(profile.id)}
      />
      {profile.isTakenDown ? (
        <ListRow icon={ShieldAlertIcon} iconTone="error" title={t('matrimony.takenDown')} />
      ) : (
        <SwitchRow
          requiresNetwork
          title={t('matrimony.visible')}
          isOn={saveProfile.isPending ? saveProfile.variables.visible : profile.visible}
          onChange={(visible) => saveProfile.mutate({ visible })}
        />
      )}
      <View className="p-4">
        <ButtonRow>
          <Button
            requiresNetwork
            tone="error"
            label={t('common.delete')}
            onPress={() => confirmDeletion({ name: profile.name })}
          />
          <EditMatrimonyButton profile={profile} />
        </ButtonRow>
      </View>
    </RowGroup>
  );
}

export function OwnProfileList({ profiles }) {
  const { t } = useTranslation();
  if (profiles.length === 0) {
    return (
      <ScrollContent>
        <StatusMessage
          icon={HeartHandshakeIcon}
          title={t('matrimony.noProfilesTitle')}
          message={t('matrimony.invitation')}
          action={getCreateProfileAction()}
        />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent
      footer={profiles.length < MAX_PROFILE_COUNT && <Button {...getCreateProfileAction()} />}
    >
      {profiles.map((profile) => (
        <OwnProfileCard key={profile.id} profile={profile} />
      ))}
    </ScrollContent>
  );
}
