import { Mutex } from 'async-mutex';
import type { Bluetooth, Peripheral } from '../device/bluetooth';
import { channelsFor, pause, withLink } from './link';

/** Each packet spends this much of the MTU on its header. */
const HEADER_BYTES = 3;
/** Whatever the MTU, small printers overflow on more than this at a time. */
const MAX_CHUNK_BYTES = 182;
const PACE_MS = 20;
/** Disconnecting at once would drop packets that the phone has not sent yet. */
const DRAIN_MS = 300;

const turn = new Mutex();

export function sendToPrinter(
  bluetooth: Bluetooth,
  printer: Peripheral,
  bytes: Uint8Array,
): Promise<void> {
  return turn.runExclusive(() =>
    withLink(bluetooth, 'printer', printer, async (link) => {
      const [input] = channelsFor('printer', link);
      const size = Math.min(link.mtu - HEADER_BYTES, MAX_CHUNK_BYTES);
      for (let start = 0; start < bytes.length; start += size) {
        await input?.write?.(bytes.subarray(start, start + size));
        await pause(PACE_MS);
      }
      await pause(DRAIN_MS);
    }),
  );
}
