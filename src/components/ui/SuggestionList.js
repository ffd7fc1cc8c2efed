import PlusIcon from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from './ListRow';
import { QueryBoundary } from './QueryBoundary';
import { ListSkeleton } from './Skeleton';
import { NoResultsMessage } from './StatusMessage';

/**
 * Rows for the items of `query`, from `getRowProps(item)`. With `onSelectText`, a last row accepts
 * the search text as typed.
 */
export function SuggestionList({ query, search, getRowProps, onSelect, onSelectText }) {
  const { t } = useTranslation();
  const typedText = search.text.trim();
  return (
    <>
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={3} />} className="">
        {(items) => (
          <RowGroup isInset={false}>
            {items.map((item, index) => (
              <ListRow
                key={index}
                trailing={null}
                onPress={() => onSelect(item)}
                {...getRowProps(item)}
              />
            ))}
          </RowGroup>
        )}
      </QueryBoundary>
      {onSelectText && /\p{L}/u.test(typedText) && (
        <RowGroup>
          <ListRow
            icon={PlusIcon}
            iconTone="accentMuted"
            title={t('forms.useTypedText', { text: typedText })}
            onPress={() => onSelectText(typedText)}
          />
        </RowGroup>
      )}
      {!onSelectText && query.data?.length === 0 && (
        <NoResultsMessage onClear={() => search.setText('')} />
      )}
    </>
  );
}
