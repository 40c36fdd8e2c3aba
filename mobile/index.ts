import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { App } from './App';
import type { Device } from './services/device';
import { DayPicker } from './services/device/DayPicker';
import { pickFile } from './services/device/filePicker';
import { locator } from './services/device/location';
import { MapView } from './services/device/MapView';
import { network } from './services/device/network';
import { preferences } from './services/device/preferences';
import { secrets } from './services/device/secrets';
import { sqlite } from './services/device/sqlite';

const device: Device = {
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

registerRootComponent(() =>
  createElement(App, { device, serverUrl: process.env.EXPO_PUBLIC_SERVER_URL }),
);
