import GitMergeIcon from 'lucide-react-native/icons/git-merge';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, TextButton } from '../../../components/ui/Button';
import { useConfirmation } from '../../../components/ui/ConfirmationProvider';
import { ListRow, RowGroup } from '../../../components/ui/ListRow';
import { ModalSheet } from '../../../components/ui/ModalSheet';
import { SearchField } from '../../../components/ui/SearchField';
import { SuggestionList } from '../../../components/ui/SuggestionList';
import { localizeName } from '../../../i18n/language';
import { joinDetails } from '../../../lib/text';
import { useSearchText } from '../../../lib/useSearchText';
import { useGotraSpellings, useMergeGotra, useSplitSpelling } from '../api';

/** A gotra that only applicants have has no name yet. */
function getGotraTitle({ names, spellings }) {
  return localizeName(names, spellings[0].text);
}

export function getGotraRowProps(gotra) {
  return {
    title: getGotraTitle(gotra),
    subtitle: joinDetails(...gotra.spellings.map(({ text }) => text)),
  };
}

export function GotraSpellingSheet({ gotra, onClose }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const [isMerging, setIsMerging] = useState(false);
  const search = useSearchText();
  const gotras = useGotraSpellings(search.query);
  const mergeGotra = useMergeGotra(gotra.id);
  const splitSpelling = useSplitSpelling();
  const name = getGotraTitle(gotra);

  async function confirmChange(mutation, recordId, action, otherName) {
    const isConfirmed = await requestConfirmation({
      title: t(`gotras.${action}Title`, { name, otherName }),
      message: t(`gotras.${action}Message`),
      confirmLabel: t(`gotras.${action}Confirm`),
    });
    if (isConfirmed) mutation.mutate(recordId, { onSuccess: onClose });
  }

  return (
    <ModalSheet
      isFullHeight
      title={isMerging ? t('gotras.mergeInto', { name }) : name}
      onClose={onClose}
    >
      {isMerging ? (
        <>
          <SearchField search={search} placeholder={t('gotras.searchPlaceholder')} />
          <SuggestionList
            query={{ ...gotras, data: gotras.data?.filter(({ id }) => id !== gotra.id) }}
            search={search}
            getRowProps={getGotraRowProps}
            onSelect={(target) =>
              confirmChange(mergeGotra, target.id, 'merge', getGotraTitle(target))
            }
          />
        </>
      ) : (
        <>
          <RowGroup isInset={false}>
            {gotra.spellings.map(({ id, text, memberCount }) => (
              <ListRow
                key={id}
                title={text}
                subtitle={t('directory.memberCount', { count: memberCount })}
                action={
                  gotra.spellings.length > 1 && (
                    <TextButton
                      requiresNetwork
                      label={t('gotras.split')}
                      aria-label={`${t('gotras.split')}: ${text}`}
                      onPress={() => confirmChange(splitSpelling, id, 'split', text)}
                    />
                  )
                }
              />
            ))}
          </RowGroup>
          <Button
            requiresNetwork
            icon={GitMergeIcon}
            label={t('gotras.merge')}
            onPress={() => setIsMerging(true)}
          />
        </>
      )}
    </ModalSheet>
  );
}
