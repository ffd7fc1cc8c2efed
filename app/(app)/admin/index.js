import { router } from 'expo-router';
import GitMergeIcon from 'lucide-react-native/icons/git-merge';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '../../../src/components/ui/Card';
import { ListRow, RowGroup } from '../../../src/components/ui/ListRow';
import { QueryBoundary } from '../../../src/components/ui/QueryBoundary';
import { Screen, ScrollContent } from '../../../src/components/ui/Screen';
import { ScreenHeader } from '../../../src/components/ui/ScreenHeader';
import { ListSkeleton } from '../../../src/components/ui/Skeleton';
import { useRefreshControl } from '../../../src/components/ui/useRefreshControl';
import { useAdminSummary } from '../../../src/features/moderation/api';
import { QueueTile } from '../../../src/features/moderation/components/QueueTile';

export default function AdminPanelScreen() {
  const { t } = useTranslation();
  const summary = useAdminSummary();
  const refreshControl = useRefreshControl(summary.refetch);
  const overline = summary.data && t('directory.memberCount', { count: summary.data.memberCount });
  return (
    <Screen header={<ScreenHeader overline={overline} title={t('admin.title')} />}>
      <QueryBoundary query={summary} skeleton={<ListSkeleton />}>
        {(counts) => (
          <ScrollContent refreshControl={refreshControl}>
            <View className="flex-row gap-2">
              <QueueTile
                count={counts.applicantCount}
                label={t('admin.applicants')}
                href="/admin/applicants"
              />
            </View>
            <Section title={t('admin.records')}>
              <RowGroup>
                <ListRow
                  icon={GitMergeIcon}
                  title={t('gotras.spellings')}
                  onPress={() => router.push('/admin/gotras')}
                />
              </RowGroup>
            </Section>
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
