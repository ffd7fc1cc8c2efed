import { screen } from '@testing-library/react-native';

import { expectNoText, expectText, launchApp, pressControl } from '../support/app';
import { DEVICE_POSITION } from '../support/fakeAdapters';
import { setUpServer } from '../support/server';

const server = setUpServer();

test('a 10 km radius lists the member 8 km away and not the one 30 km away', async () => {
  const sharedLocation = { shareLocation: true, ...DEVICE_POSITION };
  const caller = await server.createMember(sharedLocation);
  await server.createMember({ ...sharedLocation, name: 'Bharat Garg', lat: 26.99 });
  await server.createMember({ ...sharedLocation, name: 'Chitra Goyal', lat: 27.19 });
  await launchApp(server, { caller, path: '/directory' });

  await pressControl('Nearby');
  await pressControl('10 km', 'radio');

  await expectText('8 km');
  expect(screen.getByRole('button', { name: 'Bharat Garg' })).toHaveTextContent(/8 km/);
  await expectNoText(/Chitra Goyal|Anil Agrawal/);
});
