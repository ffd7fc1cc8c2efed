import { screen, waitFor } from '@testing-library/react-native';

import {
  expectNoText,
  expectText,
  fillField,
  launchApp,
  pressControl,
  restartApp,
} from '../../../test/support/app';
import { createDataUri } from '../../../test/support/fakeAdapters';
import { setUpServer } from '../../../test/support/server';

const server = setUpServer();

async function openEditor(configureAdapters) {
  const caller = await server.createMember();
  const adapters = await launchApp(server, {
    caller,
    path: `/members/${caller.id}`,
    configureAdapters,
  });
  await pressControl('Edit profile');
  await fillField('Full name', 'Anil Kumar');
  return { caller, adapters };
}

async function addPhoto(sourceLabel = 'Choose from gallery') {
  await pressControl('Add a photo');
  await pressControl(sourceLabel);
}

test('a saved change appears on the previous screen', async () => {
  await openEditor();
  await pressControl('Save changes');
  expect(await screen.findByRole('heading', { name: 'Anil Kumar' })).toBeOnTheScreen();
});

test('a future date of birth is explained under its field', async () => {
  await openEditor();
  await fillField('Date of birth', '01012150');
  await pressControl('Save changes');
  await expectText("A date of birth can't be in the future.");
});

test('leaving with unsaved changes asks for confirmation', async () => {
  await openEditor();
  await pressControl('Back');
  await expectText('Discard your changes?');
});

test('edits survive the end of the process', async () => {
  const { adapters } = await openEditor();
  await restartApp(adapters, '/edit-profile');
  expect(await screen.findByDisplayValue('Anil Kumar')).toBeOnTheScreen();
});

test('a failed upload can be retried without losing edits', async () => {
  const { caller } = await openEditor(({ files }) =>
    files.uploadFile.mockRejectedValueOnce(new TypeError('connection reset')),
  );
  await addPhoto();
  await pressControl('Try again');
  await waitFor(() => expect(screen.queryAllByLabelText('Uploading').length).toBe(0));
  await pressControl('Save changes');
  await screen.findByText('Saved');
  expect(await caller.sendRequest('GET', '/me')).toMatchObject({
    name: 'Anil Kumar',
    photoUrl: expect.stringMatching('^/media/'),
  });
});

test.each([
  ['is not an image', 'plain text', /isn't a complete photo/],
  ['exceeds 5 MB', Buffer.alloc(5 * 1024 * 1024 + 1), /too large/],
])('an upload that %s is explained', async (_description, content, expectedMessage) => {
  await openEditor(({ photos }) => photos.pickPhotos.mockResolvedValue([createDataUri(content)]));
  await addPhoto();
  await expectText(expectedMessage);
});

test('denied camera access is explained with a link to settings', async () => {
  await openEditor(({ photos }) => photos.requestPermission.mockResolvedValue(false));
  await addPhoto('Take a photo');
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('the privacy preview follows a switch', async () => {
  await launchApp(server, { caller: await server.createMember(), path: '/privacy' });
  await screen.findByText(/Jaipur/);
  await pressControl('City', 'switch');
  await expectNoText(/Jaipur/);
});

test('turning on Nearby stores the position', async () => {
  const caller = await server.createMember();
  await launchApp(server, { caller, path: '/privacy' });
  await pressControl('Appear in Nearby', 'switch');
  await waitFor(async () =>
    expect(await caller.sendRequest('GET', '/me')).toMatchObject({ lat: 26.92, lng: 75.79 }),
  );
});

test('a language change reaches the server', async () => {
  const caller = await server.createMember();
  await launchApp(server, { caller, path: '/more' });
  await pressControl('Language');
  await pressControl('हिन्दी', 'radio');
  await waitFor(async () => expect((await caller.sendRequest('GET', '/me')).language).toBe('hi'));
});

test('unedited fields follow a change made on another phone', async () => {
  const { caller } = await openEditor();
  await server.updateMember(caller, { fatherName: 'Mohanlal Ji', roles: ['member'] });
  await screen.findByDisplayValue('Mohanlal Ji');
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Anil Kumar');
});
