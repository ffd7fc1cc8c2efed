import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { createFakeAdapters } from '../../../test/support/fakeAdapters';
import { AdaptersContext } from '../../adapters/AdaptersContext';

test('a rendering error is reported and offers a retry', async () => {
  const error = new Error('rendering failed');
  const adapters = createFakeAdapters('http://127.0.0.1');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  function FailingScreen() {
    throw error;
  }
  renderRouter(
    { appDir: './app', overrides: { 'failing-screen': FailingScreen } },
    {
      initialUrl: '/failing-screen',
      wrapper: (props) => <AdaptersContext value={adapters} {...props} />,
    },
  );
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(adapters.crashReporter.reportError).toHaveBeenCalledWith(error);
});
