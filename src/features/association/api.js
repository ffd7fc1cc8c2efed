import { useApiQuery } from '../../api/hooks';

/** @returns {{data?: import('../../api/schema').components['schemas']['Association']}} */
export function useAssociation() {
  return useApiQuery('/association', { isPersisted: true });
}
