import { screen } from '@testing-library/react-native';

import {
  expectText,
  fillField,
  launchApp,
  pressControl,
  readStoredText,
  waitUntilStored,
} from '../../../test/support/app';
import { setUpServer } from '../../../test/support/server';
import { createRange } from '../../lib/arrays';

const server = setUpServer();

async function submitPhone(phone) {
  await launchApp(server);
  await fillField('Mobile number', phone);
  await pressControl('Send code');
}

async function openCodeScreen() {
  const phone = server.allocatePhone();
  await submitPhone(phone);
  await screen.findByText('Enter the code');
  return phone;
}

test('a malformed phone number is explained', async () => {
  await submitPhone('90000 0001');
  await expectText('Enter a number with 10 digits.');
});

test('an SMS gateway failure is explained and keeps the typed number', async () => {
  server.isSmsGatewayAvailable = false;
  await submitPhone('90000 00013');
  await expectText(/We couldn't send the SMS/);
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('90000 00013');
});

test('an incorrect code shows the remaining attempt count', async () => {
  const phone = await openCodeScreen();
  await fillField('6-digit code', server.readCode(phone) === '000000' ? '111111' : '000000');
  await expectText("That code isn't right. 4 tries left.");
});

test('a pasted SMS signs in', async () => {
  const phone = await openCodeScreen();
  await fillField('6-digit code', server.findSms(phone));
  await expectText('Introduce yourself');
});

test('a member who left the code screen by mistake can return to it', async () => {
  await openCodeScreen();
  await pressControl('Back');
  await pressControl('Send code');
  await expectText('Enter the code');
});

test('a link opened while signed out leads to sign-in', async () => {
  await launchApp(server, { path: '/members/1' });
  await expectText('Welcome to Aangan');
});

test('a suspended member is signed out with a notice', async () => {
  const member = await server.createMember();
  await server.updateMember(member, { status: 'suspended' });
  const { secureStorage } = await launchApp(server, { caller: member });
  await expectText('Your membership is suspended');
  expect(await secureStorage.getItem('credentials')).toBeNull();
});

test('a revoked token leads to sign-in', async () => {
  const member = await server.createMember();
  await member.sendRequest('POST', '/auth/sign-out');
  await launchApp(server, { caller: member });
  await expectText('Welcome to Aangan');
});

test('signing out erases the account from the phone', async () => {
  const { files } = await launchApp(server, { caller: await server.createMember(), path: '/more' });
  await waitUntilStored('Anil Agrawal');
  await pressControl('Sign out');
  await pressControl('Yes, sign out');
  await screen.findByText('Welcome to Aangan');
  expect(await readStoredText()).not.toContain('account:');
  expect(files.eraseAccountFiles).toHaveBeenCalled();
});

test('after five incorrect codes, the member is told to ask for a new one', async () => {
  const code = server.readCode(await openCodeScreen());
  for (const offset of createRange(1, 5)) {
    await fillField('6-digit code', String(1_000_000 + Number(code) + offset).slice(1));
    await screen.findByText(/That code isn't right/);
  }
  await fillField('6-digit code', code);
  await expectText('Too many wrong tries. Please ask for a new code.');
});
