import { useLocalSearchParams } from 'expo-router';
import BadgeCheckIcon from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../../src/components/ui/Notice';
import { QueryScreen } from '../../../../src/components/ui/QueryScreen';
import { ScrollContent } from '../../../../src/components/ui/Screen';
import {
  useAdminSummary,
  useApplicants,
  useMemberProfile,
} from '../../../../src/features/moderation/api';
import { ApplicantActions } from '../../../../src/features/moderation/components/ApplicantActions';
import { ProfileOverview } from '../../../../src/features/moderation/components/ProfileOverview';
import { formatElapsedTime } from '../../../../src/lib/dates';
import { navigateBack } from '../../../../src/lib/navigation';

function ApplicantContent({ applicant }) {
  const { t } = useTranslation();
  const isPending = applicant.status === 'pending';
  return (
    <ScrollContent
      footer={isPending && <ApplicantActions applicant={applicant} onDecided={navigateBack} />}
    >
      <ProfileOverview
        profile={applicant}
        subtitle={t('admin.applied', { time: formatElapsedTime(applicant.submittedAt) })}
      >
        {applicant.matchesImportedList && (
          <Notice tone="success" icon={BadgeCheckIcon} message={t('memberList.matches')} />
        )}
        {!isPending && (
          <Notice
            message={t('admin.alreadyDecided', { status: t(`statuses.${applicant.status}`) })}
          />
        )}
      </ProfileOverview>
    </ScrollContent>
  );
}

export default function ApplicantScreen() {
  const { t } = useTranslation();
  const { memberId } = useLocalSearchParams();
  const applicant = useMemberProfile(memberId);
  const queueIndex = useApplicants().data?.findIndex(({ id }) => id === memberId);
  const total = useAdminSummary().data?.applicantCount;
  const overline =
    total && queueIndex >= 0
      ? t('common.position', { position: queueIndex + 1, total })
      : t('admin.title');
  return (
    <QueryScreen overline={overline} title={t('admin.newMember')} query={applicant}>
      {(data) => <ApplicantContent applicant={data} />}
    </QueryScreen>
  );
}
