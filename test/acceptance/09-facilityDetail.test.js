import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { expectText, launchApp, pressControl } from '../support/app';
import { setUpServer } from '../support/server';

const server = setUpServer();

test('a facility shows its gallery, pin, committee and events, and opens directions', async () => {
  const { administrator } = server;
  const facility = await server.addFacility({
    photoUrls: await Promise.all([1, 2, 3].map(() => server.uploadPhoto(administrator))),
    committee: [
      { role: 'president', name: 'Om Prakash Goyal' },
      { role: 'secretary', name: 'Sarla Bansal' },
    ],
  });
  await administrator.sendRequest('POST', `/facilities/${facility.id}/posts`, {
    kind: 'event',
    title: 'Health camp',
    body: 'Free checks.',
    eventDate: '2099-01-14T04:30:00Z',
  });
  await launchApp(server, { caller: await server.createMember(), path: '/facilities' });

  await pressControl('Samaj Bhawan');
  await pressControl('Directions');

  for (const text of [
    '1 / 3',
    'President',
    'Om Prakash Goyal',
    'Secretary',
    'Sarla Bansal',
    'Health camp',
  ])
    await expectText(text);
  expect(screen.getByLabelText('Samaj Bhawan on the map')).toBeOnTheScreen();
  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://maps.apple.com/?daddr=26.9636,75.7811&q=Samaj%20Bhawan',
  );
});
