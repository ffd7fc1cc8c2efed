import { browserFiles } from '../../../dev/browser/browserFiles';
import { FakeSocketServer } from '../../../test/support/fakeSocketServer';
import { ApiError } from '../../api/errors';
import { createChatClient } from './chatClient';

const CONVERSATION_ID = '1';
let server;

beforeEach(() => {
  jest.useFakeTimers();
  server = new FakeSocketServer();
});
afterEach(() => jest.clearAllTimers());

function startClient(accountId, storedValues = new Map()) {
  const api = server.createApi(accountId);
  const client = createChatClient({
    accountId,
    api,
    storage: {
      getItem: async (key) => storedValues.get(key),
      setItem: async (key, value) => storedValues.set(key, value),
    },
    files: browserFiles,
    SocketClass: server.createSocketClass(accountId),
    onDataChange() {},
  });
  client.watchConversation(CONVERSATION_ID);
  client.connect();
  return { ...client, api, sendText: (text) => client.outbox.addEntry(CONVERSATION_ID, { text }) };
}

function getHistoryTexts(client) {
  return client.histories.store
    .getState()
    [CONVERSATION_ID].messages.map(({ text }) => text)
    .reverse();
}

function getServerContents() {
  return server.messages.map(({ text, photoUrl }) => text ?? photoUrl);
}

/** A Lehmer generator. */
function createRandom(seed) {
  let state = seed;
  return () => {
    state = (state * 48271) % 0x7fffffff;
    return state / 0x7fffffff;
  };
}

test.each([1, 2, 3])('1,000 messages survive random disconnections (seed %i)', async (seed) => {
  const getRandom = createRandom(seed);
  jest.spyOn(Math, 'random').mockImplementationOnce(getRandom).mockImplementationOnce(getRandom);
  const [sender, recipient] = [startClient('1'), startClient('2')];
  await jest.advanceTimersByTimeAsync(1000);
  const failedPoints = new Set();
  server.shouldFail = (point) =>
    getRandom() < (point === 'catchUp' ? 0.3 : 0.04) && failedPoints.add(point);
  const texts = Array.from({ length: 1000 }, (_, index) => `message ${index}`);

  for (const text of texts) {
    await sender.sendText(text);
    await jest.advanceTimersByTimeAsync(getRandom() * 2000);
  }
  await jest.advanceTimersByTimeAsync(3 * 3_600_000);

  expect(failedPoints.size).toBe(4);
  expect(getServerContents()).toEqual(texts);
  expect(getHistoryTexts(recipient)).toEqual(texts);
  expect(getHistoryTexts(sender)).toEqual(texts);
  expect(sender.outbox.store.getState()).toEqual([]);
});

test('a refused message is marked failed and does not delay the next', async () => {
  server.getRefusal = ({ text }) => text === 'refused' && { code: 'chat_unavailable' };
  const client = startClient('1');
  await Promise.all(['refused', 'accepted'].map(client.sendText));
  await jest.advanceTimersByTimeAsync(1000);
  expect(getServerContents()).toEqual(['accepted']);
  expect(client.outbox.store.getState()).toMatchObject([{ errorCode: 'chat_unavailable' }]);
});

test('a rate-limited message keeps its position and waits as told', async () => {
  server.getRefusal = jest.fn().mockReturnValueOnce({ code: 'rate_limited', retryAfterSeconds: 8 });
  await Promise.all(['first', 'second'].map(startClient('1').sendText));
  await jest.advanceTimersByTimeAsync(7000);
  expect(getServerContents()).toEqual([]);
  await jest.advanceTimersByTimeAsync(2000);
  expect(getServerContents()).toEqual(['first', 'second']);
});

test('a photo whose upload fails once is still sent before later text', async () => {
  const client = startClient('1');
  client.api.uploadFile.mockRejectedValueOnce(new ApiError(0, { code: 'network_error' }));
  await client.outbox.addEntry(CONVERSATION_ID, { photoUri: 'file:photo.jpg' });
  await client.sendText('caption');
  await jest.advanceTimersByTimeAsync(10_000);
  expect(getServerContents()).toEqual(['/media/1', 'caption']);
});

test('older pages complete a long history after a restart', async () => {
  const storedValues = new Map();
  const firstClient = startClient('1', storedValues);
  const texts = Array.from({ length: 70 }, (_, index) => String(index));
  await Promise.all(texts.map(firstClient.sendText));
  await jest.advanceTimersByTimeAsync(10_000);
  firstClient.disconnect();
  const client = startClient('1', storedValues);
  await jest.advanceTimersByTimeAsync(1000);
  client.histories.loadOlder(CONVERSATION_ID);
  await jest.advanceTimersByTimeAsync(1000);
  expect(getHistoryTexts(client)).toEqual(texts);
});

test('a photo that fails three times is marked failed and releases later text', async () => {
  const client = startClient('1');
  client.api.uploadFile.mockRejectedValue(new ApiError(0, { code: 'network_error' }));
  await client.outbox.addEntry(CONVERSATION_ID, { photoUri: 'file:photo.jpg' });
  await client.sendText('caption');
  await jest.advanceTimersByTimeAsync(20_000);
  expect(getServerContents()).toEqual(['caption']);
  expect(client.outbox.store.getState()).toMatchObject([{ errorCode: 'network_error' }]);
});
