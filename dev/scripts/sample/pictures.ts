import { makePng } from '../png.ts';
import { BAY, BAY_PRODUCTS, type Colour } from './catalogue.ts';
import { pick } from './chance.ts';

const [BOTTLE, FACINGS, SHELF] = [32, 4, 128];

function shaded(colour: Colour, light: number): number[] {
  return colour.map((part) => Math.min(255, part * light));
}

/** Half a bottle's width at each height of its shelf: cap, neck, shoulder and body. */
function bottleReach(y: number): number {
  if (y < 20) return 0;
  return y < 28 ? 5.5 : 4.5 + 9 * Math.sin((Math.min(1, Math.max(0, (y - 34) / 24)) * Math.PI) / 2);
}

/** The drinks bay, with a gap for each product that is missing. */
export function drawBay(missingIds: readonly string[] = [], light = 1): Buffer {
  return makePng(BAY.across * FACINGS * BOTTLE, BAY.shelves * SHELF, (x, row) => {
    const y = row % SHELF;
    const isPriceTag = y > 116 && y < 125 && Math.abs((x % (FACINGS * BOTTLE)) - 64) < 14;
    if (y >= 114) return shaded(isPriceTag ? [250, 236, 150] : [150, 154, 160], light);

    const { id, colour } = pick(
      BAY_PRODUCTS,
      Math.floor(row / SHELF) * BAY.across + x / (FACINGS * BOTTLE),
    );
    const across = ((x % BOTTLE) - BOTTLE / 2 + 0.5) / bottleReach(y);
    if (missingIds.includes(id) || Math.abs(across) > 1)
      return shaded([232, 229, 222], light * Math.min(1, 0.8 + y / 150));
    const isPaper = y < 28 || (y > 72 && y < 94 && Math.hypot(across * 13, y - 83) > 6);
    return shaded(isPaper ? [245, 243, 236] : colour, light * (1.08 - 0.3 * (across + 0.3) ** 2));
  });
}

export function drawSignature(flourish: number): Buffer {
  return makePng(300, 100, (x, y) => {
    const line = 50 + 22 * Math.sin(x / (9 + flourish * 4)) * Math.cos(x / 47);
    return x > 24 && x < 276 && Math.abs(y - line) < 2.5 ? [24, 32, 72] : [255, 255, 255];
  });
}
