import { useEffect, useState } from 'react';

import { useSession } from './SessionProvider';

/** Like `useState`, kept in the account's storage. The third item is true once it has loaded. */
export function useStoredState(storageKey, defaultValue) {
  const { storage } = useSession();
  const [entry, setEntry] = useState(null);

  useEffect(() => {
    storage?.getItem(storageKey).then((text) =>
      // A value that was set while loading takes precedence.
      setEntry((current) =>
        current?.storageKey === storageKey ? current : { storageKey, value: JSON.parse(text) },
      ),
    );
  }, [storage, storageKey]);

  function setValue(value) {
    setEntry({ storageKey, value });
    storage.setItem(storageKey, JSON.stringify(value));
  }

  const isLoaded = entry?.storageKey === storageKey;
  return [(isLoaded ? entry.value : null) ?? defaultValue, setValue, isLoaded];
}
