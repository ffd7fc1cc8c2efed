// The current API of expo-calendar is missing in Expo Go.
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

export const deviceCalendar = {
  /** The system's event editor needs a permission only before iOS 17. */
  async requestPermission() {
    const isRequired = Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 17;
    return !isRequired || (await Calendar.requestCalendarPermissionsAsync()).granted;
  },
  openEventEditor: (event) => Calendar.createEventInCalendarAsync(event),
};
