import type { Point } from '@shelfround/domain';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

/** Opens the phone's own maps app. */
export type DirectionsOpener = (to: Point) => Promise<unknown>;

export const openDirections: DirectionsOpener = ({ lat, lng }) => {
  const place = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return openURL(Platform.OS === 'ios' ? `maps://?daddr=${place}` : `geo:${place}?q=${place}`);
};
