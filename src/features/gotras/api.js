import { useApiMutation, usePagedQuery } from '../../api/hooks';

/** @returns {{data?: import('../../api/schema').components['schemas']['GotraOption'][]}} */
export function useGotras(searchText) {
  return usePagedQuery('/gotras', { query: { q: searchText }, isPersisted: !searchText });
}

const REGROUPING_OPTIONS = { invalidatedPaths: ['/'] };

/** @returns {{data?: import('../../api/schema').components['schemas']['GotraWithSpellings'][]}} */
export function useGotraSpellings(searchText) {
  return usePagedQuery('/admin/gotras', { query: { q: searchText } });
}

export function useMergeGotra(gotraId) {
  return useApiMutation(
    (api, targetGotraId) =>
      api.post('/admin/gotras/{gotra_id}/merge', {
        pathParams: { gotra_id: gotraId },
        body: { targetGotraId },
      }),
    REGROUPING_OPTIONS,
  );
}

export function useSplitSpelling() {
  return useApiMutation(
    (api, spellingId) =>
      api.post('/admin/gotra-spellings/{spelling_id}/split', {
        pathParams: { spelling_id: spellingId },
      }),
    REGROUPING_OPTIONS,
  );
}
