import { expectText, launchApp, pressControl } from '../support/app';
import { createConversation, sendMessageAs } from '../support/chat';
import { setUpServer } from '../support/server';

const server = setUpServer();

test('after a block, the blocked member cannot send and the conversation is gone for both', async () => {
  const { caller, partner, conversationId } = await createConversation(server);
  await launchApp(server, { caller, path: '/chat' });

  await pressControl('Meena Goyal');
  await pressControl('More actions');
  await pressControl('Block', 'menuitem');
  await pressControl('Yes, block');

  await expectText('No conversations yet');
  expect(await sendMessageAs(server, partner, conversationId, 'Hello?')).toMatchObject({
    code: 'chat_unavailable',
  });
  expect((await partner.sendRequest('GET', '/conversations')).items).toEqual([]);
});
