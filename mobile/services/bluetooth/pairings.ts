import type { Peripheral } from '../device/bluetooth';
import type { KeyValueStore } from '../device/preferences';
import type { PaperWidth } from '../receipts/escPos';

/** They belong to the phone, whoever is signed in. */
export type Pairings = { printer?: Peripheral; scanner?: Peripheral; paperWidth: PaperWidth };
export type DeviceRole = 'printer' | 'scanner';

const KEY = 'bluetooth';

export async function getPairings(preferences: KeyValueStore): Promise<Pairings> {
  return { paperWidth: 58, ...JSON.parse((await preferences.getItem(KEY)) ?? '{}') } as Pairings;
}

export async function changePairings(
  preferences: KeyValueStore,
  changes: Partial<Pairings>,
): Promise<void> {
  await preferences.setItem(
    KEY,
    JSON.stringify({ ...(await getPairings(preferences)), ...changes }),
  );
}
