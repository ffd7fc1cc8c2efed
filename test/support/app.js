import './network';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { View } from 'react-native';

import { AdaptersContext } from '../../src/adapters/AdaptersContext';
import { createFakeAdapters } from './fakeAdapters';

// Paper's menu opens only once it has a size.
View.prototype.measureInWindow.mockImplementation((callback) => callback(0, 0, 100, 100));

beforeEach(() => AsyncStorage.clear());

async function renderApp(adapters, initialUrl) {
  function AdapterProvider({ children }) {
    return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
  }
  renderRouter('./app', { initialUrl, wrapper: AdapterProvider });
  // renderRouter enables fake timers, under which no request would complete.
  jest.useRealTimers();
  await screen.findAllByRole(/button|tab/);
}

/** Starts the app, signed in as `caller` if given. `configureAdapters` adjusts the fake device. */
export async function launchApp(server, { caller, path = '/', configureAdapters } = {}) {
  const adapters = createFakeAdapters(server.apiUrl);
  configureAdapters?.(adapters);
  if (caller) await adapters.secureStorage.setItem('credentials', caller.storedCredentials);
  await renderApp(adapters, path);
  return adapters;
}

/** Starts the app again with the storage that a killed process would have left. */
export async function restartApp(adapters, path = '/') {
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  screen.unmount();
  await AsyncStorage.multiSet(storedEntries);
  await renderApp(adapters, path);
}

export async function readStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

export function waitUntilStored(text) {
  return waitFor(async () => expect(await readStoredText()).toContain(text));
}

export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function fillField(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function expectText(text) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}

export function expectNoText(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
