import { expect, test } from 'vitest';
import { mayCancelOrder, ORDER_STATUSES, withLine } from './orders.ts';

test('a rep cancels until an order is confirmed, the office until it is delivered', () => {
  const cancellable = (role) =>
    Object.keys(ORDER_STATUSES).filter((status) => mayCancelOrder({ role }, status));

  expect(cancellable('rep')).toEqual(['queued', 'submitted']);
  expect(cancellable('supervisor')).toEqual(['queued', 'submitted', 'confirmed']);
});

test('a line keeps its place and first price, and goes at a quantity of 0', () => {
  const [tea, jam] = ['tea', 'jam'].map((productId) => ({ productId, qty: 1, price: 5 }));

  expect(withLine([tea], jam)).toEqual([tea, jam]);
  expect(withLine([tea, jam], { ...tea, qty: 3, price: 9 })).toEqual([{ ...tea, qty: 3 }, jam]);
  expect(withLine([tea, jam], { ...tea, qty: 0 })).toEqual([jam]);
});
