import { expect, test } from 'vitest';
import { ORDER_STATUSES } from './orders.ts';
import { statusMove } from './statuses.ts';
import { VISIT_STATUSES } from './visits.ts';

test.each([
  ['planned', 'planned', 'same'],
  ['planned', 'completed', 'forward'],
  ['paused', 'in_progress', 'forward'],
  ['skipped', 'completed', 'forward'],
  ['in_progress', 'planned', 'behind'],
  ['completed', 'skipped', 'behind'],
])('a visit going from %s to %s is %s', (from, to, move) => {
  expect(statusMove(VISIT_STATUSES, from, to)).toBe(move);
});

test('a status several steps back is behind', () => {
  expect(statusMove(ORDER_STATUSES, 'delivered', 'queued')).toBe('behind');
});

test('any other jump is refused in plain words', () => {
  expect(() => statusMove(ORDER_STATUSES, 'partially_delivered', 'cancelled')).toThrow(
    'It is partially delivered, so it cannot become cancelled.',
  );
});
