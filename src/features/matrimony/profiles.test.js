import { screen, waitFor } from '@testing-library/react-native';

import {
  expectText,
  fillField,
  launchApp,
  pressControl,
  restartApp,
} from '../../../test/support/app';
import { createProfileOwner } from '../../../test/support/matrimony';
import { setUpServer } from '../../../test/support/server';

const server = setUpServer();

async function submitNewProfile(typedDob) {
  const caller = await server.createMember();
  await launchApp(server, { caller, path: '/matrimony/new' });
  await pressControl('Son', 'radio');
  await fillField('Full name', 'Nikhil');
  await pressControl('Male', 'radio');
  await fillField('Date of birth', typedDob);
  await pressControl('Height');
  await pressControl('5 ft 9 in', 'radio');
  await pressControl('B.Tech');
  await fillField('Profession', 'Pilot');
  await pressControl('City and state');
  await pressControl('Jaipur');
  await pressControl(/has agreed/, 'checkbox');
  await pressControl('Create a profile');
  return caller;
}

test('a height in feet and inches is stored in centimetres', async () => {
  const caller = await submitNewProfile('01011999');
  await screen.findByText('Saved');
  expect((await caller.sendRequest('GET', '/matrimony/profiles')).items).toMatchObject([
    { heightCm: 175 },
  ]);
});

test("the server's age rule appears under the date of birth", async () => {
  await submitNewProfile(`0101${new Date().getFullYear() - 19}`);
  await expectText(/at least 18/);
});

test('a profile can be hidden', async () => {
  const caller = await createProfileOwner(server);
  await launchApp(server, { caller, path: '/matrimony?section=profiles' });
  await pressControl('Show in search', 'switch');
  await waitFor(() =>
    expect(
      server.administrator.sendRequest('GET', `/matrimony/profiles/${caller.profileId}`),
    ).rejects.toThrow('404'),
  );
});

test('filters are remembered after a restart', async () => {
  const adapters = await launchApp(server, {
    caller: await createProfileOwner(server),
    path: '/matrimony',
  });
  await pressControl('Filters');
  await fillField('Education', 'b tech');
  await pressControl('Show matches');
  await restartApp(adapters, '/matrimony');
  await pressControl('Filters');
  expect(await screen.findByDisplayValue('b tech')).toBeOnTheScreen();
});
