import { expect, test } from 'vitest';
import { checkGoal, targetPace } from './targets.ts';

const sales = { metric: 'sales_value', goal: 3000, period: '2026-04' };
const compliance = { metric: 'compliance', goal: 80, period: '2026-04' };

test.each([
  [sales, 0, '2026-03-20', { state: 'upcoming', perDay: 100 }],
  [sales, 0, '2026-04-01', { state: 'on_track', perDay: 100 }],
  [sales, 1000, '2026-04-11', { state: 'on_track', perDay: 100 }],
  [sales, 600, '2026-04-11', { state: 'behind', perDay: 120, share: 0.2 }],
  [sales, 2900.1, '2026-04-30', { state: 'on_track', perDay: 99.9 }],
  [sales, 2999.99, '2026-05-01', { state: 'missed', perDay: null }],
  [sales, 3000, '2026-05-01', { state: 'met', share: 1 }],
  [compliance, 75, '2026-04-02', { state: 'behind', remaining: 5, perDay: null }],
  [compliance, null, '2026-04-02', { state: 'behind', share: 0 }],
])('%j with %s on %s is %j', (target, actual, today, pace) => {
  expect(targetPace(target, actual, today)).toMatchObject(pace);
});

test('only a goal in percent stops at 100', () => {
  expect(() => checkGoal({ ...compliance, goal: 101 })).toThrow('above 100');
  expect(() => checkGoal(sales)).not.toThrow();
});
