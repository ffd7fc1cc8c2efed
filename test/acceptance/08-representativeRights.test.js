import { screen } from '@testing-library/react-native';

import { expectText, fillField, launchApp, pressControl } from '../support/app';
import { setUpServer } from '../support/server';

const server = setUpServer();
let caller;
let otherHall;

beforeAll(async () => {
  const ownHall = await server.addFacility({ name: 'Hall X' });
  otherHall = await server.addFacility({ name: 'Hall Y' });
  caller = await server.createMember();
  await server.updateMember(caller, { roles: ['member', 'rep'], repFacilityIds: [ownHall.id] });
});

test('a representative saves their own hall', async () => {
  await launchApp(server, { caller, path: '/facilities' });
  await pressControl('Hall X');
  await pressControl('Edit facility');
  await fillField('Description', 'Newly painted.');
  await pressControl('Save changes');
  await expectText('Newly painted.');
});

test('another hall has no edit button, and the server refuses a write', async () => {
  await launchApp(server, { caller, path: '/facilities' });
  await pressControl('Hall Y');
  await screen.findByText('Directions');
  expect(screen.queryByRole('button', { name: 'Edit facility' })).toBeNull();
  await expect(
    caller.sendRequest('PATCH', `/facilities/${otherHall.id}`, { name: 'Mine' }),
  ).rejects.toThrow('403');
});
