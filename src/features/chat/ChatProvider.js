import { focusManager, useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';

import { useAdapters } from '../../adapters/AdaptersContext';
import { useIsOnline } from '../../api/connectivity';
import { invalidatePaths } from '../../api/hooks';
import { useSession } from '../../api/SessionProvider';
import { createChatClient } from './chatClient';

const ChatContext = createContext(null);

export function ChatProvider({ children }) {
  const { accountId, api, storage, token } = useSession();
  const { files, createSocketClass } = useAdapters();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const [client] = useState(() =>
    createChatClient({
      accountId,
      api,
      storage,
      files,
      SocketClass: createSocketClass(token),
      onDataChange: (path) => invalidatePaths(queryClient, [path]),
    }),
  );

  useEffect(() => {
    if (!isOnline) client.disconnect();
    else if (isForeground) client.connect();
    // The server pushes only to a member without a socket.
    else client.disconnectWhenIdle();
  }, [client, isForeground, isOnline]);
  useEffect(() => client.disconnect, [client]);

  return <ChatContext value={client}>{children}</ChatContext>;
}

export function useChatClient() {
  return useContext(ChatContext);
}
