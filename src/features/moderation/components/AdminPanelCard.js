import { router } from 'expo-router';
import ArrowUpRightIcon from 'lucide-react-native/icons/arrow-up-right';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Icon, IconCircle } from '../../../components/ui/Icon';
import { joinDetails } from '../../../lib/text';
import { useAdminSummary } from '../api';

export function AdminPanelCard() {
  const { t } = useTranslation();
  const { data: summary } = useAdminSummary();
  return (
    <Card className="flex-row items-center bg-textPrimary" onPress={() => router.push('/admin')}>
      <IconCircle icon={ShieldCheckIcon} tone="accent" />
      <View className="flex-1">
        <AppText weight="semibold" color="background">
          {t('admin.title')}
        </AppText>
        {summary && (
          <AppText variant="secondary" color="surfaceMuted">
            {joinDetails(
              t('admin.approvalCount', { count: summary.applicantCount }),
              t('admin.reportCount', { count: summary.openReportCount }),
            )}
          </AppText>
        )}
      </View>
      <Icon icon={ArrowUpRightIcon} color="background" />
    </Card>
  );
}
