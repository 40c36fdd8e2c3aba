import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { App } from './App';
import type { Device } from './services/device';
import { bluetooth } from './services/device/bluetooth';
import { camera } from './services/device/camera';
import { calendar } from './services/device/calendar';
import { watchCrashes } from './services/device/crashes';
import { DayPicker } from './services/device/DayPicker';
import { openDirections } from './services/device/directions';
import { pickFile } from './services/device/filePicker';
import { files } from './services/device/files';
import { images } from './services/device/images';
import { locator } from './services/device/location';
import { MapView } from './services/device/MapView';
import { network } from './services/device/network';
import { readText } from './services/device/ocr';
import { makePdf } from './services/device/pdf';
import { preferences } from './services/device/preferences';
import { secrets } from './services/device/secrets';
import { share } from './services/device/share';
import { sqlite } from './services/device/sqlite';

const device: Device = {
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
  name: Constants.deviceName,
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

registerRootComponent(() =>
  createElement(App, {
    device,
    serverUrl: process.env.EXPO_PUBLIC_SERVER_URL,
    allowsHttp: __DEV__,
  }),
);
