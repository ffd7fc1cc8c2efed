import { DeviceMap } from './DeviceMap';
import { deviceFiles } from './files';
import { deviceLocation } from './location';
import { devicePhotos } from './photos';
import { deviceSecureStorage } from './secureStorage';

export const deviceAdapters = {
  MapView: DeviceMap,
  files: deviceFiles,
  location: deviceLocation,
  photos: devicePhotos,
  secureStorage: deviceSecureStorage,
};
