import { screen } from '@testing-library/react-native';

import { expectText, fillField, launchApp, pressControl } from '../../../test/support/app';
import { setUpServer } from '../../../test/support/server';

const server = setUpServer();

async function openMore() {
  const caller = await server.createMember();
  return { caller, adapters: await launchApp(server, { caller, path: '/more' }) };
}

test.each([
  ['Delete my account', 'Delete for good'],
  ['Sign out on all phones', 'Yes, sign out everywhere'],
])('"%s" ends the session after confirmation', async (label, confirmLabel) => {
  const { caller } = await openMore();
  await pressControl(label);
  await pressControl(confirmLabel);
  await expectText('Welcome to Aangan');
  await expect(caller.sendRequest('GET', '/me')).rejects.toThrow('401');
});

test('the last administrator is told why their account cannot be deleted', async () => {
  await launchApp(server, { caller: server.administrator, path: '/more' });
  await pressControl('Delete my account');
  await pressControl('Delete for good');
  await expectText(/only administrator/);
});

test('a number is changed by confirming a code on the new one', async () => {
  const { caller } = await openMore();
  await pressControl('Change my number');
  await fillField('New mobile number', '90000 00099');
  await pressControl('Send code');
  await screen.findByText('Enter the code');
  await fillField('6-digit code', server.readCode('9000000099'));
  await screen.findByText('Your number has been changed.');
  expect((await caller.sendRequest('GET', '/me')).phone).toBe('9000000099');
});

test('Download my data shares the export', async () => {
  const { caller, adapters } = await openMore();
  await pressControl('Download my data');
  const response = await adapters.files.shareDownload.mock.results[0].value;
  expect((await response.json()).profile.phone).toBe(caller.phone);
});

test.each([
  ['Community rules', 'Be respectful'],
  ['Privacy notice', 'Who sees it'],
  ['About', /GeoNames/],
])('%s is readable before sign-in', async (label, expectedText) => {
  await launchApp(server);
  await pressControl(label, 'link');
  await expectText(expectedText);
});
