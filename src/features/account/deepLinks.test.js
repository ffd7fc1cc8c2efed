import { screen } from '@testing-library/react-native';

import {
  expectText,
  fillField,
  launchApp,
  pressControl,
  restartApp,
  waitUntilStored,
} from '../../../test/support/app';
import { setUpServer } from '../../../test/support/server';

const server = setUpServer();

test('a deep link opens for a member whose cached status is still pending', async () => {
  const applicant = await server.createApplicant();
  const adapters = await launchApp(server, { caller: applicant });
  await waitUntilStored('pending');
  await server.updateMember(applicant, { status: 'active' });

  await restartApp(adapters, '/family');

  await expectText('Create my family');
});

test('a deep link received while signed out opens after sign-in', async () => {
  const member = await server.createMember();
  // A second code for the member's first number would have to wait for the resend interval.
  const phone = server.allocatePhone();
  await server.updateMember(member, { phone });
  await launchApp(server, { path: '/family' });

  await fillField('Mobile number', phone);
  await pressControl('Send code');
  await screen.findByText('Enter the code');
  await fillField('6-digit code', server.readCode(phone));

  await expectText('Create my family');
});

test.each(['/family', '/members/1', 'aangan://admin/members/1'])(
  'Back returns to the tabs from the deep link %s',
  async (path) => {
    await launchApp(server, { caller: server.administrator, path });
    await pressControl('Back');
    await expectText('No posts yet');
  },
);
