import BanIcon from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../src/components/ui/Avatar';
import { TextButton } from '../../src/components/ui/Button';
import { ListRow } from '../../src/components/ui/ListRow';
import { PagedList } from '../../src/components/ui/PagedList';
import { Screen } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { StatusMessage } from '../../src/components/ui/StatusMessage';
import { useBlockedMembers, useUnblockMember } from '../../src/features/safety/api';

function BlockedMemberRow({ member }) {
  const { t } = useTranslation();
  const unblockMember = useUnblockMember();
  return (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={member.name}
      action={
        <TextButton
          requiresNetwork
          label={t('safety.unblock')}
          onPress={() => unblockMember.mutate(member.id)}
        />
      }
    />
  );
}

function renderBlockedMember(member) {
  return <BlockedMemberRow member={member} />;
}

export default function BlockedMembersScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader overline={t('account.settings')} title={t('safety.blockedMembers')} />}
    >
      <PagedList
        query={useBlockedMembers()}
        renderItem={renderBlockedMember}
        emptyState={
          <StatusMessage
            icon={BanIcon}
            title={t('safety.noBlocksTitle')}
            message={t('safety.noBlocksMessage')}
          />
        }
      />
    </Screen>
  );
}
