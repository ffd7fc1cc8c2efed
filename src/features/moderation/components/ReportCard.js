import { router } from 'expo-router';
import CheckIcon from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import constraints from '../../../api/constraints.json';
import { TextPromptButton } from '../../../components/form/TextPromptButton';
import { AppText } from '../../../components/ui/AppText';
import { Avatar } from '../../../components/ui/Avatar';
import { Button, ButtonRow } from '../../../components/ui/Button';
import { ChipGroup } from '../../../components/ui/Chip';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { Photo } from '../../../components/ui/Photo';
import { Tag } from '../../../components/ui/Tag';
import { Touchable } from '../../../components/ui/Touchable';
import { formatElapsedTime } from '../../../lib/dates';
import { joinDetails } from '../../../lib/text';
import { openPhotoViewer } from '../../photos/components/PhotoGallery';
import { useCloseReport, useSetProfileTakedown } from '../api';
import { SuspendButton } from './SuspendButton';

function ReportedContent({ report: { content, photoUrls } }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2 rounded-field bg-background p-4">
      {Boolean(content) && <AppText selectable>{content}</AppText>}
      {photoUrls.length > 0 && (
        <ChipGroup>
          {photoUrls.map((url, index) => (
            <Touchable
              key={url}
              aria-label={t('chat.viewPhoto')}
              className="h-24 w-24 overflow-hidden rounded-field"
              onPress={() => openPhotoViewer(photoUrls, index)}
            >
              <Photo url={url} size="thumbnail" />
            </Touchable>
          ))}
        </ChipGroup>
      )}
    </View>
  );
}

function TakedownButton({ report: { targetId, isTakenDown } }) {
  const { t } = useTranslation();
  const setTakedown = useSetProfileTakedown(targetId);
  return (
    <Button
      requiresNetwork
      tone={isTakenDown ? 'muted' : 'error'}
      label={t(isTakenDown ? 'admin.restoreProfile' : 'admin.takeDownProfile')}
      isLoading={setTakedown.isPending}
      onPress={() => setTakedown.mutate(!isTakenDown)}
    />
  );
}

function ReportActions({ report }) {
  const { t } = useTranslation();
  const closeReport = useCloseReport(report.id);
  return (
    <ButtonRow>
      <TextPromptButton
        tone="muted"
        label={t('admin.closeReport')}
        prompt={{
          title: t('admin.closeReport'),
          label: t('admin.note'),
          hint: t('admin.noteHint'),
          limits: constraints.fields.ReportClosure.note,
          submitLabel: t('common.done'),
          onSubmit: closeReport.mutateAsync,
        }}
      />
      {report.subjectStatus === 'active' && (
        <SuspendButton memberId={report.subjectId} name={report.subjectName} />
      )}
    </ButtonRow>
  );
}

export function ReportCard({ report }) {
  const { t } = useTranslation();
  const subjectName = report.subjectName ?? t('common.formerMember');
  const reporterLine = t('admin.reportedBy', {
    name: report.reporterName ?? t('common.formerMember'),
  });
  return (
    <View className="rounded-card bg-surface pt-1">
      <ListRow
        leading={<Avatar name={subjectName} />}
        title={subjectName}
        subtitle={joinDetails(
          t(`admin.reportTargets.${report.targetType}`),
          formatElapsedTime(report.createdAt),
          report.subjectStatus === 'suspended' && t('statuses.suspended'),
        )}
        trailing={<Tag tone="error" label={t(`safety.categories.${report.category}`)} />}
        onPress={
          report.subjectId ? () => router.push(`/admin/members/${report.subjectId}`) : undefined
        }
      />
      <View className="gap-3 px-4 pb-4">
        <ReportedContent report={report} />
        <AppText variant="secondary">
          {report.reason ? `${reporterLine}: “${report.reason}”` : reporterLine}
        </AppText>
        {Boolean(report.note) && <Notice icon={CheckIcon} tone="success" message={report.note} />}
        {report.isTakenDown !== null && <TakedownButton report={report} />}
        {report.status === 'open' && <ReportActions key={report.id} report={report} />}
      </View>
    </View>
  );
}
