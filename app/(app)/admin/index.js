import { router } from 'expo-router';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import GitMergeIcon from 'lucide-react-native/icons/git-merge';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import ScrollTextIcon from 'lucide-react-native/icons/scroll-text';
import UserSearchIcon from 'lucide-react-native/icons/user-search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '../../../src/components/ui/Card';
import { ListRow, RowGroup } from '../../../src/components/ui/ListRow';
import { QueryScreen } from '../../../src/components/ui/QueryScreen';
import { ScrollContent } from '../../../src/components/ui/Screen';
import { useRefreshControl } from '../../../src/components/ui/useRefreshControl';
import { useAdminSummary } from '../../../src/features/moderation/api';
import { QueueTile } from '../../../src/features/moderation/components/QueueTile';
import { joinDetails } from '../../../src/lib/text';

export default function AdminPanelScreen() {
  const { t } = useTranslation();
  const summary = useAdminSummary();
  const refreshControl = useRefreshControl(summary.refetch);
  const overline = summary.data && t('directory.memberCount', { count: summary.data.memberCount });
  return (
    <QueryScreen overline={overline} title={t('admin.title')} query={summary}>
      {(counts) => (
        <ScrollContent refreshControl={refreshControl}>
          <View className="flex-row gap-2">
            <QueueTile
              count={counts.applicantCount}
              label={t('admin.applicants')}
              href="/admin/applicants"
            />
            <QueueTile
              count={counts.openReportCount}
              label={t('admin.openReports', { count: counts.openReportCount })}
              href="/admin/reports"
            />
          </View>
          <Section title={t('directory.members')}>
            <RowGroup>
              <ListRow
                icon={UserSearchIcon}
                title={t('directory.find')}
                subtitle={t('admin.findHint')}
                onPress={() => router.push('/admin/members')}
              />
              <ListRow
                icon={KeyRoundIcon}
                title={t('roles.title')}
                subtitle={joinDetails(
                  t('roles.adminCount', { count: counts.administratorCount }),
                  t('roles.repCount', { count: counts.representativeCount }),
                )}
                onPress={() => router.push('/admin/roles')}
              />
              <ListRow
                icon={FileSpreadsheetIcon}
                title={t('memberList.title')}
                subtitle={t(
                  counts.importedCount ? 'memberList.joinedCount' : 'memberList.import',
                  counts,
                )}
                onPress={() => router.push('/admin/member-list')}
              />
            </RowGroup>
          </Section>
          <Section title={t('admin.records')}>
            <RowGroup>
              <ListRow
                icon={GitMergeIcon}
                title={t('gotras.spellings')}
                onPress={() => router.push('/admin/gotras')}
              />
              <ListRow
                icon={ScrollTextIcon}
                title={t('admin.activity')}
                onPress={() => router.push('/admin/activity')}
              />
            </RowGroup>
          </Section>
        </ScrollContent>
      )}
    </QueryScreen>
  );
}
