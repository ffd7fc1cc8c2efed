import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import constraints from '../../../src/api/constraints.json';
import { ChipGroup, ChoiceChips, translateOptions } from '../../../src/components/ui/Chip';
import { PagedList } from '../../../src/components/ui/PagedList';
import { Screen } from '../../../src/components/ui/Screen';
import { ScreenHeader } from '../../../src/components/ui/ScreenHeader';
import { StatusMessage } from '../../../src/components/ui/StatusMessage';
import { useReports } from '../../../src/features/moderation/api';
import { ReportCard } from '../../../src/features/moderation/components/ReportCard';

function renderReport(report) {
  return <ReportCard report={report} />;
}

export default function ReportsScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState('open');
  return (
    <Screen
      header={<ScreenHeader overline={t('admin.title')} title={t('admin.reports')} />}
      toolbar={
        <ChipGroup>
          <ChoiceChips
            options={translateOptions(constraints.enums.ReportStatus, 'admin.reportStatuses')}
            value={status}
            onChange={setStatus}
          />
        </ChipGroup>
      }
    >
      <PagedList
        isGrouped={false}
        query={useReports(status)}
        renderItem={renderReport}
        emptyState={
          <StatusMessage
            icon={ShieldCheckIcon}
            title={t('admin.noReportsTitle')}
            message={t('admin.noReportsMessage')}
          />
        }
      />
    </Screen>
  );
}
