import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp } from '../../../test/support/app';
import { setConnected } from '../../../test/support/network';
import { setUpServer } from '../../../test/support/server';

const server = setUpServer();

test('a photo that failed offline loads again when the connection returns', async () => {
  const photoUrl = await server.uploadPhoto(server.administrator);
  await launchApp(server, {
    caller: server.administrator,
    path: `/photos?urls=${photoUrl}&index=0`,
  });
  const failedImage = await screen.findByLabelText('Photo 1 of 1');
  await setConnected(false);
  fireEvent(failedImage, 'error', { nativeEvent: { error: 'network is disconnected' } });

  await setConnected(true);

  expect(await screen.findByLabelText('Photo 1 of 1')).not.toBe(failedImage);
});
