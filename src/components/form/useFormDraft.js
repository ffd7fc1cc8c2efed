import { useEffect } from 'react';

import { useSession } from '../../api/SessionProvider';

/**
 * Stores edits while the form is mounted and restores them after the process was ended, which
 * Android does while the camera is open. Leaving the form deletes the draft.
 */
export function useFormDraft({ reset, subscribe }, draftName) {
  const { storage } = useSession();
  useEffect(() => {
    if (!storage || !draftName) return undefined;
    const storageKey = `formDraft:${draftName}`;
    storage.getItem(storageKey).then((draft) => {
      if (draft)
        reset((values) => ({ ...values, ...JSON.parse(draft) }), { keepDefaultValues: true });
    });
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) => storage.setItem(storageKey, JSON.stringify(values)),
    });
    return () => {
      unsubscribe();
      storage.removeItem(storageKey);
    };
  }, [draftName, reset, storage, subscribe]);
}
