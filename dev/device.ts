import { randomUUID } from 'expo-crypto';
import type { Device } from '@/services/device';
import { network } from '@/services/device/network';
import { preferences } from '@/services/device/preferences';
import { sqlite } from '@/services/device/sqlite';
import { DayPicker } from './standIns/DayPicker';
import { pickFile } from './standIns/filePicker';
import { locator } from './standIns/location';
import { MapView } from './standIns/map/MapView';
import { secrets } from './standIns/secrets';

/** The real adapters where they work in a browser, and stand-ins for the rest. */
export const device: Device = {
  DayPicker,
  fetch,
  locator,
  MapView,
  network,
  newId: randomUUID,
  pickFile,
  preferences,
  secrets,
  sqlite,
};
