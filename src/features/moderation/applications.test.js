import { screen, waitFor } from '@testing-library/react-native';

import { expectText, fillField, launchApp, pressControl } from '../../../test/support/app';
import { setUpServer } from '../../../test/support/server';

const server = setUpServer();

test('the Pending screen moves on by itself after approval', async () => {
  const caller = await server.createApplicant();
  await launchApp(server, { caller });
  await screen.findByText('Waiting for approval');
  await server.updateMember(caller, { status: 'active' });
  expect(
    await screen.findByRole('tab', { name: 'Directory' }, { timeout: 30_000 }),
  ).toBeOnTheScreen();
});

test('an applicant cannot open a member route', async () => {
  await launchApp(server, { caller: await server.createApplicant(), path: '/directory' });
  await expectText('Waiting for approval');
});

test('a rejected applicant sees the reason that the administrator gave', async () => {
  const applicant = await server.createApplicant();
  await launchApp(server, {
    caller: server.administrator,
    path: `/admin/applicants/${applicant.id}`,
  });
  await pressControl('Reject');
  await fillField('Reason', 'Please add your surname.');
  await pressControl('Reject application');
  await screen.findByText(/was rejected/);
  screen.unmount();
  await launchApp(server, { caller: applicant });
  await expectText('Please add your surname.');
});

test('a rejected applicant can resubmit', async () => {
  const caller = await server.createApplicant();
  await server.updateMember(caller, { status: 'rejected' });
  await launchApp(server, { caller });
  await pressControl('Edit details');
  await pressControl('Save and send again');
  await expectText('Waiting for approval');
});

test('the running server sends the approval SMS', async () => {
  const { phone } = await server.createMember();
  await waitFor(() => expect(server.findSms(phone, /approved/)).toBeDefined());
});
