import type { DriverLogEntry } from '../models/driverLogEntry.ts';
import { sumMoney } from './money.ts';
import { Refusal } from './refusal.ts';

type Readings = Pick<DriverLogEntry, 'odoStart' | 'odoEnd'>;

export const ODOMETER_BACKWARDS = 'The end reading cannot be below the start reading';

export function readingsAreInOrder({ odoStart, odoEnd }: Readings): boolean {
  return odoEnd === null || odoEnd >= odoStart;
}

export function checkReadings(readings: Readings): void {
  if (!readingsAreInOrder(readings)) throw new Refusal('odometer_backwards', ODOMETER_BACKWARDS);
}

export function totalLitres({ fuel }: Pick<DriverLogEntry, 'fuel'>): number | null {
  return fuel.length > 0 ? sumMoney(fuel.map(({ litres }) => litres)) : null;
}
