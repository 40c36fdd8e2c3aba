import { randomBytes } from 'node:crypto';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { fakeBluetooth } from '../../../test/fakes/bluetooth';
import { sendToPrinter } from './printer';
import { listenToScanner } from './scanner';

const DEVICE = { id: 'one', name: 'MTP-II' };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test.each([23, 185])(
  '2,000 bytes reach a printer with MTU %s in order, in paced chunks that fit',
  async (mtu) => {
    const [bluetooth, bytes] = [fakeBluetooth({ mtu }), randomBytes(2000)];

    const printing = sendToPrinter(bluetooth, DEVICE, bytes);
    await vi.advanceTimersByTimeAsync(1);
    expect(bluetooth.chunks).toHaveLength(1);
    await Promise.all([printing, vi.runAllTimersAsync()]);

    expect(Buffer.concat(bluetooth.chunks)).toEqual(bytes);
    expect(Math.max(...bluetooth.chunks.map(({ length }) => length))).toBe(mtu - 3);
  },
);

test('a scanner is heard across packets, with or without line ends, and after it has slept', async () => {
  const [bluetooth, listening, codes] = [fakeBluetooth(), new AbortController(), []];
  const send = async (...packets) => {
    await vi.advanceTimersByTimeAsync(5000);
    for (const packet of packets) bluetooth.listeners.forEach((hear) => hear(Buffer.from(packet)));
  };
  const done = listenToScanner(
    bluetooth,
    DEVICE,
    { onCode: (code) => codes.push(code), onFault: () => undefined },
    listening.signal,
  );

  await send('0366023', '01467\r\n5900', '1270\r');
  await send('05096893');
  bluetooth.drop();
  await send('ABC-1\n');
  listening.abort();
  await done;

  expect(codes).toEqual(['036602301467', '59001270', '05096893', 'ABC-1']);
});
