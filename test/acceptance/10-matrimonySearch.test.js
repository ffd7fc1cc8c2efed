import { screen } from '@testing-library/react-native';

import { expectNoText, launchApp, pressControl } from '../support/app';
import { createProfileOwner } from '../support/matrimony';
import { setUpServer } from '../support/server';

const server = setUpServer();

test("gotra exclusion removes the one of three profiles in the searcher's gotra", async () => {
  await createProfileOwner(server, { name: 'Priya', gotra: 'Mittal' });
  await createProfileOwner(server, { name: 'Ritu', gotra: 'Goyal' });
  await createProfileOwner(server, { name: 'Shreya', gotra: 'कश्यप' });
  const caller = await createProfileOwner(server, {
    name: 'Nikhil',
    gender: 'male',
    gotra: 'Kashyap',
  });
  await launchApp(server, { caller, path: '/more' });
  await pressControl('Matrimony');
  await screen.findByText(/Shreya/);

  await pressControl('Filters');
  await pressControl('Leave out our gotra', 'switch');
  await pressControl('Show matches');

  await expectNoText(/Shreya/);
  expect(screen.getAllByText(/^(Priya|Ritu), \d+$/)).toHaveLength(2);
});
