import { screen, waitFor } from '@testing-library/react-native';

import { expectNoText, expectText, launchApp, pressControl } from '../support/app';
import { network } from '../support/network';
import { setUpServer } from '../support/server';

const server = setUpServer();

test('a hidden phone number is neither on screen nor in any response', async () => {
  const owner = await server.createMember({
    name: 'Meena Goyal',
    phone: '9876501234',
    privacy: { phone: 'everyone' },
  });
  await launchApp(server, { caller: owner, path: '/privacy' });
  await pressControl('Phone number', 'switch');
  await waitFor(async () =>
    expect((await owner.sendRequest('GET', '/me')).privacy.phone).toBe('none'),
  );
  screen.unmount();
  const viewer = await server.createMember();
  network.responses = [];

  await launchApp(server, { caller: viewer, path: '/directory' });
  await pressControl('Meena Goyal');
  await waitFor(() =>
    expect(network.responses.map(({ url }) => url)).toContain(
      `${server.apiUrl}/members/${owner.id}`,
    ),
  );

  await expectText('Bansal gotra · Jaipur, Rajasthan');
  await expectNoText(/98765/);
  expect(JSON.stringify(network.responses)).not.toContain(owner.phone);
});
