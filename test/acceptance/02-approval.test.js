import { screen } from '@testing-library/react-native';

import { expectText, launchApp, pressControl } from '../support/app';
import { setUpServer } from '../support/server';

const server = setUpServer();

test('an applicant approved in the admin panel sees Home with empty lists', async () => {
  const applicant = await server.createApplicant({ name: 'Rohit Bansal' });
  await launchApp(server, { caller: server.administrator });
  await pressControl('More', 'tab');
  await pressControl('Admin panel');
  await pressControl('Waiting for approval');
  await pressControl('Rohit Bansal');
  await pressControl('Approve');
  await screen.findByText('Nobody is waiting');
  screen.unmount();

  await launchApp(server, { caller: applicant });

  await expectText('No posts yet');
  await pressControl('Facilities', 'tab');
  await expectText('No facilities yet');
  await pressControl('Chat', 'tab');
  await expectText('No conversations yet');
});
