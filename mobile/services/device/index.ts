import type { ComponentType } from 'react';
import type { Bluetooth } from './bluetooth';
import type { Calendar } from './calendar';
import type { Camera } from './camera';
import type { WatchCrashes } from './crashes';
import type { DayPickerProps } from './DayPicker';
import type { DirectionsOpener } from './directions';
import type { FilePicker } from './filePicker';
import type { Files } from './files';
import type { Images } from './images';
import type { Locator } from './location';
import type { MapComponent } from './MapView';
import type { Network } from './network';
import type { TextReader } from './ocr';
import type { PdfMaker } from './pdf';
import type { KeyValueStore } from './preferences';
import type { Share } from './share';
import type { Sqlite } from './sqlite';

/** Every capability that needs real hardware. The entry point hands one to `<App>`. */
export type Device = {
  bluetooth: Bluetooth;
  calendar: Calendar;
  camera: Camera;
  DayPicker: ComponentType<DayPickerProps>;
  fetch: typeof fetch;
  files: Files;
  images: Images;
  locator: Locator;
  makePdf: PdfMaker;
  /** Null where the phone cannot show a map. */
  MapView: MapComponent | null;
  /** What the phone calls itself. An admin tells a user's phones apart by it. */
  name: string | undefined;
  network: Network;
  newId(): string;
  openDirections: DirectionsOpener;
  pickFile: FilePicker;
  preferences: KeyValueStore;
  readText: TextReader;
  secrets: KeyValueStore;
  share: Share;
  sqlite: Sqlite;
  watchCrashes: WatchCrashes;
};
