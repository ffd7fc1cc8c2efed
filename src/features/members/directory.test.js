import { screen } from '@testing-library/react-native';

import {
  expectNoText,
  expectText,
  fillField,
  launchApp,
  pressControl,
  restartApp,
  waitUntilStored,
} from '../../../test/support/app';
import { network, setConnected } from '../../../test/support/network';
import { setUpServer } from '../../../test/support/server';

const server = setUpServer();

beforeAll(async () => {
  await server.createMember();
  await server.createMember({ name: 'Meena Goyal', gotra: 'Garg', city: 'Pune', state: 'IN-MH' });
});

async function openDirectory() {
  const adapters = await launchApp(server, { caller: server.administrator, path: '/directory' });
  await screen.findByText('Anil Agrawal');
  return adapters;
}

async function expectOnlyMeena() {
  await expectNoText('Anil Agrawal');
  await expectText('Meena Goyal');
}

test('typing narrows the list', async () => {
  await openDirectory();
  await fillField('Search by name or city', 'mee');
  await expectOnlyMeena();
});

test.each([
  ['State', 'Maharashtra'],
  ['Gotra', 'Garg'],
])('the %s filter narrows the list', async (filterLabel, optionLabel) => {
  await openDirectory();
  await pressControl(filterLabel);
  await pressControl(optionLabel);
  await expectOnlyMeena();
});

test('an empty result offers to clear the search', async () => {
  await openDirectory();
  await fillField('Search by name or city', 'qqqq zzzz');
  await pressControl('Clear search and filters');
  await expectText('Anil Agrawal');
});

test('a listed member opens after a cold start without network', async () => {
  const adapters = await openDirectory();
  await waitUntilStored('Meena Goyal');
  await setConnected(false);
  await restartApp(adapters, '/directory');
  await pressControl('Meena Goyal');
  await expectText('Garg gotra · Pune, Maharashtra');
});

test('a write while offline is refused with a toast', async () => {
  await launchApp(server, { caller: server.administrator, path: '/privacy' });
  await screen.findByText('Your details');
  await setConnected(false);
  await pressControl('Phone number', 'switch');
  await expectText("You're offline. Try again when you're connected.");
  expect(screen.getByRole('switch', { name: 'Phone number' })).not.toBeChecked();
});

test('the offline banner shows while the server is unreachable', async () => {
  await openDirectory();
  const failRequest = () => new Response('', { status: 502 });
  network.stubs = { '/health': failRequest, '/members': failRequest };
  await fillField('Search by name or city', 'mee');
  await expectText(/You're offline/);
  network.stubs = {};
  await expectNoText(/You're offline/);
});
