import { useState } from 'react';

import { useSearchText } from './useSearchText';

/** The search text and filter values of a list. `bindFilter(name)` returns `{value, onChange}`. */
export function useListFilters() {
  const search = useSearchText();
  const [values, setValues] = useState({});
  return {
    search,
    values,
    isFiltered: Boolean(search.query) || Object.values(values).some(Boolean),
    bindFilter: (name) => ({
      value: values[name],
      onChange: (value) => setValues({ ...values, [name]: value ?? undefined }),
    }),
    clearFilters() {
      search.setText('');
      setValues({});
    },
  };
}
