import { deviceLocation } from '../../src/adapters/location';
import { devicePhotos } from '../../src/adapters/photos';
import { browserFiles } from './browserFiles';
import { SchematicMap } from './SchematicMap';

export const browserAdapters = {
  MapView: SchematicMap,
  files: browserFiles,
  secureStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  // These Expo modules have browser implementations.
  location: deviceLocation,
  photos: devicePhotos,
};
