import type { Slot, SlotResult } from '../models/planogram.ts';

export type Box = Pick<Slot, 'x' | 'y' | 'w' | 'h'>;
/** A point on a picture, whose width and height both run from 0 to 1. */
export type Spot = Pick<Slot, 'x' | 'y'>;

/** Compliant slots ÷ all slots × 100. An unmarked slot is not compliant. */
export function planogramScore(
  slots: readonly Pick<Slot, 'id'>[],
  results: readonly Pick<SlotResult, 'slotId' | 'compliant'>[],
): number {
  const marks = new Map(results.map(({ slotId, compliant }) => [slotId, compliant]));
  return slots.length && (slots.filter(({ id }) => marks.get(id)).length * 100) / slots.length;
}

/** Equal boxes over the whole image, shelf by shelf. */
export function gridBoxes(rows: number, columns: number): Box[] {
  return Array.from({ length: rows * columns }, (_, index) => ({
    x: (index % columns) / columns,
    y: Math.floor(index / columns) / rows,
    w: 1 / columns,
    h: 1 / rows,
  }));
}

export function boxBetween(a: Spot, b: Spot): Box {
  return {
    x: Math.min(a.x, b.x),
    y: Math.min(a.y, b.y),
    w: Math.abs(a.x - b.x),
    h: Math.abs(a.y - b.y),
  };
}
