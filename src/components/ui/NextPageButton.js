import { useTranslation } from 'react-i18next';

import { Button } from './Button';

/** Pages a short list that is one section of a screen. */
export function NextPageButton({ query }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      requiresNetwork
      tone="muted"
      label={t('common.showMore')}
      isLoading={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
