import { expect, test } from 'vitest';
import { daysOverdue, nextDueDay } from './schedule.ts';

// 2030-04-01 is a Monday.
const schedule = (visitWeekdays, visitEveryWeeks = null) => ({ visitWeekdays, visitEveryWeeks });

test.each([
  ['Monday and Thursday', schedule([1, 4]), '04-01', '04-04'],
  ['Monday and Thursday', schedule([1, 4]), '04-04', '04-08'],
  ['Sundays', schedule([7]), '04-07', '04-14'],
  ['every other Monday, a day late', schedule([1], 2), '04-02', '04-15'],
  ['every other Thursday, two days early', schedule([4], 2), '04-02', '04-18'],
  ['every four weeks', schedule([], 4), '04-03', '05-01'],
])('a store seen %s is next due as its round says', (_, given, last, due) => {
  expect(nextDueDay(given, `2030-${last}`)).toBe(`2030-${due}`);
});

test.each([
  ['never visited, on its weekday', null, '04-08', '04-08', 0],
  ['never visited, on another', null, '04-08', '04-09', null],
  ['already visited that day', '2030-04-08', '04-08', '04-08', null],
  ['missed two days ago', '2030-04-01', '04-10', '04-11', 2],
  ['whose day is still to come, on a later one', '2030-04-01', '04-05', '04-10', null],
])('a Monday store %s', (_, lastDay, today, day, overdue) => {
  const days = { lastDay, today: `2030-${today}`, day: `2030-${day}` };
  expect(daysOverdue(schedule([1]), days)).toBe(overdue);
  expect(daysOverdue(schedule([]), days)).toBeNull();
});
