import * as Location from 'expo-location';

const MAX_POSITION_AGE_MS = 5 * 60_000;

export const deviceLocation = {
  /** Resolves to 'granted', 'denied' or 'undetermined', as does `requestPermission`. */
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  isServiceEnabled: () => Location.hasServicesEnabledAsync(),

  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
