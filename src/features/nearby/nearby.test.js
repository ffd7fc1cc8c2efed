import { screen } from '@testing-library/react-native';

import { expectNoText, expectText, launchApp, pressControl } from '../../../test/support/app';
import { network } from '../../../test/support/network';
import { setUpServer } from '../../../test/support/server';

const server = setUpServer();

beforeAll(async () => {
  const sharedLocation = { shareLocation: true, lng: 75.79 };
  await server.createMember({ ...sharedLocation, name: 'Bharat Garg', lat: 26.97 });
  await server.createMember({ ...sharedLocation, name: 'Chitra Goyal', lat: 26.97 });
  await server.createMember({ ...sharedLocation, name: 'Deepak Mittal', lat: 26.98 });
});

function openNearby(configureAdapters) {
  return launchApp(server, { caller: server.administrator, path: '/nearby', configureAdapters });
}

test('the permission prompt waits for the explanation', async () => {
  const { location } = await openNearby((adapters) =>
    adapters.location.getPermission.mockResolvedValue('undetermined'),
  );
  await expectText('Find members near you');
  expect(location.requestPermission).not.toHaveBeenCalled();
});

test.each([
  [
    'location services are off',
    ({ location }) => location.isServiceEnabled.mockResolvedValue(false),
  ],
  [
    'there is no fix',
    ({ location }) => location.getPosition.mockRejectedValue(new Error('no fix')),
  ],
])('the same-city list appears when %s', async (_description, configureAdapters) => {
  await openNearby(configureAdapters);
  await expectText(/Showing members in Surat instead/);
});

test('the position is rounded before it leaves the phone', async () => {
  await openNearby();
  await screen.findByText('Bharat Garg');
  expect(network.responses.find(({ url }) => url.includes('/nearby')).url).toContain(
    'lat=26.92&lng=75.79&',
  );
});

test('a cluster zooms in until its members share one position, and then lists them', async () => {
  await openNearby();
  await pressControl('3 members');
  await pressControl('2 members');
  await expectNoText('Deepak Mittal');
  await expectText('Chitra Goyal');
});
