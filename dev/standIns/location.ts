import { getCurrentPositionAsync, type LocationOptions } from 'expo-location';
import { locator as phoneLocator, toFix, type Locator } from '@/services/device/location';

export const locator: Locator = {
  ...phoneLocator,
  // Unless told otherwise, a browser answers with the first position that it ever took.
  current: async () => toFix(await getCurrentPositionAsync({ maximumAge: 0 } as LocationOptions)),
  // In a browser, expo-location mixes up its own watch ids with the browser's, and drops the fixes.
  async watch(listener) {
    const id = navigator.geolocation.watchPosition((position) => listener(toFix(position)));
    return () => navigator.geolocation.clearWatch(id);
  },
};
