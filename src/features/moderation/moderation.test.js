import { screen } from '@testing-library/react-native';

import {
  expectNoText,
  expectText,
  fillField,
  launchApp,
  pressControl,
} from '../../../test/support/app';
import { setUpServer } from '../../../test/support/server';

const server = setUpServer();

function openAdminScreen(path) {
  return launchApp(server, { caller: server.administrator, path });
}

test('a report is closed with a note', async () => {
  const [reporter, subject] = [await server.createMember(), await server.createMember()];
  await reporter.sendRequest('POST', '/reports', { targetType: 'user', targetId: subject.id });
  await openAdminScreen('/admin/reports');
  await pressControl('Close report');
  await fillField('Note', 'Spoke to both.');
  await pressControl('Done');
  await screen.findByText('No reports');
  await pressControl('Closed', 'radio');
  await expectText('Spoke to both.');
});

test('a member found by phone number can be suspended', async () => {
  const member = await server.createMember({ name: 'Vinod Kansal' });
  await openAdminScreen('/admin/members');
  await fillField('Name or mobile number', member.phone);
  await expectNoText('Yamini Oberoi');
  await pressControl('Vinod Kansal');
  await pressControl('Suspend');
  await pressControl('Suspend membership');
  expect(await screen.findByRole('button', { name: 'Reinstate' })).toBeOnTheScreen();
});

test('a correction is saved', async () => {
  const member = await server.createMember();
  await openAdminScreen(`/admin/members/${member.id}/edit`);
  await fillField('Full name', 'Anil K. Agrawal');
  await pressControl('Save changes');
  await screen.findByText('Saved');
  expect((await member.sendRequest('GET', '/me')).name).toBe('Anil K. Agrawal');
});

test('the activity log lists an approval', async () => {
  await server.createMember({ name: 'Rohit Bansal' });
  await openAdminScreen('/admin/activity');
  await expectText('Approved Rohit Bansal');
});

test('a blocked member can be unblocked', async () => {
  await server.administrator.sendRequest('PUT', `/me/blocks/${(await server.createMember()).id}`);
  await openAdminScreen('/blocked');
  await pressControl('Unblock');
  await expectText("You haven't blocked anyone");
});
