import type { Bluetooth, BluetoothAccess, Channel } from '@/services/device/bluetooth';
import { decodeEscPos } from './decodeEscPos';
import { showPaper } from './paper';

const MTU = 23;
const PRINTER = { id: 'printer', name: 'Pocket printer' };
const SCANNER = { id: 'scanner', name: 'Ring scanner' };

const listeners = new Set<(bytes: Uint8Array) => void>();

/** In the browser's console: `nearby.scan('4006381333931')`, `nearby.access = 'off'`. */
const nearby = {
  access: 'ready' as BluetoothAccess,
  isInReach: true,
  scan(code: string): void {
    listeners.forEach((listener) => listener(new TextEncoder().encode(`${code}\r`)));
  },
};
Object.assign(globalThis, { nearby });

/** A printer that shows the paper decoded from the bytes it is sent, and a scanner. */
export const bluetooth: Bluetooth = {
  access: async () => nearby.access,

  async scan(onFound, signal) {
    if (nearby.isInReach) [PRINTER, SCANNER].forEach((peripheral) => onFound(peripheral));
    if (!signal.aborted) await new Promise((resolve) => signal.addEventListener('abort', resolve));
  },

  async connect(id) {
    if (!nearby.isInReach) throw new Error('The connection timed out');
    const received: number[] = [];
    let end = (): void => undefined;
    const ended = new Promise<void>((resolve) => (end = resolve));
    const channel: Channel = { service: id, uuid: id };
    if (id === PRINTER.id) {
      // As on a real link, what does not fit in a packet is lost.
      channel.write = async (bytes) => received.push(...bytes.subarray(0, MTU - 3));
      void ended.then(() => received.length > 0 && showPaper(decodeEscPos(received)));
    } else {
      channel.listen = (listener) => {
        listeners.add(listener);
        void ended.then(() => listeners.delete(listener));
      };
    }
    return { mtu: MTU, channels: [channel], ended, close: async () => end() };
  },
};
