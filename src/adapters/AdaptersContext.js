import { createContext, useContext } from 'react';

/** Device capabilities, `apiUrl` and `crashReporter`, as supplied by the entry point. */
export const AdaptersContext = createContext(null);

export function useAdapters() {
  return useContext(AdaptersContext);
}
