import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../../src/adapters/AdaptersContext';
import { isTransientError, translateError } from '../../../../src/api/errors';
import { AppText } from '../../../../src/components/ui/AppText';
import { Button, TextButton } from '../../../../src/components/ui/Button';
import { Card } from '../../../../src/components/ui/Card';
import { ListRow, RowGroup } from '../../../../src/components/ui/ListRow';
import { Notice } from '../../../../src/components/ui/Notice';
import { ScrollScreen } from '../../../../src/components/ui/Screen';
import { ScreenHeader } from '../../../../src/components/ui/ScreenHeader';
import { StatusMessage } from '../../../../src/components/ui/StatusMessage';
import { UploadProgressBar } from '../../../../src/components/ui/UploadProgressBar';
import { useImportFile, useShareImportTemplate } from '../../../../src/features/memberImports/api';
import { ImportSummary } from '../../../../src/features/memberImports/components/ImportSummary';
import { navigateBack } from '../../../../src/lib/navigation';

function UploadStatus({ upload }) {
  const { t } = useTranslation();
  if (upload.isPending) {
    return (
      <Card>
        <AppText variant="label">
          {t(upload.progress < 1 ? 'common.uploading' : 'memberList.reading')}
        </AppText>
        <UploadProgressBar progress={upload.progress} />
      </Card>
    );
  }
  if (!upload.error) return null;
  const retryAction = { label: t('common.retry'), onPress: () => upload.mutate(upload.variables) };
  return (
    <Notice
      tone="error"
      icon={CircleAlertIcon}
      message={translateError(upload.error)}
      action={isTransientError(upload.error) && retryAction}
    />
  );
}

export default function MemberImportScreen() {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const preview = useImportFile({ isDryRun: true });
  const importFile = useImportFile({ isDryRun: false });
  const shareTemplate = useShareImportTemplate();
  const file = preview.variables;
  const result = importFile.data ?? preview.data;
  const changeCount = result ? result.createdCount + result.updatedCount : 0;

  async function chooseFile() {
    const chosenFile = await files.pickDocument();
    if (!chosenFile) return;
    importFile.reset();
    preview.mutate(chosenFile);
  }

  function renderFooter() {
    if (importFile.isSuccess) return <Button label={t('common.done')} onPress={navigateBack} />;
    if (changeCount > 0) {
      return (
        <Button
          requiresNetwork
          label={t('memberList.confirm', { count: changeCount })}
          isLoading={importFile.isPending}
          onPress={() => importFile.mutate(file)}
        />
      );
    }
    return (
      <>
        <Button
          requiresNetwork
          label={t('memberList.chooseFile')}
          isLoading={preview.isPending}
          onPress={chooseFile}
        />
        <Button
          requiresNetwork
          tone="muted"
          label={t('memberList.template')}
          isLoading={shareTemplate.isPending}
          onPress={shareTemplate.mutate}
        />
      </>
    );
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          overline={t('memberList.title')}
          title={t(file && !importFile.isSuccess ? 'memberList.check' : 'memberList.import')}
        />
      }
      footer={renderFooter()}
    >
      {file ? (
        <RowGroup>
          <ListRow
            icon={FileSpreadsheetIcon}
            iconTone="accentMuted"
            title={file.name}
            action={
              !importFile.isPending && (
                <TextButton requiresNetwork label={t('memberList.change')} onPress={chooseFile} />
              )
            }
          />
        </RowGroup>
      ) : (
        <StatusMessage
          icon={FileSpreadsheetIcon}
          title={t('memberList.introTitle')}
          message={t('memberList.introMessage')}
        />
      )}
      <UploadStatus upload={importFile.isIdle ? preview : importFile} />
      {importFile.isSuccess && (
        <Notice tone="success" icon={CircleCheckIcon} message={t('memberList.imported')} />
      )}
      {result && <ImportSummary result={result} />}
    </ScrollScreen>
  );
}
