import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';

import { useAdapters } from '../adapters/AdaptersContext';
import { useStore } from '../lib/store';
import { createQueryClient } from './queryCache';
import { createSessionStore } from './sessionStore';

const SessionContext = createContext(null);

export function SessionProvider({ children }) {
  const adapters = useAdapters();
  const [queryClient] = useState(createQueryClient);
  const [store] = useState(() => createSessionStore(adapters, queryClient));
  const state = useStore(store);
  const session = useMemo(
    () => ({ ...state, startSession: store.startSession, endSession: store.endSession }),
    [state, store],
  );

  useEffect(() => {
    store.restoreSession();
    return store.closeSession;
  }, [store]);

  if (!state) return null;
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export function useSession() {
  return useContext(SessionContext);
}
