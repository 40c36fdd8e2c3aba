import { randomUUID } from 'expo-crypto';
import type { Device } from '@/services/device';
import { images } from '@/services/device/images';
import { network } from '@/services/device/network';
import { preferences } from '@/services/device/preferences';
import { bluetooth } from './standIns/bluetooth';
import { calendar } from './standIns/calendar';
import { camera } from './standIns/camera';
import { watchCrashes } from './standIns/crashes';
import { DayPicker } from './standIns/DayPicker';
import { openDirections } from './standIns/directions';
import { pickFile } from './standIns/filePicker';
import { files } from './standIns/files';
import { locator } from './standIns/location';
import { MapView } from './standIns/map/MapView';
import { readText } from './standIns/ocr';
import { makePdf } from './standIns/pdf';
import { secrets } from './standIns/secrets';
import { share } from './standIns/share';
import { sqlite } from './standIns/sqlite';

/** The real adapters where they work in a browser, and stand-ins for the rest. */
export const device: Device = {
  bluetooth,
  calendar,
  camera,
  DayPicker,
  fetch,
  files,
  images,
  locator,
  makePdf,
  MapView,
  name: 'Browser',
  network,
  newId: randomUUID,
  openDirections,
  pickFile,
  preferences,
  readText,
  secrets,
  share,
  sqlite,
  watchCrashes,
};
