import type { Size, Spot } from '@shelfround/domain';

export type Stroke = { color: string; spots: Spot[] };

/** Edits to a photo: a flip, then quarter turns clockwise, then strokes on the result. */
export type Drawing = { isFlipped: boolean; turns: number; strokes: Stroke[] };

export const UNTOUCHED: Drawing = { isFlipped: false, turns: 0, strokes: [] };

function moved(strokes: Stroke[], move: (spot: Spot) => Spot): Stroke[] {
  return strokes.map(({ color, spots }) => ({ color, spots: spots.map(move) }));
}

export function rotated({ isFlipped, turns, strokes }: Drawing): Drawing {
  return {
    isFlipped,
    turns: (turns + 1) % 4,
    strokes: moved(strokes, ({ x, y }) => ({ x: 1 - y, y: x })),
  };
}

/** Flipping a turned photo is the same as flipping it first and turning it the other way. */
export function flipped({ isFlipped, turns, strokes }: Drawing): Drawing {
  return {
    isFlipped: !isFlipped,
    turns: (4 - turns) % 4,
    strokes: moved(strokes, ({ x, y }) => ({ x: 1 - x, y })),
  };
}

/** An SVG path. A lone spot makes a dot. */
export function pathOf({ spots }: Stroke, { width, height }: Size): string {
  const points = spots.map(({ x, y }) => `${(x * width).toFixed(1)} ${(y * height).toFixed(1)}`);
  return `M${points[0]} L${points.join(' L')}`;
}

/** In step with the picture, so that the saved line is as thick as it looked. */
export function penWidth({ width, height }: Size): number {
  return Math.max(width, height) / 90;
}
