import { usePagedQuery } from '../../api/hooks';

/** @returns {{data?: import('../../api/schema').components['schemas']['State'][]}} */
export function useStates() {
  return usePagedQuery('/gazetteer/states', { isPersisted: true, staleTime: Infinity });
}

/** @returns {{data?: import('../../api/schema').components['schemas']['Place'][]}} */
export function useCitySuggestions(searchText) {
  return usePagedQuery('/gazetteer/cities', { query: { q: searchText }, staleTime: Infinity });
}
