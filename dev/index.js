import '@expo/metro-runtime';

import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { registerApp } from '../src/registerApp';

const DEV_SERVER_PORT = 8000;
const isBrowser = Platform.OS === 'web';

// On a phone, localhost is the phone. The API runs on the computer that serves the bundle.
const apiHost = isBrowser ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0];

// Loaded lazily, because native modules throw when a browser evaluates them.
const adapters = isBrowser
  ? require('./browser/browserAdapters').browserAdapters
  : require('../src/adapters/deviceAdapters').deviceAdapters;

registerApp({
  ...adapters,
  crashReporter: { reportError: console.error },
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? `http://${apiHost}:${DEV_SERVER_PORT}`,
});
