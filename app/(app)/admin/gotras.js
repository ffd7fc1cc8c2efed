import GitBranchIcon from 'lucide-react-native/icons/git-branch';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../src/components/ui/ListRow';
import { Hint } from '../../../src/components/ui/Notice';
import { PagedList } from '../../../src/components/ui/PagedList';
import { Screen } from '../../../src/components/ui/Screen';
import { ScreenHeader } from '../../../src/components/ui/ScreenHeader';
import { SearchField } from '../../../src/components/ui/SearchField';
import { NoResultsMessage } from '../../../src/components/ui/StatusMessage';
import { useGotraSpellings } from '../../../src/features/gotras/api';
import {
  getGotraRowProps,
  GotraSpellingSheet,
} from '../../../src/features/gotras/components/GotraSpellingSheet';
import { useSearchText } from '../../../src/lib/useSearchText';

export default function GotraSpellingsScreen() {
  const { t } = useTranslation();
  const search = useSearchText();
  const gotras = useGotraSpellings(search.query);
  const [selectedGotra, setSelectedGotra] = useState(null);
  const renderGotra = useCallback(
    (gotra) => (
      <ListRow
        icon={GitBranchIcon}
        {...getGotraRowProps(gotra)}
        onPress={() => setSelectedGotra(gotra)}
      />
    ),
    [],
  );
  return (
    <Screen
      header={<ScreenHeader overline={t('admin.title')} title={t('gotras.spellings')} />}
      toolbar={<SearchField search={search} placeholder={t('gotras.searchPlaceholder')} />}
    >
      <PagedList
        query={gotras}
        renderItem={renderGotra}
        header={<Hint>{t('gotras.spellingsHint')}</Hint>}
        emptyState={<NoResultsMessage onClear={() => search.setText('')} />}
      />
      {selectedGotra && (
        <GotraSpellingSheet gotra={selectedGotra} onClose={() => setSelectedGotra(null)} />
      )}
    </Screen>
  );
}
