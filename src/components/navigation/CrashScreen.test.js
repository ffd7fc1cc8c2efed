import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { createFakeAdapters } from '../../../test/support/fakeAdapters';
import { AdaptersContext } from '../../adapters/AdaptersContext';

const mockError = new Error('rendering failed');
jest.mock('../../../app/(public)/about', () => ({
  default() {
    throw mockError;
  },
}));

test('a rendering error is reported and offers a retry', async () => {
  const adapters = createFakeAdapters('http://127.0.0.1');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  renderRouter('./app', {
    initialUrl: '/about',
    wrapper: (props) => <AdaptersContext value={adapters} {...props} />,
  });
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(adapters.crashReporter.reportError).toHaveBeenCalledWith(mockError);
});
