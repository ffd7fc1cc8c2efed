import ScrollTextIcon from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../src/components/ui/Avatar';
import { ListRow } from '../../../src/components/ui/ListRow';
import { PagedList } from '../../../src/components/ui/PagedList';
import { Screen } from '../../../src/components/ui/Screen';
import { ScreenHeader } from '../../../src/components/ui/ScreenHeader';
import { StatusMessage } from '../../../src/components/ui/StatusMessage';
import { useAuditEntries } from '../../../src/features/moderation/api';
import { i18n } from '../../../src/i18n';
import { formatDayAndTime } from '../../../src/lib/dates';

function renderAuditEntry({ action, actorName, memberName, recordName, createdAt }) {
  const formerMember = i18n.t('common.formerMember');
  const actor =
    action === 'admin_granted_by_operator' ? i18n.t('admin.operator') : (actorName ?? formerMember);
  return (
    <ListRow
      leading={<Avatar name={actor} />}
      title={i18n.t(`admin.actions.${action}`, {
        name: recordName ?? memberName ?? formerMember,
        context: recordName ? 'named' : undefined,
      })}
      subtitle={[actor, formatDayAndTime(createdAt)]}
    />
  );
}

export default function ActivityLogScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader overline={t('admin.title')} title={t('admin.activity')} />}>
      <PagedList
        query={useAuditEntries()}
        renderItem={renderAuditEntry}
        emptyState={
          <StatusMessage
            icon={ScrollTextIcon}
            title={t('admin.noActivityTitle')}
            message={t('admin.noActivityMessage')}
          />
        }
      />
    </Screen>
  );
}
