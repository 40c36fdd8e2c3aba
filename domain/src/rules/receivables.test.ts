import { expect, test } from 'vitest';
import {
  ageing,
  checkCustomerDeletable,
  checkInvoice,
  creditExcess,
  openBalance,
} from './receivables.ts';

const closed = { amount: 100, paid: 100 };

test('the open balance is exact', () => {
  expect(openBalance([{ amount: 100, paid: 64.4 }, closed])).toBe(35.6);
});

test.each([
  ['no limit', null, 0],
  ['no credit', 0, 0.3],
  ['a limit just reached', 0.3, 0],
  ['a limit just passed', 0.29, 0.01],
])('the credit warning knows %s', (_, limit, excess) => {
  expect(creditExcess(limit, 0.1, 0.2)).toBe(excess);
});

test('one open cent keeps a customer from being deleted', () => {
  expect(() => checkCustomerDeletable([closed])).not.toThrow();
  expect(() => checkCustomerDeletable([closed, { amount: 100, paid: 99.99 }])).toThrow(
    'open invoices',
  );
});

test('an invoice cannot be paid past its amount', () => {
  expect(() => checkInvoice(closed)).not.toThrow();
  expect(() => checkInvoice({ amount: 100, paid: 100.01 })).toThrow('below what has been paid');
});

test('an invoice ages from the day after it is due, 30 days to a band', () => {
  const dueDates = [
    '2027-04-01',
    '2027-03-31',
    '2027-03-02',
    '2027-03-01',
    '2027-01-01',
    '2026-12-31',
  ];
  const invoices = dueDates.map((dueDate) => ({ amount: 10, paid: 9, dueDate }));
  expect(ageing(invoices, '2027-04-01').map(({ amount }) => amount)).toEqual([1, 2, 1, 1, 1]);
});
