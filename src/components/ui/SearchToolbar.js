import { ChipScroller } from './Chip';
import { SearchField } from './SearchField';

/** A search field over a line of filter chips. */
export function SearchToolbar({ search, placeholder, children }) {
  return (
    <>
      <SearchField search={search} placeholder={placeholder} />
      <ChipScroller>{children}</ChipScroller>
    </>
  );
}
