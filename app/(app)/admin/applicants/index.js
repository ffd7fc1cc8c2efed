import { router } from 'expo-router';
import UserCheckIcon from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../../../src/components/ui/PagedList';
import { Screen } from '../../../../src/components/ui/Screen';
import { ScreenHeader } from '../../../../src/components/ui/ScreenHeader';
import { StatusMessage } from '../../../../src/components/ui/StatusMessage';
import { formatCity } from '../../../../src/features/gazetteer/places';
import { formatGotra } from '../../../../src/features/gotras/gotraNames';
import { MemberRow } from '../../../../src/features/members/components/MemberRow';
import { useApplicants } from '../../../../src/features/moderation/api';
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
      onPress={() => router.push(`/admin/applicants/${applicant.id}`)}
    />
  );
}

export default function ApplicantQueueScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader overline={t('admin.title')} title={t('admin.applicants')} />}>
      <PagedList
        query={useApplicants()}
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
