import { randomUUID } from 'expo-crypto';

import { createStore } from '../../lib/store';
import { waitSeconds } from '../../lib/timers';
import { uploadPhoto } from '../photos/api';

const STORAGE_KEY = 'outbox';
const DEFAULT_RETRY_SECONDS = 5;
const MAX_UPLOAD_ATTEMPT_COUNT = 3;
const TRANSIENT_ERROR_CODES = ['network_error', 'rate_limited', 'internal_error', 'storage_full'];

/**
 * The persisted queue of unsent messages, sent one at a time. An entry is
 * `{clientId, conversationId, createdAt}` with `text` or `photoUri`, and `errorCode` once refused.
 */
export function createOutbox({ api, storage, files, connection }) {
  const store = createStore([]);
  const restoration = storage
    .getItem(STORAGE_KEY)
    .then((text) => store.setState(JSON.parse(text ?? '[]')));
  let activeDrain = null;

  function saveEntries(entries) {
    store.setState(entries);
    return storage.setItem(STORAGE_KEY, JSON.stringify(entries));
  }

  function updateEntry(clientId, changes) {
    return saveEntries(
      store
        .getState()
        .map((entry) => (entry.clientId === clientId ? { ...entry, ...changes } : entry)),
    );
  }

  async function removeEntry(clientId) {
    const entry = store.getState().find((candidate) => candidate.clientId === clientId);
    if (!entry) return;
    await saveEntries(store.getState().filter((candidate) => candidate !== entry));
    if (entry.photoUri) files.deleteFile(entry.photoUri);
  }

  /** Resolves to the body of a refusal, or to null if there was none. */
  async function sendEntry({ clientId, conversationId, text, photoUri, photoUrl }) {
    if (photoUri && !photoUrl) {
      if (!files.hasFile(photoUri)) return { code: 'photo_invalid' };
      return uploadPhoto(api, photoUri).then(
        ({ url }) => updateEntry(clientId, { photoUrl: url }).then(() => null),
        (error) => error.body,
      );
    }
    const reply = await connection.sendMessage({ clientId, conversationId, text, photoUrl });
    if (reply?.data.fieldErrors?.photoUrl === 'photo_unavailable') {
      // The server deletes an upload that stays unattached, so it is uploaded again.
      await updateEntry(clientId, { photoUrl: undefined });
      return null;
    }
    return reply?.type === 'error' ? reply.data : null;
  }

  async function sendQueuedEntries() {
    await restoration;
    let uploadFailureCount = 0;
    try {
      while (connection.isOpen()) {
        const entry = store.getState().find(({ errorCode }) => !errorCode);
        if (!entry) return;
        const refusal = await sendEntry(entry);
        const isFailedUpload = refusal && entry.photoUri && !entry.photoUrl;
        uploadFailureCount = isFailedUpload ? uploadFailureCount + 1 : 0;
        // A photo that keeps failing, or is over the hourly limit, must not delay the texts.
        const isUploadAbandoned =
          uploadFailureCount >= MAX_UPLOAD_ATTEMPT_COUNT ||
          (isFailedUpload && refusal.retryAfterSeconds);
        if (TRANSIENT_ERROR_CODES.includes(refusal?.code) && !isUploadAbandoned) {
          await waitSeconds(refusal.retryAfterSeconds ?? DEFAULT_RETRY_SECONDS);
        } else if (refusal) {
          await updateEntry(entry.clientId, { errorCode: refusal.code });
        }
      }
    } finally {
      activeDrain = null;
    }
  }

  /** Resolves once no entry is queued or the connection has closed. */
  function drainEntries() {
    activeDrain ??= sendQueuedEntries();
    return activeDrain;
  }

  return {
    store,
    drainEntries,
    removeEntry,

    /** Resolves once the entry is stored. */
    async addEntry(conversationId, { text, photoUri }) {
      await restoration;
      const entry = {
        clientId: randomUUID(),
        conversationId,
        createdAt: new Date().toISOString(),
        text,
        photoUri: photoUri && (await files.retainFile(photoUri)),
      };
      await saveEntries([...store.getState(), entry]);
      drainEntries();
    },

    async retryEntry(clientId) {
      await updateEntry(clientId, { errorCode: undefined });
      drainEntries();
    },
  };
}
