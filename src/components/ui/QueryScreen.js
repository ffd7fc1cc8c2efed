import { QueryBoundary } from './QueryBoundary';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ListSkeleton } from './Skeleton';

/** A titled screen whose content, `children(data)`, needs the result of one query. */
export function QueryScreen({ overline, title, query, children }) {
  return (
    <Screen header={<ScreenHeader overline={overline} title={title} />}>
      <QueryBoundary query={query} skeleton={<ListSkeleton />}>
        {children}
      </QueryBoundary>
    </Screen>
  );
}
