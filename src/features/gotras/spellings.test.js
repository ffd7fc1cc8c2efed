import { fireEvent, screen } from '@testing-library/react-native';

import { expectText, launchApp, pressControl } from '../../../test/support/app';
import { setUpServer } from '../../../test/support/server';

const server = setUpServer();

async function openSpellings(...gotras) {
  for (const gotra of gotras) await server.createMember({ gotra });
  await launchApp(server, { caller: server.administrator, path: '/admin/gotras' });
}

test('an administrator merges two gotras', async () => {
  await openSpellings('Garg', 'Gargeya');
  await pressControl('Gargeya');
  await pressControl('Merge with another gotra');
  fireEvent.press((await screen.findAllByRole('button', { name: 'Garg' })).at(-1));
  await pressControl('Yes, merge');
  await expectText('Garg · Gargeya');
});

test('an administrator splits a spelling from its gotra', async () => {
  await openSpellings('Goyal', 'Goel');
  await pressControl('Goyal · Goel');
  await pressControl('Separate: Goel');
  await pressControl('Yes, separate');
  expect(await screen.findByRole('button', { name: 'Goel' })).toBeOnTheScreen();
});
