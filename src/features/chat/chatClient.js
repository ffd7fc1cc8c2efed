import { isTransientError } from '../../api/errors';
import { createStore } from '../../lib/store';
import { waitSeconds } from '../../lib/timers';
import { createConnection } from './connection';
import { createHistories } from './histories';
import { createOutbox } from './outbox';

const ACCESS_CHANGED_CLOSE_CODE = 4401;
const CATCH_UP_RETRY_SECONDS = 5;

/** Joins the socket, outbox and histories. `onDataChange(path)` names API data that is now stale. */
export function createChatClient({ accountId, api, storage, files, SocketClass, onDataChange }) {
  const connectionStatus = createStore(false);
  const watchers = new Set();
  const connection = createConnection({
    url: `${api.apiUrl.replace(/^http/, 'ws')}/ws`,
    SocketClass,
    onOpen: handleOpen,
    onClose: handleClose,
    onFrame: handleFrame,
  });
  const outbox = createOutbox({ api, storage, files, connection });
  const histories = createHistories({
    api,
    storage,
    // The stored copy of one's own message is its acknowledgement.
    onMessage: ({ senderId, clientId }) => senderId === accountId && outbox.removeEntry(clientId),
  });
  let shouldBeConnected = false;

  async function catchUpWithRetry(watcher) {
    while (connection.isOpen() && watchers.has(watcher)) {
      try {
        await histories.catchUp(watcher.conversationId);
        return;
      } catch (error) {
        if (!isTransientError(error)) return;
        await waitSeconds(CATCH_UP_RETRY_SECONDS);
      }
    }
  }

  function handleOpen() {
    connectionStatus.setState(true);
    onDataChange('/conversations');
    watchers.forEach(catchUpWithRetry);
    outbox.drainEntries();
  }

  function handleClose(closeCode) {
    connectionStatus.setState(false);
    // Reading the profile signs the app out or updates its roles.
    if (closeCode === ACCESS_CHANGED_CLOSE_CODE) onDataChange('/me');
  }

  /** @param {import('../../api/schema').components['schemas']['ServerFrame']} frame */
  function handleFrame({ type, data }) {
    if (type === 'message:new') histories.addMessages(data.conversationId, [data]);
    if (type === 'conversation:blocked') histories.clearHistory(data.conversationId);
    if (type !== 'pong') onDataChange('/conversations');
  }

  return {
    connectionStatus,
    histories,
    outbox,

    async connect() {
      shouldBeConnected = true;
      await histories.restoration;
      if (shouldBeConnected) connection.connect();
    },

    disconnect() {
      shouldBeConnected = false;
      connection.disconnect();
    },

    async disconnectWhenIdle() {
      shouldBeConnected = false;
      await outbox.drainEntries();
      if (!shouldBeConnected) connection.disconnect();
    },

    /** Catches up on the conversation after each reconnection, until the returned function is called. */
    watchConversation(conversationId) {
      const watcher = { conversationId };
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    },

    markRead: (conversationId, messageId) =>
      connection.sendFrame({ type: 'message:read', data: { conversationId, messageId } }),
  };
}
