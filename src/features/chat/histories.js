import { limitJsonLength } from '../../lib/jsonLength';
import { createStore } from '../../lib/store';

const STORAGE_KEY = 'chatHistories';
const PAGE_SIZE = 40;
const MAX_STORED_CHARACTER_COUNT = 150_000;

/**
 * `messages` are newest first. None is missing up to `catchUpId`, which only a catch-up advances: a
 * live message says nothing about those sent while the socket was closed.
 */
export const EMPTY_HISTORY = { messages: [], isLoaded: false, hasOlder: false };

function mergeMessages(messages, newMessages) {
  // A known message keeps its identity, so its row does not re-render.
  const messagesById = new Map(
    [...newMessages, ...messages].map((message) => [message.id, message]),
  );
  return [...messagesById.values()].sort((first, second) => second.id - first.id);
}

/** Keeps one page of each of the most recently active conversations. */
function serializeHistories(histories) {
  const entries = Object.entries(histories)
    .filter(([, { messages }]) => messages.length > 0)
    .sort(([, first], [, second]) => second.messages[0].id - first.messages[0].id)
    .map(([conversationId, { messages, ...history }]) => [
      conversationId,
      {
        ...history,
        messages: messages.slice(0, PAGE_SIZE),
        hasOlder: history.hasOlder || messages.length > PAGE_SIZE,
      },
    ]);
  return JSON.stringify(Object.fromEntries(limitJsonLength(entries, MAX_STORED_CHARACTER_COUNT)));
}

/** The stored messages of each conversation, by conversation id. */
export function createHistories({ api, storage, onMessage }) {
  const store = createStore({});
  const restoration = storage
    .getItem(STORAGE_KEY)
    .then((text) => store.setState(JSON.parse(text ?? '{}')));
  const getHistory = (conversationId) => store.getState()[conversationId] ?? EMPTY_HISTORY;

  function setHistory(conversationId, history) {
    store.setState({ ...store.getState(), [conversationId]: history });
    storage.setItem(STORAGE_KEY, serializeHistories(store.getState()));
  }

  function addMessages(conversationId, newMessages, changes) {
    const history = getHistory(conversationId);
    setHistory(conversationId, {
      ...history,
      ...changes,
      messages: mergeMessages(history.messages, newMessages),
    });
    newMessages.forEach(onMessage);
  }

  function fetchPage(conversationId, query) {
    return api.get('/conversations/{conversation_id}/messages', {
      pathParams: { conversation_id: conversationId },
      query: { limit: PAGE_SIZE, ...query },
    });
  }

  /** Fetches every message after the catch-up cursor or, on first use, the newest page. */
  async function catchUp(conversationId) {
    await restoration;
    const { catchUpId: after, isLoaded } = getHistory(conversationId);
    let page = await fetchPage(conversationId, { after });
    const messages = [...page.items];
    while (isLoaded && page.nextCursor) {
      page = await fetchPage(conversationId, { after, cursor: page.nextCursor });
      messages.push(...page.items);
    }
    if (page.nextCursor) {
      // Live messages that are older than the first page could have gaps after them.
      const newerMessages = getHistory(conversationId).messages.filter(
        ({ id }) => id - messages[0].id > 0,
      );
      setHistory(conversationId, { messages: newerMessages, hasOlder: true });
    }
    addMessages(conversationId, messages, { isLoaded: true, catchUpId: messages[0]?.id ?? after });
  }

  async function loadOlder(conversationId) {
    const page = await fetchPage(conversationId, {
      before: getHistory(conversationId).messages.at(-1).id,
    });
    addMessages(conversationId, page.items, { hasOlder: Boolean(page.nextCursor) });
  }

  async function retainMessages(conversationId, shouldRetain) {
    await restoration;
    const history = getHistory(conversationId);
    setHistory(conversationId, { ...history, messages: history.messages.filter(shouldRetain) });
  }

  return {
    retainMessages,
    store,
    restoration,
    addMessages,
    catchUp,
    loadOlder,
    clearHistory: (conversationId) => setHistory(conversationId, EMPTY_HISTORY),
  };
}
