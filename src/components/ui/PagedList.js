import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { mergeClassNames } from '../../lib/classNames';
import tokens from '../../theme/tokens.json';
import { Button } from './Button';
import { RowDivider } from './ListRow';
import { hasUsableData, QueryFallback } from './QueryBoundary';
import { useBottomPadding } from './Screen';
import { ListSkeleton } from './Skeleton';
import { useRefreshControl } from './useRefreshControl';

const NO_ITEMS = [];
// By default FlashList keeps the first visible row in place, which hides rows added above it.
const SCROLL_ANCHORING = { disabled: true };

function getItemId(item) {
  return item.id;
}

function CardSpacer() {
  return <View className="h-3" />;
}

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  if (!query.hasNextPage || query.isPaused) return null;
  return (
    <View className="pt-3">
      {query.isFetchNextPageError && !query.isFetching ? (
        <Button tone="muted" label={t('common.retry')} onPress={query.fetchNextPage} />
      ) : (
        <ListSkeleton rowCount={1} />
      )}
    </View>
  );
}

/**
 * A virtualized list of a `usePagedQuery` result, with all of its states. `isGrouped` draws the
 * rows in one card. Give `renderItem` a stable identity, so that unchanged rows do not re-render.
 */
export function PagedList({
  query,
  renderItem,
  header,
  emptyState,
  skeleton = <ListSkeleton />,
  isGrouped = true,
  extraBottomPadding = 0,
  onRefresh = query.refetch,
}) {
  const items = hasUsableData(query) ? query.data : NO_ITEMS;
  const lastIndex = items.length - 1;
  const paddingBottom = useBottomPadding() + extraBottomPadding;
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef(null);

  // Placeholder data means that the search or a filter has changed.
  useEffect(() => {
    if (query.isPlaceholderData) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query.isPlaceholderData]);

  const renderCell = useCallback(
    ({ item, index }) => (
      <View
        className={mergeClassNames(
          isGrouped && [
            'bg-surface',
            index === 0 && 'rounded-t-card',
            index === lastIndex && 'rounded-b-card',
          ],
        )}
      >
        {renderItem(item)}
      </View>
    ),
    [isGrouped, lastIndex, renderItem],
  );

  async function loadNextPage() {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // By default, this would cancel a running refetch and keep the outdated pages.
    const options = { cancelRefetch: false };
    if (query.isRefetching) await query.refetch(options);
    await query.fetchNextPage(options);
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getItemId}
      renderItem={renderCell}
      ItemSeparatorComponent={isGrouped ? RowDivider : CardSpacer}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListEmptyComponent={
        hasUsableData(query) ? (
          emptyState
        ) : (
          <QueryFallback query={query} skeleton={skeleton} isCompact={Boolean(header)} />
        )
      }
      ListFooterComponent={items.length > 0 ? <NextPageStatus query={query} /> : null}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: tokens.size.pageMargin, paddingBottom }}
    />
  );
}
