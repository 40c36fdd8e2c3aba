import { expect, test } from 'vitest';
import { suggestOrder } from './suggestions.ts';

const order = (quantities) => ({
  lines: Object.entries(quantities).map(([productId, qty]) => ({ productId, qty, price: 1 })),
});

test('regular products come at their usual quantity, and a one-off does not', () => {
  const history = [
    order({ cola: 60, gum: 1 }),
    order({ cola: 6, tea: 2 }),
    order({ cola: 5, tea: 4 }),
  ];
  expect(suggestOrder(history, [])).toMatchObject([
    { productId: 'cola', qty: 6, times: 3, outOf: 3 },
    { productId: 'tea', qty: 2, times: 2 },
  ]);
});

test('missing products come first, at their last quantity or else one', () => {
  const history = [order({ cola: 6, gum: 3 }), order({ cola: 6 }), order({ cola: 6 })];
  expect(suggestOrder(history, ['gum', 'new'])).toMatchObject([
    { productId: 'gum', qty: 3, isMissing: true },
    { productId: 'new', qty: 1, isMissing: true },
    { productId: 'cola', isMissing: false },
  ]);
});
