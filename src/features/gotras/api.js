import { usePagedQuery } from '../../api/hooks';

/** @returns {{data?: import('../../api/schema').components['schemas']['GotraOption'][]}} */
export function useGotras(searchText) {
  return usePagedQuery('/gotras', { query: { q: searchText }, isPersisted: !searchText });
}
