import { useTranslation } from 'react-i18next';

import { useSession } from '../../../api/SessionProvider';
import { PagedList } from '../../../components/ui/PagedList';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { SearchField } from '../../../components/ui/SearchField';
import { NoResultsMessage } from '../../../components/ui/StatusMessage';
import { useSearchText } from '../../../lib/useSearchText';
import { useMembers } from '../api';
import { MemberRow } from './MemberRow';

/** `getUnavailableReason(member)` returns a text for a member who cannot be chosen. */
export function MemberPickerScreen({ overline, title, getUnavailableReason, onSelect, children }) {
  const { t } = useTranslation();
  const { accountId } = useSession();
  const search = useSearchText();
  const members = useMembers({ q: search.query });

  function renderMember(member) {
    const reason = member.id === accountId ? t('nearby.you') : getUnavailableReason?.(member);
    return reason ? (
      <MemberRow member={member} subtitle={reason} onPress={undefined} />
    ) : (
      <MemberRow member={member} onPress={() => onSelect(member)} />
    );
  }

  return (
    <Screen
      header={<ScreenHeader overline={overline} title={title} />}
      toolbar={<SearchField search={search} placeholder={t('directory.searchPlaceholder')} />}
    >
      <PagedList
        query={members}
        renderItem={renderMember}
        emptyState={<NoResultsMessage onClear={() => search.setText('')} />}
      />
      {children}
    </Screen>
  );
}
