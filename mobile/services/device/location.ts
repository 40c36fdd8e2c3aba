import type { Point } from '@shelfround/domain';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

/** `takenAt` is by this phone's clock, right or wrong. */
export type Fix = Point & { accuracyM: number | null; takenAt: number; mocked: boolean };

export type Locator = {
  isAllowed(): Promise<boolean>;
  askPermission(): Promise<boolean>;
  /** May never settle, indoors. With `mayPrompt`, Android offers to switch location on. */
  current(options: { mayPrompt: boolean }): Promise<Fix>;
  /** Gives a way to stop. */
  watch(listener: (fix: Fix) => void): Promise<() => void>;
};

const accuracy = Location.Accuracy.High;

export function toFix({ coords, timestamp, mocked = false }: Location.LocationObject): Fix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    // Android may stamp satellite time, but at this accuracy it gives no fix over two seconds old.
    takenAt: Platform.OS === 'android' ? Date.now() : timestamp,
    mocked,
  };
}

export const locator: Locator = {
  isAllowed: async () => (await Location.getForegroundPermissionsAsync()).granted,
  askPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  current: async ({ mayPrompt }) =>
    toFix(
      await Location.getCurrentPositionAsync({ accuracy, mayShowUserSettingsDialog: mayPrompt }),
    ),
  async watch(listener) {
    const subscription = await Location.watchPositionAsync(
      { accuracy, distanceInterval: 10, mayShowUserSettingsDialog: false },
      (position) => listener(toFix(position)),
    );
    return () => subscription.remove();
  },
};
