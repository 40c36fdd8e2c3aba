import { hasServicesEnabledAsync } from 'expo-location';
import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import { BleManager, State, type Characteristic } from 'react-native-ble-plx';

export type BluetoothAccess =
  'ready' | 'off' | 'denied' | 'noLocation' | 'locationOff' | 'unsupported';
export type Peripheral = { id: string; name: string };

/** One characteristic of a connected device. It has the methods that the device allows. */
export type Channel = {
  service: string;
  uuid: string;
  write?(bytes: Uint8Array): Promise<unknown>;
  listen?(onBytes: (bytes: Uint8Array) => void): void;
};

export type Link = {
  mtu: number;
  channels: Channel[];
  /** Settles when the connection ends, from either side. */
  ended: Promise<void>;
  close(): Promise<void>;
};

/** Bluetooth Low Energy. */
export type Bluetooth = {
  /** Asks for any permission that it lacks. Android scans only for an app that may use location. */
  access(purpose: 'scan' | 'connect'): Promise<BluetoothAccess>;
  /** Reports named devices, some many times, until `signal` aborts. */
  scan(onFound: (peripheral: Peripheral) => void, signal: AbortSignal): Promise<void>;
  connect(id: string): Promise<Link>;
};

const CONNECT_TIMEOUT_MS = 8000;
const WANTED_MTU = 185;

const ACCESS: Partial<Record<State, BluetoothAccess>> = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

let instance: BleManager | undefined;

/** Made at first use, because making it is what has iOS ask for the permission. */
function manager(): BleManager {
  return (instance ??= new BleManager());
}

async function areGranted(...permissions: Permission[]): Promise<boolean> {
  const answers = await PermissionsAndroid.requestMultiple(permissions);
  return Object.values(answers).every((answer) => answer === PermissionsAndroid.RESULTS.GRANTED);
}

function channelOf(characteristic: Characteristic): Channel {
  const channel: Channel = { service: characteristic.serviceUUID, uuid: characteristic.uuid };
  if (characteristic.isWritableWithResponse || characteristic.isWritableWithoutResponse) {
    const send = characteristic.isWritableWithResponse
      ? 'writeWithResponse'
      : 'writeWithoutResponse';
    channel.write = (bytes) => characteristic[send](btoa(String.fromCharCode(...bytes)));
  }
  if (characteristic.isNotifiable || characteristic.isIndicatable) {
    channel.listen = (onBytes) =>
      characteristic.monitor((_, changed) => {
        if (changed?.value)
          onBytes(Uint8Array.from(atob(changed.value), (byte) => byte.charCodeAt(0)));
      });
  }
  return channel;
}

export const bluetooth: Bluetooth = {
  async access(purpose) {
    if (Platform.OS === 'android') {
      const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
        PermissionsAndroid.PERMISSIONS;
      if (Platform.Version >= 31 && !(await areGranted(BLUETOOTH_SCAN, BLUETOOTH_CONNECT)))
        return 'denied';
      if (purpose === 'scan' && !(await areGranted(ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION)))
        return 'noLocation';
      if (purpose === 'scan' && !(await hasServicesEnabledAsync())) return 'locationOff';
    }
    return new Promise((resolve) => {
      const watch = manager().onStateChange((state) => {
        const access = ACCESS[state];
        if (!access) return;
        watch.remove();
        resolve(access);
      }, true);
    });
  },

  scan: (onFound, signal) =>
    new Promise<void>((resolve, reject) => {
      if (signal.aborted) return resolve();
      signal.addEventListener('abort', () => resolve());
      manager()
        .startDeviceScan(null, null, (error, device) => {
          const name = device?.localName ?? device?.name;
          if (error) reject(error);
          else if (device && name) onFound({ id: device.id, name });
        })
        .catch(reject);
    }).finally(() => manager().stopDeviceScan()),

  async connect(id) {
    const device = await manager().connectToDevice(id, { timeout: CONNECT_TIMEOUT_MS });
    const ended = new Promise<void>((resolve) => {
      const watch = device.onDisconnected(() => {
        watch.remove();
        resolve();
      });
    });
    // Cancelling fails if the device has already gone.
    const close = async (): Promise<void> =>
      void (await device.cancelConnection().catch(() => null));
    try {
      await device.discoverAllServicesAndCharacteristics();
      const { mtu } = await device.requestMTU(WANTED_MTU).catch(() => device);
      const services = await device.services();
      const characteristics = await Promise.all(
        services.map((service) => service.characteristics()),
      );
      return { mtu, channels: characteristics.flat().map(channelOf), ended, close };
    } catch (error) {
      await close();
      throw error;
    }
  },
};
