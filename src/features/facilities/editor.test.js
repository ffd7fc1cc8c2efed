import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { uploadFileWithFetch } from '../../../dev/browser/browserFiles';
import { expectText, fillField, launchApp, pressControl } from '../../../test/support/app';
import { PHOTO_URI } from '../../../test/support/fakeAdapters';
import { setUpServer } from '../../../test/support/server';

const server = setUpServer();

async function openEditor(fields, configureAdapters) {
  const path = `/facilities/${(await server.addFacility(fields)).id}`;
  await launchApp(server, {
    caller: server.administrator,
    path: `${path}/edit`,
    configureAdapters,
  });
  await screen.findByText('Contact phone');
  return path;
}

async function saveAndRead(path, submitLabel = 'Save changes') {
  await pressControl(submitLabel);
  await screen.findByText('Saved');
  return server.administrator.sendRequest('GET', path);
}

test('a new facility is located by searching a town and dropping a pin', async () => {
  await launchApp(server, { caller: server.administrator, path: '/facilities/new' });
  await fillField('Name', 'Chhatravas');
  await pressControl('Hostel', 'radio');
  await fillField('Contact phone', '0744 234 5678');
  await fillField('Address', 'Talwandi');
  await pressControl('City and state');
  await pressControl('Jaipur');
  await pressControl('Pin on the map');
  await fillField('Town, locality or PIN code', '302001');
  await pressControl(/302001/);
  fireEvent.press(await screen.findByLabelText('Map surface'));
  await pressControl('Done');
  expect((await saveAndRead('/facilities?q=chhatravas', 'Add facility')).items).toMatchObject([
    { lat: expect.closeTo(26.9, 0) },
  ]);
});

test('the later of two concurrent saves is told so and keeps its form', async () => {
  const path = await openEditor();
  await fillField('Name', 'My name');
  await server.administrator.sendRequest('PATCH', path, { name: 'Their name' });
  await pressControl('Save changes');
  await expectText(/Yamini Oberoi saved changes/);
  await pressControl('Keep my edits');
  expect((await saveAndRead(path)).name).toBe('My name');
});

test('committee members can be reordered', async () => {
  const path = await openEditor({
    committee: [
      { role: 'member', name: 'First' },
      { role: 'member', name: 'Second' },
    ],
  });
  fireEvent.press(screen.getAllByRole('button', { name: 'Move down' })[0]);
  expect((await saveAndRead(path)).committee.map(({ name }) => name)).toEqual(['Second', 'First']);
});

test('pressing a photo makes it the cover', async () => {
  const photoUrls = await Promise.all([1, 2].map(() => server.uploadPhoto(server.administrator)));
  const path = await openEditor({ photoUrls });
  await pressControl('Cover: Photo 2 of 2', 'radio');
  expect((await saveAndRead(path)).photoUrls).toEqual([photoUrls[1], photoUrls[0]]);
});

test('one failed upload of several is retried alone', async () => {
  const uploadFile = jest
    .fn(uploadFileWithFetch)
    .mockRejectedValueOnce(new TypeError('connection reset'));
  const path = await openEditor({}, ({ files, photos }) => {
    files.uploadFile = uploadFile;
    photos.pickPhotos.mockResolvedValue([`${PHOTO_URI}#1`, `${PHOTO_URI}#2`]);
  });
  await pressControl('Add photos');
  await pressControl('Choose from gallery');
  await pressControl('Try again');
  await waitFor(() => expect(screen.queryAllByLabelText('Uploading').length).toBe(0));
  expect((await saveAndRead(path)).photoUrls).toHaveLength(2);
  expect(uploadFile).toHaveBeenCalledTimes(3);
});

test('an administrator makes a member the representative of a facility', async () => {
  const [member, facility] = [
    await server.createMember(),
    await server.addFacility({ name: 'Dharamshala' }),
  ];
  await launchApp(server, { caller: server.administrator, path: `/admin/roles/${member.id}` });
  await pressControl('Representative', 'switch');
  await pressControl('Dharamshala', 'checkbox');
  expect((await saveAndRead(`/admin/members/${member.id}`)).repFacilityIds).toEqual([facility.id]);
});
