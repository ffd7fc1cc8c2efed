import { screen, waitFor } from '@testing-library/react-native';

import {
  expectText,
  fillField,
  launchApp,
  pressControl,
  restartApp,
  waitUntilStored,
} from '../../../test/support/app';
import { createConversation, sendMessageAs } from '../../../test/support/chat';
import { setConnected } from '../../../test/support/network';
import { setUpServer } from '../../../test/support/server';

const server = setUpServer();

async function launchConversation() {
  const context = await createConversation(server);
  const path = `/conversations/${context.conversationId}`;
  const adapters = await launchApp(server, { caller: context.caller, path });
  await screen.findByText('Namaste');
  // The read marker shows that the socket is open.
  await waitFor(async () =>
    expect((await context.caller.sendRequest('GET', path)).unreadCount).toBe(0),
  );
  const listMessages = async () =>
    (await context.partner.sendRequest('GET', `${path}/messages`)).items;
  return { ...context, adapters, path, listMessages };
}

test('a message written offline arrives once after an app restart', async () => {
  const { adapters, listMessages } = await launchConversation();
  await setConnected(false);
  await fillField('Write a message', 'Written offline');
  await pressControl('Send');
  await expectText('Waiting');
  await restartApp(adapters);
  await setConnected(true);
  await waitUntilStored('outbox","[]"');
  expect((await listMessages()).map(({ text }) => text)).toEqual(['Written offline', 'Namaste']);
});

test('an incoming message appears live', async () => {
  const { partner, conversationId } = await launchConversation();
  await sendMessageAs(server, partner, conversationId, 'Are you there?');
  await expectText('Are you there?');
});

test('a message sent while disconnected appears after reconnecting', async () => {
  const { partner, conversationId } = await launchConversation();
  await setConnected(false);
  await sendMessageAs(server, partner, conversationId, 'Missed');
  await setConnected(true);
  await expectText('Missed');
});

test('a photo is uploaded and sent', async () => {
  const { listMessages } = await launchConversation();
  await pressControl('Send a photo');
  await pressControl('Choose from gallery');
  await waitFor(async () => expect((await listMessages())[0].photoUrl).toMatch('/media/'));
});

test('a draft is kept across a restart', async () => {
  const { adapters, path } = await launchConversation();
  await fillField('Write a message', 'Unfinished');
  await restartApp(adapters, path);
  expect(await screen.findByDisplayValue('Unfinished')).toBeOnTheScreen();
});

test('being blocked removes the open conversation', async () => {
  const { caller, partner } = await launchConversation();
  await partner.sendRequest('PUT', `/me/blocks/${caller.id}`);
  await expectText('No longer available');
});

test('suspension signs out a member who is idle in a conversation', async () => {
  const { caller } = await launchConversation();
  await server.updateMember(caller, { status: 'suspended' });
  await expectText('Your membership is suspended');
});

test('the Chat tab shows the unread count', async () => {
  await launchApp(server, await createConversation(server));
  expect(await screen.findByRole('tab', { name: 'Chat, 1 unread' })).toBeOnTheScreen();
});

test('Message offers to turn on chat and then opens the conversation', async () => {
  await launchApp(server, {
    caller: await server.createMember({ allowChat: false }),
    path: `/members/${server.administrator.id}`,
  });
  await pressControl('Message');
  await pressControl('Turn on messages');
  await expectText('No messages yet');
});

test('a message can be reported and its sender blocked in one step', async () => {
  const { caller, partner } = await launchConversation();
  await pressControl(/^Namaste/);
  await pressControl('Report or block');
  await pressControl('Spam', 'radio');
  await pressControl('Also block this member', 'checkbox');
  await pressControl('Send report');
  await screen.findByText(/committee will look/);
  expect((await server.administrator.sendRequest('GET', '/admin/reports')).items).toMatchObject([
    { content: 'Namaste' },
  ]);
  expect((await caller.sendRequest('GET', '/me/blocks')).items).toMatchObject([{ id: partner.id }]);
});
