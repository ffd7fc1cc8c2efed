import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createAccountStorage } from '../src/api/accountStorage';
import { createQueryClient, persistQueryCache } from '../src/api/queryCache';
import { createHistories } from '../src/features/chat/histories';
import { createRange } from '../src/lib/arrays';
import { waitSeconds } from '../src/lib/timers';
import { fillField, launchApp, readStoredText, waitUntilStored } from './support/app';
import { createConversation, sendMessageAs } from './support/chat';
import { network } from './support/network';
import { setUpServer } from './support/server';

const mockRenderedIds = [];

// Every row renders its text through AppText, so a profiler here sees each re-render of a row.
jest.mock('../src/components/ui/AppText', () => {
  const { Profiler } = require('react');
  const { AppText } = jest.requireActual('../src/components/ui/AppText');
  return {
    AppText: (props) => (
      <Profiler id={String(props.children)} onRender={(id) => mockRenderedIds.push(id)}>
        <AppText {...props} />
      </Profiler>
    ),
  };
});

const server = setUpServer();
const names = { en: 'Thiruvananthapuram', hi: 'तिरुवनंतपुरम' };

function createMember(index) {
  return {
    id: String(index),
    name: `Row ${index}`,
    fatherName: 'रामनिवास अग्रवाल',
    gotra: 'गर्ग',
    gotraNames: names,
    city: names.hi,
    cityNames: names,
    stateNames: names,
  };
}

function stubList(path, items) {
  network.stubs[path] = jest.fn(() => Response.json({ items, nextCursor: null }));
  return network.stubs[path];
}

/** Resolves to the rows that `performAction` renders again. */
async function listRerenderedRows(performAction) {
  await screen.findByText('Row 1');
  await waitSeconds(1);
  const mountedIds = new Set(mockRenderedIds.splice(0));
  await performAction();
  return mockRenderedIds.filter((id) => id.startsWith('Row') && mountedIds.has(id));
}

test('a keystroke re-renders no row of a list of 1,000 members', async () => {
  stubList('/members', createRange(1, 1000).map(createMember));
  await launchApp(server, { caller: server.administrator, path: '/directory' });
  expect(await listRerenderedRows(() => fillField('Search by name or city', 'a'))).toEqual([]);
});

test('a new message re-renders no other of 1,000 messages', async () => {
  const { caller, partner, conversationId } = await createConversation(server);
  const createMessage = (index) => ({
    id: String(-index),
    senderId: partner.id,
    text: `Row ${index}`,
    createdAt: '2026-01-01T00:00:00Z',
  });
  stubList(`/conversations/${conversationId}/messages`, createRange(1, 1000).map(createMessage));
  await launchApp(server, { caller, path: `/conversations/${conversationId}` });
  const rerenderedRows = await listRerenderedRows(async () => {
    await sendMessageAs(server, partner, conversationId, 'Newest');
    await screen.findByText('Newest');
  });
  expect(rerenderedRows).toEqual([]);
});

test('typing sends one request per pause and cancels the previous one', async () => {
  await launchApp(server, { caller: server.administrator, path: '/directory' });
  await screen.findByText('Yamini Oberoi');
  const stub = stubList('/members', []).mockImplementation(
    ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  for (const [index, texts] of [
    ['a', 'an'],
    ['ani', 'anil'],
  ].entries()) {
    texts.forEach((text) =>
      fireEvent.changeText(screen.getByLabelText('Search by name or city'), text),
    );
    await waitFor(() => expect(stub).toHaveBeenCalledTimes(index + 1));
  }
  expect(stub.mock.calls.map(([{ url, signal }]) => [url.split('=')[1], signal.aborted])).toEqual([
    ['an', true],
    ['anil', false],
  ]);
});

test('stored data stays under 1.5 MB after 5,000 members and 50 conversations', async () => {
  const storage = createAccountStorage('1');
  const queryClient = createQueryClient();
  const stopPersistence = await persistQueryCache(queryClient, storage);
  const storeQuery = (queryKey, data) =>
    queryClient.fetchQuery({
      queryKey,
      queryFn: () => data,
      gcTime: Infinity,
      meta: { isPersisted: true },
    });
  const pages = createRange(1, 250).map(() => ({ items: createRange(1, 20).map(createMember) }));
  const items = createRange(1, 200).map((id) => ({ id: String(id), text: 'नमस्ते '.repeat(30) }));
  const histories = createHistories({
    api: { get: async () => ({ items }) },
    storage,
    onMessage() {},
  });
  for (const index of createRange(1, 50)) {
    await storeQuery(['/members', index], { pages, pageParams: [] });
    await histories.catchUp(index);
  }
  await storeQuery(['/last'], 'last query');
  await waitUntilStored('last query');
  stopPersistence();
  expect(Buffer.byteLength(await readStoredText())).toBeLessThan(1_500_000);
});
