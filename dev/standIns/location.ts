import { getCurrentPositionAsync, type LocationOptions } from 'expo-location';
import { locator as phoneLocator, toFix, type Fix, type Locator } from '@/services/device/location';
import { useConditions } from '../panel/conditions';

async function isAllowed(askBrowser: () => Promise<boolean>): Promise<boolean> {
  const { allowsLocation, position } = useConditions.getState();
  return allowsLocation && (position !== null || askBrowser());
}

/** While a watch runs, a browser answers no other request until the position changes. */
let watched: Fix | undefined;

async function browserFix(): Promise<Fix> {
  // Unless told otherwise, a browser answers with the first position that it ever took.
  return watched ?? toFix(await getCurrentPositionAsync({ maximumAge: 0 } as LocationOptions));
}

/** The panel's position, or else the browser's, as the panel's signal would deliver it. */
async function current(): Promise<Fix> {
  const { position, signal } = useConditions.getState();
  if (signal === 'never comes') return new Promise(() => undefined);
  return {
    ...(position ? { ...position, accuracyM: 5 } : await browserFix()),
    takenAt: Date.now() - (signal === '40 minutes old' ? 40 * 60_000 : 0),
    mocked: signal === 'mocked',
  };
}

export const locator: Locator = {
  isAllowed: () => isAllowed(phoneLocator.isAllowed),
  askPermission: () => isAllowed(phoneLocator.askPermission),
  current,
  // In a browser, expo-location mixes up its own watch ids with the browser's, and drops the fixes.
  async watch(listener) {
    const report = (): void => void current().then(listener, () => null);
    const id = navigator.geolocation.watchPosition((position) => {
      watched = toFix(position);
      report();
    });
    const unsubscribe = useConditions.subscribe(report);
    return () => {
      navigator.geolocation.clearWatch(id);
      watched = undefined;
      unsubscribe();
    };
  },
};
