import { screen, waitFor } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import {
  expectNoText,
  expectText,
  fillField,
  launchApp,
  pressControl,
} from '../../../test/support/app';
import { setUpServer } from '../../../test/support/server';

const server = setUpServer();

test('an entry created from the invitation appears on Member Detail', async () => {
  await launchApp(server, { caller: server.administrator, path: '/professionals' });
  await pressControl('Create your professional profile');
  await pressControl('Profession', 'radio');
  await fillField('What you do', 'Architect');
  await fillField('Description', 'Homes and schools.');
  await pressControl('Publish');
  await pressControl('Architect');
  await expectText('Homes and schools.');
});

test('a Latin keyword finds a Hindi title', async () => {
  for (const title of ['वकील', 'Doctor']) {
    await (
      await server.createMember()
    ).sendRequest('PUT', '/me/professional-profile', {
      category: 'profession',
      title,
      city: 'Kota',
    });
  }
  await launchApp(server, { caller: server.administrator, path: '/professionals' });
  await screen.findByText('Doctor');
  await fillField('Work, company or name', 'vakil');
  await expectNoText('Doctor');
  await expectText('वकील');
});

describe('with a hidden city', () => {
  async function submitWithoutCity() {
    const caller = await server.createMember({ privacy: { city: 'none' } });
    await launchApp(server, { caller, path: '/professionals/edit' });
    await pressControl('Profession', 'radio');
    await fillField('What you do', 'Architect');
    await pressControl('Publish');
  }

  test('the city is not prefilled', async () => {
    await submitWithoutCity();
    await expectText('Please choose one.');
  });

  test('the form scrolls to the invalid city field', async () => {
    const fieldOffset = 900;
    View.prototype.measureLayout.mockImplementation((_parent, onSuccess) =>
      onSuccess(0, fieldOffset),
    );
    await submitWithoutCity();
    await waitFor(() =>
      expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: fieldOffset }),
    );
  });
});
