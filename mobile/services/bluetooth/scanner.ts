import { Refusal } from '@shelfround/domain';
import type { Bluetooth, Link, Peripheral } from '../device/bluetooth';
import { channelsFor, pause, withLink } from './link';

/** A scanner that sends no line end is done with a code when it falls silent. */
const SILENCE_MS = 200;
const RECONNECT_MS = 3000;

export type ScannerListener = {
  onCode(code: string): void;
  /** Null once it is connected. */
  onFault(fault: unknown): void;
};

/** A code may come in several packets, and a packet may hold several codes. */
function codeReader(onCode: (code: string) => void): (bytes: Uint8Array) => void {
  let rest = '';
  let timer: ReturnType<typeof setTimeout> | undefined;
  function take(text: string): void {
    const parts = (rest + text).split(/[\r\n\t]/);
    rest = parts.pop() ?? '';
    for (const code of parts) if (code.trim()) onCode(code.trim());
  }
  return (bytes) => {
    clearTimeout(timer);
    take(new TextDecoder().decode(bytes));
    timer = setTimeout(take, SILENCE_MS, '\n');
  };
}

/** Stays connected until `signal` aborts. Scanners sleep between uses, so it keeps trying. */
export async function listenToScanner(
  bluetooth: Bluetooth,
  scanner: Peripheral,
  { onCode, onFault }: ScannerListener,
  signal: AbortSignal,
): Promise<void> {
  const stopped = new Promise((resolve) => signal.addEventListener('abort', resolve));
  async function listen(link: Link): Promise<void> {
    // Some scanners send each code on two channels. The first to speak is the one heard.
    let heard: string | undefined;
    const read = codeReader((code) => !signal.aborted && onCode(code));
    for (const channel of channelsFor('scanner', link))
      channel.listen?.((bytes) => (heard ??= channel.uuid) === channel.uuid && read(bytes));
    onFault(null);
    await Promise.race([link.ended, stopped]);
  }

  while (!signal.aborted) {
    try {
      await withLink(bluetooth, 'scanner', scanner, listen);
    } catch (error) {
      onFault(error);
      // Trying again would ask for the permission over and over.
      if (error instanceof Refusal && error.code === 'bluetooth_denied') return;
    }
    await Promise.race([pause(RECONNECT_MS), stopped]);
  }
}
