import { keepPreviousData } from '@tanstack/react-query';
import { useCallback } from 'react';

import { flattenPages, useApiQuery, usePagedQuery } from '../../api/hooks';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @returns {{data?: Schemas['NearbyMember'][]}} */
export function useNearbyMembers(query) {
  return usePagedQuery('/members/nearby', { query, isPersisted: !query.geohash });
}

/** @returns {{data?: Schemas['NearbyMap']}} */
export function useNearbyMap(circle) {
  return useApiQuery('/members/nearby/map', { query: circle, placeholderData: keepPreviousData });
}

export function useSameCityMembers({ id, city, state }) {
  const select = useCallback(
    (data) => flattenPages(data).filter((member) => member.id !== id),
    [id],
  );
  return usePagedQuery('/members', { query: { city, state }, isPersisted: true, select });
}
