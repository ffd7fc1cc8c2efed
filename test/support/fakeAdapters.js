import fs from 'node:fs';
import path from 'node:path';

import { browserFiles, uploadFileWithFetch } from '../../dev/browser/browserFiles';
import { SchematicMap } from '../../dev/browser/SchematicMap';
import { TextDateTimePicker } from '../../dev/browser/TextDateTimePicker';
import { createDeviceSocketClass } from '../../src/adapters/socket';

export function createDataUri(content) {
  return `data:application/octet-stream;base64,${Buffer.from(content).toString('base64')}`;
}

export const PHOTO_URI = createDataUri(
  fs.readFileSync(path.join(__dirname, '../../assets/splash-icon.png')),
);
export const DEVICE_POSITION = { lat: 26.91962, lng: 75.78781 };

export function createFakeAdapters(apiUrl) {
  const secrets = new Map();
  return {
    apiUrl,
    MapView: SchematicMap,
    DateTimePicker: TextDateTimePicker,
    calendar: {
      requestPermission: jest.fn(async () => true),
      openEventEditor: jest.fn(async () => {}),
    },
    push: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      getToken: jest.fn(async () => ({ platform: 'android', token: 'test-token' })),
      subscribe: jest.fn(() => () => {}),
      dismissAll: jest.fn(),
    },
    crashReporter: { reportError: jest.fn() },
    createSocketClass: createDeviceSocketClass,
    files: {
      ...browserFiles,
      pickDocument: jest.fn(),
      shareDownload: jest.fn(({ url, headers }) => fetch(url, { headers })),
      uploadFile: jest.fn(uploadFileWithFetch),
      eraseAccountFiles: jest.fn(),
    },
    location: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      isServiceEnabled: jest.fn(async () => true),
      getPosition: jest.fn(async () => DEVICE_POSITION),
    },
    photos: {
      requestPermission: jest.fn(async () => true),
      pickPhotos: jest.fn(async () => [PHOTO_URI]),
      recoverPendingPhotos: jest.fn(async () => []),
    },
    secureStorage: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => secrets.set(key, value),
      removeItem: async (key) => secrets.delete(key),
    },
  };
}
