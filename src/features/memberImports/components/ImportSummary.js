import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Card, Section } from '../../../components/ui/Card';
import { ListRow, RowGroup } from '../../../components/ui/ListRow';
import { Hint, Notice } from '../../../components/ui/Notice';
import { formatNumber } from '../../../i18n';
import { formatDate } from '../../../lib/dates';
import { formatPhone } from '../../../lib/phoneNumbers';
import { joinDetails } from '../../../lib/text';

const MAX_LISTED_ERROR_COUNT = 100;
const MAX_LISTED_ROW_COUNT = 5;

export function describeImportedRow({ phone, city, gotra, dob }) {
  return [joinDetails(formatPhone(phone), city), joinDetails(gotra, dob && formatDate(dob))];
}

function RowErrorList({ rowErrors, skippedCount }) {
  const { t } = useTranslation();
  const unlistedCount = skippedCount - MAX_LISTED_ERROR_COUNT;
  return (
    <Section title={t('memberList.rowsToCorrect')}>
      <RowGroup>
        {rowErrors
          .slice(0, MAX_LISTED_ERROR_COUNT)
          .map(({ rowNumber, name, code, value, duplicateOfRowNumber }) => (
            <ListRow
              key={rowNumber}
              leading={
                <View className="min-h-[46px] min-w-[46px] items-center justify-center rounded-full bg-surfaceMuted px-1.5">
                  <AppText weight="bold">{rowNumber}</AppText>
                </View>
              }
              title={name || t('memberList.unnamed')}
              subtitle={t(`memberList.problems.${code}`, {
                value,
                rowNumber: duplicateOfRowNumber,
              })}
            />
          ))}
      </RowGroup>
      {unlistedCount > 0 && <Hint>{t('memberList.moreErrors', { count: unlistedCount })}</Hint>}
    </Section>
  );
}

export function ImportSummary({ result }) {
  const { t } = useTranslation();
  const { unchangedCount, skippedCount, previewRows, ignoredColumns, ignoredSheets } = result;
  return (
    <>
      <View className="flex-row gap-2">
        {['createdCount', 'updatedCount', 'skippedCount'].map((name) => (
          <Card key={name} accessible className="flex-1 gap-0 pr-1">
            <AppText variant="heading">{formatNumber(result[name])}</AppText>
            <AppText variant="secondary">{t(`memberList.counts.${name}`)}</AppText>
          </Card>
        ))}
      </View>
      {unchangedCount > 0 && <Hint>{t('memberList.unchanged', { count: unchangedCount })}</Hint>}
      {ignoredColumns.length > 0 && (
        <Hint>{t('memberList.ignoredColumns', { names: ignoredColumns.join(', ') })}</Hint>
      )}
      {ignoredSheets.length > 0 && (
        <Notice message={t('memberList.ignoredSheets', { names: ignoredSheets.join(', ') })} />
      )}
      {skippedCount > 0 && <RowErrorList {...result} />}
      {previewRows.length > 0 && (
        <Section title={t('memberList.firstRows')}>
          <RowGroup isInset={false}>
            {previewRows.slice(0, MAX_LISTED_ROW_COUNT).map((row, index) => (
              <ListRow key={index} title={row.name} subtitle={describeImportedRow(row)} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
