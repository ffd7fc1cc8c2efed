import { deviceLocation } from '../../src/adapters/location';
import { devicePhotos } from '../../src/adapters/photos';
import { browserFiles } from './browserFiles';
import { SchematicMap } from './SchematicMap';
import { TextDateTimePicker } from './TextDateTimePicker';

// Set this key in localStorage to see the app with calendar, camera and push denied.
const isPermitted = () => !localStorage.getItem('denyPermissions');
const getPushPermission = async () => (isPermitted() ? 'granted' : 'denied');

export const browserAdapters = {
  MapView: SchematicMap,
  DateTimePicker: TextDateTimePicker,
  calendar: {
    requestPermission: async () => isPermitted(),
    openEventEditor: async (event) => console.info('Calendar event:', event),
  },
  push: {
    getPermission: getPushPermission,
    requestPermission: getPushPermission,
    getToken: async () => ({ platform: 'android', token: 'browser-preview' }),
    subscribe: () => () => {},
    dismissAll: async () => {},
  },
  // The dev server's browser bridge moves the query into the Authorization header.
  createSocketClass: (token) =>
    class QueryTokenSocket extends WebSocket {
      constructor(url) {
        super(`${url}?${token}`);
      }
    },
  files: browserFiles,
  secureStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  // These Expo modules have browser implementations.
  location: deviceLocation,
  photos: { ...devicePhotos, requestPermission: async () => isPermitted() },
};
