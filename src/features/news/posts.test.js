import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { expectText, fillField, launchApp, pressControl } from '../../../test/support/app';
import { setUpServer } from '../../../test/support/server';

const server = setUpServer();
const EVENT_START = '2099-01-14T06:30:00Z';

async function openEvent(fields) {
  const post = await server.publishPost({ eventStart: EVENT_START, ...fields });
  return launchApp(server, { caller: server.administrator, path: `/posts/${post.id}` });
}

test('an answer adds the chosen number of people to the headcount', async () => {
  await openEvent();
  await pressControl('One more person');
  await pressControl("I'm coming");
  await expectText('2 people are coming');
});

test('Add to calendar opens the event in the calendar', async () => {
  const { calendar } = await openEvent();
  await pressControl('Add to calendar');
  expect(calendar.openEventEditor).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Kite festival', startDate: new Date(EVENT_START) }),
  );
});

test('sharing sends the post as text', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openEvent({ eventStart: null, venue: 'Samaj Bhawan' });
  await pressControl('Share');
  expect(shareSpy).toHaveBeenCalledWith({
    message: 'Kite festival\nSamaj Bhawan\n\nOn the terrace.',
  });
});

test('an end before the start is refused', async () => {
  await openEvent();
  await pressControl('More actions');
  await pressControl('Edit post', 'menuitem');
  await pressControl('Ends');
  await fillField('YYYY-MM-DD HH:MM', '2099-01-12 10:00');
  await pressControl('Set date');
  await pressControl('Save changes');
  await expectText('The end must be after the start.');
});

test('a deleted post is gone from the server', async () => {
  await openEvent({ title: 'Mistake' });
  await pressControl('More actions');
  await pressControl('Delete', 'menuitem');
  await pressControl('Delete post');
  await screen.findByText(/Namaste/);
  expect(JSON.stringify(await server.administrator.sendRequest('GET', '/posts'))).not.toContain(
    'Mistake',
  );
});
