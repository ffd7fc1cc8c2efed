import { router } from 'expo-router';
import BadgeCheckIcon from 'lucide-react-native/icons/badge-check';
import UserCheckIcon from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../src/components/ui/Button';
import { PagedList } from '../../../../src/components/ui/PagedList';
import { Screen } from '../../../../src/components/ui/Screen';
import { ScreenHeader } from '../../../../src/components/ui/ScreenHeader';
import { StatusMessage } from '../../../../src/components/ui/StatusMessage';
import { Tag } from '../../../../src/components/ui/Tag';
import { formatCity } from '../../../../src/features/gazetteer/places';
import { formatGotra } from '../../../../src/features/gotras/gotraNames';
import { useApproveMatchedApplicants } from '../../../../src/features/memberImports/api';
import { MemberRow } from '../../../../src/features/members/components/MemberRow';
import { useAdminSummary, useApplicants } from '../../../../src/features/moderation/api';
import { i18n } from '../../../../src/i18n';
import { formatElapsedTime } from '../../../../src/lib/dates';
import { joinDetails } from '../../../../src/lib/text';

function renderApplicantRow(applicant) {
  return (
    <MemberRow
      member={applicant}
      subtitle={[
        joinDetails(formatGotra(applicant), formatCity(applicant)),
        formatElapsedTime(applicant.submittedAt),
      ]}
      trailing={
        applicant.matchesImportedList ? (
          <Tag tone="success" label={i18n.t('memberList.onList')} />
        ) : undefined
      }
      onPress={() => router.push(`/admin/applicants/${applicant.id}`)}
    />
  );
}

function BulkApprovalButton({ count }) {
  const { t } = useTranslation();
  const approveMatched = useApproveMatchedApplicants();
  return (
    <Button
      requiresNetwork
      icon={BadgeCheckIcon}
      label={t('memberList.approveMatched', { count })}
      isLoading={approveMatched.isPending}
      onPress={approveMatched.mutate}
    />
  );
}

export default function ApplicantQueueScreen() {
  const { t } = useTranslation();
  const matchedCount = useAdminSummary().data?.matchedApplicantCount;
  return (
    <Screen header={<ScreenHeader overline={t('admin.title')} title={t('admin.applicants')} />}>
      <PagedList
        query={useApplicants()}
        header={matchedCount > 0 && <BulkApprovalButton count={matchedCount} />}
        renderItem={renderApplicantRow}
        emptyState={
          <StatusMessage
            icon={UserCheckIcon}
            title={t('admin.noApplicantsTitle')}
            message={t('admin.noApplicantsMessage')}
          />
        }
      />
    </Screen>
  );
}
