import { deviceCalendar } from './calendar';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { DeviceMap } from './DeviceMap';
import { deviceFiles } from './files';
import { deviceLocation } from './location';
import { devicePhotos } from './photos';
import { devicePush } from './push';
import { deviceSecureStorage } from './secureStorage';
import { createDeviceSocketClass } from './socket';

export const deviceAdapters = {
  MapView: DeviceMap,
  DateTimePicker: DeviceDateTimePicker,
  calendar: deviceCalendar,
  push: devicePush,
  createSocketClass: createDeviceSocketClass,
  files: deviceFiles,
  location: deviceLocation,
  photos: devicePhotos,
  secureStorage: deviceSecureStorage,
};
