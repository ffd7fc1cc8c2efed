import { screen } from '@testing-library/react-native';

import { expectText, fillField, launchApp, pressControl } from '../support/app';
import { createProfileOwner } from '../support/matrimony';
import { setUpServer } from '../support/server';

const server = setUpServer();

test('once an interest is accepted, both sides can open the chat', async () => {
  const receiver = await createProfileOwner(server);
  const sender = await createProfileOwner(server, { name: 'Nikhil', gender: 'male' });
  await launchApp(server, { caller: sender, path: '/matrimony' });
  await pressControl(/Priya/);
  await pressControl('Send interest');
  await screen.findByText('Withdraw');
  screen.unmount();

  await launchApp(server, { caller: receiver, path: '/matrimony' });
  await pressControl('Interests', 'radio');
  await pressControl('Accept');
  await pressControl('Message');
  await fillField('Write a message', 'Shall we meet on Sunday?');
  await pressControl('Send');
  await screen.findByRole('button', { name: /Sunday.*Sent/ });
  screen.unmount();

  await launchApp(server, { caller: sender, path: '/matrimony?section=interests' });
  await pressControl('Message');
  await expectText('Shall we meet on Sunday?');
});
