import { router } from 'expo-router';
import BadgeCheckIcon from 'lucide-react-native/icons/badge-check';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import FileUpIcon from 'lucide-react-native/icons/file-up';
import Share2Icon from 'lucide-react-native/icons/share-2';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../../src/components/ui/Avatar';
import { IconButton } from '../../../../src/components/ui/Button';
import { ChoiceChips, translateFilterOptions } from '../../../../src/components/ui/Chip';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
} from '../../../../src/components/ui/FloatingButton';
import { ListRow } from '../../../../src/components/ui/ListRow';
import { PagedList } from '../../../../src/components/ui/PagedList';
import { Screen } from '../../../../src/components/ui/Screen';
import { ScreenHeader } from '../../../../src/components/ui/ScreenHeader';
import { SearchToolbar } from '../../../../src/components/ui/SearchToolbar';
import { NoResultsMessage, StatusMessage } from '../../../../src/components/ui/StatusMessage';
import { useConfirmedMutation } from '../../../../src/components/ui/useConfirmedMutation';
import {
  useDeleteImportedMember,
  useImportedMembers,
  useShareImportedList,
} from '../../../../src/features/memberImports/api';
import { describeImportedRow } from '../../../../src/features/memberImports/components/ImportSummary';
import { useAdminSummary } from '../../../../src/features/moderation/api';
import { useListFilters } from '../../../../src/lib/useListFilters';

function ImportedMemberRow({ row }) {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmedMutation(useDeleteImportedMember(), 'memberList.deletion');
  return (
    <ListRow
      leading={<Avatar name={row.name} />}
      title={row.name}
      icon={row.hasJoined && BadgeCheckIcon}
      iconTone="success"
      subtitle={[...describeImportedRow(row), t(`memberList.hasJoined.${row.hasJoined}`)]}
      action={
        <IconButton
          requiresNetwork
          label={`${t('common.delete')}: ${row.name}`}
          icon={Trash2Icon}
          onPress={() => confirmDeletion({ variables: row.id, name: row.name })}
        />
      }
    />
  );
}

function renderImportedMember(row) {
  return <ImportedMemberRow row={row} />;
}

export default function MemberListScreen() {
  const { t } = useTranslation();
  const { search, values, isFiltered, bindFilter, clearFilters } = useListFilters();
  const { data: summary } = useAdminSummary();
  const shareList = useShareImportedList();
  const importAction = {
    requiresNetwork: true,
    icon: FileUpIcon,
    label: t('memberList.import'),
    onPress: () => router.push('/admin/member-list/import'),
  };
  const hasRows = summary?.importedCount > 0;
  return (
    <Screen
      header={
        <ScreenHeader
          overline={hasRows ? t('memberList.joinedCount', summary) : t('admin.title')}
          title={t('memberList.title')}
        >
          {hasRows && (
            <IconButton
              requiresNetwork
              label={t('memberList.export')}
              icon={Share2Icon}
              disabled={shareList.isPending}
              onPress={shareList.mutate}
            />
          )}
        </ScreenHeader>
      }
      toolbar={
        <SearchToolbar search={search} placeholder={t('admin.searchPlaceholder')}>
          <ChoiceChips
            options={translateFilterOptions(['true', 'false'], 'memberList.hasJoined')}
            {...bindFilter('hasJoined')}
          />
        </SearchToolbar>
      }
    >
      <PagedList
        query={useImportedMembers({ q: search.query, ...values })}
        renderItem={renderImportedMember}
        extraBottomPadding={FLOATING_BUTTON_CLEARANCE}
        emptyState={
          isFiltered ? (
            <NoResultsMessage onClear={clearFilters} />
          ) : (
            <StatusMessage
              icon={FileSpreadsheetIcon}
              title={t('memberList.emptyTitle')}
              message={t('memberList.emptyMessage')}
              action={importAction}
            />
          )
        }
      />
      {hasRows && <FloatingButton {...importAction} />}
    </Screen>
  );
}
