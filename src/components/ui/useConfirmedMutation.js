import { useTranslation } from 'react-i18next';

import { useConfirmation } from './ConfirmationProvider';

/**
 * Returns a function that runs `mutation` once the member confirms a destructive dialog.
 * `dialogKey` names a translation group with `title`, `message` and `confirm`.
 */
export function useConfirmedMutation(mutation, dialogKey, onSuccess) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return async function confirmMutation({ variables, name } = {}) {
    const isConfirmed = await requestConfirmation({
      title: t(`${dialogKey}.title`, { name }),
      message: t(`${dialogKey}.message`, { name }),
      confirmLabel: t(`${dialogKey}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate(variables, { onSuccess: () => onSuccess?.() });
  };
}
