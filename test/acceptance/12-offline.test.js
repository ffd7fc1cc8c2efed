import { screen } from '@testing-library/react-native';

import { expectText, launchApp, pressControl, restartApp, waitUntilStored } from '../support/app';
import { setConnected } from '../support/network';
import { setUpServer } from '../support/server';

const server = setUpServer();

test('in airplane mode, News shows cached posts under the banner and posting is disabled', async () => {
  await server.publishPost({ title: 'Office hours' });
  const adapters = await launchApp(server, { caller: server.administrator });
  await waitUntilStored('Office hours');

  await setConnected(false);
  await restartApp(adapters);
  await pressControl('Add post');

  await expectText('Office hours');
  await expectText("You're offline. Showing saved information.");
  await expectText("You're offline. Try again when you're connected.");
  expect(screen.getByRole('button', { name: 'Add post' })).toBeDisabled();
});
