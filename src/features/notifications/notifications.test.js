import { screen, waitFor } from '@testing-library/react-native';

import { expectText, launchApp, pressControl } from '../../../test/support/app';
import { network, setConnected } from '../../../test/support/network';
import { setUpServer } from '../../../test/support/server';

const server = setUpServer();

function waitForRequest(method, path) {
  return waitFor(() =>
    expect(network.responses).toContainEqual(
      expect.objectContaining({ method, url: server.apiUrl + path }),
    ),
  );
}

test('with push denied, the in-app list opens a post', async () => {
  const caller = await server.createMember();
  await server.publishPost();
  await launchApp(server, {
    caller,
    configureAdapters: ({ push }) => push.getPermission.mockResolvedValue('denied'),
  });
  await pressControl('Notifications, 2 unread');
  await pressControl('Kite festival');
  await expectText('On the terrace.');
});

test('opening the list clears the unread count', async () => {
  await launchApp(server, { caller: await server.createMember() });
  await pressControl('Notifications, 1 unread');
  await screen.findByText('New');
  await pressControl('Back');
  expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});

test.each([
  ['granted', 'PUT'],
  ['denied', 'DELETE'],
])('a %s permission sends %s for the push token', async (permission, expectedMethod) => {
  await launchApp(server, {
    caller: server.administrator,
    configureAdapters: ({ push }) => push.getPermission.mockResolvedValue(permission),
  });
  await waitForRequest(expectedMethod, '/me/push-token');
});

test('a push that starts the app opens its screen', async () => {
  const post = await server.publishPost({ body: 'Opened from a push.' });
  await launchApp(server, {
    caller: server.administrator,
    configureAdapters: ({ push }) =>
      push.subscribe.mockImplementationOnce(({ onOpen }) => onOpen(`/posts/${post.id}`)),
  });
  await expectText('Opened from a push.');
});

test('a sign-out while offline is sent when the connection returns', async () => {
  const caller = await server.createMember();
  await launchApp(server, { caller, path: '/more' });
  await screen.findByText('Settings');
  await setConnected(false);
  await pressControl('Sign out');
  await pressControl('Yes, sign out');
  await screen.findByText('Welcome to Aangan');
  await setConnected(true);
  await waitFor(() => expect(caller.sendRequest('GET', '/me')).rejects.toThrow('401'));
});
