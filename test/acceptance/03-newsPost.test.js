import { screen } from '@testing-library/react-native';

import { expectNoText, expectText, fillField, launchApp, pressControl } from '../support/app';
import { setUpServer } from '../support/server';

const server = setUpServer();

test('a new cultural event is first in News and matches the cultural filter', async () => {
  await server.publishPost({ title: 'Office hours', category: 'notice' });
  await launchApp(server, { caller: server.administrator });
  await pressControl('Add post');
  await fillField('Title', 'Kite festival');
  await fillField('Details', 'On the terrace from ten.');
  await pressControl('Cultural', 'radio');
  await pressControl('Starts');
  await fillField('YYYY-MM-DD HH:MM', '2099-01-14 10:00');
  await pressControl('Set date');
  await pressControl('Publish');
  await screen.findByText('Published');
  screen.unmount();

  await launchApp(server, { caller: await server.createMember() });

  const [firstRow] = await screen.findAllByRole('button', { name: /Just now/ });
  expect(firstRow).toHaveTextContent(/14.*Jan.*Kite festival/);
  await pressControl('Cultural', 'radio');
  await expectNoText('Office hours');
  await expectText('Cultural · Just now');
});
