import type { Point } from '@shelfround/domain';
import * as Location from 'expo-location';

export type Fix = Point & { accuracyM: number | null; takenAt: number; mocked: boolean };

export type Locator = {
  isAllowed(): Promise<boolean>;
  askPermission(): Promise<boolean>;
  /** May never settle: indoors a phone can wait for ever. */
  current(): Promise<Fix>;
  /** Gives a way to stop. */
  watch(listener: (fix: Fix) => void): Promise<() => void>;
};

export function toFix({ coords, timestamp, mocked = false }: Location.LocationObject): Fix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    takenAt: timestamp,
    mocked,
  };
}

export const locator: Locator = {
  isAllowed: async () => (await Location.getForegroundPermissionsAsync()).granted,
  askPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  current: async () =>
    toFix(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })),
  async watch(listener) {
    const subscription = await Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High, distanceInterval: 10 },
      (position) => listener(toFix(position)),
    );
    return () => subscription.remove();
  },
};
