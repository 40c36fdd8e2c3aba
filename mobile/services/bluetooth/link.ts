import { Refusal } from '@shelfround/domain';
import { t } from '@/locales';
import type { Bluetooth, Channel, Link, Peripheral } from '../device/bluetooth';
import type { DeviceRole } from './pairings';

/** Services that any device may have, such as its name and battery. They carry no payload. */
const HOUSEKEEPING = /^000018(0[01af]|12)-/i;

/** The characteristics that common printer modules take their data on. */
const PRINTER_INPUTS = /^(00002af1|0000ff02|0000ffe1|49535343-8841|bef8d6c9|6e400002)-/i;

export function pause(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

export async function requireAccess(
  bluetooth: Bluetooth,
  purpose: 'scan' | 'connect',
): Promise<void> {
  const access = await bluetooth.access(purpose);
  if (access !== 'ready') throw new Refusal(`bluetooth_${access}`, t(`bluetooth.access.${access}`));
}

/** Those that suit the role, the likeliest first. */
export function channelsFor(role: DeviceRole, { channels }: Link): Channel[] {
  const isKnown = ({ uuid }: Channel): number => Number(PRINTER_INPUTS.test(uuid));
  return channels
    .filter(
      ({ service, write, listen }) =>
        !HOUSEKEEPING.test(service) && (role === 'printer' ? write : listen),
    )
    .sort((a, b) => isKnown(b) - isKnown(a));
}

/** Connects, does the work and disconnects. Every fault comes out in words for the user. */
export async function withLink(
  bluetooth: Bluetooth,
  role: DeviceRole,
  { id, name }: Peripheral,
  work?: (link: Link) => Promise<void>,
): Promise<void> {
  await requireAccess(bluetooth, 'connect');
  let link: Link | undefined;
  try {
    link = await bluetooth.connect(id);
    if (channelsFor(role, link).length === 0)
      throw new Refusal('wrong_device', t(`bluetooth.${role}.unsuited`, { name }));
    await work?.(link);
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : new Refusal('out_of_reach', t('bluetooth.outOfReach', { name }));
  } finally {
    await link?.close();
  }
}
